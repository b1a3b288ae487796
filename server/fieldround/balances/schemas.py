from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import DecimalString, Instant
from fieldround.core.schemas import Schema
from fieldround.payments.models import PaymentMethod


class EntryKind(StrEnum):
    ORDER = "order"
    PAYMENT = "payment"
    VOIDED_PAYMENT = "voided_payment"


class StatementEntry(Schema):
    id: UUID = Field(description="The id of the order or payment.")
    kind: EntryKind
    date: date
    occurred_at: Instant = Field(description="The entry time of the submission or payment.")
    amount: DecimalString = Field(description="Never negative: `kind` gives the direction.")
    balance: DecimalString = Field(description="The balance due after this entry.")
    member_id: UUID | None = Field(description="Null if the record is outside the caller's scope.")
    order_number: int | None
    method: PaymentMethod | None
    reference: str | None


class Debtor(Schema):
    client_id: UUID
    name: str
    archived: bool
    balance_due: DecimalString
    credit_limit: DecimalString | None
    last_payment_date: date | None


class DebtorTotals(Schema):
    """Clients in credit do not reduce `total`."""

    client_count: int
    over_limit_count: int
    total: DecimalString
