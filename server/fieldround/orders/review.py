from sqlalchemy import func

from fieldround.balances.ledger import refresh_ledger
from fieldround.core.context import Context
from fieldround.core.errors import require_field
from fieldround.core.records import get_records, select_in_scope
from fieldround.core.schemas import QueueSummary
from fieldround.orders.client_summary import refresh_order_summary
from fieldround.orders.delivery import revert_deliveries
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.notifications import notify_order_status
from fieldround.orders.schemas import OrderReview


def summarize_queue(context: Context) -> QueueSummary:
    context.require_manager()
    statement = select_in_scope(context, OrderRow).filter_by(status=OrderStatus.SUBMITTED)
    count, total = context.session.execute(
        statement.with_only_columns(func.count(), func.coalesce(func.sum(OrderRow.total), 0))
    ).one()
    return QueueSummary(count=count, total=total)


def review_orders(context: Context, body: OrderReview) -> list[OrderRow]:
    """Decide the orders that still have `body.expected_status`, so the first decision stands."""
    context.require_manager()
    is_cancellation = body.status is OrderStatus.CANCELLED
    reason = require_field("reason", body.reason) if is_cancellation else None
    orders = get_records(context, OrderRow, body.order_ids)

    decided_orders = [
        order
        for order in orders
        if order.status is body.expected_status and order.status is not body.status
    ]
    for order in decided_orders:
        order.status, order.cancel_reason = body.status, reason
        order.record_decision(context)
        notify_order_status(context, order)
    if is_cancellation:
        revert_deliveries(context.session, decided_orders)
    for client_id in {order.client_id for order in decided_orders}:
        refresh_ledger(context.session, client_id)
        if is_cancellation:
            refresh_order_summary(context.session, client_id)
    return orders
