from datetime import datetime

import pytest

from fieldround.orders.models import OrderStatus
from tests.distributors.support import create_confirmed_order, fetch_level, get_time, post_delivery
from tests.helpers import get_error
from tests.orders.factories import build_line, create_order


@pytest.fixture
def order(rep, outlet, product):
    return create_confirmed_order(rep, outlet, product, 30)


def get_delivery_time(response):
    return datetime.fromisoformat(response.json()["orders"][0]["deliveredAt"])


@pytest.mark.parametrize("role", ["rep", "manager", "admin"])
def test_the_rep_or_a_manager_delivers_at_the_entry_time(request, client, order, role):
    response = post_delivery(client, request.getfixturevalue(role), order, get_time(1))

    assert get_delivery_time(response) == get_time(1)


def test_another_rep_cannot_deliver(client, other_rep, order):
    assert get_error(post_delivery(client, other_rep, order)) == (404, "not_found")


def test_an_unconfirmed_order_cannot_be_delivered(client, rep, outlet, product):
    order = create_order(rep, outlet, [build_line(product)])

    assert get_error(post_delivery(client, rep, order)) == (409, "order_not_confirmed")


def test_a_cancelled_order_is_returned_undelivered(client, rep, outlet, product):
    order = create_order(rep, outlet, [build_line(product)], OrderStatus.CANCELLED)

    [record] = post_delivery(client, rep, order).json()["orders"]

    assert (record["status"], record["deliveredAt"]) == ("cancelled", None)


@pytest.mark.parametrize("hours", [(1, 2), (2, 1)])
def test_the_earlier_of_two_deliveries_stands(client, rep, manager, order, hours):
    post_delivery(client, rep, order, get_time(hours[0]))

    response = post_delivery(client, manager, order, get_time(hours[1]))

    assert get_delivery_time(response) == get_time(1)


def test_two_deliveries_move_the_stock_once(client, rep, manager, distributor, product, order):
    post_delivery(client, rep, order, get_time(2))
    post_delivery(client, manager, order, get_time(1))

    assert fetch_level(client, rep, distributor, product)["qty"] == -30
