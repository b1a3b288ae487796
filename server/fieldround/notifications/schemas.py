import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core import limits
from fieldround.core.fields import Money, limit_text
from fieldround.core.schemas import OwnedRecordSchema, Schema
from fieldround.notifications.models import NotificationKind

MAX_NOTIFICATIONS_PER_REQUEST = 500


class Notification(OwnedRecordSchema):
    kind: NotificationKind
    event_count: int
    actor_name: str | None
    record_id: UUID | None
    subject: str | None
    detail: str | None
    date: datetime.date | None
    amount: Money | None
    is_read: bool


class NotificationRead(Schema):
    notification_ids: Annotated[list[UUID], Field(max_length=MAX_NOTIFICATIONS_PER_REQUEST)]


class PushTokenUpdate(Schema):
    push_token: Annotated[str, limit_text(limits.MAX_TOKEN_LENGTH, min_length=1)] | None
