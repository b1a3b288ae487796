from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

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


def add_count(
    demo: DemoCompany, visit: VisitRow, at: datetime, quantities: dict[UUID, int]
) -> None:
    count = StockCountRow(
        company_id=demo.company.id,
        member_id=visit.member_id,
        client_id=visit.client_id,
        visit_id=visit.id if at == visit.end_at else None,
        entered_at=at,
        received_at=at,
        date=get_business_date(at, demo.company.timezone),
        lines=[StockCountLineRow(product_id=id, qty=qty) for id, qty in quantities.items()],
    )
    demo.session.add(count)


def seed_counts(demo: DemoCompany, visit: VisitRow, orders: Sequence[OrderRow]) -> None:
    """An opening count before the history, and a count at the end of `visit`."""
    assert visit.end_at is not None
    random = Random(visit.client.name)
    opened_at = demo.now - timedelta(days=HISTORY_DAYS + 1)
    opening_stock = choose_opening_stock(orders, random)
    add_count(demo, visit, opened_at, opening_stock)
    product_ids = {line.product_id for order in orders for line in order.lines}
    # Marks the time up to which `derive_levels` reads. It is never stored.
    visit_end = StockCountRow(id=visit.id, entered_at=visit.end_at)
    levels = derive_levels(demo.session, visit.client_id, product_ids, before=visit_end)
    counted_stock = {id: max(0, levels[id].qty + random.choice(VARIANCES)) for id in opening_stock}
    add_count(demo, visit, visit.end_at, counted_stock)
    refresh_stock(demo.session, visit.client_id, product_ids, opened_at)


def seed_stock(demo: DemoCompany) -> None:
    """Deliver all but the latest confirmed orders, and count at each distributor's last visit."""
    confirmed_orders = demo.session.scalars(
        select(OrderRow)
        .filter_by(company_id=demo.company.id, status=OrderStatus.CONFIRMED)
        .order_by(OrderRow.number)
    ).all()
    awaiting_dates = sorted({order.date for order in confirmed_orders})[-AWAITING_DATE_COUNT:]
    orders = [order for order in confirmed_orders if order.date not in awaiting_dates]
    for order in orders:
        order.delivered_at = order.delivery_received_at = order.ordered_at + DELIVERY_DELAY
    visits = demo.session.scalars(
        select(VisitRow)
        .filter_by(company_id=demo.company.id, status=VisitStatus.COMPLETED)
        .where(VisitRow.client_id.in_({order.distributor_id for order in orders} - {None}))
        .order_by(VisitRow.end_at)
    )
    for visit in {visit.client_id: visit for visit in visits}.values():
        seed_counts(demo, visit, [o for o in orders if o.distributor_id == visit.client_id])
