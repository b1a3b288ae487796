"""Stock is the latest count, plus primary and minus secondary deliveries since, by entry time.

A delivery at the very time of a count is part of that count. Counts at one time are ordered by id.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, case, func, or_, select, true
from sqlalchemy.orm import Session

from fieldround.clients.summary import StockLevel
from fieldround.orders.models import OrderChannel, OrderLineRow, OrderRow
from fieldround.stock_counts.models import StockCountLineRow, StockCountRow

SIGNED_QTY = case(
    (OrderRow.channel == OrderChannel.PRIMARY, OrderLineRow.qty), else_=-OrderLineRow.qty
)


def load_counted_levels(
    session: Session,
    distributor_id: UUID,
    product_ids: Collection[UUID],
    before: StockCountRow | None,
) -> dict[UUID, StockLevel]:
    """Return each product's level at its latest count."""
    line, count = StockCountLineRow, StockCountRow
    rank = func.row_number().over(
        partition_by=line.product_id, order_by=(count.entered_at.desc(), count.id.desc())
    )
    statement = (
        select(
            line.product_id,
            line.qty,
            count.entered_at.label("counted_at"),
            (line.qty - line.expected_qty).label("variance"),
            rank.label("count_rank"),
        )
        .join_from(count, line)
        .where(count.client_id == distributor_id, line.product_id.in_(product_ids))
    )
    if before:
        statement = statement.where(
            count.entered_at <= before.entered_at,
            or_(count.entered_at < before.entered_at, count.id < before.id),
        )
    ranked = statement.subquery()
    rows = session.execute(select(ranked).where(ranked.c.count_rank == 1))
    return {row.product_id: StockLevel.model_validate(row) for row in rows}


def sum_deliveries(
    session: Session,
    distributor_id: UUID,
    start_times: Mapping[UUID, datetime | None],
    end_time: datetime | None,
) -> dict[UUID, int]:
    """Sum each product's deliveries after its start time (None: all), up to `end_time`."""
    product_ids_by_start: dict[datetime | None, list[UUID]] = defaultdict(list)
    for product_id, start_time in start_times.items():
        product_ids_by_start[start_time].append(product_id)
    periods = (
        and_(
            OrderLineRow.product_id.in_(product_ids),
            OrderRow.delivered_at > start if start else OrderRow.delivered_at.is_not(None),
        )
        for start, product_ids in product_ids_by_start.items()
    )
    statement = (
        select(OrderLineRow.product_id, func.sum(SIGNED_QTY))
        .join_from(OrderRow, OrderLineRow)
        .where(
            OrderRow.distributor_id == distributor_id,
            OrderRow.delivered_at <= end_time if end_time else true(),
            or_(*periods),
        )
        .group_by(OrderLineRow.product_id)
    )
    return {product_id: int(qty) for product_id, qty in session.execute(statement)}


def derive_levels(
    session: Session,
    distributor_id: UUID,
    product_ids: Collection[UUID],
    before: StockCountRow | None = None,
) -> dict[UUID, StockLevel]:
    """Return the levels now, or just `before` a count. A product with no history is absent."""
    levels = load_counted_levels(session, distributor_id, product_ids, before)
    start_times = {id: levels[id].counted_at if id in levels else None for id in product_ids}
    end_time = before.entered_at if before else None
    for product_id, qty in sum_deliveries(session, distributor_id, start_times, end_time).items():
        uncounted_level = StockLevel(product_id=product_id, qty=0, counted_at=None, variance=None)
        levels.setdefault(product_id, uncounted_level).qty += qty
    return levels
