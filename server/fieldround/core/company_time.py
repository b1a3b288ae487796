"""Dates and day boundaries in a company's timezone. `timezone` is an IANA name."""

from bisect import bisect_left
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

RECENT_MONTH_COUNT = 3
OFFSET_RANGE_DAYS = 2 * 366
MINUTES_PER_DAY = 24 * 60


def get_business_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(business_date: date, timezone: str) -> datetime:
    return datetime.combine(business_date, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_day_end(business_date: date, timezone: str) -> datetime:
    """Return 23:59 company time. Where a DST change repeats that minute, the later one."""
    next_day_start = get_day_start(business_date + timedelta(days=1), timezone)
    return next_day_start - timedelta(minutes=1)


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after the month of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_recent_start_date(today: date) -> date:
    """Return the first date that phones keep: the first of the month three months back."""
    return add_months(today, -RECENT_MONTH_COUNT)


def get_offset_minutes(instant: datetime, timezone: str) -> int:
    offset = instant.astimezone(ZoneInfo(timezone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def find_offset_transition(day_start: datetime, timezone: str) -> datetime:
    """Return the minute at which the offset changes, in the 24 hours after `day_start`."""
    initial_offset = get_offset_minutes(day_start, timezone)

    def has_changed(minute: int) -> bool:
        return get_offset_minutes(day_start + timedelta(minutes=minute), timezone) != initial_offset

    minute = bisect_left(range(MINUTES_PER_DAY), True, key=has_changed)
    return day_start + timedelta(minutes=minute)


@lru_cache(maxsize=1024)
def list_utc_offsets(timezone: str, center_date: date) -> tuple[tuple[datetime, int], ...]:
    """List (start instant, offset minutes) for two years before and after `center_date`."""
    start = datetime.combine(center_date, time.min, UTC) - timedelta(days=OFFSET_RANGE_DAYS)
    offsets = [(start, get_offset_minutes(start, timezone))]
    for day_index in range(2 * OFFSET_RANGE_DAYS):
        day_start = start + timedelta(days=day_index)
        next_offset = get_offset_minutes(day_start + timedelta(days=1), timezone)
        if next_offset != offsets[-1][1]:
            offsets.append((find_offset_transition(day_start, timezone), next_offset))
    return tuple(offsets)
