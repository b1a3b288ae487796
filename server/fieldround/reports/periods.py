from datetime import date, timedelta
from enum import StrEnum
from itertools import groupby

from fieldround.core.errors import InvalidInputError
from fieldround.core.limits import MAX_DATE_RANGE_DAYS

MAX_DAILY_RANGE_DAYS = 31
MAX_WEEKLY_RANGE_DAYS = 120


class Grouping(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


def list_dates(from_date: date, to_date: date) -> list[date]:
    return [from_date + timedelta(days=index) for index in range((to_date - from_date).days + 1)]


def choose_grouping(day_count: int) -> Grouping:
    if day_count <= MAX_DAILY_RANGE_DAYS:
        return Grouping.DAY
    return Grouping.WEEK if day_count <= MAX_WEEKLY_RANGE_DAYS else Grouping.MONTH


def get_group_start(day: date, grouping: Grouping) -> date:
    match grouping:
        case Grouping.DAY:
            return day
        case Grouping.WEEK:
            return day - timedelta(days=day.weekday())
        case Grouping.MONTH:
            return day.replace(day=1)


def group_dates(dates: list[date], grouping: Grouping) -> list[list[date]]:
    """Split ascending `dates` at calendar boundaries. The first and last group can be partial."""
    return [list(group) for _, group in groupby(dates, lambda day: get_group_start(day, grouping))]


def resolve_previous_range(
    from_date: date, to_date: date, previous_from: date | None, previous_to: date | None
) -> tuple[date, date]:
    """By default the previous range has the same length, and ends the day before `from_date`."""
    previous_to = previous_to or from_date - timedelta(days=1)
    previous_from = previous_from or previous_to - (to_date - from_date)
    if not 0 <= (previous_to - previous_from).days < MAX_DATE_RANGE_DAYS:
        message = f"Must end a range of 1 to {MAX_DATE_RANGE_DAYS} days from `previousFrom`"
        raise InvalidInputError.for_field("previousTo", message)
    return previous_from, previous_to
