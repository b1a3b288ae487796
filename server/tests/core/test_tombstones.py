from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import func, select

from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.models import IdempotentResponseRow, TombstoneRow
from fieldround.core.tasks import delete_expired_sync_rows
from tests.core.memos import MemoRow
from tests.factories import delete_row, update_row
from tests.helpers import build_headers, fetch_sync_page


@pytest.fixture
def memo_row(memo):
    return MemoRow(id=UUID(memo["id"]))


@pytest.fixture
def cursor(client, rep, memo):
    return fetch_sync_page(client, rep)["cursor"]


def test_a_deleted_record_is_removed_from_its_owners_phone(client, rep, memo, memo_row, cursor):
    delete_row(memo_row)

    assert fetch_sync_page(client, rep, cursor)["removed"] == [
        {"entity": "memos", "id": memo["id"]}
    ]


def test_a_colleague_does_not_learn_of_a_deleted_record(client, other_rep, memo_row):
    cursor = fetch_sync_page(client, other_rep)["cursor"]
    delete_row(memo_row)

    assert fetch_sync_page(client, other_rep, cursor)["removed"] == []


def test_a_reassigned_record_leaves_its_previous_owner(client, rep, other_rep, memo_row, cursor):
    update_row(memo_row, member_id=other_rep.id)

    assert fetch_sync_page(client, rep, cursor)["removed"][0]["id"] == str(memo_row.id)


def test_a_record_that_came_back_is_not_removed(client, rep, other_rep, memo_row, cursor):
    update_row(memo_row, member_id=other_rep.id)
    update_row(memo_row, member_id=rep.id)

    assert fetch_sync_page(client, rep, cursor)["removed"] == []


def test_a_record_that_stops_matching_the_sync_condition_is_removed(client, rep, memo_row, cursor):
    update_row(memo_row, status="archived")

    assert fetch_sync_page(client, rep, cursor)["removed"][0]["id"] == str(memo_row.id)


def test_a_full_download_lists_no_removals(client, rep, memo_row):
    delete_row(memo_row)

    assert fetch_sync_page(client, rep)["removed"] == []


@pytest.mark.parametrize(
    ("model", "age_days", "expected_count"),
    [
        (TombstoneRow, 32, 1),
        (TombstoneRow, 46, 0),
        (IdempotentResponseRow, 89, 1),
        (IdempotentResponseRow, 91, 0),
    ],
)
def test_the_cleanup_job_deletes_only_expired_rows(
    client, rep, memo, model, age_days, expected_count
):
    client.delete(f"/memos/{memo['id']}", headers=build_headers(rep, key="key-1"))

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        delete_expired_sync_rows()

    with open_transaction() as session:
        assert session.scalar(select(func.count()).select_from(model)) == expected_count
