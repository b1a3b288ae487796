from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page, QueueSummary
from fieldround.expenses import review, service
from fieldround.expenses.filters import ExpenseFilter, select_expenses
from fieldround.expenses.models import ExpenseRow
from fieldround.expenses.schemas import Expense, ExpenseCreate, ExpenseReview, ExpenseUpdate
from fieldround.expenses.sync import EXPENSES
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/expenses", tags=["expenses"])

SORT_KEY = (ExpenseRow.date, ExpenseRow.entered_at, ExpenseRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_expense(context: WriteContext, body: ExpenseCreate) -> Expense:
    return EXPENSES.serialize_row(context, service.create_expense(context, body))


@router.get("")
@run_in_transaction
def list_expenses(
    context: ReadContext, page: PageQuery, filters: Annotated[ExpenseFilter, Depends()]
) -> Page[Expense]:
    """Newest first. A draft is listed only for its owner."""
    statement = select_expenses(context, filters)
    return EXPENSES.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/queue-summary")
@run_in_transaction
def get_expense_queue_summary(context: ReadContext) -> QueueSummary:
    """Count and sum the expenses that the caller may decide now."""
    return review.summarize_queue(context)


@router.post("/review")
@run_in_transaction
def review_expenses(context: WriteContext, body: ExpenseReview) -> RecordSet:
    """One that is already decided, or whose amount has changed, is returned unchanged."""
    rows = review.review_expenses(context, body)
    return RecordSet(expenses=EXPENSES.serialize_rows(context, rows))


@router.get("/{id}")
@run_in_transaction
def get_expense(context: ReadContext, id: UUID) -> Expense:
    return EXPENSES.serialize_row(context, get_record(context, ExpenseRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_expense(context: WriteContext, id: UUID, body: ExpenseUpdate) -> Expense:
    """Edit or submit the caller's expense, unless it is decided."""
    return EXPENSES.serialize_row(context, service.update_expense(context, id, body))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_expense(context: WriteContext, id: UUID) -> None:
    service.delete_expense(context, id)
