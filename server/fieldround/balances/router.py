from uuid import UUID

from fastapi import APIRouter

from fieldround.balances import debtors, statement
from fieldround.balances.schemas import Debtor, DebtorTotals, StatementEntry
from fieldround.core.pagination import PageQuery
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.core.schemas import Page

router = APIRouter(tags=["balances"])


@router.get("/clients/{id}/statement")
@run_in_transaction
def list_statement_entries(context: ReadContext, id: UUID, page: PageQuery) -> Page[StatementEntry]:
    """Newest first. The oldest entry's balance starts from the client's `openingBalance`."""
    return statement.list_statement_entries(context, id, page)


@router.get("/debtors")
@run_in_transaction
def list_debtors(context: ReadContext, page: PageQuery) -> Page[Debtor]:
    """Highest balance first, including archived clients. For managers."""
    return debtors.list_debtors(context, page)


@router.get("/debtors/totals")
@run_in_transaction
def get_debtor_totals(context: ReadContext) -> DebtorTotals:
    return debtors.sum_debtors(context)
