from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.sync.record_set import RecordSet
from fieldround.targets import results, service
from fieldround.targets.months import Month
from fieldround.targets.schemas import Leaderboard, Scorecard, TargetAssignment, TargetCopy
from fieldround.targets.sync import TARGETS

router = APIRouter(prefix="/targets", tags=["targets"])


@router.post("/assign")
@run_in_transaction
def assign_targets(context: WriteContext, body: TargetAssignment) -> RecordSet:
    return RecordSet(targets=TARGETS.serialize_rows(context, service.assign_targets(context, body)))


@router.post("/copy")
@run_in_transaction
def copy_targets(context: WriteContext, body: TargetCopy) -> RecordSet:
    rows = service.copy_targets(context, body.month)
    return RecordSet(targets=TARGETS.serialize_rows(context, rows))


@router.get("/leaderboard")
@run_in_transaction
def get_leaderboard(context: ReadContext, month: Month) -> Leaderboard:
    return results.build_leaderboard(context, month)


@router.get("/scorecard")
@run_in_transaction
def get_scorecard(
    context: ReadContext, member_id: Annotated[UUID, Query(alias="memberId")], month: Month
) -> Scorecard:
    return results.build_scorecard(context, member_id, month)
