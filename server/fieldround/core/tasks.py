import asyncio
from datetime import timedelta
from typing import Any

from celery.schedules import crontab
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from sqlalchemy import delete

from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.core.mail import Mail
from fieldround.core.models import IdempotentResponseRow, TombstoneRow
from fieldround.core.settings import get_settings

IDEMPOTENT_RESPONSE_RETENTION = timedelta(days=90)
# A sync cursor expires with its month, so no phone can need an older tombstone.
TOMBSTONE_RETENTION = timedelta(days=45)


@celery_app.task(autoretry_for=(ConnectionErrors,), retry_backoff=5, max_retries=6)
def send_mail(to: str, subject: str, body: str) -> None:
    settings = get_settings()
    connection = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_starttls,
        MAIL_SSL_TLS=False,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Fieldround",
    )
    message = MessageSchema(
        recipients=[NameEmail("", to)],
        subject=" ".join(subject.split()),
        body=body,
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(connection).send_message(message))


def enqueue_mail(mail: Mail) -> None:
    """The production `MailSender`. `argsrepr` keeps mailed codes out of the worker's log."""
    options: dict[str, Any] = {"argsrepr": "(redacted)"}
    send_mail.apply_async((mail.to, mail.subject, mail.body), **options)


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
