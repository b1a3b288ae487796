"""The owner's writes: create, edit and submit an expense, and delete a draft."""

from datetime import date
from uuid import UUID

from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError, require_field
from fieldround.core.records import add_record, get_own_record
from fieldround.expenses.models import DECIDED_STATUSES, ExpenseCategory, ExpenseRow, ExpenseStatus
from fieldround.expenses.notifications import notify_expense_status
from fieldround.expenses.schemas import ExpenseCreate, ExpenseUpdate
from fieldround.expenses.tracked_distance import update_tracked_distance
from fieldround.media.service import attach_photos, detach_other_photos

MAX_AGE_DAYS = 60


def check_date(context: Context, expense_date: date) -> None:
    age_days = (context.entry_date - expense_date).days
    if age_days < 0:
        message = f"Must not be after the date of entry, {context.entry_date}"
        raise InvalidInputError.for_field("date", message, "expense_date_in_future")
    if age_days > MAX_AGE_DAYS:
        message = f"Must be at most {MAX_AGE_DAYS} days before {context.entry_date}"
        raise InvalidInputError.for_field("date", message, "expense_date_too_old")


def complete_write(context: Context, expense: ExpenseRow, *, is_submission: bool) -> None:
    """Check and derive what depends on several fields, after a create or an edit."""
    if expense.category is ExpenseCategory.TRAVEL:
        require_field("mode", expense.mode)
    else:
        expense.mode = expense.distance_km = None
    attach_photos(context, expense, [expense.receipt_url], field="receiptUrl")
    if is_submission:
        expense.status = ExpenseStatus.SUBMITTED
        expense.submitted_at, expense.submit_received_at = context.entered_at, context.received_at
        notify_expense_status(context, expense)
    if expense.status is ExpenseStatus.SUBMITTED:
        update_tracked_distance(context.session, expense, context.company.timezone)


def create_expense(context: Context, body: ExpenseCreate) -> ExpenseRow:
    check_date(context, body.date)
    expense = add_record(context, ExpenseRow(member_id=context.member.id, **dict(body)))
    complete_write(context, expense, is_submission=body.status is ExpenseStatus.SUBMITTED)
    return expense


def update_expense(context: Context, expense_id: UUID, body: ExpenseUpdate) -> ExpenseRow:
    expense = get_own_record(context, ExpenseRow, expense_id)
    if expense.status in DECIDED_STATUSES:
        raise ConflictError("expense_locked", f"The expense is {expense.status}.")
    changes = body.get_changes()
    is_submission = bool(changes.pop("status", None)) and expense.status is ExpenseStatus.DRAFT
    applied_changes = apply_changes(context, expense, changes)
    if is_submission or "date" in applied_changes:
        check_date(context, expense.date)
    complete_write(context, expense, is_submission=is_submission)
    detach_other_photos(context, expense, [expense.receipt_url])
    return expense


def delete_expense(context: Context, expense_id: UUID) -> None:
    expense = get_own_record(context, ExpenseRow, expense_id)
    if expense.status is not ExpenseStatus.DRAFT:
        raise ConflictError("expense_not_draft", f"The expense is {expense.status}, not a draft.")
    context.session.delete(expense)
