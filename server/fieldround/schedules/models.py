from datetime import date

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import OwnedRecord


class ScheduleRow(OwnedRecord):
    __tablename__ = "schedules"

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # In route order.
    client_ids: Mapped[list[str]] = mapped_column(JSON)
    # ISO numbers: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(JSON)
    # Counted from the week that contains `start_date`.
    interval_weeks: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    active: Mapped[bool] = mapped_column(default=True)
    # The last date that the latest generation covered.
    generated_through: Mapped[date | None]
