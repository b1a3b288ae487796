from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import Instant
from fieldround.core.schemas import Schema

MAX_BATCH_SIZE = 500


class PingCreate(Schema):
    """A value that is out of range discards this ping, and does not refuse its batch."""

    attendance_id: UUID
    at: Instant
    lat: float
    lng: float
    accuracy_m: float
    battery: float | None = None
    mocked: bool = False


class PingBatch(Schema):
    pings: Annotated[list[PingCreate], Field(max_length=MAX_BATCH_SIZE)]


class PingBatchResult(Schema):
    accepted_count: int
    discarded_count: int


class LivePosition(Schema):
    member_id: UUID
    attendance_id: UUID
    check_in_at: Instant
    at: Instant
    lat: float
    lng: float
    accuracy_m: float | None
    battery: int | None
    mocked: bool


class LivePositionList(Schema):
    items: list[LivePosition]


class TrailPoint(Schema):
    lat: float
    lng: float
    at: Instant


class TrailSegment(Schema):
    points: list[TrailPoint]


class Trail(Schema):
    segments: list[TrailSegment]
    distance_km: float
