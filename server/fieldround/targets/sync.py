from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.core.context import Context
from fieldround.sync.entity import SyncedEntity, create_serializer
from fieldround.targets.models import TargetRow
from fieldround.targets.schemas import Target


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(TargetRow.member_id == context.member.id, TargetRow.month >= recent_date)


TARGETS = SyncedEntity(TargetRow, create_serializer(Target), build_sync_condition)
