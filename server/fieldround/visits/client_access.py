"""Keeps phones in step with the visit clause of `ClientRow.build_scope_condition`."""

from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.core.revisions import add_tombstone, stamp_record
from fieldround.members.models import MemberRow, Role
from fieldround.visits.models import VisitRow


def refresh_client_access(session: Session, visit: VisitRow) -> None:
    """Call it when `visit` enters or leaves its member's plan.

    Sync delivers the client if it is in the member's scope at commit, and the tombstone if not.
    """
    member = session.get_one(MemberRow, visit.member_id)
    client = session.get_one(ClientRow, visit.client_id)
    has_all_clients = member.role is not Role.REP or member.territory_id is None
    if has_all_clients or client.territory_id in (None, member.territory_id):
        return
    stamp_record(session, client)
    add_tombstone(session, client, member.id)
