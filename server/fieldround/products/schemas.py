from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import DecimalString, Money, Name, Percentage, limit_text
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema
from fieldround.products.models import MAX_CATEGORY_LENGTH, MAX_SKU_LENGTH

MAX_UNIT_PRICE = Decimal("99999999.99")

Sku = Annotated[str, limit_text(MAX_SKU_LENGTH, min_length=1)]
Category = Annotated[str, limit_text(MAX_CATEGORY_LENGTH, min_length=1)]
UnitPrice = Annotated[Money, Field(ge=0, le=MAX_UNIT_PRICE)]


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
    tax_pct: Percentage


class ProductUpdate(PatchSchema):
    sku: Sku = OMITTED
    name: Name = OMITTED
    category: Category | None = OMITTED
    unit_price: UnitPrice = OMITTED
    tax_pct: Percentage = OMITTED
    active: bool = OMITTED
