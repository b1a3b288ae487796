from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.records import get_records
from fieldround.distributors.stock import refresh_stock
from fieldround.orders.models import OrderChannel, OrderRow, OrderStatus


def build_awaiting_condition(distributor_id: UUID) -> ColumnElement[bool]:
    """Select the confirmed secondary orders that the distributor has yet to deliver."""
    return and_(
        OrderRow.distributor_id == distributor_id,
        OrderRow.delivered_at.is_(None),
        OrderRow.status == OrderStatus.CONFIRMED,
        OrderRow.channel == OrderChannel.SECONDARY,
    )


def refresh_delivered_stock(session: Session, orders: Sequence[OrderRow], since: datetime) -> None:
    product_ids_by_distributor: dict[UUID, set[UUID]] = defaultdict(set)
    for order in orders:
        if order.distributor_id:
            product_ids = (line.product_id for line in order.lines)
            product_ids_by_distributor[order.distributor_id].update(product_ids)
    for distributor_id, changed_product_ids in product_ids_by_distributor.items():
        refresh_stock(session, distributor_id, changed_product_ids, since)


def deliver_orders(context: Context, order_ids: Collection[UUID]) -> list[OrderRow]:
    """Of two deliveries of one order the earlier entry time stands, whichever arrives first."""
    orders = get_records(context, OrderRow, order_ids)
    for order in orders:
        if order.status in (OrderStatus.DRAFT, OrderStatus.SUBMITTED):
            raise ConflictError(
                "order_not_confirmed", f"The status of order {order.id} is {order.status}."
            )
    delivered_orders = [
        order
        for order in orders
        if order.status is OrderStatus.CONFIRMED
        and (order.delivered_at is None or context.entered_at < order.delivered_at)
    ]
    for order in delivered_orders:
        order.delivered_at, order.delivery_received_at = context.entered_at, context.received_at
    refresh_delivered_stock(context.session, delivered_orders, context.entered_at)
    return orders


def revert_deliveries(session: Session, cancelled_orders: Sequence[OrderRow]) -> None:
    """A cancellation wins over a delivery in either order of arrival."""
    delivery_times = {order: order.delivered_at for order in cancelled_orders if order.delivered_at}
    if not delivery_times:
        return
    for order in delivery_times:
        order.delivered_at = order.delivery_received_at = None
    refresh_delivered_stock(session, list(delivery_times), min(delivery_times.values()))
