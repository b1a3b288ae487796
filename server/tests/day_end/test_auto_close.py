from functools import partial

import pytest

from tests.attendance.support import (
    build_instant,
    build_ping,
    check_in,
    check_out,
    correct_check_out,
    end_day,
    fetch_session,
    post_pings,
)
from tests.helpers import run_concurrently


@pytest.fixture
def session(client, rep):
    return check_in(client, rep, "09:00")


def fetch_end(client, member, session):
    stored = fetch_session(client, member, session)
    return stored["status"], stored["checkOutAt"]


def test_open_session_closes_at_its_last_ping(client, company, rep, session):
    post_pings(client, rep, build_ping(session, "12:00"), build_ping(session, "16:45"))

    end_day(company)

    assert fetch_end(client, rep, session) == ("auto_closed", build_instant("16:45"))
    assert fetch_session(client, rep, session)["hoursWorked"] == 7.75


def test_session_without_pings_closes_at_its_check_in(client, company, rep, session):
    end_day(company)

    assert fetch_end(client, rep, session) == ("auto_closed", build_instant("09:00"))


def test_pings_of_a_later_session_do_not_count(client, company, rep, session):
    post_pings(client, rep, build_ping(check_in(client, rep, day="2026-03-03"), "10:00"))

    end_day(company)

    assert fetch_end(client, rep, session) == ("auto_closed", build_instant("09:00"))


def test_late_pings_move_the_auto_close(client, company, rep, session):
    post_pings(client, rep, build_ping(session, "12:00"))
    end_day(company)

    post_pings(client, rep, build_ping(session, "18:00"))

    assert fetch_end(client, rep, session) == ("auto_closed", build_instant("18:00"))


def test_earlier_late_pings_do_not_shorten_the_session(client, company, rep, session):
    post_pings(client, rep, build_ping(session, "18:00"))
    end_day(company)

    post_pings(client, rep, build_ping(session, "12:00"))

    assert fetch_end(client, rep, session) == ("auto_closed", build_instant("18:00"))


def test_late_pings_do_not_move_a_correction(client, company, manager, rep, session):
    end_day(company)
    correct_check_out(client, manager, session, "16:00")

    post_pings(client, rep, build_ping(session, "15:00"), build_ping(session, "18:00"))

    assert fetch_end(client, rep, session) == ("corrected", build_instant("16:00"))


def test_ping_concurrent_with_the_job_is_not_missed(client, company, rep):
    for day in [f"2026-02-{day}" for day in range(10, 20)]:
        session = check_in(client, rep, day=day)
        send_ping = partial(post_pings, client, rep, build_ping(session, "18:00"))

        run_concurrently(send_ping, partial(end_day, company))

        assert fetch_end(client, rep, session) == ("auto_closed", build_instant("18:00", day))


def test_check_out_concurrent_with_the_job_wins(client, company, rep):
    for day in [f"2026-02-{day}" for day in range(10, 20)]:
        session = check_in(client, rep, day=day)
        send_check_out = partial(check_out, client, rep, session, "17:00")

        run_concurrently(send_check_out, partial(end_day, company))

        assert fetch_end(client, rep, session) == ("closed", build_instant("17:00", day))
