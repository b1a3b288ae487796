import pytest

from fieldround.members.models import Role
from tests.erasure.support import create_request, fetch_json, post_decision, post_request
from tests.factories import create_member
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids


def list_request_ids(client, member, query=""):
    return [
        item["id"] for item in fetch_json(client, member, f"/deletion-requests{query}")["items"]
    ]


def list_notifications(client, member):
    notifications = fetch_sync_page(client, member)["records"].get("notifications", [])
    return [(notification["kind"], notification["detail"]) for notification in notifications]


def withdraw_request(client, member, request):
    return client.delete(f"/deletion-requests/{request['id']}", headers=build_headers(member))


def test_new_request_is_pending(client, rep):
    request = create_request(client, rep)

    assert (request["status"], request["reason"]) == ("pending", "I am leaving")


def test_request_reaches_its_members_phone(client, rep):
    request = create_request(client, rep)
    assert list_synced_ids(fetch_sync_page(client, rep), "deletion-requests") == {request["id"]}


def test_blank_reason_is_refused(client, rep):
    assert "reason" in post_request(client, rep, reason="  ").json()["fields"]


def test_member_has_one_pending_request(client, rep):
    create_request(client, rep)

    assert get_error(post_request(client, rep)) == (409, "deletion_request_pending")


def test_only_the_member_and_their_admins_read_a_request(
    client, admin, manager, rep, foreign_admin
):
    request = create_request(client, rep)

    assert list_request_ids(client, admin) == list_request_ids(client, rep) == [request["id"]]
    assert list_request_ids(client, manager) == list_request_ids(client, foreign_admin) == []


def test_request_notifies_the_admins(client, admin, rep):
    create_request(client, rep)

    assert list_notifications(client, admin) == [("deletion_requested", None)]


def test_refusal_tells_the_member_its_reason(client, admin, rep):
    post_decision(client, admin, create_request(client, rep), "refuse", reason="Open claims")

    assert list_notifications(client, rep) == [("deletion_refused", "Open claims")]


def test_refusal_needs_a_reason(client, admin, rep):
    response = post_decision(client, admin, create_request(client, rep), "refuse", reason=" ")

    assert "reason" in response.json()["fields"]


def test_member_can_ask_again_after_a_refusal(client, admin, rep):
    post_decision(client, admin, create_request(client, rep), "refuse", reason="Open claims")

    request = create_request(client, rep)

    assert list_request_ids(client, admin, "?status=pending") == [request["id"]]


def test_first_decision_stands(client, admin, rep):
    request = create_request(client, rep)
    post_decision(client, admin, request, "refuse", reason="Open claims")

    response = post_decision(client, admin, request, "complete")

    assert get_error(response) == (409, "deletion_request_decided")


@pytest.mark.parametrize("action", ["complete", "refuse"])
def test_member_cannot_decide_their_own_request(client, rep, action):
    response = post_decision(client, rep, create_request(client, rep), action, reason="No")

    assert get_error(response) == (403, "forbidden")


def test_withdrawn_request_cannot_be_completed(client, admin, rep):
    request = create_request(client, rep)

    withdraw_request(client, rep, request)

    assert get_error(post_decision(client, admin, request, "complete")) == (404, "not_found")


def test_refused_request_cannot_be_withdrawn(client, admin, rep):
    request = create_request(client, rep)
    post_decision(client, admin, request, "refuse", reason="Open claims")

    assert get_error(withdraw_request(client, rep, request)) == (409, "deletion_request_decided")


def test_last_active_admin_cannot_be_erased(client, company, admin):
    create_member(company, Role.ADMIN, active=False)
    request = create_request(client, admin)

    response = post_decision(client, admin, request, "complete")

    assert get_error(response) == (409, "other_admin_required")
    assert list_request_ids(client, admin, "?status=pending") == [request["id"]]


def test_admin_can_complete_their_own_request_when_another_is_active(client, company, admin):
    create_member(company, Role.ADMIN)

    post_decision(client, admin, create_request(client, admin), "complete")

    assert get_error(client.get("/me", headers=build_headers(admin))) == (403, "member_erased")
