from celery.schedules import crontab
from sqlalchemy import delete

from fieldround.accounts.models import PasswordResetRow, RefreshTokenRow, RevokedSignInRow
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task


@celery_app.task
def delete_expired_credentials() -> None:
    with open_transaction() as session:
        session.execute(delete(RefreshTokenRow).where(RefreshTokenRow.expires_at < get_now()))
        session.execute(delete(RevokedSignInRow).where(RevokedSignInRow.expires_at < get_now()))
        session.execute(delete(PasswordResetRow).where(PasswordResetRow.expires_at < get_now()))


schedule_task(delete_expired_credentials, crontab(minute=37))
