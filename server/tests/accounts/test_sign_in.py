from functools import partial

import pytest

from fieldround.accounts.router import SIGN_IN_LIMIT
from fieldround.core.settings import get_settings
from tests.accounts.helpers import post_credentials, post_registration
from tests.factories import update_row
from tests.helpers import build_bearer_headers, get_error, run_concurrently


def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        post_credentials(client, email, "wrong password")


def test_a_new_account_has_no_company(client):
    tokens = post_registration(client).json()

    me = client.get("/me", headers=build_bearer_headers(tokens["accessToken"])).json()

    assert (me["account"]["email"], me["member"], me["company"]) == ("asha@example.com", None, None)


def test_an_email_address_ignores_case_and_surrounding_spaces(client):
    post_registration(client, " Asha@Example.com ")

    assert post_credentials(client, "ASHA@example.COM  ").status_code == 200


def test_addresses_that_differ_by_an_accent_are_different_accounts(client):
    post_registration(client, "rene@example.com")

    assert post_registration(client, "rené@example.com").status_code == 201


def test_concurrent_registrations_of_one_address_create_one_account(client):
    responses = run_concurrently(*[partial(post_registration, client)] * 4)

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "email_taken")] * 3


@pytest.mark.parametrize(("password", "limit"), [("x" * 7, "8"), ("x" * 129, "128")])
def test_a_password_outside_its_length_limits_is_refused(client, password, limit):
    assert limit in post_registration(client, password=password).json()["fields"]["password"]


@pytest.mark.parametrize("prefix", ["🔑" * 100, "before\0after"], ids=["400 bytes", "NUL"])
def test_the_last_character_of_a_password_counts(client, prefix):
    post_registration(client, password=f"{prefix}a")

    assert post_credentials(client, password=f"{prefix}a").status_code == 200
    assert post_credentials(client, password=f"{prefix}b").status_code == 401


def test_an_unknown_address_looks_like_a_wrong_password(client, rep):
    wrong_password_response = post_credentials(client, rep.email, "wrong password")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert post_credentials(client, "nobody@example.com").json() == wrong_password_response.json()


def test_a_deactivated_member_cannot_sign_in(client, rep):
    update_row(rep, active=False)

    assert get_error(post_credentials(client, rep.email)) == (403, "member_deactivated")


def test_repeated_failures_are_rate_limited(client, rep):
    fail_sign_ins(client, rep.email, SIGN_IN_LIMIT.max_attempts)

    response = post_credentials(client, rep.email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= SIGN_IN_LIMIT.window_seconds


def test_a_successful_sign_in_clears_the_failures(client, rep):
    fail_sign_ins(client, rep.email, SIGN_IN_LIMIT.max_attempts - 1)
    post_credentials(client, rep.email)

    assert post_credentials(client, rep.email).status_code == 200


def test_one_network_address_is_limited_across_accounts(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "auth_requests_per_address", 1)
    post_credentials(client, "first@example.com")

    assert get_error(post_credentials(client, "second@example.com")) == (429, "rate_limited")


def test_sign_in_works_without_redis(client, rep, redis_outage):
    assert post_credentials(client, rep.email).status_code == 200
