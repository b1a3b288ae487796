from sqlalchemy import select

from fieldround.clients.models import ClientRow, ClientType
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import add_record, get_company_record
from fieldround.distributors.stock import refresh_stock
from fieldround.products.models import ProductRow
from fieldround.stock_counts.models import StockCountLineRow, StockCountRow
from fieldround.stock_counts.schemas import StockCountCreate
from fieldround.visits.ownership import resolve_visit_id


def check_products(context: Context, body: StockCountCreate) -> None:
    statement = select(ProductRow.id).where(
        ProductRow.company_id == context.company.id,
        ProductRow.id.in_([line.product_id for line in body.lines]),
    )
    known_ids = set(context.session.scalars(statement))
    for index, line in enumerate(body.lines):
        if line.product_id not in known_ids:
            field = f"lines.{index}.productId"
            raise InvalidInputError.for_field(field, "This product does not exist")


def create_stock_count(context: Context, body: StockCountCreate) -> StockCountRow:
    distributor = get_company_record(context, ClientRow, body.client_id)
    if distributor.type is not ClientType.DISTRIBUTOR:
        raise InvalidInputError.for_field("clientId", "This client is not a distributor")
    check_products(context, body)
    count = StockCountRow(
        id=body.id,
        member_id=context.member.id,
        client_id=distributor.id,
        visit_id=resolve_visit_id(context, body.visit_id, distributor.id),
        date=context.entry_date,
        lines=[StockCountLineRow(**dict(line)) for line in body.lines],
    )
    add_record(context, count)
    product_ids = {line.product_id for line in count.lines}
    refresh_stock(context.session, distributor.id, product_ids, count.entered_at)
    return count
