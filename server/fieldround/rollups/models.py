"""Tables derived from records. Only `rollups.service` writes them."""

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.models import Base


class RollupRow(Base):
    """Clustered on company and date, so that a report reads one contiguous range."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, sort_order=-1)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class DailyTotalRow(RollupRow):
    """One member's figures on one business date. `rollups.sources` defines each column."""

    __tablename__ = "daily_totals"
    __table_args__ = (Index(None, "member_id", "date"),)

    visits_planned: Mapped[int]
    visits_completed: Mapped[int]
    visits_unplanned: Mapped[int]
    visits_with_order: Mapped[int]

    order_count: Mapped[int]
    order_value: Mapped[Decimal]

    worked_ms: Mapped[int] = mapped_column(BigInteger)

    expenses_travel: Mapped[Decimal]
    expenses_food: Mapped[Decimal]
    expenses_lodging: Mapped[Decimal]
    expenses_other: Mapped[Decimal]

    tasks_due: Mapped[int]
    tasks_done: Mapped[int]


class DailyProductSaleRow(RollupRow):
    """The lines of one member's placed orders on one business date, summed by product."""

    __tablename__ = "daily_product_sales"
    __table_args__ = (Index(None, "member_id", "date"),)

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int] = mapped_column(BigInteger)
    # Before tax.
    value: Mapped[Decimal]
