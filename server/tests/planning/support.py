from uuid import uuid4

from sqlalchemy import select

from fieldround.core.database import open_transaction
from fieldround.visits.models import VisitRow
from tests.helpers import build_headers
from tests.visits.support import DAY

NEXT_MONDAY = "2026-03-09"


def list_ids(rows):
    return [str(row.id) for row in rows]


def post_action(client, member, action, **body):
    return client.post(f"/visits/{action}", json=body, headers=build_headers(member))


def plan_visits(client, manager, member, outlets, day=DAY, **entry_fields):
    entries = [{"id": str(uuid4()), "clientId": id, **entry_fields} for id in list_ids(outlets)]
    body = {"memberId": str(member.id), "plannedDate": day, "visits": entries}
    return post_action(client, manager, "plan", **body)


def post_schedule(client, manager, member, outlets, **fields):
    """Every Monday from today, unless `fields` differ."""
    body = {
        "id": str(uuid4()),
        "memberId": str(member.id),
        "name": "North loop",
        "clientIds": list_ids(outlets),
        "weekdays": [1],
        "intervalWeeks": 1,
        "startDate": DAY,
    }
    return client.post("/schedules", json=body | fields, headers=build_headers(manager))


def patch_schedule(client, manager, schedule, **fields):
    return client.patch(f"/schedules/{schedule['id']}", json=fields, headers=build_headers(manager))


def load_visits(member, **values):
    statement = select(VisitRow).filter_by(member_id=member.id, **values)
    with open_transaction() as session:
        rows = session.scalars(statement.order_by(VisitRow.planned_date, VisitRow.sequence)).all()
        for row in rows:
            session.refresh(row, ["client"])
        return rows


def get_route(member, day=DAY, status="planned"):
    """Return the one-letter names of the day's clients in order, such as "ABC"."""
    return "".join(row.client_name for row in load_visits(member, planned_date=day, status=status))


def list_planned_dates(member):
    """Return each date with a planned visit as "MM-DD"."""
    return sorted({f"{row.planned_date:%m-%d}" for row in load_visits(member, status="planned")})
