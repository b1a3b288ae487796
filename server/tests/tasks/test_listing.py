from datetime import timedelta

import pytest

from fieldround.core.clock import get_now
from fieldround.tasks.models import TaskStatus
from tests.helpers import fetch_sync_page
from tests.tasks.factories import create_task
from tests.tasks.support import get_task, list_titles


@pytest.fixture
def tasks(manager, rep, colleague):
    now = get_now()
    for assignee, title, day_count, status in [
        (rep, "Upcoming", 1, TaskStatus.OPEN),
        (colleague, "Late", -1, TaskStatus.IN_PROGRESS),
        (rep, "Finished", -2, TaskStatus.DONE),
        (rep, "Dropped", -3, TaskStatus.CANCELLED),
    ]:
        create_task(assignee, manager, title, now + timedelta(days=day_count), status=status)


def test_overdue_selects_active_tasks_past_their_due_time(client, manager, tasks):
    assert list_titles(client, manager, overdue=True) == ["Late"]


def test_active_tasks_are_listed_earliest_first(client, manager, tasks):
    assert list_titles(client, manager, status=["open", "in_progress"]) == ["Late", "Upcoming"]


def test_closed_tasks_are_listed_latest_first(client, manager, tasks):
    assert list_titles(client, manager, status=["done", "cancelled"]) == ["Finished", "Dropped"]


def test_the_assignee_filter_selects_one_members_tasks(client, manager, colleague, tasks):
    assert list_titles(client, manager, assigneeId=str(colleague.id)) == ["Late"]


def test_a_rep_lists_only_their_own_tasks(client, colleague, tasks):
    assert list_titles(client, colleague) == ["Late"]


def test_another_company_cannot_read_a_task(client, foreign_admin, task):
    assert get_task(client, foreign_admin, task).status_code == 404


def test_a_phone_keeps_an_old_task_only_while_it_is_active(client, manager, rep):
    due = get_now() - timedelta(days=200)
    create_task(rep, manager, "Still open", due)
    create_task(rep, manager, "Finished", due, status=TaskStatus.DONE, closed_at=due)

    tasks = fetch_sync_page(client, rep)["records"]["tasks"]
    assert [task["title"] for task in tasks] == ["Still open"]
