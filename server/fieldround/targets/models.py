from datetime import date
from decimal import Decimal

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from fieldround.core.models import OwnedRecord


class TargetRow(OwnedRecord):
    """One rep's targets for one month. At least one of the two is set."""

    __tablename__ = "targets"
    __table_args__ = (UniqueConstraint("member_id", "month"), Index(None, "company_id", "month"))

    # The first day of the month.
    month: Mapped[date]
    order_value: Mapped[Decimal | None]
    visit_count: Mapped[int | None]
