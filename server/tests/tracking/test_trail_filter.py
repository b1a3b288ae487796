import math
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fieldround.tracking.trail_filter import TrailPing, build_segments, calculate_distance_km

ATTENDANCE_ID = uuid4()
START = datetime(2026, 3, 2, 9, tzinfo=UTC)
METERS_PER_DEGREE = 111_195


def build_ping(*, second, north_m=0, east_m=0, accuracy_m=10, attendance_id=ATTENDANCE_ID):
    at = START + timedelta(seconds=second)
    lat, lng = north_m / METERS_PER_DEGREE, east_m / METERS_PER_DEGREE
    return TrailPing(attendance_id, at, lat, lng, accuracy_m)


def build_walk(*, start_second=0, start_north_m=0, **overrides):
    """Return 11 pings that cover 1 km in 10 minutes."""
    return [
        build_ping(second=start_second + 60 * step, north_m=start_north_m + 100 * step, **overrides)
        for step in range(11)
    ]


def test_steady_movement_keeps_every_ping():
    assert build_segments(build_walk()) == [build_walk()]


def test_distance_is_the_length_of_the_path():
    assert calculate_distance_km(build_segments(build_walk())) == 1.0


def test_sixty_pings_within_25_m_at_30_m_accuracy_cover_no_distance():
    pings = [
        build_ping(
            second=120 * index,
            north_m=25 * math.cos(3 * index),
            east_m=25 * math.sin(3 * index),
            accuracy_m=30,
        )
        for index in range(60)
    ]

    assert calculate_distance_km(build_segments(pings)) == 0.0


def test_slow_movement_is_not_mistaken_for_drift():
    pings = [build_ping(second=15 * step, north_m=20 * step) for step in range(101)]

    assert calculate_distance_km(build_segments(pings)) == 2.0


def test_ping_6_km_away_for_10_seconds_is_left_out():
    walk = build_walk()
    spike = build_ping(second=290, east_m=6000)

    assert build_segments([*walk[:5], spike, *walk[5:]]) == [walk]


def test_spike_at_the_start_is_left_out():
    spike = build_ping(second=-10, east_m=6000)

    assert build_segments([spike, *build_walk()]) == [build_walk()]


def test_spike_at_the_end_is_left_out():
    spike = build_ping(second=610, east_m=6000)

    assert build_segments([*build_walk(), spike]) == [build_walk()]


def test_round_trip_at_driving_speed_is_kept():
    pings = [build_ping(second=0), build_ping(second=120, east_m=2000), build_ping(second=240)]

    assert calculate_distance_km(build_segments(pings)) == 4.0


def test_gap_over_ten_minutes_starts_a_new_segment():
    later_walk = build_walk(start_second=1201, start_north_m=3000)

    assert build_segments([*build_walk(), *later_walk]) == [build_walk(), later_walk]


def test_distance_across_a_gap_is_not_counted():
    pings = [*build_walk(), *build_walk(start_second=3600, start_north_m=9000)]

    assert calculate_distance_km(build_segments(pings)) == 2.0


def test_each_session_has_its_own_segment():
    second_walk = build_walk(start_second=660, start_north_m=1100, attendance_id=uuid4())

    assert build_segments([*build_walk(), *second_walk]) == [build_walk(), second_walk]


def test_only_ping_of_the_day_is_kept():
    assert build_segments([build_ping(second=0)]) == [[build_ping(second=0)]]


def test_no_pings_give_no_segments():
    assert build_segments([]) == []
