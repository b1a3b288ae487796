from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.company import HISTORY_DAYS, DemoCompany
from fieldround.clients.models import ClientRow, ClientType
from fieldround.core.company_time import get_business_date
from fieldround.distributors.derivation import derive_levels
from fieldround.distributors.stock import refresh_stock
from fieldround.orders.models import OrderChannel, OrderRow, OrderStatus
from fieldround.stock_counts.models import StockCountLineRow, StockCountRow
from fieldround.visits.models import VisitRow, VisitStatus

DIRECT_RETAILER_INTERVAL = 5
DELIVERY_DELAY = timedelta(hours=22)
AWAITING_DATE_COUNT = 3
MAX_COUNT_AGE = timedelta(days=7)
# Days of cover that each product is meant to end with. A negative one shows "count needed".
FINAL_COVER_DAYS = (-2, 2, 4, 6, *range(9, 45))
VARIANCES = (0,) * 8 + (-5, -2, -1, 1)


def seed_suppliers(demo: DemoCompany) -> None:
    """Most retailers buy through the distributor of their territory."""
    clients = demo.session.scalars(
        select(ClientRow).filter_by(company_id=demo.company.id).order_by(ClientRow.name)
    ).all()
    distributor_ids = {c.territory_id: c.id for c in clients if c.type is ClientType.DISTRIBUTOR}
    for index, client in enumerate(clients):
        if client.type is ClientType.RETAILER and index % DIRECT_RETAILER_INTERVAL:
            client.distributor_id = distributor_ids[client.territory_id]


def choose_opening_stock(orders: Sequence[OrderRow], random: Random) -> dict[UUID, int]:
    outflows: Counter[UUID] = Counter()
    inflows: Counter[UUID] = Counter()
    for order in orders:
        flows = inflows if order.channel is OrderChannel.PRIMARY else outflows
        flows.update({line.product_id: line.qty for line in order.lines})
    return {
        id: max(0, qty + qty * random.choice(FINAL_COVER_DAYS) // HISTORY_DAYS - inflows[id])
        for id, qty in outflows.items()
    }


def build_count(demo: DemoCompany, order: OrderRow, counted_at: datetime) -> StockCountRow:
    """An empty count at the distributor of `order`, by its rep."""
    return StockCountRow(
        id=uuid4(),
        company_id=demo.company.id,
        member_id=order.member_id,
        client_id=order.distributor_id,
        entered_at=counted_at,
        received_at=counted_at,
        date=get_business_date(counted_at, demo.company.timezone),
    )


def build_latest_count(demo: DemoCompany, order: OrderRow) -> StockCountRow:
    """At the end of the last visit to the distributor, if that was recent."""
    visit = demo.session.scalar(
        select(VisitRow)
        .filter_by(client_id=order.distributor_id, status=VisitStatus.COMPLETED)
        .where(VisitRow.end_at > demo.now - MAX_COUNT_AGE)
        .order_by(VisitRow.end_at.desc())
    )
    if visit is None or visit.end_at is None:
        return build_count(demo, order, demo.now - MAX_COUNT_AGE)
    count = build_count(demo, order, visit.end_at)
    count.member_id, count.visit_id = visit.member_id, visit.id
    return count


def seed_counts(demo: DemoCompany, distributor_id: UUID, orders: Sequence[OrderRow]) -> None:
    """An opening count before the history, and a recent count with a few variances."""
    random = Random(orders[0].distributor_name)
    opening_stock = choose_opening_stock(orders, random)
    opening_count = build_count(demo, orders[0], demo.now - timedelta(days=HISTORY_DAYS + 1))
    opening_count.lines = [
        StockCountLineRow(product_id=id, qty=qty) for id, qty in opening_stock.items()
    ]
    demo.session.add(opening_count)
    product_ids = {line.product_id for order in orders for line in order.lines}
    count = build_latest_count(demo, orders[-1])
    levels = derive_levels(demo.session, distributor_id, product_ids, before=count)
    count.lines = [
        StockCountLineRow(product_id=id, qty=max(0, levels[id].qty + random.choice(VARIANCES)))
        for id in opening_stock
    ]
    demo.session.add(count)
    refresh_stock(demo.session, distributor_id, product_ids, opening_count.entered_at)


def seed_stock(demo: DemoCompany) -> None:
    """Deliver all but the latest confirmed orders, and count each distributor's stock."""
    confirmed_orders = demo.session.scalars(
        select(OrderRow)
        .filter_by(company_id=demo.company.id, status=OrderStatus.CONFIRMED)
        .order_by(OrderRow.number)
    ).all()
    awaiting_dates = sorted({order.date for order in confirmed_orders})[-AWAITING_DATE_COUNT:]
    orders = [order for order in confirmed_orders if order.date not in awaiting_dates]
    for order in orders:
        order.delivered_at = order.delivery_received_at = order.ordered_at + DELIVERY_DELAY
    for distributor_id in filter(None, {order.distributor_id for order in orders}):
        seed_counts(demo, distributor_id, [o for o in orders if o.distributor_id == distributor_id])
