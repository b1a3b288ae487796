"""Compares a visit's geo-stamp with the client's pin."""

from fieldround.clients.models import ClientRow
from fieldround.core.geo import calculate_distance_m
from fieldround.visits.models import VisitRow
from fieldround.visits.schemas import VisitStart

SITE_RADIUS_M = 300
MAX_VERIFIED_ACCURACY_M = 200


def measure_site_distance_m(client: ClientRow, start: VisitStart) -> int | None:
    """Return None when the client has no pin, or the accuracy is unknown or too poor."""
    if client.lat is None or client.lng is None:
        return None
    if start.accuracy_m is None or start.accuracy_m > MAX_VERIFIED_ACCURACY_M:
        return None
    return round(calculate_distance_m(start.lat, start.lng, client.lat, client.lng))


def record_geo_stamp(row: VisitRow, client: ClientRow, start: VisitStart) -> None:
    distance_m = measure_site_distance_m(client, start)
    row.start_lat = start.lat
    row.start_lng = start.lng
    row.start_accuracy_m = start.accuracy_m
    row.start_mocked = start.mocked
    row.start_distance_m = distance_m
    row.is_off_site = None if distance_m is None else distance_m > SITE_RADIUS_M
