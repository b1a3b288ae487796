"""The owner's writes: create, edit and delete a draft, and submit."""

from uuid import UUID

from sqlalchemy import func, select

from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.records import add_record, get_own_record
from fieldround.orders.channel import assign_channel
from fieldround.orders.client_summary import refresh_order_summary
from fieldround.orders.lines import (
    build_lines,
    check_lines,
    record_catalog_difference,
    update_totals,
)
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.notifications import notify_order_status
from fieldround.orders.schemas import OrderCreate, OrderUpdate
from fieldround.products.references import require_products
from fieldround.visits.client_work import build_client_work_values


def get_next_number(context: Context) -> int:
    """Requires the company's lock. A numbered order is never deleted, so no number is reused."""
    statement = select(func.max(OrderRow.number)).where(OrderRow.company_id == context.company.id)
    return (context.session.scalar(statement) or 0) + 1


def submit_order(context: Context, order: OrderRow) -> None:
    if not order.lines:
        raise InvalidInputError.for_field("lines", "An order needs at least one product")
    products = require_products(context, [line.product_id for line in order.lines])
    order.number = get_next_number(context)
    order.status = OrderStatus.SUBMITTED
    order.ordered_at, order.date = context.entered_at, context.entry_date
    order.submit_received_at = context.received_at
    assign_channel(context.session, order)
    for line in order.lines:
        record_catalog_difference(line, products[line.product_id])
    refresh_order_summary(context.session, order.client_id)
    notify_order_status(context, order)


def create_order(context: Context, body: OrderCreate) -> OrderRow:
    order = OrderRow(
        **build_client_work_values(context, body),
        status=OrderStatus.DRAFT,
        ordered_at=context.entered_at,
        lines=build_lines(body.lines),
        note=body.note,
    )
    check_lines(context, order.lines)
    update_totals(order)
    assign_channel(context.session, order)
    add_record(context, order)
    if body.status is OrderStatus.SUBMITTED:
        submit_order(context, order)
    return order


def get_own_draft(context: Context, order_id: UUID) -> OrderRow:
    order = get_own_record(context, OrderRow, order_id)
    if order.status is not OrderStatus.DRAFT:
        raise ConflictError("order_locked", f"The order's status is {order.status}, not draft.")
    return order


def update_order(context: Context, order_id: UUID, body: OrderUpdate) -> OrderRow:
    order = get_own_draft(context, order_id)
    changes = body.get_changes()
    is_submission = changes.pop("status", None) is OrderStatus.SUBMITTED
    if "lines" in changes:
        changes["lines"] = build_lines(body.lines)
        check_lines(context, changes["lines"])
    apply_changes(context, order, changes)
    update_totals(order)
    if is_submission:
        submit_order(context, order)
    return order


def delete_order(context: Context, order_id: UUID) -> None:
    context.session.delete(get_own_draft(context, order_id))
