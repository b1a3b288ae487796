"""Property: every order of arrival gives the balance and the statement of the order of entry."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID, uuid4

import pytest

from tests.orders.factories import build_line
from tests.orders.support import post_order, post_review
from tests.payments.support import fetch_all_items, fetch_balance, post_payment, post_void

SEED_COUNT = 8
RECORD_COUNT = 10
FIRST_ENTRY_TIME = datetime.fromisoformat("2026-03-02T09:00:00Z")
LIFECYCLES = (
    ("pay",),
    ("pay",),
    ("pay", "void"),
    ("submit",),
    ("submit", "confirm"),
    ("submit", "confirm", "cancel"),
)


@dataclass(frozen=True)
class GeneratedRecord:
    id: UUID
    entered_at: datetime
    amount: Decimal
    steps: tuple[str, ...]


def generate_records(random):
    """Return orders and payments in order of entry."""
    return [
        GeneratedRecord(
            uuid4(),
            FIRST_ENTRY_TIME + timedelta(hours=7 * index),
            Decimal(random.randint(1, 50_000)).scaleb(-2),
            random.choice(LIFECYCLES),
        )
        for index in range(RECORD_COUNT)
    ]


def shuffle_steps(records, random):
    """Interleave the records at random. The steps of one record keep their order."""
    arrivals = [record for record in records for _ in record.steps]
    random.shuffle(arrivals)
    remaining_steps = {record: iter(record.steps) for record in records}
    return [(record, next(remaining_steps[record])) for record in arrivals]


def calculate_running_balances(records, opening_balance):
    """Return (id, balance) for each entry of the statement, oldest first."""
    signs_by_last_step = {"confirm": 1, "pay": -1, "void": 0}
    balance, balances = opening_balance, []
    for record in records:
        if record.steps[-1] in signs_by_last_step:
            balance += signs_by_last_step[record.steps[-1]] * record.amount
            balances.append((str(record.id), str(balance)))
    return balances


@pytest.fixture
def send_step(client, manager, rep, outlet, product):
    def send_request(record, step):
        values = {"id": str(record.id), "changed_at": record.entered_at}
        match step:
            case "pay":
                return post_payment(client, rep, outlet, str(record.amount), **values)
            case "void":
                return post_void(client, manager, record.id)
            case "submit":
                line = build_line(product, unitPrice=str(record.amount), taxPct="0")
                return post_order(client, rep, outlet, [line], **values)
            case "confirm":
                return post_review(client, manager, [record], "confirmed")
            case "cancel":
                decision = {"reason": "Entered twice", "expectedStatus": "confirmed"}
                return post_review(client, manager, [record], "cancelled", **decision)

    return send_request


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_the_balance_does_not_depend_on_the_order_of_arrival(client, rep, outlet, send_step, seed):
    random = Random(seed)
    records = generate_records(random)
    expected_balances = calculate_running_balances(records, outlet.opening_balance)

    for record, step in shuffle_steps(records, random):
        assert send_step(record, step).is_success

    entries = fetch_all_items(client, rep, f"/clients/{outlet.id}/statement", limit=4)
    assert [(entry["id"], entry["balance"]) for entry in reversed(entries)] == expected_balances
    assert fetch_balance(client, rep, outlet) == expected_balances[-1][1]
