"""Changes to a member's plan for one day."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldround.core.conflicts import apply_changes, assign_changes, get_field_change
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.records import add_record, get_record
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.service import notify_members
from fieldround.visits.client_access import refresh_client_access
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitRow, VisitStatus
from fieldround.visits.schemas import MAX_VISITS_PER_DAY, VisitReorder


def list_day_visits(session: Session, member_id: UUID, planned_date: date) -> list[VisitRow]:
    statement = select(VisitRow).filter_by(member_id=member_id, planned_date=planned_date)
    return list(session.scalars(statement.order_by(VisitRow.sequence, VisitRow.id)))


def find_visit_in_progress(
    session: Session, member_id: UUID, planned_date: date
) -> VisitRow | None:
    """One is allowed per date, so that a visit left overnight blocks nothing."""
    statement = select(VisitRow).filter_by(member_id=member_id, planned_date=planned_date)
    return session.scalar(statement.filter_by(status=VisitStatus.IN_PROGRESS))


def build_in_progress_error(row: VisitRow) -> ConflictError:
    message = f"The visit to {row.client_name} is in progress."
    return ConflictError("visit_in_progress", message, {"id": str(row.id)})


def get_next_sequence(session: Session, member_id: UUID, planned_date: date) -> int:
    statement = select(func.max(VisitRow.sequence)).where(
        VisitRow.member_id == member_id, VisitRow.planned_date == planned_date
    )
    return (session.scalar(statement) or 0) + 1


def check_active_member(context: Context, member_id: UUID, field: str = "memberId") -> None:
    if not get_record(context, MemberRow, member_id).active:
        raise InvalidInputError.for_field(field, "This member is deactivated")


def check_plan_target(
    context: Context, member_id: UUID, planned_date: date, visit_count: int = 1
) -> None:
    """Validate that the caller can add `visit_count` visits to this member's day."""
    check_active_member(context, member_id)
    if planned_date < context.entry_date:
        raise InvalidInputError.for_field("plannedDate", "Must not be in the past")
    statement = select(func.count()).where(
        VisitRow.member_id == member_id,
        VisitRow.planned_date == planned_date,
        VisitRow.status != VisitStatus.CANCELLED,
    )
    if context.session.scalars(statement).one() + visit_count > MAX_VISITS_PER_DAY:
        message = f"The limit is {MAX_VISITS_PER_DAY} visits a day"
        raise InvalidInputError.for_field("plannedDate", message, "too_many_visits")


def notify_plan_change(context: Context, member_id: UUID, planned_date: date | None = None) -> None:
    notify_members(context, [member_id], NotificationKind.PLAN_CHANGED, date=planned_date)


def append_visit(context: Context, row: VisitRow) -> VisitRow:
    """Insert `row` at the end of its member's day."""
    row.sequence = get_next_sequence(context.session, row.member_id, row.planned_date)
    add_record(context, row)
    if row.grants_client_access:
        refresh_client_access(context.session, row)
    return row


def record_reassignment(row: VisitRow, previous_member_id: UUID) -> None:
    row.former_member_ids = sorted({*row.former_member_ids, str(previous_member_id)})
    row.grants_client_access = True


def move_visits(
    context: Context, rows: Sequence[VisitRow], member_id: UUID, planned_date: date
) -> None:
    """Move `rows` to the end of another day or member's plan. A started visit stays unchanged."""
    target = (member_id, planned_date)
    rows = [row for row in rows if not row.start_at and (row.member_id, row.planned_date) != target]
    if not rows:
        return
    check_plan_target(context, member_id, planned_date, len(rows))
    for changed_day in {target, *((row.member_id, row.planned_date) for row in rows)}:
        notify_plan_change(context, *changed_day)
    first_sequence = get_next_sequence(context.session, member_id, planned_date)
    for sequence, row in enumerate(rows, first_sequence):
        previous_member_id = row.member_id
        refresh_client_access(context.session, row)
        changes = {"member_id": member_id, "planned_date": planned_date, "sequence": sequence}
        if not assign_changes(context, row, changes):
            continue
        if row.status is VisitStatus.MISSED:
            row.status = VisitStatus.PLANNED
        if row.member_id != previous_member_id:
            record_reassignment(row, previous_member_id)
        refresh_client_access(context.session, row)
    context.session.flush()


def change_status(context: Context, row: VisitRow, status: VisitStatus) -> None:
    apply_changes(context, row, {"status": status})
    notify_plan_change(context, row.member_id, row.planned_date)
    refresh_client_access(context.session, row)
    if row.end_at:
        refresh_last_visit(context.session, row.client)


def cancel_visit(context: Context, row: VisitRow) -> None:
    """A manager's cancellation. It also wins over a completion that the manager had not seen."""
    has_seen_row = context.base_revision is None or context.base_revision >= row.revision
    if row.status is VisitStatus.COMPLETED and has_seen_row:
        raise ConflictError("visit_already_completed", "A completed visit cannot be cancelled.")
    change_status(context, row, VisitStatus.CANCELLED)


def restore_visit(context: Context, row: VisitRow) -> None:
    """Undo a cancellation. The status follows the work that the member recorded."""
    if row.status is not VisitStatus.CANCELLED:
        return
    if row.start_at is None:
        change_status(context, row, VisitStatus.PLANNED)
    elif row.end_at:
        change_status(context, row, VisitStatus.COMPLETED)
    elif current_row := find_visit_in_progress(context.session, row.member_id, row.planned_date):
        raise build_in_progress_error(current_row)
    else:
        change_status(context, row, VisitStatus.IN_PROGRESS)


def has_later_reorder(context: Context, rows: Sequence[VisitRow]) -> bool:
    changes = (get_field_change(row, "sequence") for row in rows)
    return any(change and change.changed_at > context.entered_at for change in changes)


def reorder_visits(context: Context, body: VisitReorder) -> list[VisitRow]:
    """Permute the listed visits among their own positions, and return the whole day.

    An id that has left the day is ignored, and a visit that is not listed keeps its position.
    Of two reorders, the one entered later wins as a whole.
    """
    member = get_record(context, MemberRow, body.member_id)
    day_rows = list_day_visits(context.session, member.id, body.planned_date)
    rows_by_id = {row.id: row for row in day_rows}
    listed_rows = [rows_by_id[id] for id in dict.fromkeys(body.visit_ids) if id in rows_by_id]
    if has_later_reorder(context, listed_rows):
        return day_rows
    sequences = sorted(row.sequence for row in listed_rows)
    for row, sequence in zip(listed_rows, sequences, strict=True):
        assign_changes(context, row, {"sequence": sequence})
    notify_plan_change(context, member.id, body.planned_date)
    return sorted(day_rows, key=lambda row: row.sequence)
