from datetime import date, timedelta

from sqlalchemy import ColumnElement

from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.notifications.models import NotificationRow
from fieldround.notifications.schemas import Notification
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    """Keep this month and the previous one. Like `recent_date`, the bound moves once a month."""
    first_date = (context.today.replace(day=1) - timedelta(days=1)).replace(day=1)
    return NotificationRow.received_at >= get_day_start(first_date, context.company.timezone)


NOTIFICATIONS = SyncedEntity(NotificationRow, create_serializer(Notification), build_sync_condition)
