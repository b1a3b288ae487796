from uuid import UUID

from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import find_record, get_record
from fieldround.core.scope import list_team_member_ids
from fieldround.members.models import MemberRow, Role
from fieldround.members.schemas import MemberUpdate
from fieldround.territories.models import TerritoryRow


def check_manager(context: Context, member: MemberRow, manager_id: UUID) -> None:
    manager = find_record(context, MemberRow, manager_id)
    if manager is None or manager.role is Role.REP or not manager.active:
        raise InvalidInputError.for_field("managerId", "Must be an active manager or admin")
    if manager_id in list_team_member_ids(context.session, member.id):
        raise InvalidInputError.for_field("managerId", "Must not be in this member's own team")


def update_member(context: Context, member_id: UUID, body: MemberUpdate) -> MemberRow:
    member = get_record(context, MemberRow, member_id)
    context.require_admin()
    changes = body.get_changes()
    # The caller stays an admin, so the company always has one.
    if member.id == context.member.id and changes.get("role", member.role) is not member.role:
        raise InvalidInputError.for_field("role", "Another admin must change your role")
    if body.manager_id is not None:
        check_manager(context, member, body.manager_id)
    if body.territory_id and find_record(context, TerritoryRow, body.territory_id) is None:
        raise InvalidInputError.for_field("territoryId", "No such territory")
    apply_changes(context, member, changes)
    return member
