from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.models import Base


class Position(Base):
    __abstract__ = True

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    # No foreign key: its index would double the writes per ping.
    attendance_id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    battery: Mapped[int | None] = mapped_column(SmallInteger)
    mocked: Mapped[bool]


class PingRow(Position):
    """The primary key rejects duplicates and makes a day's trail one range scan."""

    __tablename__ = "pings"

    at: Mapped[datetime] = mapped_column(primary_key=True)


class LatestPositionRow(Position):
    """A copy of each member's newest ping."""

    __tablename__ = "latest_positions"

    at: Mapped[datetime]
