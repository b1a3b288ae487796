"""Hours worked, calculated from check-in and check-out times."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

Interval = tuple[datetime, datetime]

MICROSECOND = timedelta(microseconds=1)
MICROSECONDS_PER_HOUR = timedelta(hours=1) // MICROSECOND


def sum_intervals(intervals: Iterable[Interval]) -> timedelta:
    """Return the length of the union of `intervals`, so that overlapping time counts once."""
    total = timedelta()
    counted_until: datetime | None = None
    for start, end in sorted(intervals):
        uncounted_start = max(start, counted_until or start)
        if end > uncounted_start:
            total += end - uncounted_start
            counted_until = end
    return total


def round_to_hours(duration: timedelta) -> Decimal:
    """Round half up to two decimals."""
    hours = Decimal(duration // MICROSECOND) / MICROSECONDS_PER_HOUR
    return hours.quantize(Decimal("0.01"), ROUND_HALF_UP)


def calculate_hours(intervals: Iterable[Interval]) -> Decimal:
    """Sum `intervals`, then round."""
    return round_to_hours(sum_intervals(intervals))
