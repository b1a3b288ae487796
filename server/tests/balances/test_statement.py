import pytest

from fieldround.orders.models import OrderStatus
from fieldround.payments.models import PaymentStatus
from tests.clients.factories import create_client
from tests.factories import create_member, create_territory
from tests.helpers import build_headers, get_error
from tests.orders.factories import create_order
from tests.payments.factories import create_payment
from tests.payments.support import fetch_all_items


@pytest.fixture
def records(rep, outlet, lines):
    create_payment(rep, outlet, "150.00", "2026-03-01T09:00:00Z")
    create_order(rep, outlet, lines, OrderStatus.CONFIRMED, "2026-03-02T09:00:00Z")
    create_payment(rep, outlet, "600.00", "2026-03-03T09:00:00Z")


def list_entries(client, member, outlet, *fields, limit=50):
    items = fetch_all_items(client, member, f"/clients/{outlet.id}/statement", limit)
    return [tuple(item[field] for field in fields) for item in items]


@pytest.mark.parametrize("limit", [50, 1])
def test_the_balance_runs_from_the_opening_balance(client, rep, outlet, records, limit):
    assert list_entries(client, rep, outlet, "kind", "amount", "balance", limit=limit) == [
        ("payment", "600.00", "-77.50"),
        ("order", "472.50", "522.50"),
        ("payment", "150.00", "50.00"),
    ]


def test_entries_of_one_instant_are_each_listed_once(client, rep, outlet):
    for _ in range(3):
        create_payment(rep, outlet, "10.00")
    balances = list_entries(client, rep, outlet, "balance", limit=1)
    assert balances == [("170.00",), ("180.00",), ("190.00",)]


def test_a_voided_payment_is_listed_without_effect(client, rep, outlet):
    create_payment(rep, outlet, status=PaymentStatus.VOIDED)
    assert list_entries(client, rep, outlet, "kind", "balance") == [("voided_payment", "200.00")]


@pytest.mark.parametrize("status", sorted(set(OrderStatus) - {OrderStatus.CONFIRMED}))
def test_an_unconfirmed_order_is_not_listed(client, rep, outlet, lines, status):
    create_order(rep, outlet, lines, status)
    assert list_entries(client, rep, outlet, "kind") == []


def test_a_rep_gets_a_colleagues_entries_without_the_member(client, other_rep, outlet, records):
    assert list_entries(client, other_rep, outlet, "memberId") == [(None,)] * 3


def test_a_manager_gets_the_member_of_their_teams_entries(client, manager, rep, outlet, records):
    assert list_entries(client, manager, outlet, "memberId") == [(str(rep.id),)] * 3


def test_a_client_outside_the_reps_scope_is_not_found(client, company):
    north_rep = create_member(company, territory_id=create_territory(company, "North").id)
    outlet = create_client(company, territory_id=create_territory(company, "South").id)
    response = client.get(f"/clients/{outlet.id}/statement", headers=build_headers(north_rep))
    assert get_error(response) == (404, "not_found")
