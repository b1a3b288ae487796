import pytest

from fieldround.orders.models import OrderStatus
from tests.factories import reload_row
from tests.helpers import get_error
from tests.orders.factories import create_order
from tests.orders.support import post_review


def test_a_manager_confirms_many_orders_at_once(client, manager, rep, outlet, lines):
    orders = [create_order(rep, outlet, lines) for _ in range(3)]
    records = post_review(client, manager, orders, "confirmed").json()["orders"]
    decisions = [(record["status"], record["decisionBy"]) for record in records]
    assert decisions == [("confirmed", str(manager.id))] * 3


def test_a_cancellation_stores_its_reason(client, manager, submitted_order):
    response = post_review(client, manager, [submitted_order], "cancelled", reason="No stock")
    [record] = response.json()["orders"]
    assert (record["status"], record["cancelReason"]) == ("cancelled", "No stock")


@pytest.mark.parametrize("reason", [None, "  "])
def test_a_cancellation_requires_a_reason(client, manager, submitted_order, reason):
    response = post_review(client, manager, [submitted_order], "cancelled", reason=reason)
    assert list(response.json()["fields"]) == ["reason"]


def test_the_first_decision_stands(client, admin, manager, submitted_order):
    post_review(client, manager, [submitted_order], "confirmed")
    response = post_review(client, admin, [submitted_order], "cancelled", reason="No stock")
    [record] = response.json()["orders"]
    assert (record["status"], record["decisionBy"]) == ("confirmed", str(manager.id))


def test_a_manager_who_saw_the_confirmation_can_cancel(client, manager, submitted_order):
    post_review(client, manager, [submitted_order], "confirmed")
    values = {"reason": "Returned", "expectedStatus": "confirmed"}
    post_review(client, manager, [submitted_order], "cancelled", **values)
    assert reload_row(submitted_order).status is OrderStatus.CANCELLED


def test_a_rep_cannot_cancel_their_order(client, rep, submitted_order):
    response = post_review(client, rep, [submitted_order], "cancelled", reason="Mistake")
    assert get_error(response) == (403, "forbidden")


def test_one_order_out_of_scope_refuses_the_batch(
    client, manager, other_rep, outlet, lines, submitted_order
):
    orders = [submitted_order, create_order(other_rep, outlet, lines)]
    assert get_error(post_review(client, manager, orders, "confirmed")) == (404, "not_found")
    assert reload_row(submitted_order).status is OrderStatus.SUBMITTED
