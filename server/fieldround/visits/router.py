from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.media.schemas import PhotoAppend
from fieldround.media.service import append_photos
from fieldround.sync.record_set import RecordSet
from fieldround.visits import ending, plan, service
from fieldround.visits.filters import VisitFilter, select_visits
from fieldround.visits.models import VisitRow
from fieldround.visits.ownership import get_own_visit
from fieldround.visits.schemas import Visit, VisitCreate, VisitEnd, VisitReorder, VisitUpdate
from fieldround.visits.sync import VISITS

router = APIRouter(prefix="/visits", tags=["visits"])

SORT_KEY = (VisitRow.planned_date, VisitRow.sequence, VisitRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_visit(context: WriteContext, body: VisitCreate) -> Visit:
    return VISITS.serialize_row(context, service.create_visit(context, body))


@router.get("")
@run_in_transaction
def list_visits(
    context: ReadContext, page: PageQuery, filters: Annotated[VisitFilter, Depends()]
) -> Page[Visit]:
    """Visits in the caller's scope, by descending date and sequence. Both dates are inclusive."""
    statement = select_visits(context, filters)
    return VISITS.fetch_page(context, statement, page, SORT_KEY, descending=True)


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
