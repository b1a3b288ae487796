from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fieldround.expenses.models import CLAIMED_STATUSES, ExpenseRow, ExpenseStatus

EXPENSE = ExpenseRow.__table__.c
OTHER = ExpenseRow.__table__.alias("other").c
DUPLICATES_QUERY = select(EXPENSE.id, OTHER.id).where(
    EXPENSE.id.in_(bindparam("expense_ids", expanding=True)),
    OTHER.id != EXPENSE.id,
    OTHER.member_id == EXPENSE.member_id,
    OTHER.date == EXPENSE.date,
    OTHER.category == EXPENSE.category,
    OTHER.amount == EXPENSE.amount,
    OTHER.status.in_(CLAIMED_STATUSES),
)


def find_duplicate_ids(session: Session, expenses: Sequence[ExpenseRow]) -> dict[UUID, UUID]:
    """Map the id of each submitted expense to that of a claim that looks the same, if any."""
    submitted_ids = [row.id for row in expenses if row.status is ExpenseStatus.SUBMITTED]
    if not submitted_ids:
        return {}
    return dict(session.execute(DUPLICATES_QUERY, {"expense_ids": submitted_ids}).all())
