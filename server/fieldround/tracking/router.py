from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.core.fields import BusinessDate
from fieldround.core.routing import ReadContext, UnlockedWriteContext, transactional
from fieldround.tracking import ingest, live_positions, trails
from fieldround.tracking.schemas import LivePositionList, PingBatch, PingBatchResult, Trail

router = APIRouter(tags=["tracking"])


@router.post("/pings")
@transactional
def create_pings(context: UnlockedWriteContext, body: PingBatch) -> PingBatchResult:
    """Safe to repeat without an idempotency key, because duplicates are discarded."""
    return ingest.ingest_pings(context, body.pings)


@router.get("/live-positions")
@transactional
def list_live_positions(context: ReadContext) -> LivePositionList:
    return LivePositionList(items=live_positions.list_live_positions(context))


@router.get("/trails")
@transactional
def get_trail(
    context: ReadContext, member_id: Annotated[UUID, Query(alias="memberId")], date: BusinessDate
) -> Trail:
    return trails.build_trail(context, member_id, date)
