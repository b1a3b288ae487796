from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.core.context import Context
from fieldround.field_reports.models import FieldReportRow
from fieldround.field_reports.schemas import FieldReport
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(FieldReportRow.member_id == context.member.id, FieldReportRow.date >= recent_date)


FIELD_REPORTS = SyncedEntity(FieldReportRow, create_serializer(FieldReport), build_sync_condition)
