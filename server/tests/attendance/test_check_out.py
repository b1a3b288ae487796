from functools import partial

from tests.attendance.support import (
    build_instant,
    check_in,
    check_out,
    end_day,
    fetch_session,
    patch_session,
    set_clock,
)
from tests.factories import create_company, create_member
from tests.helpers import get_error, run_concurrently


def test_nine_to_half_past_five_is_eight_and_a_half_hours(client, rep):
    session = check_out(client, rep, check_in(client, rep, "09:00"), "17:30").json()

    assert (session["status"], session["hoursWorked"]) == ("closed", 8.5)


def test_check_out_stores_its_location(client, rep):
    session = check_in(client, rep)

    closed = check_out(client, rep, session, "17:30", checkOutLat=19.1, checkOutLng=72.9).json()

    assert (closed["checkOutLat"], closed["checkOutLng"]) == (19.1, 72.9)


def test_hours_across_a_dst_change_are_elapsed_time(client):
    member = create_member(create_company(timezone="America/New_York"))
    session = check_in(client, member, checkInAt="2026-03-08T01:00:00-05:00")

    response = patch_session(client, member, session, {"checkOutAt": "2026-03-08T09:00:00-04:00"})

    assert response.json()["hoursWorked"] == 7


def test_future_check_out_is_clamped_to_its_arrival(client, rep, time_machine):
    set_clock(time_machine, "12:00")

    session = check_out(client, rep, check_in(client, rep, "09:00"), "17:30").json()

    assert session["checkOutAt"] == build_instant("12:00")


def test_late_check_out_keeps_its_arrival_time(client, rep, time_machine):
    set_clock(time_machine, "21:00")

    session = check_out(client, rep, check_in(client, rep), "17:30").json()

    assert session["checkOutReceivedAt"] == build_instant("21:00")


def test_check_out_before_the_check_in_is_refused(client, rep):
    response = check_out(client, rep, check_in(client, rep, "09:00"), "08:00")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["checkOutAt"])


def test_check_out_without_a_time_is_refused(client, rep):
    response = patch_session(client, rep, check_in(client, rep), {})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["checkOutAt"])


def test_replayed_check_out_changes_nothing(client, rep):
    session = check_in(client, rep)
    closed = check_out(client, rep, session, "17:30").json()

    assert check_out(client, rep, session, "17:30").json() == closed


def test_session_known_to_be_closed_cannot_be_extended(client, rep):
    closed = check_out(client, rep, check_in(client, rep), "17:30").json()

    assert get_error(check_out(client, rep, closed, "19:00")) == (409, "attendance_not_open")


def test_later_check_out_from_a_second_phone_extends_the_session(client, rep):
    session = check_in(client, rep, "09:00")
    check_out(client, rep, session, "12:00")

    assert check_out(client, rep, session, "17:00").json()["hoursWorked"] == 8


def test_latest_of_concurrent_check_outs_counts(client, rep):
    session = check_in(client, rep, "09:00")
    times = ["15:00", "17:00", "16:00"]

    run_concurrently(*(partial(check_out, client, rep, session, time) for time in times))

    assert fetch_session(client, rep, session)["hoursWorked"] == 8


def test_real_check_out_replaces_the_auto_close(client, company, rep):
    session = check_in(client, rep, "09:00")
    end_day(company)

    closed = check_out(client, rep, session, "17:30").json()

    assert (closed["status"], closed["hoursWorked"]) == ("closed", 8.5)


def test_backlog_of_several_days_survives_the_day_end_job_between_its_items(client, company, rep):
    hours = []
    for day in ("2026-03-02", "2026-03-03", "2026-03-04"):
        session = check_in(client, rep, "09:00", day)
        end_day(company, "08:00", "2026-03-05")
        hours.append(check_out(client, rep, session, "16:20").json()["hoursWorked"])

    assert hours == [7.33, 7.33, 7.33]


def test_rep_cannot_check_out_a_colleague(client, rep, other_rep):
    session = check_in(client, other_rep)

    assert get_error(check_out(client, rep, session, "17:30")) == (404, "not_found")
