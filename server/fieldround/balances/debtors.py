"""The clients with a balance due. A manager has every client of the company in scope."""

from sqlalchemy import Select, case, func

from fieldround.balances.schemas import Debtor, DebtorTotals
from fieldround.clients.models import ClientRow
from fieldround.clients.summary import ClientSummary
from fieldround.core.context import Context
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.pagination import PageRequest, fetch_page
from fieldround.core.records import select_in_scope
from fieldround.core.schemas import Page

SORT_KEY = (ClientRow.balance_due, ClientRow.id)


def select_debtors(context: Context) -> Select[ClientRow]:
    context.require_manager()
    return (
        select_in_scope(context, ClientRow)
        .where(ClientRow.balance_due > 0)
        # When most clients owe something, MySQL would read every row instead.
        .with_hint(ClientRow, "FORCE INDEX (ix_clients_debtors)")
    )


def serialize_debtor(client: ClientRow) -> Debtor:
    ledger = ClientSummary.model_validate(client.summary or {}).ledger
    return Debtor(
        client_id=client.id,
        name=client.name,
        archived=client.archived,
        balance_due=client.balance_due,
        credit_limit=client.credit_limit,
        last_payment_date=ledger.last_payment_date if ledger else None,
    )


def list_debtors(context: Context, page: PageRequest) -> Page[Debtor]:
    statement = select_debtors(context)
    rows, next_cursor = fetch_page(context.session, statement, page, SORT_KEY, descending=True)
    return Page(items=[serialize_debtor(row) for row in rows], next_cursor=next_cursor)


def sum_debtors(context: Context) -> DebtorTotals:
    is_over_limit = ClientRow.balance_due > ClientRow.credit_limit
    statement = select_debtors(context).with_only_columns(
        func.count().label("client_count"),
        func.count(case((is_over_limit, 1))).label("over_limit_count"),
        func.coalesce(func.sum(ClientRow.balance_due), ZERO_MONEY).label("total"),
    )
    return DebtorTotals.model_validate(context.session.execute(statement).one())
