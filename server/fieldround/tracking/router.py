from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.fields import BusinessDate
from fieldround.core.identity import load_membership_summary
from fieldround.core.routing import ReadContext, render_result, run_in_transaction
from fieldround.core.tokens import Claims
from fieldround.tracking import ingest, live_positions, trails
from fieldround.tracking.schemas import LivePositionList, PingBatch, PingBatchResult, Trail

router = APIRouter(tags=["tracking"])


@router.post("/pings", response_model=PingBatchResult)
def create_pings(claims: Claims, body: PingBatch) -> Response:
    """Safe to repeat without an idempotency key, because duplicates are discarded."""
    with open_transaction() as session:
        sender = load_membership_summary(session, claims.account_id, claims.sign_in_id)
        result = ingest.ingest_pings(ingest.PingContext(session, sender, get_now()), body.pings)
    # FastAPI would validate a returned model in a second thread call.
    return render_result(result, 200)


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
