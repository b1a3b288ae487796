from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.clients.summary import LastOrder, update_summary
from fieldround.orders.models import PLACED_STATUSES, OrderRow

RECENT_ORDER_COUNT = 20
MAX_BOUGHT_PRODUCT_COUNT = 200


def refresh_order_summary(session: Session, client_id: UUID) -> None:
    """Recompute from the client's latest orders, so that the order of arrival does not matter."""
    orders = session.scalars(
        select(OrderRow)
        .where(OrderRow.client_id == client_id, OrderRow.status.in_(PLACED_STATUSES))
        .order_by(OrderRow.date.desc(), OrderRow.ordered_at.desc(), OrderRow.id.desc())
        .limit(RECENT_ORDER_COUNT)
    ).all()
    product_ids = dict.fromkeys(line.product_id for order in orders for line in order.lines)
    update_summary(
        session.get_one(ClientRow, client_id),
        last_order=LastOrder.model_validate(orders[0]) if orders else None,
        bought_product_ids=list(product_ids)[:MAX_BOUGHT_PRODUCT_COUNT],
    )
