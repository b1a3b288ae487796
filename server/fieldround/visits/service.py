from uuid import UUID

from fieldround.clients.models import ClientRow
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError, require_field
from fieldround.core.records import (
    get_company_record,
    get_record,
)
from fieldround.visits import plan
from fieldround.visits.models import VisitRow
from fieldround.visits.ownership import add_unplanned_visit, get_own_visit, get_visit_to_start
from fieldround.visits.schemas import VisitCreate, VisitUpdate
from fieldround.visits.starting import get_start_date, start_visit

OWNER_FIELDS = {"start", "notes"}


def plan_visit(context: Context, client: ClientRow, body: VisitCreate) -> VisitRow:
    context.require_manager()
    row = VisitRow(
        id=body.id,
        member_id=body.member_id or context.member.id,
        client_id=client.id,
        planned_date=require_field("plannedDate", body.planned_date),
        planned_time=body.planned_time,
    )
    plan.check_plan_target(context, row.member_id, row.planned_date)
    if client.archived:
        raise InvalidInputError.for_field("clientId", "This client is archived")
    plan.notify_plan_change(context, row.member_id, row.planned_date)
    return plan.append_visit(context, row)


def create_visit(context: Context, body: VisitCreate) -> VisitRow:
    client = get_company_record(context, ClientRow, body.client_id)
    if body.start is None:
        return plan_visit(context, client, body)
    if body.member_id not in (None, context.member.id):
        raise InvalidInputError.for_field("memberId", "Must be the caller when `start` is given")
    row = add_unplanned_visit(context, body.id, client.id, get_start_date(context, body.start))
    start_visit(context, row, body.start)
    return row


def record_work(context: Context, visit_id: UUID, body: VisitUpdate) -> VisitRow:
    if body.start:
        row = get_visit_to_start(context, visit_id, get_start_date(context, body.start))
        start_visit(context, row, body.start)
    else:
        row = get_own_visit(context, visit_id)
    if "notes" in body.model_fields_set:
        apply_changes(context, row, {"notes": body.notes})
    return row


def edit_plan(context: Context, visit_id: UUID, body: VisitUpdate) -> VisitRow:
    row = get_record(context, VisitRow, visit_id)
    context.require_manager()
    plan.move_visits(
        context, [row], body.member_id or row.member_id, body.planned_date or row.planned_date
    )
    if "planned_time" in body.model_fields_set:
        apply_changes(context, row, {"planned_time": body.planned_time})
        plan.notify_plan_change(context, row.member_id, row.planned_date)
    if body.status == "cancelled":
        plan.cancel_visit(context, row)
    if body.status == "planned":
        plan.restore_visit(context, row)
    return row


def update_visit(context: Context, visit_id: UUID, body: VisitUpdate) -> VisitRow:
    """The result is another record when the work landed on a substitute."""
    if body.model_fields_set.isdisjoint(OWNER_FIELDS):
        return edit_plan(context, visit_id, body)
    if not body.model_fields_set <= OWNER_FIELDS:
        raise InvalidInputError(
            "validation_failed", "`start` and `notes` cannot be combined with a change of the plan."
        )
    return record_work(context, visit_id, body)
