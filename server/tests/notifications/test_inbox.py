from datetime import timedelta

from fieldround.accounts.refresh_tokens import revoke_account_tokens
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.notifications.tasks import delete_expired_notifications
from tests.factories import reload_row, update_row
from tests.helpers import build_headers, connect_events, fetch_sync_page, list_synced_ids
from tests.notifications.factories import create_notification
from tests.notifications.support import list_notifications, post_read


def test_an_inbox_is_hidden_from_admins(client, admin, rep):
    create_notification(rep)

    assert list_notifications(client, admin, "id") == []


def test_a_read_notification_leaves_the_unread_list(client, rep):
    read, unread = create_notification(rep), create_notification(rep)

    post_read(client, rep, read.id)

    assert list_notifications(client, rep, "id", isRead=False) == [(str(unread.id),)]


def test_a_manager_cannot_mark_a_reps_notification(client, manager, rep):
    notification = create_notification(rep)

    post_read(client, manager, notification.id)

    assert reload_row(notification).is_read is False


def test_a_phone_keeps_only_recent_notifications(client, rep):
    recent = create_notification(rep, received_at=get_now() - timedelta(days=27))
    create_notification(rep, received_at=get_now() - timedelta(days=63))

    assert list_synced_ids(fetch_sync_page(client, rep), "notifications") == {str(recent.id)}


def test_the_job_deletes_notifications_after_90_days(client, rep):
    kept = create_notification(rep, received_at=get_now() - timedelta(days=89))
    create_notification(rep, received_at=get_now() - timedelta(days=91))

    delete_expired_notifications()

    assert list_notifications(client, rep, "id") == [(str(kept.id),)]


def test_the_socket_announces_a_notification(client, rep):
    with connect_events(client, rep) as socket:
        create_notification(rep)

        assert "notifications" in socket.receive_json()["entities"]


def test_the_push_token_is_stored_on_the_member(client, rep):
    client.put("/notifications/push-token", json={"pushToken": "abc"}, headers=build_headers(rep))

    assert reload_row(rep).push_token == "abc"


def test_the_push_token_is_not_sent_to_colleagues(client, admin, rep):
    update_row(rep, push_token="secret-push-token")

    assert "secret-push-token" not in str(fetch_sync_page(client, admin))


def test_ending_a_sign_in_clears_the_push_token(client, rep):
    update_row(rep, push_token="abc")

    with open_transaction() as session:
        revoke_account_tokens(session, rep.account_id)

    assert reload_row(rep).push_token is None
