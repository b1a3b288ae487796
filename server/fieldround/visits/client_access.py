"""Keeps phones in step with the visit clause of `ClientRow.build_scope_condition`."""

from uuid import UUID

from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.core.revisions import add_tombstone, stamp_record
from fieldround.members.models import MemberRow, Role
from fieldround.visits.models import VisitRow


def get_cached_member(session: Session, member_id: UUID) -> MemberRow:
    """The identity map is weak, so a loop over visits would query, and flush, for each one."""
    members: dict[UUID, MemberRow] = session.info.setdefault("members", {})
    if member_id not in members:
        members[member_id] = session.get_one(MemberRow, member_id)
    return members[member_id]


def refresh_client_access(session: Session, visit: VisitRow) -> None:
    """Call it when `visit` enters or leaves its member's plan.

    Sync delivers the client if it is in the member's scope at commit, and the tombstone if not.
    """
    member = get_cached_member(session, visit.member_id)
    client = session.get_one(ClientRow, visit.client_id)
    has_all_clients = member.role is not Role.REP or member.territory_id is None
    if has_all_clients or client.territory_id in (None, member.territory_id):
        return
    # One tombstone serves all of a transaction's visits of this member to this client.
    refreshed_pairs: set[tuple[UUID, UUID]] = session.info.setdefault("client_access", set())
    if (member.id, client.id) not in refreshed_pairs:
        refreshed_pairs.add((member.id, client.id))
        stamp_record(session, client)
        add_tombstone(session, client, member.id)
