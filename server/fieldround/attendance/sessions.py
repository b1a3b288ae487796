"""A member's own check-in and check-out."""

from datetime import date, timedelta

from sqlalchemy import select

from fieldround.attendance.closing import check_session_times, close_session
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.attendance.schemas import AttendanceCreate, AttendanceUpdate
from fieldround.core.company_time import get_business_date
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, require_field
from fieldround.core.records import add_record

# A check-in that precedes the open session by no more than this is the same check-in.
COLLISION_TOLERANCE = timedelta(minutes=5)


def find_open_session(context: Context, business_date: date) -> AttendanceRow | None:
    return context.session.scalar(
        select(AttendanceRow).where(
            AttendanceRow.member_id == context.member.id,
            AttendanceRow.date == business_date,
            AttendanceRow.status == AttendanceStatus.OPEN,
        )
    )


def check_in(context: Context, body: AttendanceCreate) -> AttendanceRow:
    check_in_at = context.clamp_to_arrival(body.check_in_at)
    row = AttendanceRow(
        id=body.id,
        member_id=context.member.id,
        date=get_business_date(check_in_at, context.company.timezone),
        status=AttendanceStatus.OPEN,
        check_in_at=check_in_at,
        check_in_lat=require_field("checkInLat", body.check_in_lat),
        check_in_lng=require_field("checkInLng", body.check_in_lng),
        check_in_accuracy_m=body.check_in_accuracy_m,
        check_in_mocked=body.check_in_mocked,
    )
    if open_row := find_open_session(context, row.date):
        if check_in_at >= open_row.check_in_at - COLLISION_TOLERANCE:
            message = f"A session is already open on {row.date}."
            raise ConflictError("attendance_already_open", message, {"id": str(open_row.id)})
        # Adopting the later session would lose the time before it. The check-out and the pings
        # that follow in the phone's outbox replace this provisional end.
        close_session(row, check_in_at, AttendanceStatus.AUTO_CLOSED)
    return add_record(context, row)


def check_out(context: Context, row: AttendanceRow, body: AttendanceUpdate) -> None:
    """Of the check-outs from phones that share `row`, the latest counts."""
    check_out_at = context.clamp_to_arrival(require_field("checkOutAt", body.check_out_at))
    if row.reported_check_out_at:
        if check_out_at <= row.reported_check_out_at:
            return
        if context.base_revision is None or context.base_revision >= row.revision:
            raise ConflictError("attendance_not_open", "The session is already checked out.")
    if row.status is not AttendanceStatus.CORRECTED:
        check_session_times(row.check_in_at, check_out_at)
        close_session(row, check_out_at, AttendanceStatus.CLOSED)
    row.reported_check_out_at = check_out_at
    row.check_out_received_at = context.received_at
    row.check_out_lat = body.check_out_lat
    row.check_out_lng = body.check_out_lng
