from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.models import OwnedRecord


class AttendanceStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    AUTO_CLOSED = "auto_closed"
    CORRECTED = "corrected"


class AttendanceRow(OwnedRecord):
    """One session, from check-in to check-out. A member can have several on one date."""

    __tablename__ = "attendance"
    __table_args__ = (
        UniqueConstraint("member_id", "date", "open_flag"),
        Index(None, "company_id", "date", "check_in_at"),
        Index(None, "company_id", "status", "date"),
        Index(None, "company_id", "check_in_mocked", "date"),
    )

    scope_attributes = ("date",)

    date: Mapped[date]
    status: Mapped[AttendanceStatus]
    # Null unless the session is open, so the unique constraint applies to open sessions only.
    open_flag: Mapped[int | None] = mapped_column(
        Computed("CASE WHEN status = 'open' THEN 1 END", persisted=True)
    )

    check_in_at: Mapped[datetime]
    # A session that a manager added has no location.
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]
    check_in_mocked: Mapped[bool] = mapped_column(default=False)

    check_out_at: Mapped[datetime | None]
    check_out_lat: Mapped[float | None]
    check_out_lng: Mapped[float | None]
    check_out_received_at: Mapped[datetime | None]
    # The member's own check-out time, which a correction does not change.
    reported_check_out_at: Mapped[datetime | None]

    hours_worked: Mapped[Decimal | None]
    correction_note: Mapped[str | None]
    # The JSON form of each `AttendanceCorrection`, oldest first.
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
