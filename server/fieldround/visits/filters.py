from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter
from fieldround.visits.models import VisitRow, VisitStatus

STATUS_INDEX_NAME = "ix_visits_company_id_status_planned_date_sequence"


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
        if context.is_manager and not (filters.member_id or filters.client_id):
            # MySQL would read the company's visits by date, starting with all the planned ones.
            statement = statement.with_hint(VisitRow, f"FORCE INDEX ({STATUS_INDEX_NAME})")
    return statement
