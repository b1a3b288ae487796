from datetime import UTC, datetime, timedelta
from decimal import Decimal

from fieldround.attendance.hours import calculate_hours


def build_interval(start, end):
    return (
        datetime.fromisoformat(f"2026-03-02T{start}Z"),
        datetime.fromisoformat(f"2026-03-02T{end}Z"),
    )


def test_nine_to_half_past_five_is_eight_and_a_half_hours():
    assert str(calculate_hours([build_interval("09:00", "17:30")])) == "8.50"


def test_durations_are_summed_before_rounding():
    starts = [datetime(2026, 3, day, 9, tzinfo=UTC) for day in (2, 3, 4)]
    intervals = [(start, start + timedelta(hours=7, minutes=20)) for start in starts]

    assert calculate_hours(intervals) == Decimal("22.00")


def test_half_a_hundredth_rounds_up():
    assert calculate_hours([build_interval("09:00:00", "09:00:18")]) == Decimal("0.01")


def test_overlapping_time_counts_once():
    intervals = [build_interval("11:00", "14:00"), build_interval("09:00", "12:00")]

    assert calculate_hours(intervals) == 5


def test_sessions_inside_another_add_nothing():
    intervals = [
        build_interval("09:00", "17:00"),
        build_interval("10:00", "11:00"),
        build_interval("12:00", "13:00"),
    ]

    assert calculate_hours(intervals) == 8


def test_no_sessions_are_zero_hours():
    assert calculate_hours([]) == 0
