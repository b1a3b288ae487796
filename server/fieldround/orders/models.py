from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldround.core.decisions import DecidableRecord
from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Base


class OrderStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class OrderChannel(StrEnum):
    PRIMARY = "primary"
    SECONDARY = "secondary"
    DIRECT = "direct"


# The statuses that count as sales.
PLACED_STATUSES = (OrderStatus.SUBMITTED, OrderStatus.CONFIRMED)


class OrderLineRow(Base):
    """`name`, `unit_price` and `tax_pct` are what the rep showed the client."""

    __tablename__ = "order_lines"

    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    discount_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    tax_pct: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    line_total: Mapped[Decimal]
    # A `CatalogEntry` as JSON, if the product differed from the line when the submission arrived.
    catalog_entry: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))


class OrderRow(DecidableRecord):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        Index(None, "member_id", "date", "ordered_at"),
        Index(None, "company_id", "date", "ordered_at"),
        Index(None, "company_id", "status", "date", "ordered_at"),
        Index(None, "company_id", "channel", "date", "ordered_at"),
        Index(None, "company_id", "client_name"),
        Index(None, "client_id", "date", "ordered_at"),
        Index(None, "distributor_id", "delivered_at", "status", "channel"),
        # Covers a distributor's sales by month.
        Index(
            "ix_orders_sales", "distributor_id", "date", "status", "channel", "member_id", "total"
        ),
        Index("ix_orders_visit", "visit_id", "status"),
        # Covers the ranking of clients.
        Index(None, "company_id", "status", "date", "member_id", "client_id", "total"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    client_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"))
    status: Mapped[OrderStatus]
    # Null for a draft.
    number: Mapped[int | None]
    # The entry time of the submission, or for a draft of its creation, and its business date.
    ordered_at: Mapped[datetime]
    date: Mapped[date]
    submit_received_at: Mapped[datetime | None]

    channel: Mapped[OrderChannel] = mapped_column(default=OrderChannel.DIRECT)
    # Whose stock a delivery changes: the buyer of a primary order, the supplier of a secondary one.
    distributor_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"))
    distributor_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    # The entry and arrival times of the delivery. Only a confirmed order has them.
    delivered_at: Mapped[datetime | None]
    delivery_received_at: Mapped[datetime | None]

    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    total: Mapped[Decimal]
    note: Mapped[str] = mapped_column(default="")
    cancel_reason: Mapped[str | None]

    lines: Mapped[list[OrderLineRow]] = relationship(
        cascade="all, delete-orphan", order_by=OrderLineRow.position, lazy="selectin"
    )
