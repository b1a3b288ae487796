from uuid import uuid4

from fieldround.clients.models import ClientRow
from fieldround.clients.summary import LastVisit, update_summary
from fieldround.core.database import open_transaction
from tests.clients.factories import create_client
from tests.helpers import build_headers

LAST_VISIT = LastVisit(
    id=uuid4(), planned_date="2026-03-02", start_at="2026-03-02T10:00:00Z", outcome=None
)


def store_parts(row, **parts):
    with open_transaction() as session:
        stored_row = session.get_one(ClientRow, row.id)
        update_summary(stored_row, **parts)
    return stored_row


def test_updating_one_part_keeps_the_others(client, company, rep):
    row = store_parts(create_client(company), last_visit=LAST_VISIT)
    store_parts(row, bought_product_ids=[uuid4()])
    summary = client.get(f"/clients/{row.id}", headers=build_headers(rep)).json()["summary"]
    assert summary["lastVisit"]["id"] == str(LAST_VISIT.id)


def test_a_changed_summary_raises_the_clients_revision(company):
    row = create_client(company)
    assert store_parts(row, last_visit=LAST_VISIT).revision > row.revision


def test_an_unchanged_summary_keeps_the_clients_revision(company):
    row = store_parts(create_client(company), last_visit=LAST_VISIT)
    assert store_parts(row, last_visit=LAST_VISIT).revision == row.revision
