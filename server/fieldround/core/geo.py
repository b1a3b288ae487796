"""Distances on the Earth's surface."""

from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000


def calculate_distance_m(
    start_lat: float, start_lng: float, end_lat: float, end_lng: float
) -> float:
    """Return the great-circle distance between two points, by the haversine formula."""
    lat_term = sin(radians(end_lat - start_lat) / 2) ** 2
    lng_term = sin(radians(end_lng - start_lng) / 2) ** 2
    haversine = lat_term + cos(radians(start_lat)) * cos(radians(end_lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))
