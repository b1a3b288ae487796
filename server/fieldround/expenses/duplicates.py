from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session, aliased

from fieldround.expenses.models import CLAIMED_STATUSES, ExpenseRow, ExpenseStatus


def find_duplicate_ids(session: Session, expenses: Sequence[ExpenseRow]) -> dict[UUID, UUID]:
    """Map the id of each submitted expense to that of a claim that looks the same, if any."""
    submitted_ids = [row.id for row in expenses if row.status is ExpenseStatus.SUBMITTED]
    if not submitted_ids:
        return {}
    other = aliased(ExpenseRow)
    is_duplicate = and_(
        other.id != ExpenseRow.id,
        other.member_id == ExpenseRow.member_id,
        other.date == ExpenseRow.date,
        other.category == ExpenseRow.category,
        other.amount == ExpenseRow.amount,
        other.status.in_(CLAIMED_STATUSES),
    )
    statement = (
        select(ExpenseRow.id, other.id)
        .join(other, is_duplicate)
        .where(ExpenseRow.id.in_(submitted_ids))
    )
    return dict(session.execute(statement).all())
