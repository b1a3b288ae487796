from datetime import date

from sqlalchemy import ColumnElement

from fieldround.core.context import Context
from fieldround.schedules.models import ScheduleRow
from fieldround.schedules.schemas import Schedule
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return ScheduleRow.member_id == context.member.id


SCHEDULES = SyncedEntity(ScheduleRow, create_serializer(Schedule), build_sync_condition)
