from datetime import datetime

import pytest

from fieldround.orders.models import OrderStatus
from fieldround.visits.models import VisitStatus
from tests.attendance.support import (
    build_instant,
    build_ping,
    check_in,
    check_out,
    post_pings,
    set_clock,
)
from tests.clients.factories import create_client
from tests.helpers import build_headers, get_error
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product
from tests.visits.factories import create_visit


@pytest.fixture(autouse=True)
def morning_clock(time_machine):
    set_clock(time_machine, "10:00")


@pytest.fixture
def outlet(company):
    return create_client(company)


@pytest.fixture
def session(client, rep):
    return check_in(client, rep, "09:00")


def request_timeline(client, caller, member):
    params = {"memberId": str(member.id), "date": "2026-03-02"}
    return client.get("/timelines", params=params, headers=build_headers(caller))


def fetch_entries(client, member):
    return request_timeline(client, member, member).json()["entries"]


def list_kinds(client, member):
    return [entry["kind"] for entry in fetch_entries(client, member)]


def send_pings(client, rep, session, minutes, is_moving=True):
    """A moving rep covers 111 m per minute after 09:00."""
    pings = [
        build_ping(session, f"09:{minute:02}", lat=19 + minute / 1000 * is_moving)
        for minute in minutes
    ]
    post_pings(client, rep, *pings)


def complete_visit(rep, outlet, start_time, end_time):
    start_at, end_at = (datetime.fromisoformat(build_instant(t)) for t in (start_time, end_time))
    create_visit(rep, outlet, status=VisitStatus.COMPLETED, start_at=start_at, end_at=end_at)


def test_entries_are_in_order_of_time(client, company, rep, outlet, session):
    send_pings(client, rep, session, range(0, 56, 5))
    complete_visit(rep, outlet, "09:20", "09:40")
    lines = [build_line(create_product(company))]
    create_order(rep, outlet, lines, ordered_at=build_instant("09:30"))
    check_out(client, rep, session, "09:55")

    kinds = list_kinds(client, rep)

    assert kinds == ["check_in", "travel", "visit", "order", "travel", "check_out"]


def test_gap_splits_the_travel_and_adds_no_distance(client, rep, session):
    send_pings(client, rep, session, [0, 5, 10, 45, 50, 55])

    spans = [
        (entry["kind"], entry["at"], entry.get("distanceKm"))
        for entry in fetch_entries(client, rep)[1:]
    ]

    assert spans == [
        ("travel", build_instant("09:00"), 1.1),
        ("gap", build_instant("09:10"), None),
        ("travel", build_instant("09:45"), 1.1),
    ]


def test_stationary_pings_are_a_stop_and_not_a_gap(client, rep, session):
    send_pings(client, rep, session, range(0, 60, 5), is_moving=False)

    assert list_kinds(client, rep) == ["check_in", "stop"]


def test_gap_of_an_open_session_lasts_until_now(client, rep, session):
    gap = fetch_entries(client, rep)[-1]

    assert (gap["kind"], gap["endAt"], gap["isOngoing"]) == ("gap", build_instant("10:00"), True)


def test_time_between_sessions_is_not_a_gap(client, rep, session):
    check_out(client, rep, session, "09:05")
    check_in(client, rep, "09:55")

    assert list_kinds(client, rep) == ["check_in", "check_out", "check_in"]


def test_gap_during_a_visit_is_reported(client, rep, outlet, session):
    send_pings(client, rep, session, [5, 55], is_moving=False)
    complete_visit(rep, outlet, "09:02", "09:58")

    assert list_kinds(client, rep) == ["check_in", "visit", "gap"]


def test_drafts_and_unstarted_visits_are_left_out(client, company, rep, outlet):
    create_visit(rep, outlet)
    create_order(rep, outlet, [build_line(create_product(company))], OrderStatus.DRAFT)

    assert list_kinds(client, rep) == []


def test_worked_time_includes_the_open_session(client, manager, rep, session):
    assert request_timeline(client, manager, rep).json()["workedMs"] == 3_600_000


def test_member_out_of_scope_is_not_found(client, manager, other_rep):
    assert get_error(request_timeline(client, manager, other_rep)) == (404, "not_found")
