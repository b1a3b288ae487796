import asyncio
from typing import Any

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from fieldround.core.jobs import celery_app
from fieldround.core.mail import Mail
from fieldround.core.settings import get_settings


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
