"""A member's end of a visit."""

from dataclasses import replace

from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError, require_field
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitOutcome, VisitRow, VisitStatus
from fieldround.visits.plan import append_visit
from fieldround.visits.schemas import NextVisit, VisitEnd


def plan_next_visit(context: Context, row: VisitRow, next_visit: NextVisit) -> VisitRow:
    if next_visit.planned_date < context.entry_date:
        raise InvalidInputError.for_field("nextVisit.plannedDate", "Must not be in the past")
    row.rescheduled_date = next_visit.planned_date
    next_row = VisitRow(
        id=next_visit.id,
        member_id=row.member_id,
        client_id=row.client_id,
        planned_date=next_visit.planned_date,
        grants_client_access=row.grants_client_access,
    )
    return append_visit(context, next_row)


def end_visit(context: Context, row: VisitRow, body: VisitEnd) -> list[VisitRow]:
    """Return `row`, then any rescheduled visit. The first end counts, and a cancellation stays."""
    if row.start_at is None:
        raise ConflictError("visit_not_started", "A visit must be started before it is ended.")
    if row.end_at:
        return [row]
    row.end_at = max(context.clamp_to_arrival(body.end_at), row.start_at)
    row.end_received_at = context.received_at
    row.outcome = body.outcome
    if row.status is not VisitStatus.CANCELLED:
        # An end follows its start whatever their entry times say, so it skips the conflict check.
        apply_changes(replace(context, base_revision=None), row, {"status": VisitStatus.COMPLETED})
        refresh_last_visit(context.session, row.client)
    if body.outcome is not VisitOutcome.RESCHEDULED:
        return [row]
    return [row, plan_next_visit(context, row, require_field("nextVisit", body.next_visit))]
