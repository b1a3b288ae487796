from decimal import Decimal

import pytest

from tests.clients.factories import create_client
from tests.helpers import build_headers, get_error
from tests.payments.factories import create_payment
from tests.payments.support import fetch_all_items, fetch_json


@pytest.fixture(autouse=True)
def balances(company, rep, outlet):
    """Maple Street Market owes 150.00."""
    create_payment(rep, outlet, "50.00")
    create_client(company, "Over", opening_balance=Decimal(900), credit_limit=Decimal(500))
    create_client(company, "At limit", opening_balance=Decimal(500), credit_limit=Decimal(500))
    create_client(company, "Settled")
    create_payment(rep, create_client(company, "In credit"), "30.00")


def test_debtors_are_listed_highest_first(client, manager):
    items = fetch_all_items(client, manager, "/debtors", limit=1)
    assert [(item["name"], item["balanceDue"], item["lastPaymentDate"]) for item in items] == [
        ("Over", "900.00", None),
        ("At limit", "500.00", None),
        ("Maple Street Market", "150.00", "2026-03-02"),
    ]


def test_totals_leave_out_credit(client, manager):
    totals = fetch_json(client, manager, "/debtors/totals")
    assert totals == {"clientCount": 3, "overLimitCount": 1, "total": "1550.00"}


def test_another_company_has_no_debtors(client, foreign_admin):
    assert fetch_json(client, foreign_admin, "/debtors")["items"] == []


@pytest.mark.parametrize("path", ["/debtors", "/debtors/totals"])
def test_a_rep_is_refused(client, rep, path):
    assert get_error(client.get(path, headers=build_headers(rep))) == (403, "forbidden")
