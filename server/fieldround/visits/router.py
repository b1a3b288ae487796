from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.core.fields import BusinessDate
from fieldround.core.pagination import PageQuery, fetch_page
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.media.schemas import PhotoAppend
from fieldround.media.service import append_photos
from fieldround.sync.record_set import RecordSet
from fieldround.visits import ending, plan, service
from fieldround.visits.models import VisitRow, VisitStatus
from fieldround.visits.ownership import get_own_visit
from fieldround.visits.schemas import Visit, VisitCreate, VisitEnd, VisitReorder, VisitUpdate
from fieldround.visits.sync import VISITS

router = APIRouter(prefix="/visits", tags=["visits"])


@router.post("", status_code=201)
@run_in_transaction
def create_visit(context: WriteContext, body: VisitCreate) -> Visit:
    return VISITS.serialize_row(context, service.create_visit(context, body))


@router.get("")
@run_in_transaction
def list_visits(
    context: ReadContext,
    page: PageQuery,
    from_date: Annotated[BusinessDate | None, Query(alias="from")] = None,
    to_date: Annotated[BusinessDate | None, Query(alias="to")] = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    status: VisitStatus | None = None,
) -> Page[Visit]:
    """Visits in the caller's scope, by descending date and sequence. Both dates are inclusive."""
    filters = service.VisitFilter(from_date, to_date, member_id, client_id, status)
    statement = service.select_visits(context, filters)
    sort_key = (VisitRow.planned_date, VisitRow.sequence, VisitRow.id)
    rows, next_cursor = fetch_page(context.session, statement, page, sort_key, descending=True)
    return Page(items=VISITS.serialize_rows(context, rows), next_cursor=next_cursor)


@router.post("/reorder")
@run_in_transaction
def reorder_visits(context: WriteContext, body: VisitReorder) -> RecordSet:
    return RecordSet(visits=VISITS.serialize_rows(context, plan.reorder_visits(context, body)))


@router.get("/{id}")
@run_in_transaction
def get_visit(context: ReadContext, id: UUID) -> Visit:
    return VISITS.serialize_row(context, get_record(context, VisitRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_visit(context: WriteContext, id: UUID, body: VisitUpdate) -> Visit:
    """Work on a visit that was reassigned meanwhile returns an unplanned visit with another id."""
    return VISITS.serialize_row(context, service.update_visit(context, id, body))


@router.post("/{id}/end")
@run_in_transaction
def end_visit(context: WriteContext, id: UUID, body: VisitEnd) -> RecordSet:
    rows = ending.end_visit(context, get_own_visit(context, id), body)
    return RecordSet(visits=VISITS.serialize_rows(context, rows))


@router.post("/{id}/photos")
@run_in_transaction
def add_visit_photos(context: WriteContext, id: UUID, body: PhotoAppend) -> RecordSet:
    row = get_own_visit(context, id)
    row.photo_urls = append_photos(context, row, row.photo_urls, body.photo_urls)
    return RecordSet(visits=VISITS.serialize_rows(context, [row]))
