import pytest

from tests.attendance.support import (
    build_instant,
    build_ping,
    check_in,
    check_out,
    post_pings,
    set_clock,
)
from tests.factories import update_row
from tests.helpers import build_headers, connect_events


@pytest.fixture
def session(client, rep, time_machine):
    set_clock(time_machine, "12:00")
    return check_in(client, rep, "09:00")


def list_positions(client, member):
    return client.get("/live-positions", headers=build_headers(member)).json()["items"]


def receive_positions(socket):
    while (message := socket.receive_json())["type"] != "positions":
        pass
    return message["positions"]


def test_check_in_shows_a_pin_before_any_ping(client, manager, rep, session):
    assert list_positions(client, manager) == [
        {
            "memberId": str(rep.id),
            "attendanceId": session["id"],
            "checkInAt": build_instant("09:00"),
            "at": build_instant("09:00"),
            "lat": 19.07,
            "lng": 72.87,
            "accuracyM": 12,
            "battery": None,
            "mocked": False,
        }
    ]


def test_pin_shows_the_newest_ping_of_a_batch(client, manager, rep, session):
    newest = build_ping(session, "11:00", lat=19.2, battery=55, mocked=True)
    post_pings(client, rep, newest, build_ping(session, "10:00"))

    [position] = list_positions(client, manager)

    assert newest.items() <= position.items()


def test_older_batch_does_not_move_the_pin_back(client, manager, rep, session):
    post_pings(client, rep, build_ping(session, "11:00", lat=19.2))
    post_pings(client, rep, build_ping(session, "10:00", lat=19.1))

    assert list_positions(client, manager)[0]["lat"] == 19.2


def test_future_ping_does_not_freeze_the_pin(client, manager, rep, session, time_machine):
    post_pings(client, rep, build_ping(session, "20:00", lat=19.1))
    set_clock(time_machine, "12:02")
    post_pings(client, rep, build_ping(session, "12:02", lat=19.2))

    assert list_positions(client, manager)[0]["lat"] == 19.2


def test_unreadable_battery_level_is_unknown(client, manager, rep, session):
    post_pings(client, rep, build_ping(session, "11:00", battery=-100))

    [position] = list_positions(client, manager)

    assert (position["at"], position["battery"]) == (build_instant("11:00"), None)


def test_new_session_does_not_show_the_previous_sessions_ping(client, manager, rep, session):
    post_pings(client, rep, build_ping(session, "10:00"))
    check_out(client, rep, session, "10:30")
    check_in(client, rep, "11:30", checkInLat=19.3)

    assert list_positions(client, manager)[0]["lat"] == 19.3


def test_check_out_removes_the_pin(client, manager, rep, session):
    check_out(client, rep, session, "11:00")

    assert list_positions(client, manager) == []


def test_yesterdays_open_session_has_no_pin(client, manager, session, time_machine):
    set_clock(time_machine, "00:01", "2026-03-03")

    assert list_positions(client, manager) == []


def test_deactivated_member_has_no_pin(client, manager, rep, session):
    update_row(rep, active=False)

    assert list_positions(client, manager) == []


@pytest.mark.parametrize("caller", ["other_rep", "foreign_admin"])
def test_pin_is_hidden_outside_the_scope(client, session, request, caller):
    assert list_positions(client, request.getfixturevalue(caller)) == []


def test_ping_reaches_the_managers_socket(client, manager, rep, session):
    with connect_events(client, manager) as socket:
        post_pings(client, rep, build_ping(session, "11:00"))

        assert receive_positions(socket) == list_positions(client, manager)


def test_socket_gets_no_position_from_outside_its_scope(client, manager, rep, other_rep, session):
    other_session = check_in(client, other_rep)
    with connect_events(client, manager) as socket:
        post_pings(client, other_rep, build_ping(other_session, "11:00"))
        post_pings(client, rep, build_ping(session, "11:00"))

        assert [position["memberId"] for position in receive_positions(socket)] == [str(rep.id)]
