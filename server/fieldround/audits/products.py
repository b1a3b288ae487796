from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.products.models import ProductRow


def check_product_ids(context: Context, product_ids: Sequence[UUID], field: str) -> None:
    """Accept archived products, because the phone may not know of the archiving yet."""
    statement = select(ProductRow.id).where(
        ProductRow.company_id == context.company.id, ProductRow.id.in_(product_ids)
    )
    if unknown_ids := set(product_ids) - set(context.session.scalars(statement)):
        raise InvalidInputError.for_field(field, f"The product {min(unknown_ids)} does not exist")
