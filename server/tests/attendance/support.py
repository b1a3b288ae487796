"""Requests shared by the attendance, tracking and day-end tests. The company is in Asia/Kolkata."""

from datetime import datetime
from uuid import uuid4

from fieldround.core.clock import format_instant
from fieldround.core.database import open_transaction
from fieldround.day_end.service import run_day_end
from tests.helpers import build_headers


def build_instant(time, day="2026-03-02"):
    """Return a company time as the API formats it."""
    return format_instant(datetime.fromisoformat(f"{day}T{time}+05:30"))


def set_clock(time_machine, time, day="2026-03-02"):
    time_machine.move_to(datetime.fromisoformat(build_instant(time, day)), tick=False)


def post_check_in(client, member, time="09:00", day="2026-03-02", key=None, **fields):
    body = {
        "id": str(uuid4()),
        "checkInAt": build_instant(time, day),
        "checkInLat": 19.07,
        "checkInLng": 72.87,
        "checkInAccuracyM": 12,
        "checkInMocked": False,
    }
    return client.post("/attendance", json=body | fields, headers=build_headers(member, key=key))


def check_in(client, member, time="09:00", day="2026-03-02", **fields):
    response = post_check_in(client, member, time, day, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def patch_session(client, member, session, body, **header_values):
    headers = build_headers(member, **header_values)
    return client.patch(f"/attendance/{session['id']}", json=body, headers=headers)


def check_out(client, member, session, time, **fields):
    """Send it as an outbox does: with its entry time and the revision that the phone saw."""
    at = build_instant(time, session["date"])
    body = {"checkOutAt": at, **fields}
    return patch_session(
        client, member, session, body, changed_at=at, base_revision=session["revision"]
    )


def correct_check_out(client, manager, session, time, note="Phone died"):
    at = build_instant(time, session["date"])
    body = {"checkOutAt": at, "correctionNote": note, "status": "corrected"}
    return patch_session(client, manager, session, body)


def fetch_session(client, member, session):
    return client.get(f"/attendance/{session['id']}", headers=build_headers(member)).json()


def build_ping(session, time, **fields):
    return {
        "attendanceId": session["id"],
        "at": build_instant(time, session["date"]),
        "lat": 19.08,
        "lng": 72.88,
        "accuracyM": 10,
        "battery": 80,
        "mocked": False,
    } | fields


def post_pings(client, member, *pings):
    return client.post("/pings", json={"pings": pings}, headers=build_headers(member))


def end_day(company, time="23:59", day="2026-03-02"):
    with open_transaction() as session:
        run_day_end(session, company, datetime.fromisoformat(build_instant(time, day)))
