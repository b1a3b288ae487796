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


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)
