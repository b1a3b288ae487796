from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter
from fieldround.field_reports.models import FieldReportRow, FieldReportType


@dataclass(frozen=True)
class FieldReportFilter(TeamFilter):
    type: FieldReportType | None = None
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None


def select_field_reports(context: Context, filters: FieldReportFilter) -> Select[FieldReportRow]:
    statement = filters.select_rows(context, FieldReportRow, FieldReportRow.date)
    if filters.type:
        statement = statement.filter_by(type=filters.type)
    if filters.client_id:
        statement = statement.filter_by(client_id=filters.client_id)
    return statement
