from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.seed.__main__ import seed_database
from dev.simulate_reps import create_phones
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.members.models import MemberRow, Role
from tests.helpers import build_headers

EXPECTED_FRESHNESS = {"fresh": 6, "stale": 2, "old": 1}


@pytest.fixture
def demo_admin(demo_company):
    with open_transaction() as session:
        return session.scalars(select(MemberRow).where(MemberRow.role == Role.ADMIN)).one()


def count_freshness(client, member):
    def classify_position(position):
        age = get_now() - datetime.fromisoformat(position["at"])
        if age < timedelta(minutes=5):
            return "fresh"
        return "stale" if age <= timedelta(minutes=30) else "old"

    positions = client.get("/live-positions", headers=build_headers(member)).json()["items"]
    return Counter(map(classify_position, positions))


def test_seed_runs_once(demo_company):
    assert seed_database() is False


def test_seed_has_pins_of_each_freshness(client, demo_admin):
    assert count_freshness(client, demo_admin) == EXPECTED_FRESHNESS


def test_seed_has_sessions_of_each_status(client, demo_admin):
    page = client.get("/attendance?limit=500", headers=build_headers(demo_admin)).json()

    statuses = {session["status"] for session in page["items"]}

    assert statuses == {"open", "closed", "auto_closed", "corrected"}


def test_simulator_checks_reps_in_on_a_later_day(client, demo_admin, time_machine):
    time_machine.shift(timedelta(days=3, hours=10))

    for phone in create_phones(client):
        phone.send_update(get_now())

    assert count_freshness(client, demo_admin) == EXPECTED_FRESHNESS
