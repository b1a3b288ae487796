from datetime import date
from uuid import UUID

from sqlalchemy import Select

from fieldround.attendance.corrections import add_forgotten_session, correct_session
from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.schemas import AttendanceCreate, AttendanceUpdate
from fieldround.attendance.sessions import check_in, check_out
from fieldround.core.context import Context
from fieldround.core.records import build_date_conditions, get_record, select_in_scope
from fieldround.members.models import MemberRow


def select_attendance(
    context: Context, from_date: date | None, to_date: date | None, member_id: UUID | None
) -> Select[AttendanceRow]:
    statement = select_in_scope(context, AttendanceRow).where(
        *build_date_conditions(AttendanceRow.date, from_date, to_date)
    )
    if member_id:
        member = get_record(context, MemberRow, member_id)
        statement = statement.where(AttendanceRow.member_id == member.id)
    return statement


def create_attendance(context: Context, body: AttendanceCreate) -> AttendanceRow:
    member = get_record(context, MemberRow, body.member_id) if body.member_id else context.member
    if member.id != context.member.id or body.check_out_at or body.correction_note:
        return add_forgotten_session(context, member, body)
    return check_in(context, body)


def update_attendance(context: Context, id: UUID, body: AttendanceUpdate) -> AttendanceRow:
    row = get_record(context, AttendanceRow, id)
    is_own_session = row.member_id == context.member.id
    if not is_own_session or body.check_in_at or body.correction_note or body.status:
        correct_session(context, row, body)
    else:
        check_out(context, row, body)
    return row
