"""Lets an end-to-end test run the day-end job without waiting for 23:59."""

from fastapi import APIRouter

from fieldround.core.fields import Instant
from fieldround.core.routing import WriteContext, run_in_transaction
from fieldround.core.schemas import Schema
from fieldround.day_end.service import run_day_end

router = APIRouter(prefix="/dev/day-end", tags=["dev"])


class DayEndRequest(Schema):
    at: Instant | None = None


@router.post("", status_code=204)
@run_in_transaction
def trigger_day_end(context: WriteContext, body: DayEndRequest) -> None:
    """Run the job for the caller's company as if the time were `at`, by default now."""
    run_day_end(context.session, context.company, body.at or context.received_at)
