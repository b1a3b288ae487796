from uuid import UUID

from fieldround.accounts.models import AccountRow
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ForbiddenError, InvalidInputError
from fieldround.core.records import get_record
from fieldround.members.assignment import (
    check_assignment,
    check_reporting_cycle,
    reassign_direct_reports,
)
from fieldround.members.models import MemberRow, Role
from fieldround.members.schemas import MemberUpdate

# A member changes these, and an admin all others.
PROFILE_ATTRIBUTES = frozenset({"name", "phone"})


def update_member(context: Context, member_id: UUID, body: MemberUpdate) -> MemberRow:
    member = get_record(context, MemberRow, member_id)
    changes = body.get_changes()
    is_caller = member.id == context.member.id
    if not is_caller or changes.keys() - PROFILE_ATTRIBUTES:
        context.require_admin()
    if not is_caller and changes.keys() & PROFILE_ATTRIBUTES:
        raise ForbiddenError("forbidden", "Only the member can change name and phone.")
    # The caller stays an admin, so the company always has one.
    if is_caller and changes.get("role", member.role) is not member.role:
        message = "Another admin must change your role"
        raise InvalidInputError.for_field("role", message, "other_admin_required")
    check_assignment(context, territory_id=body.territory_id, manager_id=body.manager_id)
    check_reporting_cycle(context.session, member, body.manager_id)

    applied_changes = apply_changes(context, member, changes)
    if "name" in applied_changes:
        context.session.get_one(AccountRow, member.account_id).name = member.name
    if applied_changes.get("role") is Role.REP:
        reassign_direct_reports(context.session, member)
    return member
