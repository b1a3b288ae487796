from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, true
from sqlalchemy.orm import Session

from fieldround.members.models import MemberRow, Role


@dataclass(frozen=True)
class AccessScope:
    """The members of one company whose records a member may read."""

    # None: all of them.
    member_ids: frozenset[UUID] | None

    def has_member(self, member_id: UUID) -> bool:
        return self.member_ids is None or member_id in self.member_ids

    def build_condition(
        self, member_id_column: SQLColumnExpression[UUID | None]
    ) -> ColumnElement[bool]:
        """The condition does not restrict the company. Combine it with one that does."""
        return true() if self.member_ids is None else member_id_column.in_(self.member_ids)


def list_team_member_ids(session: Session, manager_id: UUID) -> frozenset[UUID]:
    """Return `manager_id` and the members under it, at any depth."""
    team = select(MemberRow.id).where(MemberRow.id == manager_id).cte(recursive=True)
    team = team.union(select(MemberRow.id).where(MemberRow.manager_id == team.c.id))
    return frozenset(session.scalars(select(team.c.id)))


def load_access_scope(session: Session, member: MemberRow) -> AccessScope:
    match member.role:
        case Role.ADMIN:
            return AccessScope(None)
        case Role.MANAGER:
            return AccessScope(list_team_member_ids(session, member.id))
        case Role.REP:
            return AccessScope(frozenset({member.id}))
