import pytest

from tests.erasure.support import fetch_json, finish_jobs, list_columns_containing, post_decision
from tests.factories import PASSWORD, update_row
from tests.helpers import build_headers, get_error


@pytest.fixture
def deactivated_rep(rep):
    return update_row(rep, active=False)


def post_signed_out_request(client, member, password=PASSWORD):
    body = {"email": member.email, "password": password, "reason": "I have left"}
    return client.post("/auth/deletion-request", json=body)


def post_erasure(client, caller, member):
    return client.post(f"/members/{member.id}/erase", headers=build_headers(caller))


def list_requests(client, admin):
    return fetch_json(client, admin, "/deletion-requests")["items"]


def test_a_request_with_credentials_reaches_the_admins_queue(client, admin, deactivated_rep):
    post_signed_out_request(client, deactivated_rep)

    [request] = list_requests(client, admin)
    assert (request["memberId"], request["status"]) == (str(deactivated_rep.id), "pending")


def test_a_request_with_an_incorrect_password_is_refused(client, deactivated_rep):
    response = post_signed_out_request(client, deactivated_rep, "incorrect")
    assert get_error(response) == (401, "invalid_credentials")


def test_requests_share_the_rate_limit_of_sign_in(client, deactivated_rep):
    for _ in range(10):
        client.post("/auth/session", json={"email": deactivated_rep.email, "password": "incorrect"})
    assert get_error(post_signed_out_request(client, deactivated_rep)) == (429, "rate_limited")


def test_a_second_pending_request_is_refused(client, deactivated_rep):
    post_signed_out_request(client, deactivated_rep)
    response = post_signed_out_request(client, deactivated_rep)
    assert get_error(response) == (409, "deletion_request_pending")


def test_an_active_member_cannot_request_without_a_token(client, rep):
    assert get_error(post_signed_out_request(client, rep)) == (409, "member_active")


def test_a_refusal_is_mailed_with_its_reason(client, admin, deactivated_rep, sent_mail):
    post_signed_out_request(client, deactivated_rep)

    post_decision(client, admin, list_requests(client, admin)[0], "refuse", reason="Open claims")

    [mail] = sent_mail
    assert mail.to == deactivated_rep.email
    assert "Open claims" in mail.body


def test_an_admin_erases_a_deactivated_member_without_a_request(client, admin, deactivated_rep):
    post_erasure(client, admin, deactivated_rep)
    finish_jobs()

    assert list_columns_containing(deactivated_rep.name, deactivated_rep.email) == set()


def test_an_erasure_without_a_request_leaves_a_completed_one(client, admin, deactivated_rep):
    post_erasure(client, admin, deactivated_rep)
    finish_jobs()

    assert [request["status"] for request in list_requests(client, admin)] == ["done"]


def test_an_erasure_completes_the_pending_request(client, admin, deactivated_rep):
    post_signed_out_request(client, deactivated_rep)

    post_erasure(client, admin, deactivated_rep)

    assert [request["status"] for request in list_requests(client, admin)] == ["done"]


def test_an_active_member_is_erased_only_on_request(client, admin, rep):
    assert get_error(post_erasure(client, admin, rep)) == (409, "member_active")


def test_a_manager_cannot_erase_a_member(client, manager, deactivated_rep):
    assert get_error(post_erasure(client, manager, deactivated_rep)) == (403, "forbidden")
