from fieldround.orders.models import OrderStatus
from tests.helpers import fetch_sync_page, run_concurrently
from tests.orders.factories import create_order
from tests.orders.support import post_order, post_review
from tests.payments.factories import create_payment
from tests.payments.support import fetch_balance, fetch_json, post_payment


def test_the_balance_is_opening_balance_plus_confirmed_orders_minus_payments(
    client, manager, rep, outlet, lines
):
    post_payment(client, rep, outlet, "362.50")
    post_review(client, manager, [create_order(rep, outlet, lines)], "confirmed")
    assert fetch_balance(client, rep, outlet) == "310.00"


def test_a_submitted_order_is_not_owed(client, rep, outlet, lines):
    post_order(client, rep, outlet, lines)
    post_payment(client, rep, outlet, "50.00")
    assert fetch_balance(client, rep, outlet) == "150.00"


def test_cancelling_a_confirmed_order_lowers_the_balance(client, manager, rep, outlet, lines):
    order = create_order(rep, outlet, lines, OrderStatus.CONFIRMED)
    post_review(client, manager, [order], "cancelled", reason="Twice", expectedStatus="confirmed")
    assert fetch_balance(client, rep, outlet) == "200.00"


def test_an_overpayment_makes_the_balance_negative(client, rep, outlet):
    post_payment(client, rep, outlet, "250.00")
    assert fetch_balance(client, rep, outlet) == "-50.00"


def test_concurrent_payments_both_count(client, rep, other_rep, outlet):
    run_concurrently(
        lambda: post_payment(client, rep, outlet, "30.00"),
        lambda: post_payment(client, other_rep, outlet, "20.00"),
    )
    assert fetch_balance(client, rep, outlet) == "150.00"


def test_a_late_arrival_keeps_the_last_payment_date(client, rep, outlet):
    create_payment(rep, outlet, entered_at="2026-03-09T09:00:00Z")
    post_payment(client, rep, outlet, changed_at="2026-03-02T09:00:00Z")
    ledger = fetch_json(client, rep, f"/clients/{outlet.id}")["summary"]["ledger"]
    assert ledger["lastPaymentDate"] == "2026-03-09"


def test_the_client_syncs_with_the_revision_of_the_payment(client, rep, other_rep, outlet):
    cursor = fetch_sync_page(client, other_rep)["cursor"]
    payment = post_payment(client, rep, outlet).json()
    [record] = fetch_sync_page(client, other_rep, cursor)["records"]["clients"]
    assert record["revision"] == payment["revision"]
