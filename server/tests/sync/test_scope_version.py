from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import update

from fieldround.core.database import open_transaction
from fieldround.core.models import RevisionCounterRow
from fieldround.core.settings import get_settings
from fieldround.members.models import Role
from tests.factories import create_territory, update_row
from tests.helpers import fetch_sync_page


@pytest.fixture
def cursor(client, rep):
    return fetch_sync_page(client, rep)["cursor"]


def test_a_new_role_resets(client, rep, cursor):
    update_row(rep, role=Role.MANAGER)

    assert fetch_sync_page(client, rep, cursor)["isReset"]


def test_a_new_territory_resets(client, company, rep, cursor):
    update_row(rep, territory_id=create_territory(company).id)

    assert fetch_sync_page(client, rep, cursor)["isReset"]


def test_a_changed_reporting_line_resets_the_manager(client, manager, rep):
    cursor = fetch_sync_page(client, manager)["cursor"]
    update_row(rep, manager_id=None)

    assert fetch_sync_page(client, manager, cursor)["isReset"]


def test_a_new_name_does_not_reset(client, rep, cursor):
    update_row(rep, name="Renamed")

    assert not fetch_sync_page(client, rep, cursor)["isReset"]


def test_a_new_month_in_company_time_resets(client, rep):
    with time_machine.travel(datetime(2026, 2, 28, 18, 29, tzinfo=UTC)):
        cursor = fetch_sync_page(client, rep)["cursor"]

    with time_machine.travel(datetime(2026, 2, 28, 18, 30, tzinfo=UTC)):
        assert fetch_sync_page(client, rep, cursor)["isReset"]


def test_a_new_sync_epoch_resets(client, rep, cursor, monkeypatch):
    monkeypatch.setattr(get_settings(), "sync_epoch", "2")

    assert fetch_sync_page(client, rep, cursor)["isReset"]


def test_a_cursor_ahead_of_a_restored_database_resets(client, rep, cursor):
    with open_transaction() as session:
        session.execute(update(RevisionCounterRow).values(revision=1))

    assert fetch_sync_page(client, rep, cursor)["isReset"]


def test_another_members_cursor_resets(client, other_rep, cursor):
    assert fetch_sync_page(client, other_rep, cursor)["isReset"]


def test_an_unreadable_cursor_resets(client, rep):
    assert fetch_sync_page(client, rep, "é not a cursor")["isReset"]
