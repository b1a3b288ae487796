from tests.helpers import build_headers


def list_notifications(client, member, *fields, **params):
    """Return the values of `fields` of each notification, newest first."""
    response = client.get("/notifications", params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return [tuple(item[field] for field in fields) for item in response.json()["items"]]


def post_read(client, member, notification_id):
    body = {"notificationIds": [str(notification_id)]}
    return client.post("/notifications/read", json=body, headers=build_headers(member))
