from fieldround.clients.models import ClientRow, ClientType
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import add_record, get_company_record
from fieldround.distributors.stock import refresh_stock
from fieldround.products.references import require_products
from fieldround.stock_counts.models import StockCountLineRow, StockCountRow
from fieldround.stock_counts.schemas import StockCountCreate
from fieldround.visits.ownership import resolve_visit_id


def create_stock_count(context: Context, body: StockCountCreate) -> StockCountRow:
    distributor = get_company_record(context, ClientRow, body.client_id)
    if distributor.type is not ClientType.DISTRIBUTOR:
        raise InvalidInputError.for_field("clientId", "This client is not a distributor")
    products = require_products(context, [line.product_id for line in body.lines])
    count = StockCountRow(
        id=body.id,
        member_id=context.member.id,
        client_id=distributor.id,
        visit_id=resolve_visit_id(context, body.visit_id, distributor.id),
        date=context.entry_date,
        lines=[StockCountLineRow(**dict(line)) for line in body.lines],
    )
    add_record(context, count)
    refresh_stock(context.session, distributor.id, set(products), count.entered_at)
    return count
