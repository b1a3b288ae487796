from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from fieldround.core.fields import BusinessDate
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.core.tokens import Claims
from fieldround.tracking import ingest, live_positions, trails
from fieldround.tracking.schemas import LivePositionList, PingBatch, PingBatchResult, Trail
from fieldround.tracking.sessions import ReceivedBatch

router = APIRouter(tags=["tracking"])


@router.post("/pings")
async def create_pings(request: Request, claims: Claims, body: PingBatch) -> PingBatchResult:
    """Safe to repeat without an idempotency key, because duplicates are discarded."""
    batch = ReceivedBatch(claims, body.pings)
    return await ingest.ingest_batch(request.app.state.ping_queue, batch)


@router.get("/live-positions")
@run_in_transaction
def list_live_positions(context: ReadContext) -> LivePositionList:
    return LivePositionList(items=live_positions.list_live_positions(context))


@router.get("/trails")
@run_in_transaction
def get_trail(
    context: ReadContext, member_id: Annotated[UUID, Query(alias="memberId")], date: BusinessDate
) -> Trail:
    return trails.build_trail(context, member_id, date)
