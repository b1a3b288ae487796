from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.audits.models import AuditRow, AuditTemplateRow
from fieldround.audits.schemas import Audit, AuditTemplate
from fieldround.core.context import Context
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(AuditRow.member_id == context.member.id, AuditRow.date >= recent_date)


AUDITS = SyncedEntity(AuditRow, create_serializer(Audit), build_sync_condition)
AUDIT_TEMPLATES = SyncedEntity(AuditTemplateRow, create_serializer(AuditTemplate))
