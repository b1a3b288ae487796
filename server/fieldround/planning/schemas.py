from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import BusinessDate
from fieldround.core.schemas import Schema
from fieldround.visits.schemas import MAX_VISITS_PER_DAY, PlannedTime


class PlanEntry(Schema):
    id: UUID = Field(description="The id of the new visit.")
    client_id: UUID
    planned_time: PlannedTime | None = None


class VisitPlan(Schema):
    member_id: UUID
    planned_date: BusinessDate
    visits: Annotated[list[PlanEntry], Field(min_length=1, max_length=MAX_VISITS_PER_DAY)]


class VisitSelection(Schema):
    visit_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_VISITS_PER_DAY)]


class VisitMove(VisitSelection):
    member_id: UUID
    planned_date: BusinessDate


class VisitHandover(Schema):
    from_member_id: UUID
    to_member_id: UUID
