from functools import partial

import pytest

from tests.attendance.support import (
    build_instant,
    check_in,
    check_out,
    fetch_session,
    post_check_in,
    set_clock,
)
from tests.factories import create_company, create_member
from tests.helpers import get_error, run_concurrently


def test_check_in_opens_a_session(client, rep):
    session = check_in(client, rep, "09:00")

    assert (session["status"], session["memberId"]) == ("open", str(rep.id))
    assert (session["checkInAt"], session["hoursWorked"]) == (build_instant("09:00"), None)


def test_manager_can_check_in(client, manager):
    assert check_in(client, manager)["status"] == "open"


@pytest.mark.parametrize(
    ("timezone", "instant", "expected_date"),
    [
        ("Asia/Kolkata", "2026-02-28T23:30:00Z", "2026-03-01"),
        ("Asia/Kathmandu", "2026-02-28T18:14:59Z", "2026-02-28"),
        ("Asia/Kathmandu", "2026-02-28T18:15:00Z", "2026-03-01"),
        ("America/New_York", "2026-03-09T03:59:59.700Z", "2026-03-08"),
        ("America/New_York", "2026-03-09T04:00:00Z", "2026-03-09"),
    ],
)
def test_date_is_in_the_company_timezone(client, timezone, instant, expected_date):
    member = create_member(create_company(timezone=timezone))

    assert check_in(client, member, checkInAt=instant)["date"] == expected_date


def test_future_check_in_is_clamped_to_its_arrival(client, rep, time_machine):
    set_clock(time_machine, "10:10")

    session = check_in(client, rep, "09:00", day="2026-03-05")

    assert (session["checkInAt"], session["date"]) == (build_instant("10:10"), "2026-03-02")


def test_late_check_in_keeps_its_entry_and_arrival_times(client, rep, time_machine):
    set_clock(time_machine, "14:00")

    session = check_in(client, rep, "09:00")

    assert session["checkInAt"] == build_instant("09:00")
    assert session["receivedAt"] == build_instant("14:00")


def test_poor_accuracy_is_accepted_and_stored(client, rep):
    assert check_in(client, rep, checkInAccuracyM=1500)["checkInAccuracyM"] == 1500


def test_mocked_flag_is_shown_to_the_manager(client, rep, manager):
    session = check_in(client, rep, checkInMocked=True)

    assert fetch_session(client, manager, session)["checkInMocked"] is True


@pytest.mark.parametrize("latitude", [None, 91, "north"])
def test_check_in_without_a_valid_location_is_refused(client, rep, latitude):
    response = post_check_in(client, rep, checkInLat=latitude)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["checkInLat"])


def test_second_phone_gets_the_id_of_the_open_session(client, rep):
    session = check_in(client, rep, "09:00")

    response = post_check_in(client, rep, "10:00")

    assert get_error(response) == (409, "attendance_already_open")
    assert response.json()["fields"] == {"id": session["id"]}


def test_concurrent_check_ins_open_one_session(client, rep):
    requests = [partial(post_check_in, client, rep, f"09:00:0{second}") for second in range(6)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409, 409]


def test_repeated_check_in_gets_the_first_response(client, rep):
    first_response = post_check_in(client, rep, key="item-1")

    response = post_check_in(client, rep, key="item-1", id=first_response.json()["id"])

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_yesterdays_open_session_does_not_block_today(client, rep):
    check_in(client, rep, day="2026-03-01")

    assert check_in(client, rep, day="2026-03-02")["status"] == "open"


def test_a_day_can_hold_several_sessions(client, rep):
    check_out(client, rep, check_in(client, rep, "09:00"), "12:00")

    assert check_in(client, rep, "13:00")["status"] == "open"


def test_earlier_offline_session_is_kept_beside_the_open_one(client, rep):
    afternoon = check_in(client, rep, "13:00")

    morning = check_out(client, rep, check_in(client, rep, "08:00"), "12:00").json()

    assert (morning["status"], morning["hoursWorked"]) == ("closed", 4)
    assert fetch_session(client, rep, afternoon)["status"] == "open"


def test_id_of_another_members_session_is_refused(client, rep, other_rep):
    session = check_in(client, other_rep)

    assert get_error(post_check_in(client, rep, id=session["id"])) == (409, "already_exists")
