from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.schedules import service
from fieldround.schedules.models import ScheduleRow
from fieldround.schedules.schemas import Schedule, ScheduleCreate, ScheduleUpdate
from fieldround.schedules.sync import SCHEDULES

router = APIRouter(prefix="/schedules", tags=["schedules"])


@router.post("", status_code=201)
@run_in_transaction
def create_schedule(context: WriteContext, body: ScheduleCreate) -> Schedule:
    """Also plans its visits from today to 28 days ahead."""
    return SCHEDULES.serialize_row(context, service.create_schedule(context, body))


@router.get("")
@run_in_transaction
def list_schedules(
    context: ReadContext,
    page: PageQuery,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> Page[Schedule]:
    """Schedules in the caller's scope, by name."""
    statement = service.select_schedules(context, member_id)
    sort_key = (ScheduleRow.name, ScheduleRow.id)
    return SCHEDULES.fetch_page(context, statement, page, sort_key)


@router.get("/{id}")
@run_in_transaction
def get_schedule(context: ReadContext, id: UUID) -> Schedule:
    return SCHEDULES.serialize_row(context, get_record(context, ScheduleRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_schedule(context: WriteContext, id: UUID, body: ScheduleUpdate) -> Schedule:
    """Also changes its visits from tomorrow on, except those that a member has changed."""
    return SCHEDULES.serialize_row(context, service.update_schedule(context, id, body))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_schedule(context: WriteContext, id: UUID) -> None:
    service.delete_schedule(context, id)
