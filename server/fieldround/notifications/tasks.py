from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.notifications.models import NotificationRow

# Longer than the two months that phones keep, so the deletion needs no tombstones.
NOTIFICATION_RETENTION = timedelta(days=90)


@celery_app.task
def delete_expired_notifications() -> None:
    is_expired = NotificationRow.received_at < get_now() - NOTIFICATION_RETENTION
    with open_transaction() as session:
        session.execute(delete(NotificationRow).where(is_expired))


schedule_task(delete_expired_notifications, crontab(minute=43))
