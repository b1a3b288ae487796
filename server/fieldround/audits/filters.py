from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select

from fieldround.audits.models import AuditRow
from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter


@dataclass(frozen=True)
class AuditFilter(TeamFilter):
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None

    def select_audits(self, context: Context) -> Select[AuditRow]:
        statement = self.select_rows(context, AuditRow, AuditRow.date)
        if self.client_id:
            statement = statement.filter_by(client_id=self.client_id)
        if self.visit_id:
            statement = statement.filter_by(visit_id=self.visit_id)
        return statement


AuditQuery = Annotated[AuditFilter, Depends()]
