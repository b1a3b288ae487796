from dataclasses import dataclass, replace
from datetime import date
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, select

from fieldround.core.context import Context
from fieldround.core.fields import BusinessDate
from fieldround.core.records import check_date_range, get_record
from fieldround.members.models import MemberRow
from fieldround.rollups.selection import Selection, invert_large_team
from fieldround.territories.models import TerritoryRow


@dataclass(frozen=True)
class ReportScope:
    """The members and the inclusive dates that a report covers."""

    members: Selection
    from_date: date
    to_date: date
    timezone: str

    def build_conditions(
        self, model: Any, date_attribute: str = "date"
    ) -> list[ColumnElement[bool]]:
        is_in_range = getattr(model, date_attribute).between(self.from_date, self.to_date)
        return [*self.members.build_conditions(model), is_in_range]


@dataclass(frozen=True)
class ReportFilter:
    """The query parameters that every report, record list and export shares."""

    from_date: Annotated[BusinessDate, Query(alias="from")]
    to_date: Annotated[BusinessDate, Query(alias="to")]
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None
    territory_id: Annotated[
        UUID | None, Query(alias="territoryId", description="The members' current territory.")
    ] = None

    def resolve_scope(self, context: Context) -> ReportScope:
        """Validate the filter, and narrow the caller's access scope by it."""
        check_date_range(self.from_date, self.to_date)
        member_ids = context.scope.member_ids
        if self.member_id:
            member_ids = frozenset({get_record(context, MemberRow, self.member_id).id})
        if self.territory_id:
            territory = get_record(context, TerritoryRow, self.territory_id)
            statement = select(MemberRow.id).where(MemberRow.territory_id == territory.id)
            territory_member_ids = frozenset(context.session.scalars(statement))
            member_ids = (
                territory_member_ids if member_ids is None else member_ids & territory_member_ids
            )
        members = Selection(context.company.id, member_ids)
        return ReportScope(members, self.from_date, self.to_date, context.company.timezone)

    def resolve_aggregate_scope(self, context: Context) -> ReportScope:
        """As `resolve_scope`, in the form that is faster to sum. Not for a streamed response."""
        scope = self.resolve_scope(context)
        return replace(scope, members=invert_large_team(context.session, scope.members))


ReportQuery = Annotated[ReportFilter, Depends()]
