"""Stores batches of pings. The busiest path of the API, so it uses prebuilt Core statements."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import Insert, insert
from sqlalchemy.orm import Session

from fieldround.attendance.auto_close import recompute_auto_close
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.core.company_time import get_day_end
from fieldround.core.events import publish_positions
from fieldround.core.identity import MembershipSummary
from fieldround.core.revisions import lock_company
from fieldround.tracking.models import LatestPositionRow, PingRow
from fieldround.tracking.schemas import LivePosition, PingBatchResult, PingCreate

MAX_ACCURACY_M = 200
# A batch that arrives this close to day end can commit while the day-end job runs.
DAY_END_MARGIN = timedelta(seconds=30)

PingValues = dict[str, Any]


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


POSITION_UPSERT = build_position_upsert()
# IGNORE skips duplicates and leaves them out of the row count.
PING_INSERT = insert(PingRow).prefix_with("IGNORE")
SESSIONS_QUERY = (
    select(
        AttendanceRow.id,
        AttendanceRow.date,
        AttendanceRow.status,
        AttendanceRow.check_in_at,
        AttendanceRow.check_out_at,
        LatestPositionRow.at,
    )
    .outerjoin(LatestPositionRow, LatestPositionRow.member_id == AttendanceRow.member_id)
    .where(
        AttendanceRow.member_id == bindparam("member_id"),
        AttendanceRow.id.in_(bindparam("attendance_ids", expanding=True)),
    )
)


@dataclass(frozen=True)
class PingContext:
    session: Session
    sender: MembershipSummary
    received_at: datetime


@dataclass(frozen=True)
class TrackedSession:
    check_in_at: datetime
    accepts_until: datetime
    latest_position_at: datetime | None
    # Shown on the live map.
    is_live: bool
    # Auto-closed or about to be, so that a ping can move its end.
    is_provisional: bool


def ingest_pings(context: PingContext, pings: list[PingCreate]) -> PingBatchResult:
    sessions = load_sessions(context, {ping.attendance_id for ping in pings})
    rows = [
        values
        for values in (build_ping_values(context, ping) for ping in pings if is_usable(ping))
        if (tracked := sessions.get(values["attendance_id"]))
        and tracked.check_in_at <= values["at"] <= tracked.accepts_until
    ]
    accepted_count = store_pings(context, sessions, rows) if rows else 0
    return PingBatchResult(
        accepted_count=accepted_count, discarded_count=len(pings) - accepted_count
    )


def is_usable(ping: PingCreate) -> bool:
    return 0 <= ping.accuracy_m <= MAX_ACCURACY_M and abs(ping.lat) <= 90 and abs(ping.lng) <= 180


def build_ping_values(context: PingContext, ping: PingCreate) -> PingValues:
    battery = ping.battery
    return {
        "member_id": context.sender.member_id,
        "attendance_id": ping.attendance_id,
        "at": min(ping.at, context.received_at),
        "lat": ping.lat,
        "lng": ping.lng,
        "accuracy_m": ping.accuracy_m,
        # A phone that cannot read its battery reports a negative level.
        "battery": round(battery) if battery is not None and 0 <= battery <= 100 else None,
        "mocked": ping.mocked,
    }


def load_sessions(context: PingContext, attendance_ids: set[UUID]) -> dict[UUID, TrackedSession]:
    """Return those of `attendance_ids` that belong to the caller."""
    parameters = {"member_id": context.sender.member_id, "attendance_ids": list(attendance_ids)}
    sessions = {}
    for row in context.session.connection().execute(SESSIONS_QUERY, parameters):
        day_end = get_day_end(row.date, context.sender.timezone)
        is_open = row.status is AttendanceStatus.OPEN
        is_auto_closed = row.status is AttendanceStatus.AUTO_CLOSED
        is_day_ending = context.received_at >= day_end - DAY_END_MARGIN
        sessions[row.id] = TrackedSession(
            check_in_at=row.check_in_at,
            accepts_until=day_end if is_open or is_auto_closed else min(day_end, row.check_out_at),
            latest_position_at=row.at,
            is_live=is_open and context.received_at < day_end,
            is_provisional=is_auto_closed or (is_open and is_day_ending),
        )
    return sessions


def store_pings(
    context: PingContext, sessions: dict[UUID, TrackedSession], rows: list[PingValues]
) -> int:
    """Return the number of `rows` that were not stored before."""
    provisional_ids = [id for id, tracked in sessions.items() if tracked.is_provisional]
    if provisional_ids:
        # Only late batches take the lock. It orders them against the day-end job.
        lock_company(context.session, context.sender.company_id)
    inserted_count = context.session.connection().execute(PING_INSERT, rows).rowcount
    if provisional_ids:
        recompute_auto_close(context.session, provisional_ids)
    if live_rows := [values for values in rows if sessions[values["attendance_id"]].is_live]:
        newest = max(live_rows, key=lambda values: values["at"])
        move_pin(context, sessions[newest["attendance_id"]], newest)
    return inserted_count


def move_pin(context: PingContext, tracked: TrackedSession, values: PingValues) -> None:
    if tracked.latest_position_at and values["at"] <= tracked.latest_position_at:
        return
    context.session.connection().execute(POSITION_UPSERT, values)
    position = LivePosition(check_in_at=tracked.check_in_at, **values)
    publish_positions(context.session, context.sender.company_id, [position])
