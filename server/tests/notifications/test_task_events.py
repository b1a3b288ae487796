import pytest

from tests.factories import create_member, update_row
from tests.notifications.support import list_notifications
from tests.tasks.factories import create_task
from tests.tasks.support import patch_task, post_comment, post_handover, post_task


@pytest.fixture
def task(rep, manager):
    return create_task(rep, manager)


def test_an_assignment_names_the_task_and_the_assigner(client, manager, rep):
    task_id = post_task(client, manager, rep, title="Call Dana").json()["id"]

    assert list_notifications(client, rep, "kind", "recordId", "subject", "actorName") == [
        ("task_assigned", task_id, "Call Dana", "Manu Manager")
    ]


def test_the_actor_is_not_notified(client, manager):
    post_task(client, manager, manager)

    assert list_notifications(client, manager, "kind") == []


def test_a_member_gets_nothing_while_deactivated(client, manager, rep, task):
    update_row(rep, active=False)
    post_comment(client, manager, task)
    update_row(rep, active=True)

    assert list_notifications(client, rep, "kind") == []


def test_each_comment_is_its_own_notification(client, manager, rep, task):
    post_comment(client, rep, task, "First")
    post_comment(client, rep, task, "Second")

    assert list_notifications(client, manager, "detail") == [("Second",), ("First",)]


def test_an_earlier_author_is_notified_of_a_reply(client, admin, rep, task):
    post_comment(client, admin, task, "Any news?")
    post_comment(client, rep, task, "Tomorrow")

    assert list_notifications(client, admin, "detail") == [("Tomorrow",)]


def test_a_former_assignee_is_not_notified_of_later_comments(client, manager, rep, task):
    post_comment(client, rep, task)
    patch_task(client, manager, task, {"assigneeId": str(manager.id)})

    post_comment(client, manager, task, "Private now")

    assert list_notifications(client, rep, "kind") == []


def test_the_assigner_is_notified_of_completion(client, manager, rep, task):
    patch_task(client, rep, task, {"status": "done"})

    assert list_notifications(client, manager, "kind") == [("task_completed",)]


def test_the_assignee_is_notified_of_a_cancellation(client, manager, rep, task):
    patch_task(client, manager, task, {"status": "cancelled"})

    assert list_notifications(client, rep, "kind") == [("task_cancelled",)]


def test_a_handover_of_many_tasks_is_one_notification(client, company, admin, manager, rep):
    colleague = create_member(company)
    for _ in range(3):
        create_task(rep, manager)

    post_handover(client, admin, rep, colleague)

    assert list_notifications(client, colleague, "eventCount", "recordId") == [(3, None)]
