from datetime import date

from sqlalchemy import ColumnElement

from fieldround.core.context import Context
from fieldround.deletion_requests.models import DeletionRequestRow
from fieldround.deletion_requests.schemas import DeletionRequest
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return DeletionRequestRow.member_id == context.member.id


DELETION_REQUESTS = SyncedEntity(
    DeletionRequestRow, create_serializer(DeletionRequest), build_sync_condition
)
