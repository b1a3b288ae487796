import pytest

from tests.attendance.support import check_in, set_clock


@pytest.fixture
def session(client, rep, time_machine):
    set_clock(time_machine, "18:00")
    return check_in(client, rep, "09:00")
