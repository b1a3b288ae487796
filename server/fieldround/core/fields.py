"""Field types for schemas and query parameters."""

import re
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from fieldround.core import limits
from fieldround.core.clock import format_instant, normalize_instant

DateT = TypeVar("DateT", bound=date)

DECIMAL_PATTERN = re.compile(r"-?[0-9]{1,18}(\.[0-9]{1,18})?")
CENT = Decimal("0.01")
ZERO_MONEY = Decimal("0.00")


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Use as `Annotated[str, limit_text(200)]`. Surrounding whitespace is removed first."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


def require_distinct(attribute: str | None = None) -> AfterValidator:
    """Use as `Annotated[list[Line], require_distinct("product_id")]`. None compares the items."""
    description = f"`{to_camel(attribute)}`" if attribute else "item"

    def check_distinct(items: list[object]) -> list[object]:
        values = {getattr(item, attribute) if attribute else item for item in items}
        if len(values) < len(items):
            raise ValueError(f"Each {description} may appear only once")
        return items

    return AfterValidator(check_distinct)


def check_year(value: DateT) -> DateT:
    if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
        raise ValueError(f"The year must be from {limits.MIN_YEAR} to {limits.MAX_YEAR}")
    return value


def parse_decimal(value: object) -> Decimal:
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str) and DECIMAL_PATTERN.fullmatch(value):
        return Decimal(value)
    raise ValueError('Input should be a decimal string such as "12.50"')


def format_decimal(value: Decimal) -> str:
    return f"{value:f}"


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


Name = Annotated[str, limit_text(limits.MAX_NAME_LENGTH, min_length=1)]
Phone = Annotated[str, limit_text(limits.MAX_PHONE_LENGTH, min_length=1)]
Note = Annotated[str, limit_text(limits.MAX_NOTE_LENGTH)]
RequiredNote = Annotated[str, limit_text(limits.MAX_NOTE_LENGTH, min_length=1)]
SearchText = Annotated[str, limit_text(limits.MAX_SEARCH_LENGTH)]
Email = Annotated[EmailStr, Field(max_length=limits.MAX_EMAIL_LENGTH), AfterValidator(str.lower)]

Instant = Annotated[
    AwareDatetime,
    # Checked twice: the conversion to UTC can overflow, and can change the year.
    AfterValidator(check_year),
    AfterValidator(normalize_instant),
    AfterValidator(check_year),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
BusinessDate = Annotated[date, AfterValidator(check_year)]

# Narrow these further with `Annotated[Money, Field(gt=0, le=1_000_000)]`.
DecimalString = Annotated[
    Decimal,
    BeforeValidator(parse_decimal),
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal"}),
]
Money = Annotated[DecimalString, Field(decimal_places=2), AfterValidator(round_money)]
Percentage = Annotated[Money, Field(ge=0, le=100)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyMeters = Annotated[float, Field(ge=0, le=10_000_000)]
