"""Tests start at 15:00 on Monday 2 March 2026, company time."""

import pytest

from tests.attendance.support import set_clock
from tests.clients.factories import create_client
from tests.factories import create_member


@pytest.fixture(autouse=True)
def afternoon(time_machine):
    set_clock(time_machine, "15:00")


@pytest.fixture
def outlets(company):
    return [create_client(company, name) for name in "ABC"]


@pytest.fixture
def colleague(company, manager):
    return create_member(company, name="Chen Colleague", manager_id=manager.id)
