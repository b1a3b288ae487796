from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from fieldround.orders.lines import build_lines, update_totals
from fieldround.orders.models import OrderChannel, OrderRow, OrderStatus
from fieldround.orders.schemas import OrderLineInput

RESTOCK_DISCOUNT = "12.00"


def build_restock_order(orders: Sequence[OrderRow]) -> OrderRow:
    """Replace what `orders` took, as the rep and the manager of the last one."""
    quantities: Counter[UUID] = Counter()
    for order in orders:
        quantities.update({line.product_id: line.qty for line in order.lines})
    sold_lines = {line.product_id: line for order in orders for line in order.lines}
    inputs = [
        OrderLineInput.model_validate(
            {name: getattr(line, name) for name in ("product_id", "name", "unit_price", "tax_pct")}
            | {"qty": quantities[product_id], "discount_pct": RESTOCK_DISCOUNT}
        )
        for product_id, line in sold_lines.items()
    ]
    last_order = orders[-1]
    ordered_at = last_order.ordered_at + timedelta(minutes=1)
    restock_order = OrderRow(
        company_id=last_order.company_id,
        member_id=last_order.member_id,
        entered_at=ordered_at,
        received_at=ordered_at,
        client_id=last_order.distributor_id,
        client_name=last_order.distributor_name,
        channel=OrderChannel.PRIMARY,
        distributor_id=last_order.distributor_id,
        distributor_name=last_order.distributor_name,
        status=OrderStatus.CONFIRMED,
        ordered_at=ordered_at,
        date=last_order.date,
        submit_received_at=ordered_at,
        decision_by=last_order.decision_by,
        decided_at=last_order.decided_at,
        lines=build_lines(inputs),
    )
    update_totals(restock_order)
    return restock_order


def build_restock_orders(orders: Sequence[OrderRow]) -> list[OrderRow]:
    """One primary order per distributor and week. `orders` are sorted by time."""
    orders_by_week: dict[tuple[UUID | None, int], list[OrderRow]] = defaultdict(list)
    for order in orders:
        if order.channel is OrderChannel.SECONDARY and order.status is OrderStatus.CONFIRMED:
            orders_by_week[order.distributor_id, order.date.isocalendar().week].append(order)
    return [build_restock_order(week_orders) for week_orders in orders_by_week.values()]
