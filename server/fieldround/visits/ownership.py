"""Finds the visit on which a member's work lands, even if it was reassigned meanwhile."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.errors import ForbiddenError
from fieldround.core.records import get_company_record, get_record
from fieldround.visits.models import VisitRow
from fieldround.visits.plan import append_visit


def find_substitute(context: Context, visit_id: UUID) -> VisitRow | None:
    statement = select(VisitRow).filter_by(source_visit_id=visit_id, member_id=context.member.id)
    return context.session.scalar(statement.order_by(VisitRow.start_at.desc()).limit(1))


def find_own_visit(context: Context, visit_id: UUID) -> VisitRow | None:
    """Return the caller's visit with this id, or their substitute for it.

    Resolve every `visitId` in a request through it, and store the id of the result.
    """
    row = context.session.get(VisitRow, visit_id)
    own_row = row if row and row.member_id == context.member.id else None
    if own_row and own_row.start_at:
        return own_row
    return find_substitute(context, visit_id) or own_row


def resolve_visit_id(context: Context, visit_id: UUID | None, client_id: UUID) -> UUID | None:
    """Follow a reassigned visit to its substitute. Drop a bad link rather than refuse the work."""
    visit = find_own_visit(context, visit_id) if visit_id else None
    return visit.id if visit and visit.client_id == client_id else None


def get_own_visit(context: Context, visit_id: UUID) -> VisitRow:
    if row := find_own_visit(context, visit_id):
        return row
    get_record(context, VisitRow, visit_id)
    raise ForbiddenError("forbidden", "Only the member who has a visit can record work on it.")


def add_unplanned_visit(
    context: Context,
    visit_id: UUID,
    client_id: UUID,
    start_date: date,
    source_visit_id: UUID | None = None,
) -> VisitRow:
    row = VisitRow(
        id=visit_id,
        member_id=context.member.id,
        client_id=client_id,
        planned_date=start_date,
        is_unplanned=True,
        grants_client_access=False,
        source_visit_id=source_visit_id,
    )
    return append_visit(context, row)


def get_visit_to_start(context: Context, visit_id: UUID, start_date: date) -> VisitRow:
    """Substitute an unplanned visit for one that was reassigned, or whose day had passed."""
    row = get_company_record(context, VisitRow, visit_id)
    is_owner = row.member_id == context.member.id
    if is_owner and (row.start_at or start_date <= row.planned_date):
        return row
    if not is_owner and str(context.member.id) not in row.former_member_ids:
        return get_own_visit(context, visit_id)
    substitute = find_substitute(context, visit_id)
    if substitute and substitute.planned_date == start_date:
        return substitute
    return add_unplanned_visit(context, uuid4(), row.client_id, start_date, visit_id)
