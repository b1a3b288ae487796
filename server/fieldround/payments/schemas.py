from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import DecimalString, Instant, Money, RequiredNote, limit_text
from fieldround.core.limits import MAX_ACCOUNT_AMOUNT
from fieldround.core.schemas import ClientWorkCreate, OwnedRecordSchema, Schema
from fieldround.media.schemas import PhotoUrl
from fieldround.payments.models import MAX_REFERENCE_LENGTH, PaymentMethod, PaymentStatus


class Payment(OwnedRecordSchema):
    client_id: UUID
    client_name: str = Field(description="The client itself can be outside the member's scope.")
    visit_id: UUID | None
    date: date
    amount: DecimalString
    method: PaymentMethod
    reference: str
    photo_url: str | None
    status: PaymentStatus
    voided_by: UUID | None
    voided_at: Instant | None
    void_reason: str | None


class PaymentCreate(ClientWorkCreate):
    amount: Annotated[Money, Field(gt=0, le=MAX_ACCOUNT_AMOUNT)]
    method: PaymentMethod
    reference: Annotated[str, limit_text(MAX_REFERENCE_LENGTH)] = Field(
        "", description="Required unless `method` is `cash`."
    )
    photo_url: PhotoUrl | None = None


class PaymentVoid(Schema):
    reason: RequiredNote


class CollectionTotals(Schema):
    """Sums of the payments that are not voided."""

    payment_count: int
    total: DecimalString
    cash: DecimalString
    cheque: DecimalString
    transfer: DecimalString


class DailyCollection(CollectionTotals):
    date: date
    member_id: UUID
