from datetime import datetime

from fieldround.clients.models import ClientType
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date
from fieldround.core.database import open_transaction
from fieldround.distributors.stock import refresh_stock
from fieldround.stock_counts.models import StockCountLineRow, StockCountRow
from tests.clients.factories import create_client

DEFAULT_COUNTED_AT = "2026-03-02T09:00:00+05:30"


def create_distributor(company, name="Northside Distributors", **values):
    return create_client(company, name, type=ClientType.DISTRIBUTOR, **values)


def create_stock_count(member, distributor, quantities, counted_at=DEFAULT_COUNTED_AT, **values):
    """`quantities` maps a `ProductRow` to its count, and `counted_at` is ISO 8601."""
    instant = datetime.fromisoformat(counted_at)
    with open_transaction() as session:
        company = session.get_one(CompanyRow, member.company_id)
        count = StockCountRow(
            company_id=company.id,
            member_id=member.id,
            client_id=distributor.id,
            entered_at=instant,
            date=get_business_date(instant, company.timezone),
            lines=[StockCountLineRow(product_id=p.id, qty=qty) for p, qty in quantities.items()],
            **values,
        )
        session.add(count)
        refresh_stock(session, distributor.id, {product.id for product in quantities}, instant)
    return count
