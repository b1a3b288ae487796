"""Requests as an outbox sends them. Times are company times on 2 March 2026 unless given."""

from uuid import uuid4

from tests.attendance.support import build_instant
from tests.helpers import build_headers

DAY = "2026-03-02"
NEXT_DAY = "2026-03-03"
METERS_PER_DEGREE = 111_195


def build_start(time="10:00", day=DAY, distance_m=0, **fields):
    """A geo-stamp `distance_m` north of the default client's pin."""
    position = {"lat": 40.7 + distance_m / METERS_PER_DEGREE, "lng": -73.95, "accuracyM": 10}
    return {"at": build_instant(time, day)} | position | fields


def patch_visit(client, member, visit, body, time=None, day=DAY):
    """`visit` is the row as the member saw it."""
    changed_at = time and build_instant(time, day)
    headers = build_headers(member, changed_at=changed_at, base_revision=visit.revision)
    return client.patch(f"/visits/{visit.id}", json=body, headers=headers)


def start_visit(client, member, visit, time="10:00", day=DAY, **fields):
    body = {"start": build_start(time, day, **fields)}
    return patch_visit(client, member, visit, body, time, day)


def start_unplanned_visit(client, member, outlet, time="10:00", **fields):
    body = {"id": str(uuid4()), "clientId": str(outlet.id), "start": build_start(time)}
    return client.post("/visits", json=body | fields, headers=build_headers(member))


def end_visit(client, member, visit_id, time="10:20", outcome="ordered", day=DAY, **fields):
    end_at = build_instant(time, day)
    body = {"endAt": end_at, "outcome": outcome, **fields}
    headers = build_headers(member, changed_at=end_at)
    return client.post(f"/visits/{visit_id}/end", json=body, headers=headers)


def plan_visit(client, manager, member, outlet, day=DAY, **fields):
    body = {
        "id": str(uuid4()),
        "memberId": str(member.id),
        "clientId": str(outlet.id),
        "plannedDate": day,
    }
    return client.post("/visits", json=body | fields, headers=build_headers(manager))


def fetch_visit(client, member, visit_id):
    return client.get(f"/visits/{visit_id}", headers=build_headers(member)).json()


def list_visits(client, member, **params):
    return client.get("/visits", params=params, headers=build_headers(member)).json()["items"]


def post_photos(client, member, visit_id, *urls):
    body = {"photoUrls": urls}
    return client.post(f"/visits/{visit_id}/photos", json=body, headers=build_headers(member))
