from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import Select, and_, func

from fieldround.core.company_time import add_months
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import get_records, select_in_scope
from fieldround.members.models import MemberRow, Role
from fieldround.targets.models import TargetRow
from fieldround.targets.schemas import TargetAssignment

MAX_MONTHS_AHEAD = 12

IS_ACTIVE_REP = and_(MemberRow.active, MemberRow.role == Role.REP)


def assign_targets(context: Context, body: TargetAssignment) -> list[TargetRow]:
    """Return the records that exist afterwards."""
    check_writable_month(context, body.month)
    members = get_records(context, MemberRow, body.member_ids)
    if any(member.role is not Role.REP or not member.active for member in members):
        raise InvalidInputError.for_field("memberIds", "Only an active rep can have a target")

    stored_rows = load_targets(context, body.month)
    if body.order_value is None and body.visit_count is None:
        for member_id in stored_rows.keys() & set(body.member_ids):
            context.session.delete(stored_rows[member_id])
        return []

    rows = [stored_rows.get(m.id) or build_target(context, m.id, body.month) for m in members]
    for row in rows:
        row.order_value = body.order_value
        row.visit_count = body.visit_count
    context.session.add_all(rows)
    return rows


def copy_targets(context: Context, month: date) -> list[TargetRow]:
    """Copy the latest earlier month with targets, for the reps who have none in `month`."""
    check_writable_month(context, month)
    source_month = find_previous_target_month(context, month)
    if source_month is None:
        return []
    stored_rows = load_targets(context, month)
    statement = select_active_rep_targets(context).where(TargetRow.month == source_month)
    rows = []
    for source in context.session.scalars(statement):
        if source.member_id not in stored_rows:
            row = build_target(context, source.member_id, month)
            row.order_value = source.order_value
            row.visit_count = source.visit_count
            rows.append(row)
    context.session.add_all(rows)
    return rows


def find_previous_target_month(context: Context, month: date) -> date | None:
    statement = select_active_rep_targets(context).where(TargetRow.month < month)
    return context.session.scalar(statement.with_only_columns(func.max(TargetRow.month)))


def load_targets(context: Context, month: date) -> dict[UUID, TargetRow]:
    """Return the targets in scope, by member id."""
    statement = select_in_scope(context, TargetRow).where(TargetRow.month == month)
    return {row.member_id: row for row in context.session.scalars(statement)}


def select_active_rep_targets(context: Context) -> Select[TargetRow]:
    return (
        select_in_scope(context, TargetRow)
        .join(MemberRow, MemberRow.id == TargetRow.member_id)
        .where(IS_ACTIVE_REP)
    )


def build_target(context: Context, member_id: UUID, month: date) -> TargetRow:
    """A set `id` lets SQLAlchemy insert all the rows in one statement."""
    return TargetRow(
        id=uuid4(),
        company_id=context.company.id,
        member_id=member_id,
        month=month,
        entered_at=context.entered_at,
        received_at=context.received_at,
    )


def check_writable_month(context: Context, month: date) -> None:
    context.require_manager()
    current_month = context.entry_date.replace(day=1)
    if month < current_month:
        raise InvalidInputError.for_field("month", "This month has ended", "month_ended")
    if month > add_months(current_month, MAX_MONTHS_AHEAD):
        raise InvalidInputError.for_field("month", f"The limit is {MAX_MONTHS_AHEAD} months ahead")
