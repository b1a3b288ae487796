"""The life of one WebSocket: authentication, then heartbeats and events until it closes."""

import asyncio
from typing import Annotated, Literal
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, ValidationError

from fieldround.accounts.models import RevokedSignInRow
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.errors import ForbiddenError, UnauthorizedError
from fieldround.core.identity import load_membership
from fieldround.core.limits import MAX_TOKEN_LENGTH
from fieldround.core.schemas import Schema
from fieldround.core.scope import load_access_scope
from fieldround.core.tokens import TokenClaims, decode_access_token
from fieldround.events.hub import EventHub
from fieldround.events.subscriber import (
    CLOSE_FORBIDDEN,
    CLOSE_TRY_AGAIN_LATER,
    CLOSE_UNAUTHORIZED,
    Subscriber,
)

AUTHENTICATION_TIMEOUT_SECONDS = 10
HUB_TIMEOUT_SECONDS = 2
# Events within this interval reach a phone as one message.
SEND_INTERVAL_SECONDS = 0.2


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    access_token: Annotated[str, Field(max_length=MAX_TOKEN_LENGTH)]


async def receive_payload(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def receive_claims(websocket: WebSocket) -> TokenClaims:
    payload = await asyncio.wait_for(receive_payload(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
    return decode_access_token(AuthenticateMessage.model_validate_json(payload).access_token)


def create_subscriber(claims: TokenClaims) -> Subscriber:
    with open_transaction() as session:
        member, company = load_membership(session, claims.account_id, claims.sign_in_id)
        scope = load_access_scope(session, member)
        return Subscriber(member.id, company.id, claims.sign_in_id, scope)


def is_sign_in_revoked(sign_in_id: UUID) -> bool:
    with open_transaction() as session:
        return session.get(RevokedSignInRow, sign_in_id) is not None


async def answer_heartbeats(websocket: WebSocket) -> None:
    """A heartbeat is the only message that a phone sends after authenticating."""
    while True:
        await receive_payload(websocket)
        await websocket.send_json({"type": "heartbeat"})


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> int:
    """Return the close code once the hub ends the subscription."""
    while True:
        await subscriber.has_updates.wait()
        if subscriber.close_code is not None:
            return subscriber.close_code
        for message in subscriber.take_messages():
            await websocket.send_json(message)
        await asyncio.sleep(SEND_INTERVAL_SECONDS)


async def serve_subscriber(
    websocket: WebSocket, subscriber: Subscriber, timeout_seconds: float
) -> int:
    sender = asyncio.create_task(send_events(websocket, subscriber))
    receiver = asyncio.create_task(answer_heartbeats(websocket))
    try:
        done, _ = await asyncio.wait(
            [sender, receiver], timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        sender.cancel()
        receiver.cancel()
    if receiver in done:
        receiver.result()
    return sender.result() if done else CLOSE_UNAUTHORIZED


async def serve_socket(websocket: WebSocket, hub: EventHub) -> int:
    """Serve until the token expires or the hub ends the subscription. Return the close code."""
    try:
        claims = await receive_claims(websocket)
        subscriber = await run_in_threadpool(create_subscriber, claims)
    except (TimeoutError, ValidationError, UnauthorizedError):
        return CLOSE_UNAUTHORIZED
    except ForbiddenError:
        return CLOSE_FORBIDDEN
    try:
        await asyncio.wait_for(hub.is_listening.wait(), HUB_TIMEOUT_SECONDS)
    except TimeoutError:
        return CLOSE_TRY_AGAIN_LATER
    with hub.register_subscriber(subscriber):
        # The hub did not see a revocation or a change of the member before the registration.
        if await run_in_threadpool(is_sign_in_revoked, claims.sign_in_id):
            return CLOSE_UNAUTHORIZED
        await hub.refresh_scopes([subscriber])
        await websocket.send_json({"type": "ready"})
        remaining_seconds = (claims.expires_at - get_now()).total_seconds()
        return await serve_subscriber(websocket, subscriber, remaining_seconds)
