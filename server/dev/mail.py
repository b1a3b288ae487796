"""Keeps mail in Redis instead of sending it, so that every API worker can list it."""

import logging
from typing import cast

from fastapi import APIRouter

from fieldround.core.mail import Mail
from fieldround.core.redis import get_redis, get_redis_prefix

logger = logging.getLogger(__name__)

RETENTION_SECONDS = 24 * 60 * 60

router = APIRouter(prefix="/dev/mail", tags=["dev"])


def build_mailbox_key(address: str) -> str:
    return f"{get_redis_prefix()}mail:{address.strip().lower()}"


def store_mail(mail: Mail) -> None:
    key = build_mailbox_key(mail.to)
    get_redis().lpush(key, mail.model_dump_json())
    get_redis().expire(key, RETENTION_SECONDS)
    logger.warning("Mail to %s: %s\n%s", mail.to, mail.subject, mail.body)


@router.get("")
def list_mail(to: str) -> list[Mail]:
    """The messages sent to the address `to`, newest first."""
    payloads = cast(list[bytes], get_redis().lrange(build_mailbox_key(to), 0, -1))
    return [Mail.model_validate_json(payload) for payload in payloads]
