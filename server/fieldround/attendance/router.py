from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.attendance import service
from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.schemas import Attendance, AttendanceCreate, AttendanceUpdate
from fieldround.attendance.sync import ATTENDANCE
from fieldround.core.filters import TeamFilter
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page

router = APIRouter(prefix="/attendance", tags=["attendance"])

SORT_KEY = (AttendanceRow.date, AttendanceRow.check_in_at, AttendanceRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_attendance(context: WriteContext, body: AttendanceCreate) -> Attendance:
    return ATTENDANCE.serialize_row(context, service.create_attendance(context, body))


@router.get("")
@run_in_transaction
def list_attendance(
    context: ReadContext, page: PageQuery, filters: Annotated[TeamFilter, Depends()]
) -> Page[Attendance]:
    """Sessions in the caller's scope, newest first. `from` and `to` are inclusive."""
    statement = filters.select_rows(context, AttendanceRow, AttendanceRow.date)
    return ATTENDANCE.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/{id}")
@run_in_transaction
def get_attendance(context: ReadContext, id: UUID) -> Attendance:
    return ATTENDANCE.serialize_row(context, get_record(context, AttendanceRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_attendance(context: WriteContext, id: UUID, body: AttendanceUpdate) -> Attendance:
    return ATTENDANCE.serialize_row(context, service.update_attendance(context, id, body))
