from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from fieldround.core.fields import BusinessDate, Name, require_distinct
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, PatchSchema, Schema
from fieldround.visits.schemas import MAX_VISITS_PER_DAY

MAX_INTERVAL_WEEKS = 4


# Each id is dumped as a string, for the JSON column.
ClientIds = Annotated[
    list[Annotated[UUID, PlainSerializer(str, return_type=str)]],
    Field(min_length=1, max_length=MAX_VISITS_PER_DAY),
    require_distinct(),
]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO numbers: Monday is 1."),
    require_distinct(),
]
IntervalWeeks = Annotated[int, Field(ge=1, le=MAX_INTERVAL_WEEKS)]


class Schedule(OwnedRecordSchema):
    name: str
    client_ids: list[UUID]
    weekdays: list[int]
    interval_weeks: int
    start_date: date
    end_date: date | None
    active: bool


class ScheduleCreate(Schema):
    id: UUID
    member_id: UUID
    name: Name
    client_ids: ClientIds
    weekdays: Weekdays
    interval_weeks: IntervalWeeks
    start_date: BusinessDate
    end_date: BusinessDate | None = None


class ScheduleUpdate(PatchSchema):
    member_id: UUID = OMITTED
    name: Name = OMITTED
    client_ids: ClientIds = OMITTED
    weekdays: Weekdays = OMITTED
    interval_weeks: IntervalWeeks = OMITTED
    start_date: BusinessDate = OMITTED
    end_date: BusinessDate | None = OMITTED
    active: bool = OMITTED
