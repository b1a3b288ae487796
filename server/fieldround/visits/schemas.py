from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldround.core.fields import (
    AccuracyMeters,
    BusinessDate,
    Instant,
    Latitude,
    Longitude,
    Note,
)
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, PatchSchema, Schema
from fieldround.visits.models import VisitOutcome, VisitStatus

MAX_VISITS_PER_DAY = 200

PlannedTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Visit(OwnedRecordSchema):
    client_id: UUID
    client_name: str = Field(description="The client itself can be outside the member's scope.")
    planned_date: date
    planned_time: str | None
    sequence: int
    status: VisitStatus
    is_unplanned: bool
    source_visit_id: UUID | None = Field(description="The visit that this one substitutes for.")
    start_at: Instant | None
    start_received_at: Instant | None
    start_lat: float | None
    start_lng: float | None
    start_accuracy_m: float | None
    start_mocked: bool
    start_distance_m: int | None
    is_off_site: bool | None = Field(description="Null after the start: location unverified.")
    end_at: Instant | None
    end_received_at: Instant | None
    outcome: VisitOutcome | None
    rescheduled_date: date | None
    notes: str
    photo_urls: list[str]


class VisitStart(Schema):
    at: Instant
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyMeters | None = None
    mocked: bool = False


class VisitCreate(Schema):
    """A visit that a manager plans, or, with `start`, the caller's own unplanned visit."""

    id: UUID
    client_id: UUID
    member_id: UUID | None = None
    planned_date: BusinessDate | None = None
    planned_time: PlannedTime | None = None
    start: VisitStart | None = None


class VisitUpdate(PatchSchema):
    """`start` and `notes` are the owner's fields. The others are a manager's."""

    start: VisitStart = OMITTED
    notes: Note = OMITTED
    member_id: UUID = OMITTED
    planned_date: BusinessDate = OMITTED
    planned_time: PlannedTime | None = OMITTED
    status: Literal["planned", "cancelled"] = OMITTED


class NextVisit(Schema):
    id: UUID
    planned_date: BusinessDate


class VisitEnd(Schema):
    end_at: Instant
    outcome: VisitOutcome
    next_visit: NextVisit | None = Field(None, description="Required for `rescheduled`.")


class VisitReorder(Schema):
    member_id: UUID
    planned_date: BusinessDate
    visit_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_VISITS_PER_DAY)]
