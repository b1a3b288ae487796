"""A month is represented by its first day."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator

from fieldround.core.fields import BusinessDate


def check_month(value: date) -> date:
    if value.day != 1:
        raise ValueError("Must be the first day of a month")
    return value


Month = Annotated[BusinessDate, AfterValidator(check_month)]
