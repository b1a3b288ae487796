import re
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from fieldround.accounts.password_reset import MAX_CODE_ATTEMPTS
from fieldround.accounts.router import PASSWORD_RESET_LIMIT
from fieldround.core.clock import get_now
from tests.accounts.helpers import post_credentials, post_refresh
from tests.helpers import get_error, run_concurrently

NEW_PASSWORD = "a new password"
INVALID_CODE_ERROR = (422, "reset_code_invalid")


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def code(client, rep, sent_mail):
    request_reset(client, rep.email)
    return re.search(r"\d{6}", sent_mail[0].body).group()


def test_the_mailed_code_replaces_the_password(client, rep, code):
    confirm_reset(client, rep.email, code)

    assert post_credentials(client, rep.email, NEW_PASSWORD).status_code == 200
    assert post_credentials(client, rep.email).status_code == 401


def test_a_reset_signs_in(client, rep, code):
    assert post_refresh(client, confirm_reset(client, rep.email, code).json()).status_code == 200


def test_a_reset_ends_earlier_sign_ins(client, rep, code):
    tokens = post_credentials(client, rep.email).json()

    confirm_reset(client, rep.email, code)

    assert get_error(post_refresh(client, tokens)) == (401, "refresh_token_invalid")


def test_a_code_works_once_even_for_concurrent_requests(client, rep, code):
    responses = run_concurrently(*[partial(confirm_reset, client, rep.email, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_a_code_expires(client, rep, code):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert get_error(confirm_reset(client, rep.email, code)) == INVALID_CODE_ERROR


def test_incorrect_guesses_invalidate_the_code(client, rep, code):
    for _ in range(MAX_CODE_ATTEMPTS):
        confirm_reset(client, rep.email, "wrong")

    assert get_error(confirm_reset(client, rep.email, code)) == INVALID_CODE_ERROR


def test_a_code_does_not_reset_another_account(client, other_rep, code):
    assert get_error(confirm_reset(client, other_rep.email, code)) == INVALID_CODE_ERROR


def test_an_unknown_address_succeeds_without_mail(client, sent_mail):
    assert (request_reset(client, "nobody@example.com").status_code, sent_mail) == (204, [])


def test_reset_requests_are_rate_limited(client, rep):
    for _ in range(PASSWORD_RESET_LIMIT.max_attempts):
        request_reset(client, rep.email)

    assert get_error(request_reset(client, rep.email)) == (429, "rate_limited")
