"""Publishes events to the API workers, which forward them to their WebSockets."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from fieldround.core.database import run_after_commit
from fieldround.core.redis import get_redis, get_redis_prefix


class CompanyEvent(BaseModel):
    company_id: UUID
    # The members concerned, by entity name. None stands for the whole company.
    audiences: dict[str, set[UUID | None]] = {}
    # The JSON form of each live position, by member id.
    positions: dict[UUID, dict[str, Any]] = {}
    # The sign-ins whose sockets must close.
    revoked_sign_in_ids: set[UUID] = set()


def get_event_channel() -> str:
    return f"{get_redis_prefix()}events"


def publish_event(event: CompanyEvent) -> None:
    get_redis().publish(get_event_channel(), event.model_dump_json())


def publish_changes(company_id: UUID, audiences: Mapping[str, set[UUID | None]]) -> None:
    if audiences:
        publish_event(CompanyEvent(company_id=company_id, audiences=dict(audiences)))


def publish_positions(session: Session, company_id: UUID, positions: Sequence[BaseModel]) -> None:
    """After the commit, send each position to those whose scope holds its `memberId`."""
    payloads = [position.model_dump(mode="json") for position in positions]
    event = CompanyEvent(
        company_id=company_id,
        positions={UUID(payload["memberId"]): payload for payload in payloads},
    )
    run_after_commit(session, lambda: publish_event(event))
