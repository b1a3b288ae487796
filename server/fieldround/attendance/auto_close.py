"""Ends sessions that have no check-out at their last ping. The result is provisional."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from fieldround.attendance.closing import close_session
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.companies.models import CompanyRow
from fieldround.core.revisions import lock_company
from fieldround.tracking.models import PingRow

LAST_PING_AT = (
    select(PingRow.at)
    .where(
        PingRow.member_id == AttendanceRow.member_id,
        PingRow.at >= AttendanceRow.check_in_at,
        PingRow.attendance_id == AttendanceRow.id,
    )
    .order_by(PingRow.at.desc())
    .limit(1)
    .scalar_subquery()
)


def auto_close_sessions(session: Session, company: CompanyRow, last_ended_date: date) -> None:
    """The day-end step: close the sessions still open on or before `last_ended_date`."""
    is_overdue = and_(
        AttendanceRow.company_id == company.id,
        AttendanceRow.status == AttendanceStatus.OPEN,
        AttendanceRow.date <= last_ended_date,
    )
    if session.scalar(select(exists().where(is_overdue))):
        lock_company(session, company.id)
        close_at_last_ping(session, is_overdue)


def recompute_auto_close(session: Session, attendance_ids: Collection[UUID]) -> None:
    """Move the end of auto-closed sessions to their last ping. Requires the company's lock."""
    is_auto_closed = AttendanceRow.status == AttendanceStatus.AUTO_CLOSED
    close_at_last_ping(session, and_(AttendanceRow.id.in_(attendance_ids), is_auto_closed))


def close_at_last_ping(session: Session, condition: ColumnElement[bool]) -> None:
    last_ping_at: datetime | None
    for row, last_ping_at in session.execute(select(AttendanceRow, LAST_PING_AT).where(condition)):
        close_session(row, last_ping_at or row.check_in_at, AttendanceStatus.AUTO_CLOSED)
