from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.attendance import service
from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.schemas import Attendance, AttendanceCreate, AttendanceUpdate
from fieldround.attendance.sync import ATTENDANCE
from fieldround.core.fields import BusinessDate
from fieldround.core.pagination import PageQuery, fetch_page
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page

router = APIRouter(prefix="/attendance", tags=["attendance"])


@router.post("", status_code=201)
@run_in_transaction
def create_attendance(context: WriteContext, body: AttendanceCreate) -> Attendance:
    return ATTENDANCE.serialize_row(context, service.create_attendance(context, body))


@router.get("")
@run_in_transaction
def list_attendance(
    context: ReadContext,
    page: PageQuery,
    from_date: Annotated[BusinessDate | None, Query(alias="from")] = None,
    to_date: Annotated[BusinessDate | None, Query(alias="to")] = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> Page[Attendance]:
    """Sessions in the caller's scope, newest first. `from` and `to` are inclusive."""
    statement = service.select_attendance(context, from_date, to_date, member_id)
    sort_key = (AttendanceRow.date, AttendanceRow.check_in_at, AttendanceRow.id)
    rows, next_cursor = fetch_page(context.session, statement, page, sort_key, descending=True)
    return Page(items=ATTENDANCE.serialize_rows(context, rows), next_cursor=next_cursor)


@router.get("/{id}")
@run_in_transaction
def get_attendance(context: ReadContext, id: UUID) -> Attendance:
    return ATTENDANCE.serialize_row(context, get_record(context, AttendanceRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_attendance(context: WriteContext, id: UUID, body: AttendanceUpdate) -> Attendance:
    return ATTENDANCE.serialize_row(context, service.update_attendance(context, id, body))
