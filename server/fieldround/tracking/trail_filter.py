"""Turns a day's pings into the segments of a trail, without GPS drift and spikes."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from fieldround.core.geo import calculate_distance_m

MAX_SPEED_M_PER_S = 45
MIN_MOVEMENT_M = 30
MAX_GAP = timedelta(minutes=10)


class TrailPing(NamedTuple):
    attendance_id: UUID
    at: datetime
    lat: float
    lng: float
    accuracy_m: float


Segment = list[TrailPing]


def build_segments(pings: Sequence[TrailPing]) -> list[Segment]:
    """Filter and split `pings`, which must be in ascending order of time."""
    segments = split_segments(remove_spikes(pings))
    # A spike at either end of a segment has one neighbor only, and is left as a lone ping.
    connected_segments = [segment for segment in segments if len(segment) > 1] or segments
    return [remove_drift(segment) for segment in connected_segments]


def calculate_distance_km(segments: Sequence[Segment]) -> float:
    """Return the length of `segments`. The distance across a gap is unknown and not counted."""
    distance_m = sum(measure_leg_m(*leg) for segment in segments for leg in pairwise(segment))
    return round(distance_m / 1000, 1)


def measure_leg_m(start: TrailPing, end: TrailPing) -> float:
    return calculate_distance_m(start.lat, start.lng, end.lat, end.lng)


def is_reachable(start: TrailPing, end: TrailPing) -> bool:
    max_travel_m = MAX_SPEED_M_PER_S * (end.at - start.at).total_seconds()
    return measure_leg_m(start, end) <= max_travel_m + start.accuracy_m + end.accuracy_m


def is_spike(previous: TrailPing, ping: TrailPing, following: TrailPing) -> bool:
    """A spike is a detour between its two neighbors that exceeds `MAX_SPEED_M_PER_S`."""
    if is_reachable(previous, ping) and is_reachable(ping, following):
        return False
    shorter_leg_m = min(measure_leg_m(previous, ping), measure_leg_m(ping, following))
    return shorter_leg_m > measure_leg_m(previous, following)


def remove_spikes(pings: Sequence[TrailPing]) -> list[TrailPing]:
    kept: list[TrailPing] = []
    for ping in pings:
        if len(kept) >= 2 and is_spike(kept[-2], kept[-1], ping):
            kept.pop()
        kept.append(ping)
    return kept


def is_continuous(previous: TrailPing, ping: TrailPing) -> bool:
    return (
        ping.attendance_id == previous.attendance_id
        and ping.at - previous.at <= MAX_GAP
        and is_reachable(previous, ping)
    )


def split_segments(pings: Sequence[TrailPing]) -> list[Segment]:
    segments: list[Segment] = []
    for ping in pings:
        if segments and is_continuous(segments[-1][-1], ping):
            segments[-1].append(ping)
        else:
            segments.append([ping])
    return segments


def remove_drift(segment: Segment) -> Segment:
    """Keep a ping only if its accuracy circle is clear of that of the last ping kept."""
    kept = segment[:1]
    for ping in segment[1:]:
        threshold_m = max(MIN_MOVEMENT_M, kept[-1].accuracy_m + ping.accuracy_m)
        if measure_leg_m(kept[-1], ping) > threshold_m:
            kept.append(ping)
    return kept
