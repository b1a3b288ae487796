from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter
from fieldround.payments.models import PaymentRow


@dataclass(frozen=True)
class PaymentFilter(TeamFilter):
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None


def select_payments(context: Context, filters: PaymentFilter) -> Select[PaymentRow]:
    statement = filters.select_rows(context, PaymentRow, PaymentRow.date)
    if filters.client_id:
        statement = statement.filter_by(client_id=filters.client_id)
    if filters.visit_id:
        statement = statement.filter_by(visit_id=filters.visit_id)
    return statement
