from collections.abc import Iterable, Sequence
from uuid import UUID

from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.core.csv_export import Cell
from fieldround.core.records import select_in_scope
from fieldround.orders.delivery import build_awaiting_condition
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.products.models import ProductRow

PICK_LIST_HEADER = ("Order", "Date", "Outlet", "Address", "SKU", "Product", "Quantity", "Note")


def list_pick_rows(context: Context, distributor_id: UUID) -> Iterable[Sequence[Cell]]:
    """One row per order line, oldest order first. An outlet out of scope has no address."""
    outlets = select_in_scope(context, ClientRow).subquery()
    statement = (
        select_in_scope(context, OrderRow)
        .with_only_columns(
            OrderRow.number,
            OrderRow.date,
            OrderRow.client_name,
            outlets.c.address,
            ProductRow.sku,
            OrderLineRow.name,
            OrderLineRow.qty,
            OrderRow.note,
        )
        .join_from(OrderRow, OrderLineRow)
        .join(ProductRow, ProductRow.id == OrderLineRow.product_id)
        .outerjoin(outlets, outlets.c.id == OrderRow.client_id)
        .where(build_awaiting_condition(distributor_id))
        .order_by(OrderRow.number, OrderLineRow.position)
    )
    return context.session.execute(statement)
