"""Batches of several senders that share one transaction."""

import pytest

from fieldround.accounts.models import RevokedSignInRow
from fieldround.core.database import open_transaction
from fieldround.core.revisions import lock_company
from fieldround.core.tokens import decode_access_token
from fieldround.tracking.ingest import commit_group
from fieldround.tracking.schemas import PingCreate
from fieldround.tracking.sessions import ReceivedBatch
from tests.attendance.support import build_ping, check_in, end_day
from tests.factories import update_row
from tests.helpers import build_headers, create_token


@pytest.fixture
def foreign_session(client, foreign_admin, session):
    return check_in(client, foreign_admin, "09:00")


def build_batch(member, session, *times, **fields):
    pings = [PingCreate.model_validate(build_ping(session, time, **fields)) for time in times]
    return ReceivedBatch(decode_access_token(create_token(member)), pings)


def list_latitudes(client, member):
    positions = client.get("/live-positions", headers=build_headers(member)).json()["items"]
    return [position["lat"] for position in positions]


def test_each_batch_counts_its_own_new_pings(rep, session):
    batches = [build_batch(rep, session, "09:02"), build_batch(rep, session, "09:02", "09:04")]

    assert commit_group([*batches, batches[0]]) == [1, 1, 0]


def test_each_sender_moves_their_own_pin(client, rep, session, foreign_admin, foreign_session):
    commit_group(
        [
            build_batch(rep, session, "09:02", lat=10),
            build_batch(foreign_admin, foreign_session, "09:04", lat=20),
        ]
    )

    assert (list_latitudes(client, rep), list_latitudes(client, foreign_admin)) == ([10], [20])


def test_an_older_batch_of_the_group_does_not_move_the_pin_back(client, rep, session):
    commit_group(
        [build_batch(rep, session, "09:04", lat=10), build_batch(rep, session, "09:02", lat=20)]
    )

    assert list_latitudes(client, rep) == [10]


def test_a_batch_cannot_use_another_senders_session(rep, session, foreign_admin):
    batches = [build_batch(foreign_admin, session, "09:02"), build_batch(rep, session, "09:02")]

    assert commit_group(batches) == [None, 1]


def test_a_deactivated_sender_is_left_out(rep, session, foreign_admin, foreign_session):
    update_row(rep, active=False)
    batches = [
        build_batch(rep, session, "09:02"),
        build_batch(foreign_admin, foreign_session, "09:02"),
    ]

    assert commit_group(batches) == [None, 1]


def test_a_revoked_sign_in_is_left_out(rep, session):
    batch = build_batch(rep, session, "09:02")
    with open_transaction() as transaction:
        claims = batch.claims
        transaction.add(
            RevokedSignInRow(sign_in_id=claims.sign_in_id, expires_at=claims.expires_at)
        )

    assert commit_group([build_batch(rep, session, "09:04"), batch])[1] is None


def test_a_late_batch_does_not_make_the_group_wait_for_its_companys_lock(
    company, rep, session, foreign_admin, foreign_session
):
    end_day(company)
    batches = [
        build_batch(rep, session, "09:02"),
        build_batch(foreign_admin, foreign_session, "09:02"),
    ]

    with open_transaction() as other_transaction:
        lock_company(other_transaction, company.id)

        assert commit_group(batches) == [None, 1]
