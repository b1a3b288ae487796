"""Runs a route's authentication, work, serialization and commit in one thread call.

    @router.post("", status_code=201)
    @run_in_transaction
    def create_territory(context: WriteContext, body: TerritoryCreate) -> Territory:
        return Territory.model_validate(service.create_territory(context, body))

The `context` dependency only parses the request into a `Call`, without I/O. The decorator opens
the transaction and passes the route a `Context` in its place.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, replace
from datetime import datetime
from functools import cache, wraps
from typing import Annotated, Any
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import Depends, Header, Request, Response
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.core.clock import get_now
from fieldround.core.context import Context
from fieldround.core.database import open_transaction
from fieldround.core.fields import Instant
from fieldround.core.idempotency import find_stored_response, store_response
from fieldround.core.identity import load_membership
from fieldround.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from fieldround.core.revisions import lock_company
from fieldround.core.settings import get_settings
from fieldround.core.tokens import Claims
from fieldround.members.models import MemberRow

RouteResult = BaseModel | Response | None


@dataclass(frozen=True)
class Call:
    account_id: UUID
    sign_in_id: UUID
    operation: str
    status_code: int
    received_at: datetime
    takes_lock: bool = False
    idempotency_key: str | None = None
    changed_at: datetime | None = None
    base_revision: int | None = None


async def parse_call(request: Request, claims: Claims) -> Call:
    return Call(
        account_id=claims.account_id,
        sign_in_id=claims.sign_in_id,
        operation=f"{request.method} {request.scope['path']}",
        status_code=request.scope["route"].status_code or 200,
        received_at=get_now(),
    )


async def parse_write_call(
    request: Request,
    claims: Claims,
    idempotency_key: Annotated[
        str | None,
        Header(alias="Idempotency-Key", min_length=1, max_length=MAX_IDEMPOTENCY_KEY_LENGTH),
    ] = None,
    changed_at: Annotated[Instant | None, Header(alias="X-Changed-At")] = None,
    base_revision: Annotated[int | None, Header(alias="X-Base-Revision", ge=0)] = None,
) -> Call:
    if base_revision is None and changed_at is not None:
        # A queued change with no base revision was made without seeing any server state.
        base_revision = 0
    return replace(
        await parse_call(request, claims),
        takes_lock=True,
        idempotency_key=idempotency_key,
        changed_at=changed_at,
        base_revision=base_revision,
    )


ReadContext = Annotated[Context, Depends(parse_call)]
# Holds the company's write lock, and honours the idempotency and conflict headers.
WriteContext = Annotated[Context, Depends(parse_write_call)]


def create_context(session: Session, call: Call) -> Context:
    if call.takes_lock:
        # Lock first, so that the member's role and status are not stale after the wait.
        company_id = session.scalar(
            select(MemberRow.company_id).where(MemberRow.account_id == call.account_id)
        )
        if company_id is not None:
            lock_company(session, company_id)
    member, company = load_membership(session, call.account_id, call.sign_in_id)
    return Context(
        session=session,
        member=member,
        company=company,
        received_at=call.received_at,
        entered_at=min(call.changed_at or call.received_at, call.received_at),
        base_revision=call.base_revision,
    )


def render_result(result: RouteResult, status_code: int) -> Response:
    if isinstance(result, Response):
        return result
    if result is None:
        return Response(status_code=204)
    return Response(result.model_dump_json(), status_code, media_type="application/json")


@cache
def get_write_limiter() -> CapacityLimiter:
    """Writes that wait for a company's lock must leave threads and connections to the rest."""
    return CapacityLimiter(max(get_settings().database_pool_size // 2, 1))


def run_in_transaction(route: Callable[..., RouteResult]) -> Callable[..., Awaitable[Response]]:
    """Decorate a synchronous route that has a parameter named `context`."""

    def run_route(call: Call, arguments: dict[str, Any]) -> Response:
        key = call.idempotency_key
        with open_transaction() as session:
            context = create_context(session, call)
            if key and (stored_response := find_stored_response(context, key, call.operation)):
                return stored_response
            response = render_result(route(context=context, **arguments), call.status_code)
            if key:
                store_response(context, key, call.operation, response)
            return response

    @wraps(route)
    async def dispatch_route(**arguments: Any) -> Response:
        call: Call = arguments.pop("context")
        limiter = get_write_limiter() if call.takes_lock else None
        return await to_thread.run_sync(run_route, call, arguments, limiter=limiter)

    return dispatch_route
