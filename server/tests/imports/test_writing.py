import pytest

from fieldround.imports import writing
from tests.clients.factories import create_client
from tests.factories import reload_row
from tests.imports.support import list_counts


def test_each_change_reaches_only_its_own_record(company, clients):
    rows = [create_client(company, name, code=name, phone="111") for name in ("Elm", "Oak", "Pine")]

    clients.commit_file("Code,Phone,Contact\nElm,555,\nOak,111,Sam")

    stored = [reload_row(row) for row in rows]
    assert [(row.phone, row.contact_name) for row in stored] == [
        ("555", None),
        ("111", "Sam"),
        ("111", None),
    ]


def test_an_update_covers_every_batch(clients, monkeypatch):
    monkeypatch.setattr(writing, "BATCH_SIZE", 2)
    clients.commit_file("Name,Phone\nElm,1\nOak,2\nPine,3")

    clients.commit_file("Name,Phone\nElm,4\nOak,5\nPine,6")

    assert clients.list_values("phone") == [("4",), ("5",), ("6",)]


@pytest.mark.parametrize("name", ["null", "true", "007", "a\\b", "100% 'Joe'", 'Joe "Z"'])
def test_text_that_has_a_meaning_in_json_or_sql_is_stored_unchanged(clients, name):
    clients.commit_file(f"Name\n{name}")

    assert clients.list_values("name") == [(name,)]


def test_coordinates_keep_all_17_digits(clients):
    rows = [f"Shop {number},{40 + number / 97},{-74 - number / 89}" for number in range(100)]
    content = "\n".join(["Name,Lat,Lng", *rows])
    clients.commit_file(content)

    assert list_counts(clients.preview_file(content)) == [0, 0, 100, 0]
