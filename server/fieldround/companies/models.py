from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column, synonym

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Record

INVITE_CODE_LENGTH = 8


class TravelMode(StrEnum):
    MOTORBIKE = "motorbike"
    CAR = "car"
    BICYCLE = "bicycle"
    BUS = "bus"
    TRAIN = "train"
    TAXI = "taxi"


class CompanyRow(Record):
    __tablename__ = "companies"

    company_id: Mapped[UUID] = synonym("id")
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    currency: Mapped[str] = mapped_column(String(3))
    timezone: Mapped[str] = mapped_column(String(64))
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
    # Decimal strings per kilometre, by travel mode. A mode without a rate is absent.
    mileage_rates: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)

    def get_mileage_rate(self, mode: TravelMode) -> Decimal | None:
        rate = self.mileage_rates.get(mode)
        return None if rate is None else Decimal(rate)
