from tests.helpers import build_headers, fetch_sync_page, get_error
from tests.media.helpers import upload_photo
from tests.tasks.support import get_task, patch_task, post_comment


def list_comments(client, member, task):
    comments = get_task(client, member, task).json()["comments"]
    return [(comment["byName"], comment["text"]) for comment in comments]


def test_offline_comments_of_two_members_are_kept_in_entry_order(client, manager, rep, task):
    post_comment(client, manager, task, "Second", changed_at="2026-03-02T10:00:00Z")
    post_comment(client, rep, task, "First", changed_at="2026-03-02T09:00:00Z")

    assert list_comments(client, rep, task) == [("Ravi Rep", "First"), ("Manu Manager", "Second")]


def test_a_comment_sends_its_task_to_the_phone_again(client, manager, rep, task):
    cursor = fetch_sync_page(client, rep)["cursor"]

    post_comment(client, manager, task, "Ask for Dana")

    [synced_task] = fetch_sync_page(client, rep, cursor)["records"]["tasks"]
    assert synced_task["comments"][0]["text"] == "Ask for Dana"


def test_a_former_assignees_comment_is_kept(client, manager, rep, colleague, task):
    patch_task(client, manager, task, {"assigneeId": str(colleague.id)})

    post_comment(client, rep, task, "Dana signs on Friday")

    assert list_comments(client, colleague, task) == [("Ravi Rep", "Dana signs on Friday")]


def test_a_former_assignee_does_not_get_the_task_back(client, manager, rep, colleague, task):
    patch_task(client, manager, task, {"assigneeId": str(colleague.id)})

    assert post_comment(client, rep, task).json() == {}


def test_an_unrelated_rep_cannot_comment(client, colleague, task):
    assert get_error(post_comment(client, colleague, task)) == (404, "not_found")


def test_a_comment_needs_text_or_a_photo(client, rep, task):
    assert get_error(post_comment(client, rep, task, "  ")) == (422, "validation_failed")


def test_the_assignee_can_download_the_managers_photo(client, manager, rep, task):
    url = upload_photo(client, manager)

    post_comment(client, manager, task, "", photoUrls=[url])

    assert client.get(url, headers=build_headers(rep)).status_code == 200


def test_a_comment_past_the_limit_is_refused(client, rep, task, monkeypatch):
    monkeypatch.setattr("fieldround.tasks.comments.MAX_COMMENTS_PER_TASK", 1)
    post_comment(client, rep, task)

    assert get_error(post_comment(client, rep, task)) == (422, "too_many_comments")
