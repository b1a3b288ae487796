from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.core.models import IdempotentResponseRow, TombstoneRow

IDEMPOTENT_RESPONSE_RETENTION = timedelta(days=90)
# A sync cursor expires with its month, so no phone can need an older tombstone.
TOMBSTONE_RETENTION = timedelta(days=45)


@celery_app.task
def delete_expired_sync_rows() -> None:
    now = get_now()
    with open_transaction() as session:
        session.execute(
            delete(IdempotentResponseRow).where(
                IdempotentResponseRow.created_at < now - IDEMPOTENT_RESPONSE_RETENTION
            )
        )
        session.execute(
            delete(TombstoneRow).where(TombstoneRow.created_at < now - TOMBSTONE_RETENTION)
        )


schedule_task(delete_expired_sync_rows, crontab(minute=17))
