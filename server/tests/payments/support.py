from decimal import Decimal
from uuid import uuid4

from tests.helpers import build_headers


def post_payment(client, member, outlet, amount="100.00", *, changed_at=None, key=None, **values):
    body = {"id": str(uuid4()), "clientId": str(outlet.id), "amount": amount, "method": "cash"}
    headers = build_headers(member, changed_at=changed_at, key=key)
    return client.post("/payments", json=body | values, headers=headers)


def post_void(client, member, payment_id, reason="The cheque bounced"):
    path = f"/payments/{payment_id}/void"
    return client.post(path, json={"reason": reason}, headers=build_headers(member))


def fetch_json(client, member, path, **params):
    response = client.get(path, params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return response.json()


def fetch_all_items(client, member, path, limit):
    page = fetch_json(client, member, path, limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = fetch_json(client, member, path, limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    return items


def fetch_balance(client, member, outlet):
    """Return the balance due as a phone computes it from the client's record."""
    record = fetch_json(client, member, f"/clients/{outlet.id}")
    ledger = record["summary"]["ledger"]
    ledger_total = Decimal(ledger["orderTotal"]) - Decimal(ledger["paymentTotal"])
    return str(Decimal(record["openingBalance"]) + ledger_total)
