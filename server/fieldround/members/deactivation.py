from uuid import UUID

from sqlalchemy import and_

from fieldround.accounts.refresh_tokens import revoke_account_tokens
from fieldround.attendance.auto_close import close_at_last_ping
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.records import get_record
from fieldround.members.assignment import reassign_direct_reports
from fieldround.members.models import MemberRow


def deactivate_member(context: Context, member_id: UUID) -> list[MemberRow]:
    """Return the member, followed by the direct reports that moved to another manager."""
    member = get_record(context, MemberRow, member_id)
    context.require_admin()
    # The caller stays an active admin, so the company always has one.
    if member.id == context.member.id:
        raise ConflictError("other_admin_required", "Another admin must deactivate you.")
    member.active = False
    close_at_last_ping(
        context.session,
        and_(AttendanceRow.member_id == member.id, AttendanceRow.status == AttendanceStatus.OPEN),
    )
    return [member, *reassign_direct_reports(context.session, member)]


def reactivate_member(context: Context, member_id: UUID) -> MemberRow:
    member = get_record(context, MemberRow, member_id)
    context.require_admin()
    if member.account_id is None:
        raise ConflictError("member_has_no_account", "The member's account has been erased.")
    if not member.active:
        # Until now, the tokens were kept so that a phone could be told `member_deactivated`.
        revoke_account_tokens(context.session, member.account_id)
        member.active = True
    return member
