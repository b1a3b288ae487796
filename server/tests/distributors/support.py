from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fieldround.orders.models import OrderStatus
from tests.helpers import build_headers
from tests.orders.factories import build_line, create_order

START = datetime(2026, 3, 2, 4, tzinfo=UTC)


def get_time(hour):
    return START + timedelta(hours=hour)


def create_confirmed_order(member, buyer, product, qty, **values):
    return create_order(member, buyer, [build_line(product, qty)], OrderStatus.CONFIRMED, **values)


def post_delivery(client, member, order, changed_at=None):
    headers = build_headers(member, changed_at=changed_at)
    return client.post("/orders/deliver", json={"orderIds": [str(order.id)]}, headers=headers)


def deliver_product(client, member, buyer, product, qty, changed_at=None):
    order = create_confirmed_order(member, buyer, product, qty)
    response = post_delivery(client, member, order, changed_at)
    assert response.status_code == 200, response.text
    return order


def post_count(client, member, distributor, quantities, changed_at=None, **values):
    lines = [{"productId": str(product.id), "qty": qty} for product, qty in quantities.items()]
    body = {"id": str(uuid4()), "clientId": str(distributor.id), "lines": lines} | values
    headers = build_headers(member, changed_at=changed_at)
    return client.post("/stock-counts", json=body, headers=headers)


def fetch_levels(client, member, distributor):
    response = client.get(f"/clients/{distributor.id}", headers=build_headers(member))
    return {level["productId"]: level for level in response.json()["summary"]["stock"]}


def fetch_level(client, member, distributor, product):
    return fetch_levels(client, member, distributor)[str(product.id)]
