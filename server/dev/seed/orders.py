from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import select

from dev.roster import REPS
from dev.seed.company import DemoCompany
from dev.seed.restock_orders import build_restock_orders
from fieldround.clients.models import ClientRow, ClientType
from fieldround.members.models import MemberRow
from fieldround.orders.channel import assign_channel
from fieldround.orders.client_summary import refresh_order_summary
from fieldround.orders.lines import build_lines, record_catalog_difference, update_totals
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.schemas import OrderLineInput
from fieldround.orders.totals import calculate_line_total
from fieldround.products.models import ProductRow
from fieldround.visits.models import VisitOutcome, VisitRow

ASSORTMENT_SIZE = 9
DISTRIBUTOR_QTY_FACTOR = 6
OUTDATED_PRICE_INTERVAL = 4
QUANTITIES = (1, 2, 2, 3, 4, 4, 5, 6, 8, 10)
DISCOUNTS = ("0.00",) * 8 + ("5.00", "10.00")
NOTES = ("",) * 8 + ("Deliver before 10:00.", "Use the side entrance and ask for the owner.")
CANCEL_REASONS = (
    "The client called to cancel.",
    "Entered twice.",
    "Out of stock at the warehouse until next month.",
)


def choose_lines(
    client: ClientRow, products: Sequence[ProductRow], random: Random
) -> list[OrderLineInput]:
    """Each client buys from its own assortment."""
    assortment = Random(client.name).sample(products, ASSORTMENT_SIZE)
    factor = DISTRIBUTOR_QTY_FACTOR if client.type is ClientType.DISTRIBUTOR else 1
    return [
        OrderLineInput(
            product_id=product.id,
            name=product.name,
            qty=random.choice(QUANTITIES) * factor,
            unit_price=product.unit_price,
            discount_pct=Decimal(random.choice(DISCOUNTS)),
            tax_pct=product.tax_pct,
        )
        for product in random.sample(assortment, random.randint(2, 6))
    ]


def build_order(visit: VisitRow, lines: list[OrderLineInput]) -> OrderRow:
    assert visit.end_at is not None
    ordered_at = visit.end_at - timedelta(minutes=4)
    order = OrderRow(
        company_id=visit.company_id,
        member_id=visit.member_id,
        entered_at=ordered_at,
        received_at=ordered_at,
        client_id=visit.client_id,
        client_name=visit.client.name,
        visit_id=visit.id,
        status=OrderStatus.SUBMITTED,
        ordered_at=ordered_at,
        date=visit.planned_date,
        submit_received_at=ordered_at,
        lines=build_lines(lines),
    )
    update_totals(order)
    return order


def decide_order(order: OrderRow, manager: MemberRow, now: datetime, random: Random) -> None:
    order.decision_by = manager.id
    order.decided_at = min(now, order.ordered_at + timedelta(minutes=random.randint(20, 180)))
    order.status = OrderStatus.CONFIRMED
    if random.random() < 0.04:
        order.status, order.cancel_reason = OrderStatus.CANCELLED, random.choice(CANCEL_REASONS)


def apply_outdated_price(demo: DemoCompany, order: OrderRow) -> None:
    line = order.lines[0]
    line.unit_price -= 1
    line.line_total = calculate_line_total(line.qty, line.unit_price, line.discount_pct)
    record_catalog_difference(line, demo.session.get_one(ProductRow, line.product_id))
    update_totals(order)


def seed_orders(demo: DemoCompany) -> None:
    """One order per visit with the outcome `ordered`. Each rep's latest awaits a decision."""
    session, random = demo.session, Random(7)
    products = session.scalars(
        select(ProductRow).filter_by(company_id=demo.company.id, active=True).order_by("sku")
    ).all()
    visits = session.scalars(
        select(VisitRow)
        .filter_by(company_id=demo.company.id, outcome=VisitOutcome.ORDERED)
        .order_by(VisitRow.end_at)
    ).all()
    orders = [build_order(visit, choose_lines(visit.client, products, random)) for visit in visits]
    managers = {demo.get_member(rep).id: demo.get_manager(rep) for rep in REPS}
    waiting_orders = list({order.member_id: order for order in orders}.values())
    for order in orders:
        assign_channel(session, order)
        order.note = random.choice(NOTES)
        if order not in waiting_orders:
            decide_order(order, managers[order.member_id], demo.now, random)
    for order in waiting_orders[::OUTDATED_PRICE_INTERVAL]:
        apply_outdated_price(demo, order)
    orders += build_restock_orders(orders)
    for number, order in enumerate(sorted(orders, key=lambda it: it.ordered_at), start=1):
        order.number = number
    session.add_all(orders)
    for client_id in {order.client_id for order in orders}:
        refresh_order_summary(session, client_id)
