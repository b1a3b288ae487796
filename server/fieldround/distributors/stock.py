"""Stores what `derivation` computes: the expected quantities of counts, and the current stock."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.clients.summary import ClientSummary, StockLevel, update_summary
from fieldround.core.revisions import stamp_record
from fieldround.distributors.derivation import derive_levels
from fieldround.stock_counts.models import StockCountRow


def get_stock(distributor: ClientRow) -> list[StockLevel]:
    return ClientSummary.model_validate(distributor.summary or {}).stock


def refresh_expected_quantities(
    session: Session, count: StockCountRow, product_ids: Collection[UUID]
) -> None:
    lines = {line.product_id: line for line in count.lines if line.product_id in product_ids}
    if not lines:
        return
    levels = derive_levels(session, count.client_id, list(lines), before=count)
    for product_id, line in lines.items():
        level = levels.get(product_id)
        expected_qty = level.qty if level and level.qty >= 0 else None
        if line.expected_qty != expected_qty:
            line.expected_qty = expected_qty
            stamp_record(session, count)


def refresh_stock(
    session: Session, distributor_id: UUID, product_ids: Collection[UUID], since: datetime
) -> None:
    """Call it after any change to the counts or deliveries of `product_ids` at or after `since`."""
    later_counts = select(StockCountRow).where(
        StockCountRow.client_id == distributor_id, StockCountRow.entered_at >= since
    )
    for count in session.scalars(later_counts).all():
        refresh_expected_quantities(session, count, product_ids)
    distributor = session.get_one(ClientRow, distributor_id)
    levels = [level for level in get_stock(distributor) if level.product_id not in product_ids]
    levels += derive_levels(session, distributor_id, product_ids).values()
    update_summary(distributor, stock=sorted(levels, key=lambda level: level.product_id))
