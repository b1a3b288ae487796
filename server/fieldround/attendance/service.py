from uuid import UUID

from fieldround.attendance.corrections import add_forgotten_session, correct_session
from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.schemas import AttendanceCreate, AttendanceUpdate
from fieldround.attendance.sessions import check_in, check_out
from fieldround.core.context import Context
from fieldround.core.records import get_record
from fieldround.members.models import MemberRow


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
