from uuid import UUID

from fieldround.core.context import Context
from fieldround.members.admins import list_admin_ids
from fieldround.members.models import MemberRow, Role


def list_approver_ids(context: Context) -> list[UUID]:
    """Return the nearest active manager above the caller or, when there is none, the admins."""
    member = context.member
    while member.manager_id is not None:
        member = context.session.get_one(MemberRow, member.manager_id)
        if member.active and member.role is not Role.REP:
            return [member.id]
    return list_admin_ids(context)
