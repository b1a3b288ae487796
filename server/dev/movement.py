"""Where a demo rep is at any instant.

The position is a function of the rep and the time, so the simulator continues a seeded trail.
"""

from bisect import bisect_right
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from functools import lru_cache
from random import Random
from typing import NamedTuple

from dev.roster import COMPANY_TIMEZONE, DemoRep
from fieldround.core.company_time import get_business_date, get_day_start
from fieldround.core.geo import calculate_distance_m

PING_INTERVAL = timedelta(minutes=2)
SPEED_M_PER_S = 2.5
TERRITORY_RADIUS_DEGREES = 0.011
MAX_LEG_DEGREES = 0.007


class Waypoint(NamedTuple):
    at: datetime
    lat: float
    lng: float


class DemoPing(NamedTuple):
    at: datetime
    lat: float
    lng: float
    accuracy_m: float
    battery: int


def get_midnight(day: date) -> datetime:
    return get_day_start(day, COMPANY_TIMEZONE)


def choose_check_in_time(rep: DemoRep, now: datetime) -> datetime:
    """Return a time two to four hours before `now`, but on the same date."""
    today = get_business_date(now, COMPANY_TIMEZONE)
    elapsed = timedelta(minutes=Random(f"{rep.email} {today}").randint(120, 240))
    return max(now - elapsed, get_midnight(today))


def build_ping(rep: DemoRep, at: datetime) -> DemoPing:
    route = _plan_route(rep, get_business_date(at, COMPANY_TIMEZONE))
    hours_since_midnight = (at - route[0].at) / timedelta(hours=1)
    index = bisect_right(route, at, key=lambda waypoint: waypoint.at)
    start, end = route[index - 1], route[index]
    progress = (at - start.at) / (end.at - start.at)
    return DemoPing(
        at=at,
        lat=round(start.lat + (end.lat - start.lat) * progress, 6),
        lng=round(start.lng + (end.lng - start.lng) * progress, 6),
        accuracy_m=6 + at.minute % 9,
        battery=100 - round(2 * hours_since_midnight) - sum(rep.email.encode()) % 40,
    )


def generate_pings(rep: DemoRep, start: datetime, end: datetime) -> Iterator[DemoPing]:
    """Yield pings `PING_INTERVAL` apart, the last at `end` and none before `start`."""
    for steps_back in range((end - start) // PING_INTERVAL, -1, -1):
        yield build_ping(rep, end - steps_back * PING_INTERVAL)


@lru_cache(maxsize=1024)
def _plan_route(rep: DemoRep, day: date) -> list[Waypoint]:
    """Return a route that covers all of `day`: along a street, around a corner, then a stop."""
    random = Random(f"{rep.email} {day}")

    def choose_coordinate(current: float, center: float) -> float:
        lowest = max(current - MAX_LEG_DEGREES, center - TERRITORY_RADIUS_DEGREES)
        highest = min(current + MAX_LEG_DEGREES, center + TERRITORY_RADIUS_DEGREES)
        return random.uniform(lowest, highest)

    lat = choose_coordinate(rep.territory.lat, rep.territory.lat)
    lng = choose_coordinate(rep.territory.lng, rep.territory.lng)
    route = [Waypoint(get_midnight(day), lat, lng)]
    while route[-1].at <= get_midnight(day + timedelta(days=1)):
        lat = choose_coordinate(lat, rep.territory.lat)
        route.append(_move_to(route[-1], lat, lng))
        lng = choose_coordinate(lng, rep.territory.lng)
        route.append(_move_to(route[-1], lat, lng))
        route.append(Waypoint(route[-1].at + timedelta(minutes=random.randint(3, 12)), lat, lng))
    return route


def _move_to(start: Waypoint, lat: float, lng: float) -> Waypoint:
    duration_s = calculate_distance_m(start.lat, start.lng, lat, lng) / SPEED_M_PER_S
    return Waypoint(start.at + timedelta(seconds=duration_s), lat, lng)
