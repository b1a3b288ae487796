from fieldround.core.context import Context
from fieldround.expenses.models import ExpenseRow, ExpenseStatus
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.recipients import list_approver_ids
from fieldround.notifications.service import notify_members

KINDS_BY_STATUS = {
    ExpenseStatus.SUBMITTED: NotificationKind.EXPENSE_SUBMITTED,
    ExpenseStatus.APPROVED: NotificationKind.EXPENSE_APPROVED,
    ExpenseStatus.REJECTED: NotificationKind.EXPENSE_REJECTED,
}


def notify_expense_status(context: Context, expense: ExpenseRow) -> None:
    """Report a submission to the approvers, and a decision to the expense's owner."""
    notify_members(
        context,
        [expense.member_id] if expense.decision_by else list_approver_ids(context),
        KINDS_BY_STATUS[expense.status],
        record_id=expense.id,
        subject=expense.category.capitalize(),
        detail=expense.reject_reason,
        amount=expense.amount,
    )
