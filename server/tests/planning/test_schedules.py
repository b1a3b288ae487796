from uuid import uuid4

import pytest

from tests.factories import update_row
from tests.helpers import build_headers, get_error
from tests.planning.support import get_route, list_planned_dates, patch_schedule, post_schedule
from tests.visits.factories import create_visit


@pytest.mark.parametrize(
    ("fields", "expected_dates"),
    [
        ({}, ["03-02", "03-09", "03-16", "03-23", "03-30"]),
        ({"weekdays": [2, 7], "intervalWeeks": 2}, ["03-03", "03-08", "03-17", "03-22"]),
        ({"intervalWeeks": 4}, ["03-02", "03-30"]),
        ({"endDate": "2026-03-09"}, ["03-02", "03-09"]),
        ({"startDate": "2026-03-20"}, ["03-23", "03-30"]),
        ({"startDate": "2026-02-25", "intervalWeeks": 2}, ["03-09", "03-23"]),
    ],
)
def test_saving_plans_from_today_to_28_days_ahead(
    client, manager, rep, outlets, fields, expected_dates
):
    post_schedule(client, manager, rep, outlets, **fields)
    assert list_planned_dates(rep) == expected_dates


def test_visits_have_the_order_of_the_clients(client, manager, rep, outlets):
    post_schedule(client, manager, rep, outlets[::-1])
    assert get_route(rep) == "CBA"


def test_a_client_already_on_the_day_is_not_planned_twice(client, manager, rep, outlets):
    create_visit(rep, outlets[1])
    post_schedule(client, manager, rep, outlets)
    assert get_route(rep) == "BAC"


def test_an_archived_client_is_not_planned(client, manager, rep, outlets):
    update_row(outlets[0], archived=True)
    post_schedule(client, manager, rep, outlets)
    assert get_route(rep) == "BC"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weekdays", []),
        ("weekdays", [1, 1]),
        ("intervalWeeks", 0),
        ("intervalWeeks", 5),
        ("clientIds", []),
        ("clientIds", ["00000000-0000-4000-8000-000000000000"]),
        ("endDate", "2026-03-01"),
        ("name", " "),
    ],
)
def test_an_invalid_field_is_named(client, manager, rep, outlets, field, value):
    response = post_schedule(client, manager, rep, outlets, **{field: value})
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_more_than_200_clients_are_refused(client, manager, rep):
    response = post_schedule(client, manager, rep, [], clientIds=[str(uuid4()) for _ in range(201)])
    assert "200" in response.json()["fields"]["clientIds"]


def test_a_deactivated_member_gets_no_schedule(client, manager, rep, outlets):
    update_row(rep, active=False)
    assert "memberId" in post_schedule(client, manager, rep, outlets).json()["fields"]


def test_a_rep_cannot_create_a_schedule(client, rep, outlets):
    assert get_error(post_schedule(client, rep, rep, outlets)) == (403, "forbidden")


def test_a_rep_cannot_edit_their_schedule(client, manager, rep, outlets):
    schedule = post_schedule(client, manager, rep, outlets).json()
    assert get_error(patch_schedule(client, rep, schedule, active=False)) == (403, "forbidden")


def test_the_list_holds_only_the_callers_team(client, admin, manager, rep, other_rep, outlets):
    post_schedule(client, admin, rep, outlets)
    post_schedule(client, admin, other_rep, outlets)
    items = client.get("/schedules", headers=build_headers(manager)).json()["items"]
    assert [item["memberId"] for item in items] == [str(rep.id)]
