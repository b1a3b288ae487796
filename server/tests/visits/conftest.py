import pytest

from tests.attendance.support import check_in, set_clock
from tests.visits.factories import create_visit


@pytest.fixture(autouse=True)
def afternoon(time_machine):
    set_clock(time_machine, "15:00")


@pytest.fixture
def visit(rep, outlet):
    return create_visit(rep, outlet)


@pytest.fixture
def attendance(client, rep):
    """Open since 09:00."""
    return check_in(client, rep)
