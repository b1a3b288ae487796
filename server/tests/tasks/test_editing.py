import pytest

from fieldround.tasks.models import TaskStatus
from tests.factories import reload_row, update_row
from tests.helpers import fetch_sync_page, get_error, list_synced_ids
from tests.tasks.factories import create_task
from tests.tasks.support import patch_task, post_handover, post_task

EARLIER, LATER = "2026-03-02T09:00:00Z", "2026-03-02T10:00:00Z"


def test_a_new_task_reaches_the_assignee_with_the_assigners_name(client, manager, rep):
    post_task(client, manager, rep)

    [task] = fetch_sync_page(client, rep)["records"]["tasks"]
    assert (task["status"], task["assignerName"]) == ("open", "Manu Manager")


def test_a_rep_cannot_create_a_task(client, rep):
    assert get_error(post_task(client, rep, rep)) == (403, "forbidden")


def test_a_blank_title_is_refused(client, manager, rep):
    assert "title" in post_task(client, manager, rep, title="  ").json()["fields"]


def test_the_assignee_must_be_in_the_managers_team(client, manager, other_rep):
    assert "assigneeId" in post_task(client, manager, other_rep).json()["fields"]


def test_the_assignee_must_be_active(client, manager, rep):
    update_row(rep, active=False)

    assert "assigneeId" in post_task(client, manager, rep).json()["fields"]


@pytest.mark.parametrize("body", [{"title": "Easier"}, {"due": LATER}, {"status": "cancelled"}])
def test_the_assignee_cannot_edit_or_cancel(client, rep, task, body):
    assert get_error(patch_task(client, rep, task, body)) == (403, "task_edit_forbidden")


def test_a_manager_cannot_edit_a_task_that_an_admin_gave_them(client, admin, manager):
    response = patch_task(client, manager, create_task(manager, admin), {"title": "Easier"})

    assert get_error(response) == (403, "task_edit_forbidden")


def test_a_manager_edits_a_task_that_another_manager_assigned(client, admin, task):
    assert patch_task(client, admin, task, {"priority": "high"}).json()["priority"] == "high"


def test_finishing_records_the_entry_time(client, rep, task):
    response = patch_task(client, rep, task, {"status": "done"}, changed_at=EARLIER)

    assert response.json()["closedAt"] == "2026-03-02T09:00:00.000Z"


def test_reopening_clears_the_closing_time(client, rep, task):
    patch_task(client, rep, task, {"status": "done"})

    assert patch_task(client, rep, task, {"status": "open"}).json()["closedAt"] is None


def test_a_cancellation_beats_a_later_offline_done(client, manager, rep, task):
    patch_task(client, manager, task, {"status": "cancelled"}, changed_at=EARLIER)

    response = patch_task(
        client, rep, task, {"status": "done"}, changed_at=LATER, base_revision=task.revision
    )

    assert response.json()["status"] == "cancelled"


def test_a_rep_who_has_seen_the_cancellation_can_reopen(client, manager, rep, task):
    revision = patch_task(client, manager, task, {"status": "cancelled"}).json()["revision"]

    response = patch_task(client, rep, task, {"status": "open"}, base_revision=revision)

    assert response.json()["status"] == "open"


def test_a_reassignment_moves_the_task_between_phones(client, manager, rep, colleague, task):
    cursor = fetch_sync_page(client, rep)["cursor"]

    patch_task(client, manager, task, {"assigneeId": str(colleague.id)})

    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "tasks", "id": str(task.id)}]
    assert list_synced_ids(fetch_sync_page(client, colleague), "tasks") == {str(task.id)}


def test_a_former_assignees_status_change_names_the_cause(client, manager, rep, colleague, task):
    patch_task(client, manager, task, {"assigneeId": str(colleague.id)})

    assert get_error(patch_task(client, rep, task, {"status": "done"})) == (409, "task_reassigned")


def test_a_handover_moves_only_active_tasks(client, admin, manager, rep, colleague, task):
    done_task = create_task(rep, manager, status=TaskStatus.DONE)

    post_handover(client, admin, rep, colleague)

    assert reload_row(task).assignee_id == colleague.id
    assert reload_row(done_task).assignee_id == rep.id


def test_a_rep_cannot_hand_over_tasks(client, rep, colleague, task):
    assert get_error(post_handover(client, rep, rep, colleague)) == (403, "forbidden")
