from typing import Annotated

from fastapi import APIRouter, Query

from fieldround.core.pagination import PageQuery
from fieldround.core.records import select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.notifications import service
from fieldround.notifications.models import NotificationRow
from fieldround.notifications.schemas import Notification, NotificationRead, PushTokenUpdate
from fieldround.notifications.sync import NOTIFICATIONS
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/notifications", tags=["notifications"])

SORT_KEY = (NotificationRow.received_at, NotificationRow.id)


@router.get("")
@run_in_transaction
def list_notifications(
    context: ReadContext,
    page: PageQuery,
    is_read: Annotated[bool | None, Query(alias="isRead")] = None,
) -> Page[Notification]:
    """The caller's inbox, newest first."""
    statement = select_in_scope(context, NotificationRow)
    if is_read is not None:
        statement = statement.filter_by(is_read=is_read)
    return NOTIFICATIONS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.post("/read")
@run_in_transaction
def read_notifications(context: WriteContext, body: NotificationRead) -> RecordSet:
    rows = service.mark_as_read(context, body.notification_ids)
    return RecordSet(notifications=NOTIFICATIONS.serialize_rows(context, rows))


@router.put("/push-token", status_code=204)
@run_in_transaction
def store_push_token(context: WriteContext, body: PushTokenUpdate) -> None:
    """Set the caller's `Member.pushToken`. No response ever contains it."""
    context.member.push_token = body.push_token
