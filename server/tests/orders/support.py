from uuid import uuid4

from tests.helpers import build_headers


def post_order(client, member, outlet, lines, *, changed_at=None, key=None, **values):
    body = {"id": str(uuid4()), "clientId": str(outlet.id), "status": "submitted", "lines": lines}
    headers = build_headers(member, changed_at=changed_at, key=key)
    return client.post("/orders", json=body | values, headers=headers)


def patch_order(client, member, order_id, body, **header_values):
    headers = build_headers(member, **header_values)
    return client.patch(f"/orders/{order_id}", json=body, headers=headers)


def post_review(client, member, orders, status, **values):
    body = {"orderIds": [str(order.id) for order in orders], "status": status} | values
    return client.post("/orders/review", json=body, headers=build_headers(member))


def list_order_ids(client, member, **params):
    response = client.get("/orders", params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return [order["id"] for order in response.json()["items"]]
