import pytest

from fieldround.expenses.tasks import refresh_claim_distances
from tests.attendance.support import build_ping, check_in, post_pings
from tests.expenses.support import TRAVEL, list_expenses, patch_expense, post_expense


@pytest.fixture
def attendance(client, rep):
    """The rep has moved 1.1 km."""
    session = check_in(client, rep, "09:00")
    pings = [build_ping(session, "09:02", lat=19.08), build_ping(session, "09:04", lat=19.09)]
    post_pings(client, rep, *pings)
    return session


def test_a_claim_carries_the_days_tracked_distance(client, rep, attendance):
    assert post_expense(client, rep, **TRAVEL).json()["trackedDistanceKm"] == 1.1


def test_a_day_without_pings_has_no_tracked_distance(client, rep, attendance):
    expense_id = post_expense(client, rep, **TRAVEL).json()["id"]
    response = patch_expense(client, rep, expense_id, {"date": "2026-03-01"})
    assert response.json()["trackedDistanceKm"] is None


def test_pings_that_arrive_after_the_claim_update_it(client, manager, rep, attendance):
    post_expense(client, rep, **TRAVEL)
    post_pings(client, rep, build_ping(attendance, "09:06", lat=19.10))
    refresh_claim_distances()
    assert list_expenses(client, manager)[0]["trackedDistanceKm"] == 2.2


def test_a_refresh_without_new_pings_changes_nothing(client, manager, rep, attendance):
    record = post_expense(client, rep, **TRAVEL).json()
    refresh_claim_distances()
    assert list_expenses(client, manager)[0]["revision"] == record["revision"]
