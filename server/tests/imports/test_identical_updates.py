"""Enough rows with the same changes are written by one UPDATE, and not by the upsert."""

from datetime import timedelta

import pytest

from fieldround.core.clock import get_now
from fieldround.imports.writing import MIN_IDENTICAL_UPDATE_COUNT
from tests.clients.factories import create_client
from tests.factories import create_member, create_territory, reload_row
from tests.helpers import build_headers, fetch_sync_page, list_synced_ids


@pytest.fixture
def territory(company):
    return create_territory(company, "North")


@pytest.fixture
def rows(company, territory):
    return [
        create_client(company, f"Shop {number}", code=str(number), territory_id=territory.id)
        for number in range(MIN_IDENTICAL_UPDATE_COUNT)
    ]


def build_file(rows, header, value):
    return "\n".join([f"Code,{header}", *(f"{row.code},{value}" for row in rows)])


def test_identical_and_distinct_changes_reach_their_own_records(company, clients, rows):
    distinct_row = create_client(company, "Elm", code="E")
    unlisted_row = create_client(company, "Oak", code="O", phone="111")

    clients.commit_file(build_file(rows, "Phone", "555") + "\nE,777")

    assert {reload_row(row).phone for row in rows} == {"555"}
    assert (reload_row(distinct_row).phone, reload_row(unlisted_row).phone) == ("777", "111")


def test_a_delta_holds_every_updated_client(client, rep, clients, rows):
    cursor = fetch_sync_page(client, rep)["cursor"]

    clients.commit_file(build_file(rows, "Phone", "555"))

    page = fetch_sync_page(client, rep, cursor)
    assert list_synced_ids(page, "clients") == {str(row.id) for row in rows}


def test_every_moved_client_leaves_the_phone(client, company, clients, territory, rows):
    rep = create_member(company, territory_id=territory.id)
    cursor = fetch_sync_page(client, rep)["cursor"]

    clients.commit_file(build_file(rows, "Territory", "South"))

    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert {record["id"] for record in removed} == {str(row.id) for row in rows}


def test_an_older_offline_edit_loses_only_the_imported_fields(client, manager, clients, rows):
    clients.commit_file(build_file(rows, "Phone", "555"))
    clients.commit_file(build_file(rows, "Contact", "Sam"))

    entered_at = get_now() - timedelta(hours=1)
    client.patch(
        f"/clients/{rows[0].id}",
        json={"phone": "111", "name": "Elm Deli"},
        headers=build_headers(manager, changed_at=entered_at, base_revision=rows[0].revision),
    )

    updated = reload_row(rows[0])
    assert (updated.name, updated.phone) == ("Elm Deli", "555")
