from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.schemas import Attendance
from fieldround.core.context import Context
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(AttendanceRow.member_id == context.member.id, AttendanceRow.date >= recent_date)


ATTENDANCE = SyncedEntity(AttendanceRow, create_serializer(Attendance), build_sync_condition)
