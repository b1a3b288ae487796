import pytest

from tests.attendance.support import set_clock


@pytest.fixture(autouse=True)
def march_clock(time_machine):
    set_clock(time_machine, "12:00", "2026-03-16")
