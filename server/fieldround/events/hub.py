import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy import select

from fieldround.core.database import open_transaction
from fieldround.core.events import CompanyEvent, get_event_channel
from fieldround.core.scope import AccessScope, load_access_scope
from fieldround.core.settings import get_settings
from fieldround.events.subscriber import CLOSE_FORBIDDEN, CLOSE_TRY_AGAIN_LATER, Subscriber
from fieldround.members.models import MemberRow

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15


def load_active_scopes(member_ids: set[UUID]) -> dict[UUID, AccessScope]:
    statement = select(MemberRow).where(MemberRow.id.in_(member_ids), MemberRow.active)
    with open_transaction() as session:
        members = session.scalars(statement).all()
        return {member.id: load_access_scope(session, member) for member in members}


class EventHub:
    """Forwards the events on the Redis channel to this worker's sockets."""

    def __init__(self) -> None:
        self.subscribers_by_company: dict[UUID, set[Subscriber]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        subscribers = self.subscribers_by_company.setdefault(subscriber.company_id, set())
        subscribers.add(subscriber)
        try:
            yield
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self.subscribers_by_company[subscriber.company_id]

    async def refresh_scopes(self, subscribers: list[Subscriber]) -> None:
        member_ids = {subscriber.member_id for subscriber in subscribers}
        scopes = await run_in_threadpool(load_active_scopes, member_ids)
        for subscriber in subscribers:
            if subscriber.member_id in scopes:
                subscriber.replace_scope(scopes[subscriber.member_id])
            else:
                subscriber.request_close(CLOSE_FORBIDDEN)

    async def dispatch_event(self, event: CompanyEvent) -> None:
        subscribers = list(self.subscribers_by_company.get(event.company_id, ()))
        if subscribers and MemberRow.get_entity_name() in event.audiences:
            await self.refresh_scopes(subscribers)
        for subscriber in subscribers:
            subscriber.add_event(event)

    async def listen_to_channel(self) -> None:
        client = Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=get_settings().redis_timeout_seconds,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel())
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    self.is_listening.set()
                elif message and message["type"] == "message":
                    await self.dispatch_event(CompanyEvent.model_validate_json(message["data"]))

    async def run_forever(self) -> None:
        """After a failure, close all sockets: their scopes may be stale, and phones then poll."""
        while True:
            try:
                await self.listen_to_channel()
            except Exception as error:
                if self.is_listening.is_set():
                    logger.warning("Event channel failed with %s", type(error).__name__)
            self.is_listening.clear()
            for subscribers in self.subscribers_by_company.values():
                for subscriber in subscribers:
                    subscriber.request_close(CLOSE_TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
