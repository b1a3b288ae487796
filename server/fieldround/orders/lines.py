from collections.abc import Sequence

from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.orders.schemas import CatalogEntry, OrderLineInput
from fieldround.orders.totals import MAX_ORDER_TOTAL, calculate_line_total, calculate_totals
from fieldround.products.models import ProductRow
from fieldround.products.references import require_products


def build_lines(inputs: Sequence[OrderLineInput]) -> list[OrderLineRow]:
    return [
        OrderLineRow(
            **line.model_dump(by_alias=False),
            position=position,
            line_total=calculate_line_total(line.qty, line.unit_price, line.discount_pct),
        )
        for position, line in enumerate(inputs)
    ]


def check_lines(context: Context, lines: Sequence[OrderLineRow]) -> None:
    require_products(context, [line.product_id for line in lines])
    if calculate_totals(lines).total > MAX_ORDER_TOTAL:
        raise InvalidInputError.for_field("lines", f"The limit of the total is {MAX_ORDER_TOTAL:,}")


def update_totals(order: OrderRow) -> None:
    totals = calculate_totals(order.lines)
    order.subtotal, order.tax, order.total = totals.subtotal, totals.tax, totals.total


def record_catalog_difference(line: OrderLineRow, product: ProductRow) -> None:
    shown = CatalogEntry(
        name=line.name, unit_price=line.unit_price, tax_pct=line.tax_pct, active=True
    )
    current = CatalogEntry.model_validate(product)
    line.catalog_entry = (
        None if current == shown else current.model_dump(mode="json", by_alias=False)
    )
