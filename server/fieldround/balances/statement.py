"""A client's confirmed orders and payments by time of entry, whichever member recorded them."""

from uuid import UUID

from sqlalchemy import Subquery, case, func, literal, null, select, union_all

from fieldround.balances.schemas import EntryKind, StatementEntry
from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.core.pagination import PageRequest, fetch_row_page
from fieldround.core.records import get_record
from fieldround.core.schemas import Page
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.payments.models import PaymentRow, PaymentStatus


def select_entries(client_id: UUID) -> Subquery:
    """The column `change` is an entry's effect on the balance."""
    is_voided = PaymentRow.status == PaymentStatus.VOIDED
    payment_kind = case((is_voided, EntryKind.VOIDED_PAYMENT.value), else_=EntryKind.PAYMENT.value)
    payments = select(
        PaymentRow.id,
        PaymentRow.member_id,
        payment_kind.label("kind"),
        PaymentRow.date,
        PaymentRow.entered_at.label("occurred_at"),
        PaymentRow.amount,
        case((is_voided, 0), else_=-PaymentRow.amount).label("change"),
        null().label("order_number"),
        PaymentRow.method,
        PaymentRow.reference,
    ).where(PaymentRow.client_id == client_id)
    orders = select(
        OrderRow.id,
        OrderRow.member_id,
        literal(EntryKind.ORDER.value),
        OrderRow.date,
        OrderRow.ordered_at,
        OrderRow.total,
        OrderRow.total.label("change"),
        OrderRow.number,
        null().label("method"),
        null().label("reference"),
    ).where(OrderRow.client_id == client_id, OrderRow.status == OrderStatus.CONFIRMED)
    return union_all(payments, orders).subquery()


def select_entries_with_balance(client: ClientRow) -> Subquery:
    """A subquery, so that a page's cursor does not restrict the rows that the balance sums."""
    entries = select_entries(client.id)
    running_total = func.sum(entries.c.change).over(order_by=(entries.c.occurred_at, entries.c.id))
    return select(entries, (running_total + client.opening_balance).label("balance")).subquery()


def list_statement_entries(
    context: Context, client_id: UUID, page: PageRequest
) -> Page[StatementEntry]:
    entries = select_entries_with_balance(get_record(context, ClientRow, client_id))
    sort_key = (entries.c.occurred_at, entries.c.id)
    rows, next_cursor = fetch_row_page(
        context.session, select(entries), page, sort_key, descending=True
    )
    items = [StatementEntry.model_validate(row) for row in rows]
    for item in items:
        if item.member_id and not context.scope.has_member(item.member_id):
            item.member_id = None
    return Page(items=items, next_cursor=next_cursor)
