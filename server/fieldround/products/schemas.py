from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fieldround.core.fields import DecimalString, Money, Name, limit_text
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema
from fieldround.products.models import MAX_CATEGORY_LENGTH, MAX_SKU_LENGTH

MAX_UNIT_PRICE = Decimal("99999999.99")


def pad_tax_rate(rate: Decimal) -> Decimal:
    """Match the column's scale, so that a rate has one JSON form before and after it is stored."""
    return rate.quantize(Decimal("0.001"))


Sku = Annotated[str, limit_text(MAX_SKU_LENGTH, min_length=1)]
Category = Annotated[str, limit_text(MAX_CATEGORY_LENGTH, min_length=1)]
UnitPrice = Annotated[Money, Field(ge=0, le=MAX_UNIT_PRICE)]
# A percentage. Some rates need three decimals, such as New York City's 8.875.
TaxRate = Annotated[
    DecimalString, Field(ge=0, le=100, decimal_places=3), AfterValidator(pad_tax_rate)
]


class Product(RecordSchema):
    sku: str
    name: str
    category: str | None
    unit_price: DecimalString
    tax_pct: DecimalString
    active: bool


class ProductCreate(Schema):
    id: UUID
    sku: Sku
    name: Name
    category: Category | None = None
    unit_price: UnitPrice
    tax_pct: TaxRate


class ProductUpdate(PatchSchema):
    sku: Sku = OMITTED
    name: Name = OMITTED
    category: Category | None = OMITTED
    unit_price: UnitPrice = OMITTED
    tax_pct: TaxRate = OMITTED
    active: bool = OMITTED
