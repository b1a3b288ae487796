"""Rules for territories and reporting lines. A member's manager is always active and no rep."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import find_record
from fieldround.core.scope import list_team_member_ids
from fieldround.invitations.models import InvitationRow
from fieldround.members.models import MemberRow, Role
from fieldround.territories.models import TerritoryRow


def check_assignment(
    context: Context, *, territory_id: UUID | None, manager_id: UUID | None
) -> None:
    if territory_id and find_record(context, TerritoryRow, territory_id) is None:
        raise InvalidInputError.for_field("territoryId", "No such territory", "territory_invalid")
    if manager_id is None:
        return
    manager = find_record(context, MemberRow, manager_id)
    if manager is None or manager.role is Role.REP or not manager.active:
        message = "Must be an active manager or admin"
        raise InvalidInputError.for_field("managerId", message, "manager_invalid")


def check_reporting_cycle(session: Session, member: MemberRow, manager_id: UUID | None) -> None:
    if manager_id and manager_id in list_team_member_ids(session, member.id):
        message = "Must not be in this member's own team"
        raise InvalidInputError.for_field("managerId", message, "reporting_cycle")


def reassign_direct_reports(session: Session, manager: MemberRow) -> list[MemberRow]:
    """Move the reports and invitations under `manager` to its own manager. Return the reports."""
    reports = session.scalars(select(MemberRow).where(MemberRow.manager_id == manager.id)).all()
    for report in reports:
        report.manager_id = manager.manager_id
    invitations = select(InvitationRow).where(InvitationRow.manager_id == manager.id)
    for invitation in session.scalars(invitations):
        invitation.manager_id = manager.manager_id
    return list(reports)
