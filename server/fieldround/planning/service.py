"""A manager's changes to many visits at once. Each applies as a whole or not at all."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, NotFoundError
from fieldround.core.records import get_records, select_in_scope
from fieldround.planning.schemas import PlanEntry, VisitMove, VisitPlan
from fieldround.visits import plan
from fieldround.visits.client_access import refresh_client_access
from fieldround.visits.models import VisitRow, VisitStatus

# What a change of a visit reads, so that a batch needs no query per row.
PLANNING_LOADS = (undefer(VisitRow.field_changes), joinedload(VisitRow.client))


def check_unused_ids(context: Context, entries: Sequence[PlanEntry]) -> None:
    visit_ids = {entry.id for entry in entries}
    used_id = context.session.scalar(select(VisitRow.id).where(VisitRow.id.in_(visit_ids)).limit(1))
    if used_id or len(visit_ids) < len(entries):
        raise ConflictError("already_exists", "An id in `visits` is in use.")


def plan_visits(context: Context, body: VisitPlan) -> list[VisitRow]:
    """Append the visits in order, and return the whole day.

    A client that is archived, or still to be visited that day, is left out. The phone may have
    been offline when that changed, and the other clients must not be refused for it.
    """
    context.require_manager()
    session, member_id, planned_date = context.session, body.member_id, body.planned_date
    clients = get_records(context, ClientRow, {entry.client_id for entry in body.visits})
    day_rows = plan.list_day_visits(session, member_id, planned_date)
    excluded_ids = {client.id for client in clients if client.archived}
    excluded_ids |= {row.client_id for row in day_rows if row.status is VisitStatus.PLANNED}
    entries = [entry for entry in body.visits if entry.client_id not in excluded_ids]
    plan.check_plan_target(context, member_id, planned_date, len(entries))
    check_unused_ids(context, body.visits)

    first_sequence = plan.get_next_sequence(session, member_id, planned_date)
    rows = [
        VisitRow(
            **entry.model_dump(by_alias=False),
            company_id=context.company.id,
            member_id=member_id,
            planned_date=planned_date,
            sequence=sequence,
            entered_at=context.entered_at,
            received_at=context.received_at,
        )
        for sequence, entry in enumerate(entries, first_sequence)
    ]
    if rows:
        plan.notify_plan_change(context, member_id, planned_date)
    session.add_all(rows)
    with session.no_autoflush:
        for row in rows:
            refresh_client_access(session, row)
    return [*day_rows, *rows]


def load_selected_visits(context: Context, visit_ids: list[UUID]) -> list[VisitRow]:
    """In the order of `visit_ids`. An id that is unknown or has left the scope is ignored."""
    context.require_manager()
    statement = select_in_scope(context, VisitRow).where(VisitRow.id.in_(visit_ids))
    rows = context.session.scalars(statement.options(*PLANNING_LOADS)).all()
    if not rows:
        raise NotFoundError("No id in `visitIds` is a record in visits.")
    return sorted(rows, key=lambda row: visit_ids.index(row.id))


def move_visits(context: Context, body: VisitMove) -> list[VisitRow]:
    rows = load_selected_visits(context, body.visit_ids)
    plan.move_visits(context, rows, body.member_id, body.planned_date)
    return rows


def cancel_visits(context: Context, visit_ids: list[UUID]) -> list[VisitRow]:
    """Cancel those that have not started."""
    rows = load_selected_visits(context, visit_ids)
    for row in rows:
        if row.start_at is None:
            plan.cancel_visit(context, row)
    return rows


def restore_visits(context: Context, visit_ids: list[UUID]) -> list[VisitRow]:
    rows = load_selected_visits(context, visit_ids)
    for row in rows:
        plan.restore_visit(context, row)
    return rows
