import pytest

from fieldround.clients import summary
from fieldround.clients.models import ClientRow
from fieldround.core.database import open_transaction
from tests.clients.factories import create_client


class ExampleSummary(summary.ClientSummary):
    first_part: int | None = None
    second_part: int | None = None


@pytest.fixture(autouse=True)
def example_summary(monkeypatch):
    monkeypatch.setattr(summary, "ClientSummary", ExampleSummary)


def store_parts(row, **parts):
    with open_transaction() as session:
        stored_row = session.get_one(ClientRow, row.id)
        summary.update_summary(stored_row, **parts)
    return stored_row


def test_updating_one_part_keeps_the_others(company):
    row = store_parts(create_client(company), first_part=1)
    stored_summary = store_parts(row, second_part=2).summary
    assert (stored_summary["firstPart"], stored_summary["secondPart"]) == (1, 2)


def test_a_changed_summary_raises_the_clients_revision(company):
    row = create_client(company)
    assert store_parts(row, first_part=1).revision > row.revision


def test_an_unchanged_summary_keeps_the_clients_revision(company):
    row = store_parts(create_client(company), first_part=1)
    assert store_parts(row, first_part=1).revision == row.revision
