from functools import partial
from uuid import uuid4

import pytest

from fieldround.accounts.models import AccountRow
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.revisions import lock_company
from tests.attendance.support import build_ping, check_out, post_pings, set_clock
from tests.factories import update_row
from tests.helpers import get_error, run_concurrently


def get_counts(response):
    return response.json()["acceptedCount"], response.json()["discardedCount"]


def test_pings_within_the_session_are_accepted(client, rep, session):
    pings = [build_ping(session, "09:00"), build_ping(session, "09:02", accuracyM=200)]

    assert get_counts(post_pings(client, rep, *pings)) == (2, 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"accuracyM": 200.1},
        {"accuracyM": -1},
        {"lat": 90.1},
        {"lng": -180.1},
        {"attendanceId": str(uuid4())},
        {"at": "2026-03-02T08:59:59+05:30"},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_bad_ping_is_discarded_and_the_rest_accepted(client, rep, session, fields):
    pings = [build_ping(session, "09:02", **fields), build_ping(session, "09:04")]

    assert get_counts(post_pings(client, rep, *pings)) == (1, 1)


def test_ping_after_the_check_out_is_discarded(client, rep, session):
    check_out(client, rep, session, "17:00")
    pings = [build_ping(session, "16:59"), build_ping(session, "17:01")]

    assert get_counts(post_pings(client, rep, *pings)) == (1, 1)


def test_ping_after_day_end_is_discarded(client, rep, session, time_machine):
    set_clock(time_machine, "08:00", "2026-03-03")
    pings = [build_ping(session, "23:59:00"), build_ping(session, "23:59:01")]

    assert get_counts(post_pings(client, rep, *pings)) == (1, 1)


def test_ping_for_another_members_session_is_discarded(client, manager, session):
    assert get_counts(post_pings(client, manager, build_ping(session, "09:02"))) == (0, 1)


def test_duplicate_within_a_batch_is_discarded(client, rep, session):
    ping = build_ping(session, "09:02")

    assert get_counts(post_pings(client, rep, ping, ping)) == (1, 1)


def test_concurrent_copies_of_a_batch_store_each_ping_once(client, rep, session):
    pings = [build_ping(session, f"09:{minute}") for minute in range(10, 30)]

    responses = run_concurrently(*[partial(post_pings, client, rep, *pings)] * 4)

    assert sum(get_counts(response)[0] for response in responses) == 20


def test_empty_batch_is_accepted(client, rep):
    assert get_counts(post_pings(client, rep)) == (0, 0)


def test_batch_over_the_limit_is_refused_with_the_limit(client, rep, session):
    response = post_pings(client, rep, *[build_ping(session, "09:02")] * 501)

    assert response.status_code == 422
    assert "500" in response.json()["fields"]["pings"]


def test_pings_do_not_wait_for_the_company_lock(client, company, rep, session):
    with open_transaction() as other_transaction:
        lock_company(other_transaction, company.id)

        assert get_counts(post_pings(client, rep, build_ping(session, "09:02"))) == (1, 0)


def test_deactivated_member_cannot_send_pings(client, rep, session):
    update_row(rep, active=False)

    response = post_pings(client, rep, build_ping(session, "09:02"))

    assert get_error(response) == (403, "member_deactivated")


def test_erased_account_cannot_send_pings(client, rep, session):
    update_row(AccountRow(id=rep.account_id), erased_at=get_now())

    response = post_pings(client, rep, build_ping(session, "09:02"))

    assert get_error(response) == (403, "member_erased")
