from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator

from fieldround.core.fields import limit_text
from fieldround.core.schemas import Schema
from fieldround.regions.service import get_known_timezones


def check_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("Input should be an ISO 4217 currency code such as EUR")
    return code


def check_timezone(name: str) -> str:
    if name not in get_known_timezones():
        raise ValueError("Input should be an IANA timezone name such as Europe/Paris")
    return name


CurrencyCode = Annotated[
    str, limit_text(3), AfterValidator(str.upper), AfterValidator(check_currency)
]
TimezoneName = Annotated[str, limit_text(64), AfterValidator(check_timezone)]


class Currency(Schema):
    code: str
    name: str


class Timezone(Schema):
    name: str
    offset_minutes: int


class Regions(Schema):
    currencies: list[Currency]
    timezones: list[Timezone]
