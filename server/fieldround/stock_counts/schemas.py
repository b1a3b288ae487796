from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import require_distinct
from fieldround.core.schemas import ClientWorkCreate, OwnedRecordSchema, Schema

MAX_COUNTED_QTY = 9_999_999
MAX_COUNTED_PRODUCT_COUNT = 2_000


class StockCountLine(Schema):
    product_id: UUID
    qty: int
    expected_qty: int | None = Field(
        description="The derived stock just before the count. Null if unknown or negative."
    )


class StockCount(OwnedRecordSchema):
    client_id: UUID
    visit_id: UUID | None
    date: date
    lines: list[StockCountLine]


class StockCountLineInput(Schema):
    product_id: UUID
    qty: int = Field(ge=0, le=MAX_COUNTED_QTY, strict=True)


class StockCountCreate(ClientWorkCreate):
    """A product that has no line keeps its stock."""

    lines: Annotated[
        list[StockCountLineInput],
        Field(min_length=1, max_length=MAX_COUNTED_PRODUCT_COUNT),
        require_distinct("product_id"),
    ]
