from datetime import datetime

from sqlalchemy import func, select

from fieldround.balances.ledger import refresh_ledger
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date
from fieldround.core.database import open_transaction
from fieldround.orders.channel import assign_channel
from fieldround.orders.client_summary import refresh_order_summary
from fieldround.orders.lines import build_lines, update_totals
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.schemas import OrderLineInput

DEFAULT_ORDERED_AT = "2026-03-02T10:00:00+05:30"


def build_line(product, qty=1, **values):
    """Return a request body's line at the catalog's values. `values` are camelCase."""
    return {
        "productId": str(product.id),
        "name": product.name,
        "qty": qty,
        "unitPrice": str(product.unit_price),
        "taxPct": str(product.tax_pct),
    } | values


def create_order(
    member, outlet, lines, status=OrderStatus.SUBMITTED, ordered_at=DEFAULT_ORDERED_AT, **values
):
    """`outlet` is a `ClientRow`, `lines` come from `build_line`, and `ordered_at` is ISO 8601."""
    instant = datetime.fromisoformat(ordered_at)
    with open_transaction() as session:
        company = session.get_one(CompanyRow, member.company_id)
        last_number = session.scalar(
            select(func.max(OrderRow.number)).where(OrderRow.company_id == company.id)
        )
        order = OrderRow(
            company_id=company.id,
            member_id=member.id,
            client_id=outlet.id,
            client_name=outlet.name,
            status=status,
            number=None if status is OrderStatus.DRAFT else (last_number or 0) + 1,
            ordered_at=instant,
            date=get_business_date(instant, company.timezone),
            lines=build_lines([OrderLineInput.model_validate(line) for line in lines]),
            **values,
        )
        update_totals(order)
        assign_channel(session, order)
        session.add(order)
        refresh_order_summary(session, outlet.id)
        if status is OrderStatus.CONFIRMED:
            refresh_ledger(session, outlet.id)
    return order
