"""Gives one member's coming work to a colleague, as when the member leaves."""

from itertools import groupby

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import get_record
from fieldround.members.models import MemberRow
from fieldround.planning.schemas import VisitHandover
from fieldround.planning.service import PLANNING_LOADS
from fieldround.schedules.models import ScheduleRow
from fieldround.schedules.schemas import ScheduleUpdate
from fieldround.schedules.service import select_schedules, update_schedule
from fieldround.visits import plan
from fieldround.visits.models import VisitRow, VisitStatus


def hand_over_visits(context: Context, body: VisitHandover) -> list[ScheduleRow]:
    """Move the schedules, and the planned visits from today on. Return the schedules."""
    context.require_manager()
    source = get_record(context, MemberRow, body.from_member_id)
    plan.check_active_member(context, body.to_member_id, "toMemberId")
    if source.id == body.to_member_id:
        raise InvalidInputError.for_field("toMemberId", "Must differ from `fromMemberId`")

    # Schedules go first: the visits that they take along stay untouched, and follow later edits.
    schedules = list(context.session.scalars(select_schedules(context, source.id)))
    for schedule in schedules:
        update_schedule(context, schedule.id, ScheduleUpdate(member_id=body.to_member_id))

    statement = (
        select(VisitRow)
        .filter_by(member_id=source.id, status=VisitStatus.PLANNED)
        .where(VisitRow.planned_date >= context.today)
        .order_by(VisitRow.planned_date, VisitRow.sequence)
    )
    rows = context.session.scalars(statement.options(*PLANNING_LOADS)).all()
    for planned_date, day_rows in groupby(rows, key=lambda row: row.planned_date):
        plan.move_visits(context, list(day_rows), body.to_member_id, planned_date)
    return schedules
