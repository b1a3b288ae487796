from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldround.core.models import Base, OwnedRecord


class StockCountLineRow(Base):
    __tablename__ = "stock_count_lines"

    stock_count_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_counts.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    qty: Mapped[int]
    # The derived stock just before the count. Null if it was unknown or negative.
    expected_qty: Mapped[int | None] = mapped_column(BigInteger)


class StockCountRow(OwnedRecord):
    """A count of some products at a distributor, at `entered_at`. A recount is a new record."""

    __tablename__ = "stock_counts"
    __table_args__ = (
        Index(None, "company_id", "entered_at"),
        Index(None, "client_id", "entered_at"),
        Index(None, "member_id", "date"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"))
    # The business date of `entered_at`.
    date: Mapped[date]

    lines: Mapped[list[StockCountLineRow]] = relationship(
        cascade="all, delete-orphan", order_by=StockCountLineRow.product_id, lazy="selectin"
    )
