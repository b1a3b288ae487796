from datetime import date, datetime

import pytest

from fieldround.core.company_time import (
    get_business_date,
    get_day_end,
    get_recent_start_date,
    list_utc_offsets,
)


@pytest.mark.parametrize(
    ("instant", "timezone", "expected"),
    [
        ("2026-02-28T23:30Z", "Asia/Kolkata", date(2026, 3, 1)),
        ("2026-02-28T18:14Z", "Asia/Kathmandu", date(2026, 2, 28)),
        ("2026-02-28T18:15Z", "Asia/Kathmandu", date(2026, 3, 1)),
        ("2026-03-01T04:59Z", "America/New_York", date(2026, 2, 28)),
    ],
)
def test_the_business_date_is_in_the_company_timezone(instant, timezone, expected):
    assert get_business_date(datetime.fromisoformat(instant), timezone) == expected


@pytest.mark.parametrize(
    ("business_date", "timezone", "expected"),
    [
        (date(2026, 3, 1), "Asia/Kolkata", "2026-03-01T18:29Z"),
        (date(2026, 3, 28), "Europe/Paris", "2026-03-28T22:59Z"),
        (date(2026, 3, 29), "Europe/Paris", "2026-03-29T21:59Z"),
        (date(2024, 4, 6), "America/Santiago", "2024-04-07T03:59Z"),
        (date(2024, 9, 7), "America/Santiago", "2024-09-08T03:59Z"),
    ],
    ids=["half hour", "before DST", "DST starts", "23:59 repeats", "midnight is skipped"],
)
def test_a_day_ends_at_its_last_minute(business_date, timezone, expected):
    assert get_day_end(business_date, timezone) == datetime.fromisoformat(expected)


def test_recent_starts_on_the_first_of_the_month_three_months_back():
    assert get_recent_start_date(date(2026, 2, 28)) == date(2025, 11, 1)


def test_offsets_change_at_the_minute_of_a_dst_transition():
    offsets = list_utc_offsets("Australia/Lord_Howe", date(2025, 1, 1))

    assert (datetime.fromisoformat("2025-10-04T15:30Z"), 660) in offsets


def test_offsets_hold_each_transition_of_four_years():
    offsets = list_utc_offsets("Europe/Paris", date(2025, 1, 1))

    assert [minutes for _, minutes in offsets] == [60, 120] * 4 + [60]


def test_a_timezone_without_dst_has_one_offset():
    assert [minutes for _, minutes in list_utc_offsets("Asia/Kathmandu", date(2025, 1, 1))] == [345]
