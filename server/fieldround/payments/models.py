from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import OwnedRecord

MAX_REFERENCE_LENGTH = 60


class PaymentMethod(StrEnum):
    CASH = "cash"
    CHEQUE = "cheque"
    TRANSFER = "transfer"


class PaymentStatus(StrEnum):
    RECORDED = "recorded"
    VOIDED = "voided"


class PaymentRow(OwnedRecord):
    """Money received from a client at `entered_at`. Voiding is the only change to it."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "member_id", "date", "entered_at"),
        Index(None, "company_id", "date", "entered_at"),
        Index(None, "client_id", "date", "entered_at"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    client_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"))
    date: Mapped[date]
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    reference: Mapped[str] = mapped_column(String(MAX_REFERENCE_LENGTH), default="")
    photo_url: Mapped[str | None] = mapped_column(String(64))

    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.RECORDED)
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
