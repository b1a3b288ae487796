"""The charts, the exports and a recount of the raw records agree after any sequence of writes."""

from decimal import Decimal
from random import Random

import pytest

from fieldround.members.models import MemberRow
from tests.attendance.support import set_clock
from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor
from tests.erasure.support import erase_member
from tests.factories import create_member, create_territory, update_row
from tests.products.factories import create_product
from tests.reports import recount
from tests.reports.random_activity import DAYS, RandomActivity
from tests.reports.support import fetch_report, fetch_totals

SEEDS = [1, 2, 3]
STEP_COUNT = 150
ALL_DAYS = {"from": DAYS[0], "to": DAYS[-1]}
INNER_DAYS = {"from": DAYS[1], "to": DAYS[2]}


@pytest.fixture
def activity(request, client, time_machine, company, admin, manager, rep, other_rep):
    set_clock(time_machine, "12:00", "2026-03-10")
    reps = [rep, other_rep, create_member(company, name="Tara Third", manager_id=manager.id)]
    distributor = create_distributor(company)
    supplied_outlet = create_client(company, "Supplied", distributor_id=distributor.id)
    outlets = [distributor, supplied_outlet, create_client(company, "Direct")]
    products = [create_product(company, f"Item {index}", f"{index}.99") for index in range(4)]
    return RandomActivity(Random(request.param), client, company, admin, reps, outlets, products)


def assert_agreement(client, caller, params, member_ids):
    expected = recount.recount_records(member_ids, params)
    assert recount.read_charts(client, caller, params) == expected
    assert recount.read_summary_export(client, caller, params) == expected
    assert recount.read_record_exports(client, caller, params) == expected
    ranking = fetch_report(client, caller, "top-products", params)["items"]
    product_values = {item["name"]: Decimal(item["value"]) for item in ranking}
    assert product_values == recount.recount_product_values(member_ids, params)


def list_member_ids(**values):
    return {
        member.id
        for member in recount.load_rows(MemberRow)
        if all(getattr(member, name) == value for name, value in values.items())
    }


@pytest.mark.parametrize("activity", SEEDS, indirect=True)
def test_all_counts_agree_after_random_writes(
    client, activity, company, admin, manager, rep, other_rep
):
    activity.run_steps(STEP_COUNT)
    territory = create_territory(company)
    update_row(other_rep, manager_id=manager.id, territory_id=territory.id)
    update_row(rep, manager_id=None, territory_id=territory.id)

    assert [name for name, count in activity.success_counts.items() if count == 0] == []
    assert_agreement(client, admin, ALL_DAYS, list_member_ids())
    assert_agreement(client, manager, INNER_DAYS, list_member_ids(manager_id=manager.id))
    assert_agreement(client, admin, INNER_DAYS | {"memberId": rep.id}, {rep.id})
    assert_agreement(client, manager, ALL_DAYS | {"territoryId": territory.id}, {other_rep.id})


@pytest.mark.parametrize("activity", SEEDS, indirect=True)
def test_all_counts_agree_after_an_erasure(client, activity, admin, manager, rep):
    activity.run_steps(STEP_COUNT)
    expected_order_value = fetch_totals(client, admin, ALL_DAYS)["orderValue"]

    erase_member(client, admin, rep)

    assert fetch_totals(client, admin, ALL_DAYS)["orderValue"] == expected_order_value
    assert_agreement(client, admin, ALL_DAYS, list_member_ids())
    assert_agreement(client, manager, ALL_DAYS, list_member_ids(manager_id=manager.id))
