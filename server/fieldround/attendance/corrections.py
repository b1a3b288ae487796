"""A manager's corrections. Each needs a note and is kept in the session's history."""

from datetime import datetime

from fieldround.attendance.closing import check_session_times, close_session
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.attendance.schemas import AttendanceCorrection, AttendanceCreate, AttendanceUpdate
from fieldround.core.company_time import get_business_date
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError, require_field
from fieldround.core.records import add_record
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.service import notify_members

MAX_CORRECTION_COUNT = 100


def correct_session(context: Context, row: AttendanceRow, body: AttendanceUpdate) -> None:
    context.require_manager()
    if len(row.history) >= MAX_CORRECTION_COUNT:
        message = f"The limit is {MAX_CORRECTION_COUNT} corrections of one session"
        raise InvalidInputError.for_field("correctionNote", message)
    correction = describe_correction(context, body.correction_note, previous=row)
    changes = body.model_dump(
        include={"check_in_at", "check_out_at", "correction_note"},
        exclude_unset=True,
        by_alias=False,
    )
    if apply_changes(context, row, changes):
        complete_correction(context, row, row.check_out_at, correction)


def add_forgotten_session(
    context: Context, member: MemberRow, body: AttendanceCreate
) -> AttendanceRow:
    context.require_manager()
    correction = describe_correction(context, body.correction_note, previous=None)
    row = AttendanceRow(
        id=body.id,
        member_id=member.id,
        check_in_at=body.check_in_at,
        correction_note=correction.note,
        history=[],
    )
    complete_correction(context, row, body.check_out_at, correction)
    return add_record(context, row)


def describe_correction(
    context: Context, note: str | None, *, previous: AttendanceRow | None
) -> AttendanceCorrection:
    return AttendanceCorrection(
        corrected_at=context.entered_at,
        corrected_by=context.member.id,
        note=require_field("correctionNote", note),
        previous_check_in_at=previous.check_in_at if previous else None,
        previous_check_out_at=previous.check_out_at if previous else None,
        previous_status=previous.status if previous else None,
    )


def complete_correction(
    context: Context,
    row: AttendanceRow,
    check_out_at: datetime | None,
    correction: AttendanceCorrection,
) -> None:
    """Validate the corrected times of `row`, and derive the rest of it and notify its member."""
    check_out_at = require_field("checkOutAt", check_out_at)
    if check_out_at > context.received_at:
        raise InvalidInputError.for_field("checkOutAt", "Must not be in the future")
    check_session_times(row.check_in_at, check_out_at)
    close_session(row, check_out_at, AttendanceStatus.CORRECTED)
    row.date = get_business_date(row.check_in_at, context.company.timezone)
    row.history = [*row.history, correction.model_dump(mode="json", by_alias=False)]
    kind = NotificationKind.ATTENDANCE_CORRECTED
    notify_members(
        context, [row.member_id], kind, record_id=row.id, detail=correction.note, date=row.date
    )
