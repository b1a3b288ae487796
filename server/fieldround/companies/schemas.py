from typing import Annotated

from pydantic import AfterValidator, Field

from fieldround.companies.codes import normalize_code
from fieldround.companies.models import TravelMode
from fieldround.core.fields import DecimalString, Instant, Name, limit_text, require_distinct
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema
from fieldround.regions.schemas import CurrencyCode, TimezoneName

MAX_MILEAGE_RATE = 100_000


class MileageRate(Schema):
    mode: TravelMode
    rate_per_km: Annotated[DecimalString, Field(gt=0, le=MAX_MILEAGE_RATE, decimal_places=4)]


class CompanyCreate(Schema):
    name: Name
    currency: CurrencyCode
    timezone: TimezoneName


class CompanyUpdate(PatchSchema):
    name: Name = OMITTED
    currency: CurrencyCode = OMITTED
    timezone: TimezoneName = OMITTED
    # Replaces all rates.
    mileage_rates: Annotated[
        list[MileageRate], Field(max_length=len(TravelMode)), require_distinct("mode")
    ] = OMITTED


class CurrencyStatus(Schema):
    is_fixed: bool


class CompanyJoin(Schema):
    invite_code: Annotated[str, limit_text(32, min_length=1), AfterValidator(normalize_code)]


class UtcOffset(Schema):
    starts_at: Annotated[Instant, Field(alias="from")]
    offset_minutes: int


class Company(RecordSchema):
    name: str
    currency: str
    timezone: str
    invite_code: str | None = Field(description="Null for reps.")
    mileage_rates: list[MileageRate] = Field(description="Only the modes that have a rate.")
    created_at: Instant
    utc_offsets: list[UtcOffset] = Field(
        description="The timezone's offsets in ascending order, two years back and ahead."
    )
