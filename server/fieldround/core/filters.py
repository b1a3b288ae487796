from dataclasses import dataclass
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, SQLColumnExpression

from fieldround.core.context import Context
from fieldround.core.fields import BusinessDate
from fieldround.core.records import OwnedRecordT, build_date_conditions, get_record, select_in_scope
from fieldround.members.models import MemberRow, get_former_member_id


def check_filter_member(context: Context, member_id: UUID) -> None:
    """The Former member cannot be read as a member, but a total by member leads to its records."""
    if member_id != get_former_member_id(context.company.id):
        get_record(context, MemberRow, member_id)


@dataclass(frozen=True)
class TeamFilter:
    """The query parameters that the lists of a team's records share. Both dates are inclusive."""

    from_date: Annotated[BusinessDate | None, Query(alias="from")] = None
    to_date: Annotated[BusinessDate | None, Query(alias="to")] = None
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None

    def select_rows(
        self, context: Context, model: type[OwnedRecordT], date_column: SQLColumnExpression[date]
    ) -> Select[OwnedRecordT]:
        statement = select_in_scope(context, model).where(
            *build_date_conditions(date_column, self.from_date, self.to_date)
        )
        if self.member_id is None:
            return statement
        check_filter_member(context, self.member_id)
        return statement.filter_by(member_id=self.member_id)

    def resolve_member_ids(self, context: Context) -> frozenset[UUID] | None:
        """Return the caller's scope, narrowed to `member_id`. None stands for the whole company."""
        if self.member_id is None:
            return context.scope.member_ids
        check_filter_member(context, self.member_id)
        return frozenset({self.member_id} if context.scope.has_member(self.member_id) else ())


@dataclass(frozen=True)
class ClientWorkFilter(TeamFilter):
    """For records that a member makes at a client, optionally during a visit."""

    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None

    def select_rows(
        self, context: Context, model: type[OwnedRecordT], date_column: SQLColumnExpression[date]
    ) -> Select[OwnedRecordT]:
        statement = super().select_rows(context, model, date_column)
        if self.client_id:
            statement = statement.filter_by(client_id=self.client_id)
        if self.visit_id:
            statement = statement.filter_by(visit_id=self.visit_id)
        return statement
