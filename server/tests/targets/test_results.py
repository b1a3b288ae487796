from datetime import date

import pytest

from fieldround.orders.models import OrderStatus
from fieldround.visits.models import VisitStatus
from tests.clients.factories import create_client
from tests.factories import update_row
from tests.helpers import build_headers, get_error
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product
from tests.targets.factories import create_target
from tests.visits.factories import create_visit


@pytest.fixture
def outlet(company):
    return create_client(company)


@pytest.fixture
def place_order(company, outlet):
    """One unit is 100.00."""
    product = create_product(company, "Tea", "100.00", "0.00")
    return lambda member, qty, **values: create_order(
        member, outlet, [build_line(product, qty)], **values
    )


def request_leaderboard(client, caller):
    params = {"month": "2026-03-01"}
    return client.get("/targets/leaderboard", params=params, headers=build_headers(caller))


def list_column(client, caller, field):
    return [item[field] for item in request_leaderboard(client, caller).json()["items"]]


def request_scorecard(client, caller, member):
    params = {"memberId": str(member.id), "month": "2026-03-01"}
    return client.get("/targets/scorecard", params=params, headers=build_headers(caller))


def test_leaderboard_is_sorted_by_order_value(client, admin, rep, other_rep, place_order):
    place_order(rep, 3)
    place_order(other_rep, 1)

    assert list_column(client, admin, "memberId") == [str(rep.id), str(other_rep.id)]


def test_order_value_excludes_drafts_and_cancellations(client, manager, rep, place_order):
    for qty, status in enumerate(OrderStatus, start=1):
        place_order(rep, qty if status in ("submitted", "confirmed") else 50, status=status)

    assert list_column(client, manager, "orderValue") == ["500.00"]


def test_month_follows_the_company_timezone(client, manager, rep, place_order):
    place_order(rep, 1, ordered_at="2026-03-01T00:10:00+05:30")
    place_order(rep, 7, ordered_at="2026-02-28T23:50:00+05:30")

    assert list_column(client, manager, "orderValue") == ["100.00"]


def test_visit_count_is_completed_visits_planned_or_not(client, manager, rep, outlet):
    create_visit(rep, outlet, status=VisitStatus.COMPLETED)
    create_visit(rep, outlet, status=VisitStatus.COMPLETED, is_unplanned=True)
    create_visit(rep, outlet, status=VisitStatus.MISSED)

    assert list_column(client, manager, "visitCount") == [2]


def test_leaderboard_holds_only_the_callers_team(client, manager, rep, other_rep, place_order):
    place_order(other_rep, 1)

    assert list_column(client, manager, "memberId") == [str(rep.id)]


def test_manager_with_sales_is_ranked(client, manager, rep, place_order):
    place_order(manager, 1)

    assert list_column(client, manager, "memberId") == [str(manager.id), str(rep.id)]


def test_deactivated_rep_is_not_ranked(client, manager, rep, place_order):
    place_order(rep, 1)
    update_row(rep, active=False)

    assert list_column(client, manager, "memberId") == []


def test_leaderboard_names_the_month_that_can_be_copied(client, manager, rep):
    create_target(rep, date(2026, 1, 1))

    assert request_leaderboard(client, manager).json()["previousTargetMonth"] == "2026-01-01"


def test_rep_cannot_read_the_leaderboard(client, rep):
    assert get_error(request_leaderboard(client, rep)) == (403, "forbidden")


def test_scorecard_agrees_with_the_leaderboard(client, manager, rep, outlet, place_order):
    create_target(rep)
    place_order(rep, 2)
    create_visit(rep, outlet, status=VisitStatus.COMPLETED)

    result = request_scorecard(client, manager, rep).json()["result"]

    assert [result] == request_leaderboard(client, manager).json()["items"]
    assert (result["orderValue"], result["orderValueTarget"]) == ("200.00", "1000.00")


def test_scorecard_lists_worked_days_latest_first(client, manager, rep, outlet, place_order):
    place_order(rep, 1)
    place_order(rep, 1, ordered_at="2026-03-05T10:00:00+05:30")
    create_visit(rep, outlet, date(2026, 3, 20))

    days = request_scorecard(client, manager, rep).json()["days"]

    assert [day["date"] for day in days] == ["2026-03-05", "2026-03-02"]


def test_scorecard_lists_earlier_months_with_work_or_targets(client, manager, rep, place_order):
    place_order(rep, 1, ordered_at="2025-12-05T10:00:00+05:30")
    create_target(rep, date(2026, 2, 1))

    results = request_scorecard(client, manager, rep).json()["earlierResults"]

    assert [result["month"] for result in results] == ["2026-02-01", "2025-12-01"]


def test_scorecard_out_of_scope_is_not_found(client, manager, other_rep):
    assert get_error(request_scorecard(client, manager, other_rep)) == (404, "not_found")
