from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from fieldround.members.models import MemberRow

# Summing a smaller team's rows costs less than listing the members outside it.
MIN_LARGE_TEAM_SIZE = 25


@dataclass(frozen=True)
class Selection:
    """Each of `member_ids` on each of `dates`, in one company. None stands for all."""

    company_id: UUID
    member_ids: Collection[UUID] | None = None
    dates: Collection[date] | None = None
    # Only `invert_large_team` sets it.
    excluded_member_ids: Collection[UUID] = ()

    def build_conditions(
        self, model: Any, member_attribute: str = "member_id", date_attribute: str | None = "date"
    ) -> list[ColumnElement[bool]]:
        conditions = [model.company_id == self.company_id]
        if self.member_ids is not None:
            conditions.append(getattr(model, member_attribute).in_(self.member_ids))
        if self.excluded_member_ids:
            conditions.append(getattr(model, member_attribute).not_in(self.excluded_member_ids))
        if self.dates is not None and date_attribute:
            conditions.append(getattr(model, date_attribute).in_(self.dates))
        return conditions


def invert_large_team(session: Session, selection: Selection) -> Selection:
    """Describe a team that is most of its company as the company without the other members.

    Use the result at once, because it also selects any member who joins later.
    """
    if selection.member_ids is None or len(selection.member_ids) < MIN_LARGE_TEAM_SIZE:
        return selection
    statement = select(MemberRow.id).where(MemberRow.company_id == selection.company_id)
    other_ids = set(session.scalars(statement)).difference(selection.member_ids)
    if len(other_ids) >= len(selection.member_ids):
        return selection
    return replace(selection, member_ids=None, excluded_member_ids=other_ids)
