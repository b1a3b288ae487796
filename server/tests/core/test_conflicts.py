import pytest

from tests.core.memos import patch_memo, post_memo

EARLIER = "2025-03-01T09:00:00Z"
LATER = "2025-03-01T10:00:00Z"


@pytest.fixture
def edit_offline(client):
    """Send a change that was made at `changed_at`, while looking at `memo`."""

    def send_change(member, memo, changed_at, **changes):
        response = patch_memo(
            client, member, memo, changes, changed_at=changed_at, base_revision=memo["revision"]
        )
        assert response.status_code == 200
        return response.json()

    return send_change


def test_the_later_change_wins_when_it_arrives_first(edit_offline, rep, manager, memo):
    edit_offline(rep, memo, LATER, title="Later")

    assert edit_offline(manager, memo, EARLIER, title="Earlier")["title"] == "Later"


def test_the_later_change_wins_when_it_arrives_last(edit_offline, rep, manager, memo):
    edit_offline(manager, memo, EARLIER, title="Earlier")

    assert edit_offline(rep, memo, LATER, title="Later")["title"] == "Later"


def test_conflicts_are_settled_per_field(edit_offline, rep, manager, memo):
    edit_offline(manager, memo, LATER, title="Manager's")

    result = edit_offline(rep, memo, EARLIER, title="Rep's", note="Rep's")

    assert (result["title"], result["note"]) == ("Manager's", "Rep's")


def test_changes_with_equal_entry_times_apply_in_order(edit_offline, rep, memo):
    edit_offline(rep, memo, EARLIER, title="First")

    assert edit_offline(rep, memo, EARLIER, title="Second")["title"] == "Second"


def test_a_managers_status_beats_a_later_change_that_did_not_see_it(
    edit_offline, rep, manager, memo
):
    edit_offline(manager, memo, EARLIER, status="cancelled")

    assert edit_offline(rep, memo, LATER, status="done")["status"] == "cancelled"


def test_a_managers_status_wins_when_it_arrives_last(edit_offline, rep, manager, memo):
    edit_offline(rep, memo, LATER, status="done")

    assert edit_offline(manager, memo, EARLIER, status="cancelled")["status"] == "cancelled"


def test_a_rep_who_saw_the_managers_status_can_change_it(edit_offline, rep, manager, memo):
    seen_memo = edit_offline(manager, memo, EARLIER, status="reopened")

    assert edit_offline(rep, seen_memo, LATER, status="done")["status"] == "done"


def test_a_queued_change_without_a_base_revision_saw_nothing(
    client, edit_offline, rep, manager, memo
):
    edit_offline(manager, memo, EARLIER, status="cancelled")

    response = patch_memo(client, rep, memo, {"status": "done"}, changed_at=LATER)

    assert response.json()["status"] == "cancelled"


def test_on_their_own_record_a_manager_yields_to_the_admin(client, edit_offline, manager, admin):
    memo = post_memo(client, manager).json()
    edit_offline(admin, memo, EARLIER, status="cancelled")

    assert edit_offline(manager, memo, LATER, status="done")["status"] == "cancelled"


def test_a_future_timestamp_does_not_beat_a_later_change(client, edit_offline, rep, manager, memo):
    edit_offline(rep, memo, "2099-01-01T00:00:00Z", title="From the future")

    response = patch_memo(client, manager, memo, {"title": "Now"}, base_revision=memo["revision"])

    assert response.json()["title"] == "Now"


def test_a_change_that_loses_keeps_the_revision(edit_offline, rep, manager, memo):
    winner = edit_offline(rep, memo, LATER, title="Later")

    assert edit_offline(manager, memo, EARLIER, title="Earlier") == winner
