import pytest

from fieldround.rollups import selection
from tests.expenses.factories import create_expense
from tests.factories import create_territory, update_row
from tests.helpers import get_error
from tests.orders.factories import build_line, create_order
from tests.reports.support import fetch_report, fetch_totals, request_report


@pytest.fixture
def expenses(rep, manager, other_rep, foreign_admin):
    for member, amount in (
        (rep, "1"),
        (manager, "20"),
        (other_rep, "300"),
        (foreign_admin, "4000"),
    ):
        create_expense(member, amount)


def test_each_role_sees_the_total_of_its_scope(client, expenses, rep, manager, admin):
    amounts = [fetch_totals(client, member)["expenseTotal"] for member in (rep, manager, admin)]

    assert amounts == ["1.00", "21.00", "321.00"]


def test_the_total_of_a_large_team_leaves_out_the_rest(client, expenses, manager, monkeypatch):
    monkeypatch.setattr(selection, "MIN_LARGE_TEAM_SIZE", 2)

    assert fetch_totals(client, manager)["expenseTotal"] == "21.00"


def test_the_ranking_of_a_large_team_leaves_out_the_rest(
    client, manager, rep, other_rep, outlet, product, monkeypatch
):
    monkeypatch.setattr(selection, "MIN_LARGE_TEAM_SIZE", 2)
    create_order(rep, outlet, [build_line(product, 2)])
    create_order(other_rep, outlet, [build_line(product, 30)])

    assert fetch_report(client, manager, "top-products")["items"][0]["count"] == 2


def test_the_member_filter_excludes_that_members_team(client, expenses, admin, manager):
    assert fetch_totals(client, admin, {"memberId": manager.id})["expenseTotal"] == "20.00"


def test_the_territory_filter_stays_within_scope(
    client, company, expenses, manager, rep, other_rep
):
    territory = create_territory(company)
    for member in (rep, other_rep):
        update_row(member, territory_id=territory.id)

    assert fetch_totals(client, manager, {"territoryId": territory.id})["expenseTotal"] == "1.00"


def test_a_territory_without_members_has_no_records(client, company, expenses, admin):
    params = {"territoryId": create_territory(company).id}

    assert fetch_totals(client, admin, params)["expenseTotal"] == "0.00"


@pytest.mark.parametrize("path", ["summary", "top-clients", "records/orders", "exports/expenses"])
def test_a_member_out_of_scope_is_not_found(client, manager, other_rep, path):
    response = request_report(client, manager, path, {"memberId": other_rep.id})

    assert get_error(response) == (404, "not_found")


def test_a_territory_of_another_company_is_not_found(client, company, foreign_admin):
    params = {"territoryId": create_territory(company).id}

    assert get_error(request_report(client, foreign_admin, "summary", params)) == (404, "not_found")
