"""Divides a session into gaps in tracking and the movement between visits."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from itertools import pairwise

from fieldround.attendance.hours import Interval
from fieldround.timelines.schemas import MovementEntry
from fieldround.tracking.trail_filter import (
    MAX_GAP,
    TrailPing,
    build_segments,
    calculate_distance_km,
)

MIN_STOP_DURATION = timedelta(minutes=10)


def find_gaps(session: Interval, pings: Sequence[TrailPing]) -> list[Interval]:
    """Use the trail's `MAX_GAP`, so that each break in the drawn line has its entry."""
    start, end = session
    instants = [start, *(ping.at for ping in filter_pings(pings, session)), end]
    return [(earlier, later) for earlier, later in pairwise(instants) if later - earlier > MAX_GAP]


def list_movements(
    session: Interval, excluded: Iterable[Interval], pings: Sequence[TrailPing]
) -> list[MovementEntry]:
    """Describe the parts of `session` outside `excluded`, and omit short stops."""
    entries = []
    for start, end in subtract_intervals(session, excluded):
        distance_km = calculate_distance_km(build_segments(filter_pings(pings, (start, end))))
        if distance_km or end - start >= MIN_STOP_DURATION:
            entries.append(
                MovementEntry(
                    kind="travel" if distance_km else "stop",
                    at=start,
                    end_at=end,
                    distance_km=distance_km,
                )
            )
    return entries


def subtract_intervals(interval: Interval, excluded: Iterable[Interval]) -> list[Interval]:
    cursor, end = interval
    remainder = []
    for excluded_start, excluded_end in sorted(excluded):
        remainder.append((cursor, min(excluded_start, end)))
        cursor = max(cursor, excluded_end)
    remainder.append((cursor, end))
    return [(part_start, part_end) for part_start, part_end in remainder if part_start < part_end]


def filter_pings(pings: Sequence[TrailPing], interval: Interval) -> list[TrailPing]:
    start, end = interval
    return [ping for ping in pings if start <= ping.at <= end]
