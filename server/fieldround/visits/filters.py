from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter
from fieldround.visits.models import VisitRow, VisitStatus


@dataclass(frozen=True)
class VisitFilter(TeamFilter):
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    status: VisitStatus | None = None


def select_visits(context: Context, filters: VisitFilter) -> Select[VisitRow]:
    statement = filters.select_rows(context, VisitRow, VisitRow.planned_date)
    if filters.client_id:
        statement = statement.filter_by(client_id=filters.client_id)
    if filters.status:
        statement = statement.filter_by(status=filters.status)
    return statement
