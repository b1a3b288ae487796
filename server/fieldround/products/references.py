from collections.abc import Sequence
from uuid import UUID

from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import select_in_scope
from fieldround.products.models import ProductRow


def require_products(
    context: Context, product_ids: Sequence[UUID], field_template: str = "lines.{index}.productId"
) -> dict[UUID, ProductRow]:
    """Return the products by id, archived ones too, since a phone may still list those."""
    statement = select_in_scope(context, ProductRow).where(ProductRow.id.in_(product_ids))
    products = {product.id: product for product in context.session.scalars(statement)}
    for index, product_id in enumerate(product_ids):
        if product_id not in products:
            field = field_template.format(index=index)
            raise InvalidInputError.for_field(field, "This product does not exist")
    return products
