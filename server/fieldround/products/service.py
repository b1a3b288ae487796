from uuid import UUID

from fieldround.core.conflicts import apply_changes, select_winning_changes
from fieldround.core.context import Context
from fieldround.core.records import add_record, check_unique_value, get_record
from fieldround.products.models import ProductRow
from fieldround.products.schemas import ProductCreate, ProductUpdate


def create_product(context: Context, body: ProductCreate) -> ProductRow:
    context.require_admin()
    product = ProductRow(**dict(body))
    check_unique_value(context, product, ProductRow.sku, body.sku, "sku_taken")
    return add_record(context, product)


def update_product(context: Context, product_id: UUID, body: ProductUpdate) -> ProductRow:
    product = get_record(context, ProductRow, product_id)
    context.require_admin()
    changes = select_winning_changes(context, product, body.get_changes())
    check_unique_value(context, product, ProductRow.sku, changes.get("sku"), "sku_taken")
    apply_changes(context, product, changes)
    return product
