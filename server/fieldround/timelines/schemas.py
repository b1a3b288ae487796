from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fieldround.attendance.models import AttendanceStatus
from fieldround.core.fields import DecimalString, Instant
from fieldround.core.schemas import Schema
from fieldround.orders.models import OrderStatus
from fieldround.visits.schemas import Visit


class CheckInEntry(Schema):
    kind: Literal["check_in"]
    at: Instant
    attendance_id: UUID
    lat: float | None
    lng: float | None
    mocked: bool


class CheckOutEntry(Schema):
    kind: Literal["check_out"]
    at: Instant
    attendance_id: UUID
    status: AttendanceStatus


class VisitEntry(Schema):
    kind: Literal["visit"]
    at: Instant
    visit: Visit


class OrderEntry(Schema):
    kind: Literal["order"]
    at: Instant
    order_id: UUID
    client_name: str
    status: OrderStatus
    total: DecimalString


class MovementEntry(Schema):
    """Tracked time outside visits. It is a `stop` when the position did not change."""

    kind: Literal["travel", "stop"]
    at: Instant
    end_at: Instant
    distance_km: float


class GapEntry(Schema):
    """Checked-in time without pings."""

    kind: Literal["gap"]
    at: Instant
    end_at: Instant
    is_ongoing: bool


TimelineEntry = Annotated[
    CheckInEntry | CheckOutEntry | VisitEntry | OrderEntry | MovementEntry | GapEntry,
    Field(discriminator="kind"),
]


class Timeline(Schema):
    entries: list[TimelineEntry] = Field(description="In ascending order of `at`.")
    worked_ms: int = Field(description="An open session counts up to now.")
