from dataclasses import dataclass
from typing import Annotated

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.filters import TeamFilter
from fieldround.expenses.models import ExpenseCategory, ExpenseRow, ExpenseStatus
from fieldround.expenses.review import build_queue_condition


@dataclass(frozen=True)
class ExpenseFilter(TeamFilter):
    statuses: Annotated[list[ExpenseStatus] | None, Query(alias="status")] = None
    category: ExpenseCategory | None = None
    is_decidable: Annotated[
        bool, Query(alias="decidable", description="Only those that the caller may decide now.")
    ] = False


def select_expenses(context: Context, filters: ExpenseFilter) -> Select[ExpenseRow]:
    statement = filters.select_rows(context, ExpenseRow, ExpenseRow.date)
    if filters.statuses:
        statement = statement.where(ExpenseRow.status.in_(filters.statuses))
    if filters.category:
        statement = statement.filter_by(category=filters.category)
    if filters.is_decidable:
        statement = statement.where(build_queue_condition(context))
    return statement
