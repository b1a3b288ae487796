from concurrent.futures import ThreadPoolExecutor

import pytest

from fieldround.core.database import open_transaction
from fieldround.sync import service
from fieldround.territories.models import TerritoryRow
from tests.factories import create_company, create_territory, delete_row, update_row
from tests.helpers import fetch_sync_page, list_synced_ids


@pytest.fixture
def cursor(client, rep):
    return fetch_sync_page(client, rep)["cursor"]


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(service, "SYNC_PAGE_SIZE", 3)


def fetch_all_pages(client, member, cursor=None):
    pages = [fetch_sync_page(client, member, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(fetch_sync_page(client, member, pages[-1]["cursor"]))
    return pages


def list_territories(pages):
    return [record for page in pages for record in page["records"].get("territories", [])]


def create_territories_in_one_revision(company, count):
    rows = [TerritoryRow(company_id=company.id, name=f"Area {index}") for index in range(count)]
    with open_transaction() as session:
        session.add_all(rows)
    return rows


def test_a_sync_without_changes_is_empty(client, rep, cursor):
    expected = {"records": {}, "removed": [], "cursor": cursor, "hasMore": False, "isReset": False}

    assert fetch_sync_page(client, rep, cursor) == expected


def test_a_delta_holds_only_the_changed_record(client, company, rep, cursor):
    territory = create_territory(company)

    page = fetch_sync_page(client, rep, cursor)

    assert list(page["records"]) == ["territories"]
    assert list_synced_ids(page, "territories") == {str(territory.id)}


def test_a_change_of_the_company_is_synced(client, company, rep, cursor):
    update_row(company, name="Renamed")

    assert fetch_sync_page(client, rep, cursor)["records"]["companies"][0]["name"] == "Renamed"


def test_sync_holds_nothing_out_of_scope(client, rep, other_rep):
    create_territory(create_company())

    page = fetch_sync_page(client, rep)

    assert list_synced_ids(page, "members") == {str(rep.id)}
    assert list_synced_ids(page, "territories") == set()


def test_rows_that_share_a_revision_span_pages_once_each(client, company, rep, small_pages):
    rows = create_territories_in_one_revision(company, 10)

    records = list_territories(fetch_all_pages(client, rep))

    assert sorted(record["id"] for record in records) == sorted(str(row.id) for row in rows)


def test_only_the_first_page_of_a_download_is_a_reset(client, company, rep, small_pages):
    create_territories_in_one_revision(company, 5)

    assert [page["isReset"] for page in fetch_all_pages(client, rep)] == [True, False, False]


def test_a_row_that_changes_during_a_download_is_in_it(client, company, rep, small_pages):
    rows = create_territories_in_one_revision(company, 5)
    first_page = fetch_sync_page(client, rep)
    update_row(max(rows, key=lambda row: row.id), name="Renamed")

    records = list_territories(fetch_all_pages(client, rep, first_page["cursor"]))

    assert "Renamed" in {record["name"] for record in records}


def test_a_row_deleted_during_a_download_is_removed_next(client, company, rep, small_pages):
    rows = create_territories_in_one_revision(company, 5)
    first_page = fetch_sync_page(client, rep)
    delete_row(min(rows, key=lambda row: row.id))
    last_page = fetch_all_pages(client, rep, first_page["cursor"])[-1]

    removed = fetch_sync_page(client, rep, last_page["cursor"])["removed"]

    assert {item["id"] for item in removed} == list_synced_ids(first_page, "territories")


def test_removals_span_pages(client, company, rep, small_pages):
    rows = create_territories_in_one_revision(company, 7)
    cursor = fetch_all_pages(client, rep)[-1]["cursor"]
    for row in rows:
        delete_row(row)

    assert [len(page["removed"]) for page in fetch_all_pages(client, rep, cursor)] == [3, 3, 1]


def test_a_write_that_commits_after_a_sync_is_in_the_next(client, company, rep, cursor):
    with open_transaction() as session:
        session.add(TerritoryRow(company_id=company.id, name="Slow"))
        session.flush()
        cursor = fetch_sync_page(client, rep, cursor)["cursor"]

    assert list_territories([fetch_sync_page(client, rep, cursor)])[0]["name"] == "Slow"


def test_a_phone_that_syncs_during_concurrent_writes_misses_none(client, company, rep, cursor):
    pages = [fetch_sync_page(client, rep, cursor)]
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(create_territory, company) for _ in range(150)]
        while not all(write.done() for write in writes):
            pages.append(fetch_sync_page(client, rep, pages[-1]["cursor"]))
    pages.append(fetch_sync_page(client, rep, pages[-1]["cursor"]))

    expected_ids = {str(write.result().id) for write in writes}
    assert {record["id"] for record in list_territories(pages)} == expected_ids
