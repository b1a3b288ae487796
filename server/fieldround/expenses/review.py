from sqlalchemy import ColumnElement, and_, false, func

from fieldround.core.context import Context
from fieldround.core.errors import ForbiddenError, require_field
from fieldround.core.records import get_records, select_in_scope
from fieldround.core.schemas import QueueSummary
from fieldround.expenses.models import ExpenseRow, ExpenseStatus
from fieldround.expenses.notifications import notify_expense_status
from fieldround.expenses.schemas import ExpenseReview
from fieldround.members.admins import is_only_admin


def build_queue_condition(context: Context) -> ColumnElement[bool]:
    """Select, among the expenses in scope, those that the caller may decide now."""
    if not context.is_manager:
        return false()
    is_submitted = ExpenseRow.status == ExpenseStatus.SUBMITTED
    if is_only_admin(context, context.member):
        return is_submitted
    return and_(is_submitted, ExpenseRow.member_id != context.member.id)


def summarize_queue(context: Context) -> QueueSummary:
    statement = select_in_scope(context, ExpenseRow).where(build_queue_condition(context))
    count, total = context.session.execute(
        statement.with_only_columns(func.count(), func.coalesce(func.sum(ExpenseRow.amount), 0))
    ).one()
    return QueueSummary(count=count, total=total)


def review_expenses(context: Context, body: ExpenseReview) -> list[ExpenseRow]:
    """Decide the expenses that are still submitted with the amount that the manager saw."""
    context.require_manager()
    reason = require_field("reason", body.reason) if body.status is ExpenseStatus.REJECTED else None
    expected_amounts = {item.id: item.amount for item in body.expenses}
    expenses = get_records(context, ExpenseRow, list(expected_amounts))
    has_own_expense = any(row.member_id == context.member.id for row in expenses)
    if has_own_expense and not is_only_admin(context, context.member):
        raise ForbiddenError("own_expense", "Another manager or admin must decide this expense.")

    decided_expenses = [
        expense
        for expense in expenses
        if expense.status is ExpenseStatus.SUBMITTED
        and expense.amount == expected_amounts[expense.id]
    ]
    for expense in decided_expenses:
        expense.status, expense.reject_reason = body.status, reason
        expense.record_decision(context)
        notify_expense_status(context, expense)
    return expenses
