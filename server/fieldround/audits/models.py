from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldround.audits.scores import calculate_percentage
from fieldround.clients.models import ClientType
from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Base, OwnedRecord, Record


class AuditQuestionKind(StrEnum):
    YES_NO = "yesNo"
    PHOTO = "photo"


class AuditTemplateRow(Record):
    """No audit refers to a template, so changing or deleting one changes no audit."""

    __tablename__ = "audit_templates"
    __table_args__ = (UniqueConstraint("company_id", "client_type"),)

    client_type: Mapped[ClientType]
    product_ids: Mapped[list[str]] = mapped_column(JSON)
    # Each is an `AuditQuestion` as JSON.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)


class AuditLineRow(Base):
    """`name` is the product's name as the rep saw it."""

    __tablename__ = "audit_lines"

    audit_id: Mapped[UUID] = mapped_column(
        ForeignKey("audits.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    in_stock: Mapped[bool]
    facings: Mapped[int]
    shelf_price: Mapped[Decimal | None]


class AuditRow(OwnedRecord):
    __tablename__ = "audits"
    __table_args__ = (
        Index(None, "member_id", "date", "entered_at"),
        Index(None, "company_id", "date", "entered_at"),
        Index(None, "client_id", "date", "entered_at"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    client_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"))
    # The business date of `entered_at`.
    date: Mapped[date]
    # The facings of all brands, including `own_facings`.
    category_facings: Mapped[int]
    # Each is an `AuditAnswer` as JSON.
    answers: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    photo_urls: Mapped[list[str]] = mapped_column(JSON, default=list)

    # Totals of `lines`, stored so that reports read one row per audit.
    product_count: Mapped[int]
    in_stock_count: Mapped[int]
    own_facings: Mapped[int]

    lines: Mapped[list[AuditLineRow]] = relationship(
        cascade="all, delete-orphan", order_by=AuditLineRow.position, lazy="selectin"
    )

    @property
    def availability_pct(self) -> int | None:
        return calculate_percentage(self.in_stock_count, self.product_count)

    @property
    def share_of_shelf_pct(self) -> int | None:
        return calculate_percentage(self.own_facings, self.category_facings)
