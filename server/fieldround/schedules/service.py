from uuid import UUID

from sqlalchemy import Select

from fieldround.clients.models import ClientRow
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import add_record, get_record, select_in_scope
from fieldround.members.models import MemberRow
from fieldround.schedules.generation import generate_visits
from fieldround.schedules.models import ScheduleRow
from fieldround.schedules.schemas import ScheduleCreate, ScheduleUpdate
from fieldround.visits.plan import check_active_member, notify_plan_change


def select_schedules(context: Context, member_id: UUID | None) -> Select[ScheduleRow]:
    statement = select_in_scope(context, ScheduleRow)
    if member_id is None:
        return statement
    return statement.where(ScheduleRow.member_id == get_record(context, MemberRow, member_id).id)


def check_clients(context: Context, client_ids: list[UUID]) -> None:
    """An archived client is accepted. It gets no visits until it is restored."""
    statement = select_in_scope(context, ClientRow).where(ClientRow.id.in_(client_ids))
    found_ids = set(context.session.scalars(statement.with_only_columns(ClientRow.id)))
    if missing_ids := set(client_ids) - found_ids:
        raise InvalidInputError.for_field("clientIds", f"No client with id {min(missing_ids)}")


def check_dates(row: ScheduleRow) -> None:
    if row.end_date and row.end_date < row.start_date:
        raise InvalidInputError.for_field("endDate", "Must not be before `startDate`")


def create_schedule(context: Context, body: ScheduleCreate) -> ScheduleRow:
    context.require_manager()
    check_active_member(context, body.member_id)
    check_clients(context, body.client_ids)
    row = ScheduleRow(**body.model_dump(by_alias=False))
    check_dates(row)
    add_record(context, row)
    notify_plan_change(context, row.member_id)
    generate_visits(context.session, row, context.today)
    return row


def update_schedule(context: Context, schedule_id: UUID, body: ScheduleUpdate) -> ScheduleRow:
    row = get_record(context, ScheduleRow, schedule_id)
    context.require_manager()
    if body.member_id and body.member_id != row.member_id:
        check_active_member(context, body.member_id)
    if body.client_ids:
        check_clients(context, body.client_ids)
    previous_member_id = row.member_id
    if apply_changes(context, row, body.get_changes()).keys() - {"name"}:
        notify_plan_change(context, previous_member_id)
        notify_plan_change(context, row.member_id)
    check_dates(row)
    generate_visits(context.session, row, context.today)
    return row


def delete_schedule(context: Context, schedule_id: UUID) -> None:
    """Its untouched future visits are cancelled. Every visit outlives the schedule."""
    row = update_schedule(context, schedule_id, ScheduleUpdate(active=False))
    context.session.delete(row)
