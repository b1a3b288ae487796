import pytest

from tests.factories import create_member
from tests.tasks.factories import create_task


@pytest.fixture
def task(rep, manager):
    return create_task(rep, manager)


@pytest.fixture
def colleague(company, manager):
    return create_member(company, name="Cora Colleague", manager_id=manager.id)
