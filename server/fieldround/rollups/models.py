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

    company_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, sort_order=-2)


class MemberRollupRow(RollupRow):
    __abstract__ = True

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class FigureColumns:
    """`rollups.sources` defines each column."""

    visits_planned: Mapped[int]
    visits_completed: Mapped[int]
    visits_unplanned: Mapped[int]
    visits_with_order: Mapped[int]

    order_count: Mapped[int]
    order_value: Mapped[Decimal]
    order_value_primary: Mapped[Decimal]
    order_value_secondary: Mapped[Decimal]
    order_value_direct: Mapped[Decimal]

    payment_count: Mapped[int]
    payment_total: Mapped[Decimal]
    payment_total_cash: Mapped[Decimal]
    payment_total_cheque: Mapped[Decimal]
    payment_total_transfer: Mapped[Decimal]

    products_audited: Mapped[int]
    products_in_stock: Mapped[int]

    worked_ms: Mapped[int] = mapped_column(BigInteger)

    expenses_travel: Mapped[Decimal]
    expenses_food: Mapped[Decimal]
    expenses_lodging: Mapped[Decimal]
    expenses_other: Mapped[Decimal]

    tasks_due: Mapped[int]
    tasks_done: Mapped[int]


class DailyTotalRow(FigureColumns, MemberRollupRow):
    """One member's figures on one business date."""

    __tablename__ = "daily_totals"
    __table_args__ = (Index(None, "member_id", "date"),)


class CompanyDailyTotalRow(FigureColumns, RollupRow):
    """The sum of a date's `daily_totals`, so that a company's year is 365 rows at any size."""

    __tablename__ = "company_daily_totals"


class DailyProductSaleRow(MemberRollupRow):
    """The lines of one member's placed orders on one business date, summed by product."""

    __tablename__ = "daily_product_sales"
    __table_args__ = (Index(None, "member_id", "date"),)

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int] = mapped_column(BigInteger)
    # Before tax.
    value: Mapped[Decimal]
