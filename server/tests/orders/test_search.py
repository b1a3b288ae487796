import pytest

from fieldround.orders import search
from tests.clients.factories import create_client
from tests.factories import update_row
from tests.helpers import build_headers
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product


@pytest.fixture
def outlets(company, rep):
    """Each has one order. Their numbers are 1, 2 and 3."""
    lines = [build_line(create_product(company))]
    outlets = [create_client(company, name) for name in ("Maple Market", "Pier 1 Market", "Deli")]
    for outlet in outlets:
        create_order(rep, outlet, lines)
    return outlets


def search_numbers(client, member, text):
    response = client.get("/orders", params={"q": text}, headers=build_headers(member))
    return sorted(order["number"] for order in response.json()["items"])


@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [("market", [1, 2]), ("1", [1, 2]), ("market #2", [2]), ("deli #2", []), ("9" * 90, [])],
)
def test_each_word_matches_the_name_or_the_number(client, manager, outlets, text, expected_numbers):
    assert search_numbers(client, manager, text) == expected_numbers


def test_a_word_in_many_names_finds_them_all(client, manager, outlets, monkeypatch):
    monkeypatch.setattr(search, "MAX_CANDIDATE_NAME_COUNT", 1)

    assert search_numbers(client, manager, "e") == [1, 2, 3]


def test_an_order_is_found_by_the_name_that_it_shows(client, manager, outlets):
    update_row(outlets[2], name="Bakery")

    assert search_numbers(client, manager, "deli") == [3]
