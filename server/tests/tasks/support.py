from uuid import uuid4

from tests.helpers import build_headers


def post_task(client, member, assignee, **values):
    body = {
        "id": str(uuid4()),
        "title": "Collect the contract",
        "assigneeId": str(assignee.id),
        "due": "2026-03-02T12:00:00.000Z",
    }
    return client.post("/tasks", json=body | values, headers=build_headers(member))


def patch_task(client, member, task, body, **header_values):
    headers = build_headers(member, **header_values)
    return client.patch(f"/tasks/{task.id}", json=body, headers=headers)


def post_comment(client, member, task, text="On my way", *, changed_at=None, **values):
    body = {"id": str(uuid4()), "text": text} | values
    headers = build_headers(member, changed_at=changed_at)
    return client.post(f"/tasks/{task.id}/comments", json=body, headers=headers)


def post_handover(client, member, source, target):
    body = {"fromMemberId": str(source.id), "toMemberId": str(target.id)}
    return client.post("/tasks/handover", json=body, headers=build_headers(member))


def get_task(client, member, task):
    return client.get(f"/tasks/{task.id}", headers=build_headers(member))


def list_titles(client, member, **params):
    response = client.get("/tasks", params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return [task["title"] for task in response.json()["items"]]
