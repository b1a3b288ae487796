"""Writes pings and latest positions. The API's busiest path, so its statements are prebuilt."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import Insert, insert
from sqlalchemy.orm import Session

from fieldround.core.events import publish_positions
from fieldround.core.json_rows import pack_json_rows, unpack_json_rows
from fieldround.tracking.models import LatestPositionRow, PingRow
from fieldround.tracking.schemas import LivePosition
from fieldround.tracking.sessions import SessionsById


class AcceptedPing(NamedTuple):
    member_id: UUID
    attendance_id: UUID
    at: datetime
    lat: float
    lng: float
    accuracy_m: float
    battery: int | None
    mocked: bool


def build_ping_insert() -> Insert:
    values = unpack_json_rows(PingRow, AcceptedPing._fields)
    # IGNORE skips duplicates and leaves them out of the row count.
    return insert(PingRow).prefix_with("IGNORE").from_select(list(values), select(*values.values()))


def build_position_upsert() -> Insert:
    """Replace the member's latest position, unless the stored one is newer."""
    statement = insert(LatestPositionRow)
    stored = statement.table.c
    is_newer = statement.inserted.at > stored.at
    # MySQL assigns in order, so `at` must change last.
    names = ["attendance_id", "lat", "lng", "accuracy_m", "battery", "mocked", "at"]
    return statement.on_duplicate_key_update(
        [(name, func.if_(is_newer, statement.inserted[name], stored[name])) for name in names]
    )


PING_INSERT = build_ping_insert()
POSITION_UPSERT = build_position_upsert()


def insert_pings(session: Session, pings: Sequence[AcceptedPing]) -> int:
    """Return the number of `pings` that were not stored before."""
    return session.connection().execute(PING_INSERT, pack_json_rows(pings)).rowcount if pings else 0


def update_positions(
    session: Session, sessions: SessionsById, pings: Sequence[AcceptedPing]
) -> None:
    """Store and publish each member's newest ping in a live session, if no newer one is stored."""
    newest_by_member: dict[UUID, AcceptedPing] = {}
    for ping in sorted(pings, key=lambda ping: ping.at):
        tracked = sessions[ping.attendance_id]
        stored_at = tracked.latest_position_at
        if tracked.is_live and (stored_at is None or ping.at > stored_at):
            newest_by_member[ping.member_id] = ping
    if not newest_by_member:
        return
    rows = [ping._asdict() for ping in newest_by_member.values()]
    session.connection().execute(POSITION_UPSERT, rows)
    positions_by_company = defaultdict(list)
    for values in rows:
        tracked = sessions[values["attendance_id"]]
        position = LivePosition(check_in_at=tracked.check_in_at, **values)
        positions_by_company[tracked.company_id].append(position)
    for company_id, positions in positions_by_company.items():
        publish_positions(session, company_id, positions)
