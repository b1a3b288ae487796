from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, and_, or_

from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.expenses.duplicates import find_duplicate_ids
from fieldround.expenses.models import DECIDED_STATUSES, ExpenseRow
from fieldround.expenses.schemas import Expense, StoredExpense
from fieldround.sync.entity import SyncedEntity


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    """An expense ages out only once its decision has, so that a late decision reaches the phone."""
    recent_start = get_day_start(recent_date, context.company.timezone)
    return and_(
        ExpenseRow.member_id == context.member.id,
        or_(
            ExpenseRow.date >= recent_date,
            ExpenseRow.status.not_in(DECIDED_STATUSES),
            ExpenseRow.decided_at >= recent_start,
        ),
    )


def serialize_expenses(context: Context, rows: Sequence[ExpenseRow]) -> list[Expense]:
    duplicate_ids = find_duplicate_ids(context.session, rows)
    return [
        Expense(
            **{name: getattr(row, name) for name in StoredExpense.model_fields},
            duplicate_id=duplicate_ids.get(row.id),
        )
        for row in rows
    ]


EXPENSES = SyncedEntity(ExpenseRow, serialize_expenses, build_sync_condition)
