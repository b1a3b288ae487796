import pytest

from tests.attendance.support import build_instant, build_ping, check_in, post_pings
from tests.helpers import build_headers, get_error


@pytest.fixture
def recorded_day(client, rep):
    """The rep moves 1.1 km north just after midnight, which is still 1 March in UTC."""
    session = check_in(client, rep, "00:00")
    pings = [build_ping(session, "00:02", lat=19.08), build_ping(session, "00:04", lat=19.09)]
    post_pings(client, rep, *pings)


def request_trail(client, caller, member, day="2026-03-02"):
    params = {"memberId": str(member.id), "date": day}
    return client.get("/trails", params=params, headers=build_headers(caller))


def test_trail_holds_the_days_points_and_distance(client, manager, rep, recorded_day):
    points = [
        {"lat": 19.08, "lng": 72.88, "at": build_instant("00:02")},
        {"lat": 19.09, "lng": 72.88, "at": build_instant("00:04")},
    ]

    trail = request_trail(client, manager, rep).json()

    assert trail == {"segments": [{"points": points}], "distanceKm": 1.1}


def test_trail_of_another_company_date_is_empty(client, manager, rep, recorded_day):
    trail = request_trail(client, manager, rep, "2026-03-01").json()

    assert trail == {"segments": [], "distanceKm": 0}


@pytest.mark.parametrize("caller", ["other_rep", "foreign_admin"])
def test_trail_out_of_scope_is_not_found(client, rep, request, caller):
    response = request_trail(client, request.getfixturevalue(caller), rep)

    assert get_error(response) == (404, "not_found")
