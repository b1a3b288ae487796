from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.companies.models import TravelMode
from fieldround.core.decisions import DecidableRecord


class ExpenseCategory(StrEnum):
    TRAVEL = "travel"
    FOOD = "food"
    LODGING = "lodging"
    OTHER = "other"


class ExpenseStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


# The statuses that count as money spent.
CLAIMED_STATUSES = (ExpenseStatus.SUBMITTED, ExpenseStatus.APPROVED)
DECIDED_STATUSES = (ExpenseStatus.APPROVED, ExpenseStatus.REJECTED)


class ExpenseRow(DecidableRecord):
    __tablename__ = "expenses"
    __table_args__ = (
        Index(None, "member_id", "date", "entered_at"),
        Index(None, "member_id", "status", "date", "entered_at"),
        Index(None, "company_id", "date", "entered_at"),
        Index(None, "company_id", "category", "date", "entered_at"),
        Index(None, "company_id", "status", "date", "entered_at"),
    )

    status: Mapped[ExpenseStatus]
    category: Mapped[ExpenseCategory]
    amount: Mapped[Decimal]
    date: Mapped[date]
    receipt_url: Mapped[str | None] = mapped_column(String(64))
    note: Mapped[str] = mapped_column(default="")

    # Both are null unless the category is travel.
    mode: Mapped[TravelMode | None]
    distance_km: Mapped[Decimal | None] = mapped_column(Numeric(7, 2))
    # The length of the member's trail on `date`, and the number of pings that it was computed from.
    tracked_distance_km: Mapped[float | None]
    tracked_ping_count: Mapped[int] = mapped_column(default=0)

    submitted_at: Mapped[datetime | None]
    submit_received_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
