"""A member's start of a visit. Rules are judged at the start time, not at its arrival."""

from datetime import date, datetime

from sqlalchemy import exists, literal, or_, select

from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.attendance.sessions import COLLISION_TOLERANCE
from fieldround.core.company_time import get_business_date
from fieldround.core.conflicts import apply_changes, wins_conflict
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.visits.client_access import refresh_client_access
from fieldround.visits.models import VisitRow, VisitStatus
from fieldround.visits.plan import (
    build_in_progress_error,
    find_visit_in_progress,
    get_next_sequence,
)
from fieldround.visits.schemas import VisitStart
from fieldround.visits.site_check import record_geo_stamp


def get_start_date(context: Context, start: VisitStart) -> date:
    return get_business_date(context.clamp_to_arrival(start.at), context.company.timezone)


def check_attendance(context: Context, start: VisitStart, start_date: date) -> None:
    """Only the member's own check-out ends a session here: they may not have seen another end.

    A time that was clamped to its arrival says nothing about the order of entry, so it passes.
    """
    was_checked_in = exists().where(
        AttendanceRow.member_id == context.member.id,
        AttendanceRow.date == start_date,
        or_(
            AttendanceRow.check_in_at <= start.at + COLLISION_TOLERANCE,
            AttendanceRow.status == AttendanceStatus.CORRECTED,
            AttendanceRow.check_in_at == AttendanceRow.received_at,
        ),
        or_(
            AttendanceRow.reported_check_out_at.is_(None),
            AttendanceRow.reported_check_out_at >= start.at,
            AttendanceRow.reported_check_out_at == AttendanceRow.check_out_received_at,
            literal(start.at > context.received_at),
        ),
    )
    if not context.session.scalar(select(was_checked_in)):
        raise ConflictError("attendance_required", "The member was not checked in at `start.at`.")


def choose_start_status(context: Context, start_at: datetime, start_date: date) -> VisitStatus:
    current_row = find_visit_in_progress(context.session, context.member.id, start_date)
    if current_row is None:
        return VisitStatus.IN_PROGRESS
    if current_row.start_at and start_at < current_row.start_at - COLLISION_TOLERANCE:
        # An earlier visit from a second phone's backlog. Its end follows in that outbox.
        return VisitStatus.COMPLETED
    raise build_in_progress_error(current_row)


def start_visit(context: Context, row: VisitRow, start: VisitStart) -> None:
    """The first start counts. Under a manager's cancellation, it is recorded without the status."""
    if row.status in (VisitStatus.IN_PROGRESS, VisitStatus.COMPLETED):
        return
    start_at, start_date = context.clamp_to_arrival(start.at), get_start_date(context, start)
    check_attendance(context, start, start_date)
    was_cancelled = row.status is VisitStatus.CANCELLED
    if not was_cancelled or wins_conflict(context, row, "status"):
        row.status = choose_start_status(context, start_at, start_date)
        apply_changes(context, row, {"status": row.status})
    if was_cancelled:
        refresh_client_access(context.session, row)
    if row.planned_date != start_date:
        row.sequence = get_next_sequence(context.session, row.member_id, start_date)
        row.planned_date = start_date
    row.start_at = start_at
    row.start_received_at = context.received_at
    row.end_at = row.end_received_at = row.outcome = row.rescheduled_date = None
    record_geo_stamp(row, row.client, start)
