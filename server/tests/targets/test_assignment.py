from datetime import date

import pytest

from tests.factories import create_member, reload_row, update_row
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.targets.factories import create_target

JANUARY = date(2026, 1, 1)
FEBRUARY = date(2026, 2, 1)


def assign_targets(client, caller, members, **fields):
    body = {
        "month": "2026-03-01",
        "memberIds": [str(member.id) for member in members],
        "orderValue": "5000",
        "visitCount": 120,
    }
    return client.post("/targets/assign", json=body | fields, headers=build_headers(caller))


def copy_targets(client, caller):
    body = {"month": "2026-03-01"}
    return client.post("/targets/copy", json=body, headers=build_headers(caller))


def list_values(response):
    targets = response.json().get("targets", [])
    return [(target["orderValue"], target["visitCount"]) for target in targets]


def test_one_request_sets_the_targets_of_several_reps(client, admin, rep, other_rep):
    response = assign_targets(client, admin, [rep, other_rep])

    assert list_values(response) == [("5000.00", 120), ("5000.00", 120)]


def test_second_assignment_replaces_the_first(client, manager, rep):
    target = create_target(rep)

    [record] = assign_targets(client, manager, [rep], orderValue=None).json()["targets"]

    assert (record["id"], record["orderValue"], record["visitCount"]) == (str(target.id), None, 120)


def test_two_nulls_remove_the_target_from_the_reps_phone(client, manager, rep):
    target = create_target(rep)
    cursor = fetch_sync_page(client, rep)["cursor"]

    assign_targets(client, manager, [rep], orderValue=None, visitCount=None)

    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "targets", "id": str(target.id)}]


def test_rep_syncs_only_own_targets(client, rep, other_rep):
    target = create_target(rep)
    create_target(other_rep)

    assert list_synced_ids(fetch_sync_page(client, rep), "targets") == {str(target.id)}


def test_rep_cannot_set_a_target(client, rep):
    assert get_error(assign_targets(client, rep, [rep])) == (403, "forbidden")


def test_member_out_of_scope_refuses_the_whole_request(client, manager, rep, other_rep):
    response = assign_targets(client, manager, [rep, other_rep])

    assert get_error(response) == (404, "not_found")
    assert list_synced_ids(fetch_sync_page(client, rep), "targets") == set()


def test_manager_cannot_have_a_target(client, manager):
    assert "memberIds" in assign_targets(client, manager, [manager]).json()["fields"]


def test_ended_month_is_locked(client, manager, rep):
    response = assign_targets(client, manager, [rep], month="2026-02-01")

    assert get_error(response) == (422, "month_ended")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("month", "2026-03-02"),
        ("month", "2027-04-01"),
        ("orderValue", "0"),
        ("orderValue", "10.005"),
        ("visitCount", 0),
        ("visitCount", 5001),
    ],
)
def test_invalid_value_names_its_field(client, manager, rep, field, value):
    response = assign_targets(client, manager, [rep], **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_copy_takes_the_latest_month_with_targets(client, manager, rep):
    create_target(rep, date(2025, 12, 1), "700.00")
    create_target(rep, JANUARY, "800.00")

    assert list_values(copy_targets(client, manager)) == [("800.00", 100)]


def test_copy_keeps_a_target_that_is_already_set(client, manager, rep):
    create_target(rep, FEBRUARY, "800.00")
    target = create_target(rep, order_value="900.00")

    assert list_values(copy_targets(client, manager)) == []
    assert reload_row(target).order_value == 900


def test_copy_skips_inactive_reps_and_other_teams(client, company, manager, rep, other_rep):
    inactive_rep = create_member(company, manager_id=manager.id)
    for member in (rep, other_rep, inactive_rep):
        create_target(member, FEBRUARY)
    update_row(inactive_rep, active=False)

    targets = copy_targets(client, manager).json()["targets"]

    assert [target["memberId"] for target in targets] == [str(rep.id)]
