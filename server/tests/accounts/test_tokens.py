from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from jose import jwt
from sqlalchemy import select

from fieldround.accounts.models import AccountRow, RefreshTokenRow
from fieldround.accounts.tasks import delete_expired_credentials
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.settings import get_settings
from tests.accounts.helpers import post_credentials, post_refresh, post_registration
from tests.factories import delete_row, update_row
from tests.helpers import build_bearer_headers, build_headers, get_error


@pytest.fixture
def tokens(client, rep):
    return post_credentials(client, rep.email).json()


def list_stored_hashes():
    with open_transaction() as session:
        return session.scalars(select(RefreshTokenRow.token_hash)).all()


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xe9.\xe9.\xe9"]
)
def test_a_malformed_token_is_unauthorized(client, authorization):
    response = client.get("/sync", headers={"Authorization": authorization})

    assert get_error(response) == (401, "token_invalid")


def test_a_token_signed_with_another_key_is_unauthorized(client, tokens):
    token = jwt.encode(jwt.get_unverified_claims(tokens["accessToken"]), "another key")

    assert client.get("/me", headers=build_bearer_headers(token)).status_code == 401


def test_an_expired_token_is_unauthorized(client, rep, monkeypatch):
    monkeypatch.setattr(get_settings(), "access_token_lifetime_seconds", -5)

    assert get_error(client.get("/me", headers=build_headers(rep))) == (401, "token_invalid")


@pytest.mark.parametrize("path", ["/me", "/sync", "/members"])
def test_deactivation_applies_at_once(client, rep, path):
    headers = build_headers(rep)
    update_row(rep, active=False)

    assert get_error(client.get(path, headers=headers)) == (403, "member_deactivated")


def test_a_deactivated_member_cannot_refresh(client, rep, tokens):
    update_row(rep, active=False)

    assert get_error(post_refresh(client, tokens)) == (403, "member_deactivated")


def test_both_tokens_of_an_erased_account_report_the_erasure(client, rep, tokens):
    update_row(AccountRow(id=rep.account_id), erased_at=get_now())

    responses = [client.get("/sync", headers=build_headers(rep)), post_refresh(client, tokens)]

    assert list(map(get_error, responses)) == [(403, "member_erased")] * 2


def test_an_account_lost_in_a_restore_is_not_reported_as_erased(client):
    headers = build_bearer_headers(post_registration(client).json()["accessToken"])
    account = client.get("/me", headers=headers).json()["account"]
    delete_row(AccountRow(id=UUID(account["id"])))

    assert get_error(client.get("/me", headers=headers)) == (401, "token_invalid")


def test_a_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    post_refresh(client, tokens)

    assert post_refresh(client, tokens).status_code == 200


def test_a_refresh_token_ends_when_its_successor_is_used(client, tokens):
    post_refresh(client, post_refresh(client, tokens).json())

    assert get_error(post_refresh(client, tokens)) == (401, "refresh_token_invalid")


def test_a_refresh_token_expires_after_90_days(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=91)):
        assert get_error(post_refresh(client, tokens)) == (401, "refresh_token_invalid")


def test_a_refresh_token_is_stored_hashed(tokens):
    [stored_hash] = list_stored_hashes()

    assert tokens["refreshToken"] not in stored_hash


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_the_cleanup_job_deletes_only_expired_tokens(tokens, age_days, expected_count):
    with time_machine.travel(get_now() + timedelta(days=age_days)):
        delete_expired_credentials()

    assert len(list_stored_hashes()) == expected_count


def test_sign_out_also_revokes_the_predecessor(client, tokens):
    client.post("/auth/sign-out", json=post_refresh(client, tokens).json())

    assert get_error(post_refresh(client, tokens)) == (401, "refresh_token_invalid")


def test_sign_out_leaves_another_phone_signed_in(client, rep, tokens):
    client.post("/auth/sign-out", json=post_credentials(client, rep.email).json())

    assert post_refresh(client, tokens).status_code == 200
