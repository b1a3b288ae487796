from fastapi import APIRouter

from fieldround.core.routing import WriteContext, run_in_transaction
from fieldround.planning import handover, service
from fieldround.planning.schemas import VisitHandover, VisitMove, VisitPlan, VisitSelection
from fieldround.schedules.sync import SCHEDULES
from fieldround.sync.record_set import RecordSet
from fieldround.visits.sync import VISITS

router = APIRouter(prefix="/visits", tags=["planning"])


@router.post("/plan")
@run_in_transaction
def plan_visits(context: WriteContext, body: VisitPlan) -> RecordSet:
    """Add clients to a member's day, or the copy of another day. Returns the whole day."""
    return RecordSet(visits=VISITS.serialize_rows(context, service.plan_visits(context, body)))


@router.post("/move")
@run_in_transaction
def move_visits(context: WriteContext, body: VisitMove) -> RecordSet:
    """A visit that has started stays where it is."""
    return RecordSet(visits=VISITS.serialize_rows(context, service.move_visits(context, body)))


@router.post("/cancel")
@run_in_transaction
def cancel_visits(context: WriteContext, body: VisitSelection) -> RecordSet:
    """A visit that has started is not cancelled. `PATCH /visits/{id}` can cancel one."""
    rows = service.cancel_visits(context, body.visit_ids)
    return RecordSet(visits=VISITS.serialize_rows(context, rows))


@router.post("/restore")
@run_in_transaction
def restore_visits(context: WriteContext, body: VisitSelection) -> RecordSet:
    rows = service.restore_visits(context, body.visit_ids)
    return RecordSet(visits=VISITS.serialize_rows(context, rows))


@router.post("/handover")
@run_in_transaction
def hand_over_visits(context: WriteContext, body: VisitHandover) -> RecordSet:
    """Move a member's schedules and planned visits to a colleague.

    The response holds only the schedules, because the visits can number thousands.
    """
    schedules = handover.hand_over_visits(context, body)
    return RecordSet(schedules=SCHEDULES.serialize_rows(context, schedules))
