from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import OwnedRecord


class FieldReportType(StrEnum):
    MARKET = "market"
    COMPETITOR = "competitor"
    STOCK = "stock"
    ISSUE = "issue"


class FieldReportRow(OwnedRecord):
    __tablename__ = "field_reports"
    __table_args__ = (
        Index(None, "member_id", "date", "entered_at"),
        Index(None, "company_id", "date", "entered_at"),
        Index(None, "client_id", "date", "entered_at"),
    )

    type: Mapped[FieldReportType]
    # The business date of `entered_at`.
    date: Mapped[date]
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(JSON, default=list)
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"))
    client_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
