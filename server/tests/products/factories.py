from decimal import Decimal
from uuid import uuid4

from fieldround.products.models import ProductRow
from tests.factories import save_row


def create_product(company, name="Cold brew", unit_price="50.00", tax_pct="5.00", **values):
    return save_row(
        ProductRow(
            company_id=company.id,
            name=name,
            unit_price=Decimal(unit_price),
            tax_pct=Decimal(tax_pct),
            **({"sku": uuid4().hex[:12]} | values),
        )
    )
