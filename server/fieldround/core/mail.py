from collections.abc import Callable
from typing import Annotated

from fastapi import Depends, Request
from pydantic import BaseModel


class Mail(BaseModel):
    """A plain-text message."""

    to: str
    subject: str
    body: str


# Call it through `run_after_commit`. The entry point passes the implementation to `create_app`.
MailSender = Callable[[Mail], None]


async def get_mail_sender(request: Request) -> MailSender:
    sender: MailSender = request.app.state.mail_sender
    return sender


Mailer = Annotated[MailSender, Depends(get_mail_sender)]
