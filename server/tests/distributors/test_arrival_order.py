"""Sends random events in a random order, and compares with a replay in order of entry time."""

from dataclasses import dataclass
from random import Random
from uuid import UUID

import pytest

from fieldround.orders.models import OrderChannel, OrderRow
from tests.distributors.support import (
    create_confirmed_order,
    fetch_levels,
    get_time,
    post_count,
    post_delivery,
)
from tests.helpers import build_headers
from tests.orders.support import post_review
from tests.products.factories import create_product

# Few enough that events share an entry time.
HOUR_COUNT = 8


@dataclass(frozen=True)
class Count:
    hour: int
    quantities: dict
    id: UUID


@dataclass(frozen=True)
class Delivery:
    hour: int
    order: OrderRow


@dataclass(frozen=True)
class Cancellation:
    order: OrderRow


def generate_events(random, rep, buyers, products):
    orders = [
        create_confirmed_order(rep, random.choice(buyers), random.choice(products), qty)
        for qty in random.sample(range(1, 40), 8)
    ]
    delivered_orders = orders + random.sample(orders, 3)
    counts = [
        Count(
            random.randrange(HOUR_COUNT),
            {product: random.randrange(60) for product in random.sample(products, 2)},
            UUID(int=random.getrandbits(128)),
        )
        for _ in range(4)
    ]
    deliveries = [Delivery(random.randrange(HOUR_COUNT), order) for order in delivered_orders]
    return [*counts, *deliveries, *map(Cancellation, random.sample(orders, 2))]


def replay_events(events):
    """Return the stock by product id, and the expected quantities by (count id, product id)."""
    stock, expected_quantities = {}, {}
    settled_orders = {event.order for event in events if isinstance(event, Cancellation)}
    for hour in range(HOUR_COUNT):
        for event in events:
            is_delivery = isinstance(event, Delivery) and event.hour == hour
            if is_delivery and event.order not in settled_orders:
                settled_orders.add(event.order)
                [line] = event.order.lines
                sign = 1 if event.order.channel is OrderChannel.PRIMARY else -1
                stock[str(line.product_id)] = stock.get(str(line.product_id), 0) + sign * line.qty
        counts = [event for event in events if isinstance(event, Count) and event.hour == hour]
        for count in sorted(counts, key=lambda count: count.id):
            for product, qty in count.quantities.items():
                known_qty = stock.get(str(product.id), -1)
                key = str(count.id), str(product.id)
                expected_quantities[key] = known_qty if known_qty >= 0 else None
                stock[str(product.id)] = qty
    return stock, expected_quantities


def send_event(client, member, distributor, event):
    match event:
        case Count(hour, quantities, id):
            return post_count(client, member, distributor, quantities, get_time(hour), id=str(id))
        case Delivery(hour, order):
            return post_delivery(client, member, order, get_time(hour))
        case Cancellation(order):
            values = {"reason": "Returned", "expectedStatus": "confirmed"}
            return post_review(client, member, [order], "cancelled", **values)


def fetch_state(client, member, distributor):
    levels = fetch_levels(client, member, distributor)
    counts = client.get("/stock-counts", headers=build_headers(member)).json()["items"]
    expected_quantities = {
        (count["id"], line["productId"]): line["expectedQty"]
        for count in counts
        for line in count["lines"]
    }
    return {id: level["qty"] for id, level in levels.items()}, expected_quantities


@pytest.mark.parametrize("seed", range(10))
def test_stock_does_not_depend_on_the_order_of_arrival(
    client, company, rep, manager, distributor, outlet, seed
):
    random = Random(seed)
    products = [create_product(company, name) for name in ("Cold brew", "Oat bar", "Cola")]
    events = generate_events(random, rep, [distributor, outlet], products)
    random.shuffle(events)

    for event in events:
        assert send_event(client, manager, distributor, event).is_success

    assert fetch_state(client, manager, distributor) == replay_events(events)
