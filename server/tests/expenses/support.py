from uuid import uuid4

from tests.helpers import build_headers

ENTERED_AT = "2026-03-02T18:00:00+05:30"
TRAVEL = {"category": "travel", "mode": "car", "distanceKm": "39"}


def post_expense(client, member, *, changed_at=ENTERED_AT, **values):
    body = {
        "id": str(uuid4()),
        "status": "submitted",
        "category": "food",
        "amount": "12.50",
        "date": "2026-03-02",
    }
    headers = build_headers(member, changed_at=changed_at)
    return client.post("/expenses", json=body | values, headers=headers)


def patch_expense(client, member, expense_id, body, changed_at=ENTERED_AT):
    headers = build_headers(member, changed_at=changed_at)
    return client.patch(f"/expenses/{expense_id}", json=body, headers=headers)


def post_review(client, member, expenses, status, **values):
    items = [{"id": str(expense.id), "amount": str(expense.amount)} for expense in expenses]
    body = {"expenses": items, "status": status} | values
    return client.post("/expenses/review", json=body, headers=build_headers(member))


def list_expenses(client, member, **params):
    response = client.get("/expenses", params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return response.json()["items"]


def list_amounts(client, member, **params):
    return [expense["amount"] for expense in list_expenses(client, member, **params)]
