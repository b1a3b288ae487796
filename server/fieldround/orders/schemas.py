from datetime import date
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import (
    DecimalString,
    Instant,
    Name,
    Note,
    Percentage,
    RequiredNote,
    require_distinct,
)
from fieldround.core.limits import MAX_REVIEW_BATCH_SIZE
from fieldround.core.schemas import (
    OMITTED,
    ClientWorkCreate,
    OwnedRecordSchema,
    PatchSchema,
    Schema,
)
from fieldround.orders.models import OrderChannel, OrderStatus
from fieldround.products.schemas import TaxRate, UnitPrice

MAX_QTY = 99_999
MAX_LINE_COUNT = 500

OwnerStatus = Literal[OrderStatus.DRAFT, OrderStatus.SUBMITTED]


class CatalogEntry(Schema):
    name: str
    unit_price: DecimalString
    tax_pct: DecimalString
    active: bool


class OrderLine(Schema):
    product_id: UUID
    name: str
    qty: int
    unit_price: DecimalString
    discount_pct: DecimalString
    tax_pct: DecimalString
    line_total: DecimalString
    catalog_entry: CatalogEntry | None = Field(
        description="The product when the submission arrived, if it differed from this line."
    )


class Order(OwnedRecordSchema):
    client_id: UUID
    client_name: str = Field(description="The client itself can be outside the member's scope.")
    visit_id: UUID | None
    status: OrderStatus
    number: int | None = Field(description="Null for a draft.")
    ordered_at: Instant = Field(description="The entry time of the submission, or of the draft.")
    date: date
    submit_received_at: Instant | None
    channel: OrderChannel
    distributor_id: UUID | None = Field(
        description="The buyer of a primary order, or the supplier of a secondary one."
    )
    distributor_name: str | None
    delivered_at: Instant | None
    delivery_received_at: Instant | None
    lines: list[OrderLine]
    subtotal: DecimalString
    tax: DecimalString
    total: DecimalString
    note: str
    decision_by: UUID | None
    decided_at: Instant | None
    cancel_reason: str | None


class OrderLineInput(Schema):
    """`name`, `unitPrice` and `taxPct` are the values that the rep showed the client."""

    product_id: UUID
    name: Name
    qty: int = Field(ge=1, le=MAX_QTY, strict=True)
    unit_price: UnitPrice
    discount_pct: Percentage = Decimal("0.00")
    tax_pct: TaxRate


OrderLinesInput = Annotated[
    list[OrderLineInput], Field(max_length=MAX_LINE_COUNT), require_distinct("product_id")
]


class OrderCreate(ClientWorkCreate):
    status: OwnerStatus
    lines: OrderLinesInput
    note: Note = ""


class OrderUpdate(PatchSchema):
    lines: OrderLinesInput = OMITTED
    note: Note = OMITTED
    status: OwnerStatus = OMITTED


class OrderReview(Schema):
    order_ids: list[UUID] = Field(min_length=1, max_length=MAX_REVIEW_BATCH_SIZE)
    status: Literal[OrderStatus.CONFIRMED, OrderStatus.CANCELLED]
    reason: RequiredNote | None = Field(None, description="Required for `cancelled`.")
    expected_status: Literal[OrderStatus.SUBMITTED, OrderStatus.CONFIRMED] = Field(
        OrderStatus.SUBMITTED,
        description="The status that the manager saw. An order with another is left unchanged.",
    )


class OrderDelivery(Schema):
    order_ids: list[UUID] = Field(min_length=1, max_length=MAX_REVIEW_BATCH_SIZE)
