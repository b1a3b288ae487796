import re

import pytest

from tests.accounts.helpers import post_credentials, post_refresh
from tests.factories import PASSWORD
from tests.helpers import build_bearer_headers, get_error, wait_for_close_code

NEW_PASSWORD = "another password for tests"


@pytest.fixture
def tokens(client, rep):
    return post_credentials(client, rep.email).json()


@pytest.fixture
def other_tokens(client, rep):
    """The same member on a second phone."""
    return post_credentials(client, rep.email).json()


def post_password_change(client, tokens, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    headers = build_bearer_headers(tokens["accessToken"])
    return client.post("/me/password", json=body, headers=headers)


def send_request(client, tokens, method="GET", path="/sync", body=None):
    headers = build_bearer_headers(tokens["accessToken"])
    return client.request(method, path, json=body, headers=headers)


def test_a_changed_password_replaces_the_old_one(client, rep, tokens):
    post_password_change(client, tokens)
    assert post_credentials(client, rep.email, NEW_PASSWORD).status_code == 200
    assert post_credentials(client, rep.email).status_code == 401


def test_a_password_change_requires_the_current_password(client, tokens):
    response = post_password_change(client, tokens, "not the password")
    assert get_error(response) == (422, "password_incorrect")


def test_password_changes_are_rate_limited(client, tokens):
    responses = [post_password_change(client, tokens, "not the password") for _ in range(11)]
    assert get_error(responses[-1]) == (429, "rate_limited")


def test_a_password_change_keeps_its_own_sign_in(client, tokens):
    post_password_change(client, tokens)
    assert send_request(client, post_refresh(client, tokens).json()).status_code == 200


@pytest.mark.parametrize(
    "request_arguments",
    [("GET", "/me"), ("GET", "/sync"), ("POST", "/pings", {"pings": []})],
    ids=["me", "sync", "pings"],
)
def test_a_password_change_ends_other_access_tokens(
    client, tokens, other_tokens, request_arguments
):
    post_password_change(client, tokens)
    response = send_request(client, other_tokens, *request_arguments)
    assert get_error(response) == (401, "token_invalid")


def test_a_password_change_ends_other_refresh_tokens(client, tokens, other_tokens):
    post_password_change(client, tokens)
    assert get_error(post_refresh(client, other_tokens)) == (401, "refresh_token_invalid")


def test_a_password_change_closes_other_sockets(client, tokens, other_tokens):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "accessToken": other_tokens["accessToken"]})
        assert socket.receive_json() == {"type": "ready"}
        post_password_change(client, tokens)
        assert wait_for_close_code(socket) == 4401


def test_sign_out_ends_the_access_token(client, tokens):
    client.post("/auth/sign-out", json=tokens)
    assert get_error(send_request(client, tokens)) == (401, "token_invalid")


def test_a_password_reset_ends_access_tokens(client, rep, tokens, sent_mail):
    client.post("/auth/password-reset", json={"email": rep.email})
    code = re.search(r"\d{6}", sent_mail[0].body)[0]
    body = {"email": rep.email, "code": code, "password": NEW_PASSWORD}
    client.post("/auth/password-reset/confirm", json=body)
    assert get_error(send_request(client, tokens)) == (401, "token_invalid")
