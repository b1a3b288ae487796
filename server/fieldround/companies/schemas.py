from typing import Annotated

from pydantic import AfterValidator, Field

from fieldround.core.fields import Instant, Name, limit_text
from fieldround.core.schemas import RecordSchema, Schema
from fieldround.regions.schemas import CurrencyCode, TimezoneName


class CompanyCreate(Schema):
    name: Name
    currency: CurrencyCode
    timezone: TimezoneName


class CompanyJoin(Schema):
    invite_code: Annotated[str, limit_text(32, min_length=1), AfterValidator(str.upper)]


class UtcOffset(Schema):
    starts_at: Annotated[Instant, Field(alias="from")]
    offset_minutes: int


class Company(RecordSchema):
    name: str
    currency: str
    timezone: str
    invite_code: str | None = Field(description="Null for reps.")
    created_at: Instant
    utc_offsets: list[UtcOffset] = Field(
        description="The timezone's offsets in ascending order, two years back and ahead."
    )
