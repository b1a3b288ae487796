from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from fieldround.clients.models import ClientRow, ClientType
from fieldround.core.company_time import add_months
from fieldround.core.context import Context
from fieldround.core.errors import NotFoundError
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.records import get_record, select_in_scope
from fieldround.distributors.schemas import DistributorDetail, MonthlySales, ProductCover
from fieldround.distributors.stock import get_stock
from fieldround.orders.delivery import build_awaiting_condition
from fieldround.orders.models import PLACED_STATUSES, OrderChannel, OrderLineRow, OrderRow

OUTFLOW_DAYS = 28
SALES_MONTH_COUNT = 6


def get_distributor(context: Context, client_id: UUID) -> ClientRow:
    client = get_record(context, ClientRow, client_id)
    if client.type is not ClientType.DISTRIBUTOR:
        raise NotFoundError(f"The client with id {client_id} is not a distributor.")
    return client


def calculate_days_of_cover(qty: int, outflow_qty: int) -> int | None:
    """Round down. utils/stock.ts mirrors it, for stock that includes unsent records."""
    return qty * OUTFLOW_DAYS // outflow_qty if outflow_qty and qty >= 0 else None


def list_product_cover(context: Context, distributor: ClientRow) -> list[ProductCover]:
    statement = (
        select(OrderLineRow.product_id, func.sum(OrderLineRow.qty))
        .join_from(OrderRow, OrderLineRow)
        .where(
            OrderRow.distributor_id == distributor.id,
            OrderRow.delivered_at > context.received_at - timedelta(days=OUTFLOW_DAYS),
            OrderRow.channel == OrderChannel.SECONDARY,
        )
        .group_by(OrderLineRow.product_id)
    )
    outflows = {product_id: int(qty) for product_id, qty in context.session.execute(statement)}
    return [
        ProductCover(
            product_id=level.product_id,
            qty=level.qty,
            outflow_qty=outflows.get(level.product_id, 0),
            days_of_cover=calculate_days_of_cover(level.qty, outflows.get(level.product_id, 0)),
        )
        for level in get_stock(distributor)
    ]


def list_recent_months(today: date) -> list[date]:
    return [add_months(today, -age) for age in reversed(range(SALES_MONTH_COUNT))]


def list_monthly_sales(context: Context, distributor_id: UUID) -> list[MonthlySales]:
    months = list_recent_months(context.today)
    statement = (
        select(OrderRow.date, OrderRow.channel, func.sum(OrderRow.total))
        .where(
            OrderRow.distributor_id == distributor_id,
            OrderRow.date.between(months[0], context.today),
            OrderRow.status.in_(PLACED_STATUSES),
            context.scope.build_condition(OrderRow.member_id),
        )
        # The order of the index, which needs no temporary table.
        .group_by(OrderRow.date, OrderRow.status, OrderRow.channel)
        # MySQL otherwise picks the delivery index and reads every order of the distributor.
        .with_hint(OrderRow, "FORCE INDEX (ix_orders_sales)")
    )
    totals: dict[tuple[date, OrderChannel], Decimal] = defaultdict(lambda: ZERO_MONEY)
    for day, channel, total in context.session.execute(statement):
        totals[day.replace(day=1), channel] += total
    return [
        MonthlySales(
            month=month,
            primary=totals[month, OrderChannel.PRIMARY],
            secondary=totals[month, OrderChannel.SECONDARY],
        )
        for month in months
    ]


def build_detail(context: Context, distributor: ClientRow) -> DistributorDetail:
    outlet_count = (
        select_in_scope(context, ClientRow)
        .filter_by(distributor_id=distributor.id, archived=False)
        .with_only_columns(func.count(ClientRow.id))
    )
    awaiting_orders = select(func.count(), func.sum(OrderRow.total)).where(
        build_awaiting_condition(distributor.id), context.scope.build_condition(OrderRow.member_id)
    )
    awaiting_order_count, awaiting_total = context.session.execute(awaiting_orders).one()
    return DistributorDetail(
        outlet_count=context.session.scalars(outlet_count).one(),
        stock=list_product_cover(context, distributor),
        sales=list_monthly_sales(context, distributor.id),
        awaiting_order_count=awaiting_order_count,
        awaiting_total=awaiting_total or ZERO_MONEY,
    )
