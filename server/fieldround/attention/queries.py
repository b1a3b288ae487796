"""One ordered statement per kind. Its column names are fields of `AttentionItem`."""

from datetime import date, timedelta
from typing import Any, TypeAlias

from sqlalchemy import (
    ColumnElement,
    Select,
    exists,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)

from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.clients.models import ClientRow, ClientStatus
from fieldround.core.context import Context
from fieldround.core.records import select_in_scope
from fieldround.members.models import MemberRow, Role
from fieldround.tasks.filters import TaskFilter, select_tasks
from fieldround.tasks.models import TaskRow
from fieldround.tracking.live_positions import select_live_positions
from fieldround.tracking.models import LatestPositionRow
from fieldround.visits.models import VisitRow, VisitStatus

MAX_UPDATE_AGE = timedelta(minutes=30)
LOOKBACK = timedelta(days=7)
MAX_VISIT_AGE = timedelta(days=30)

ItemSelect: TypeAlias = Select[*tuple[Any, ...]]


def select_not_checked_in(context: Context) -> ItemSelect:
    has_checked_in = exists().where(
        AttendanceRow.member_id == MemberRow.id, AttendanceRow.date == context.today
    )
    return (
        select_in_scope(context, MemberRow)
        .with_only_columns(
            literal("members").label("entity"),
            MemberRow.id.label("record_id"),
            MemberRow.id.label("member_id"),
            func.count().label("visit_count"),
        )
        .join(VisitRow, VisitRow.member_id == MemberRow.id)
        .where(
            VisitRow.planned_date == context.today,
            VisitRow.status == VisitStatus.PLANNED,
            MemberRow.active,
            ~has_checked_in,
        )
        .group_by(MemberRow.id, MemberRow.name)
        .order_by(MemberRow.name)
    )


def select_no_update(context: Context) -> ItemSelect:
    positions = select_live_positions(context).subquery()
    return (
        select(
            literal("attendance").label("entity"),
            positions.c.attendance_id.label("record_id"),
            positions.c.member_id,
            positions.c.at,
        )
        .where(positions.c.at <= context.received_at - MAX_UPDATE_AGE)
        .order_by(positions.c.at)
    )


def select_mocked_locations(context: Context) -> ItemSelect:
    """Select visit starts, check-ins, and the sessions that hold a member's latest ping."""
    has_mocked_position = exists().where(
        LatestPositionRow.member_id == AttendanceRow.member_id,
        LatestPositionRow.attendance_id == AttendanceRow.id,
        LatestPositionRow.mocked,
    )
    sessions = select_recent_sessions(context)
    # One select per condition, because an OR could use no index.
    items = union_all(
        select_recent_visits(context).where(VisitRow.start_mocked),
        sessions.where(AttendanceRow.check_in_mocked),
        sessions.where(~AttendanceRow.check_in_mocked, has_mocked_position),
    ).subquery()
    return select(items).order_by(items.c.at.desc())


def select_off_site_visits(context: Context) -> ItemSelect:
    return (
        select_recent_visits(context)
        .add_columns(VisitRow.start_distance_m.label("distance_m"))
        .where(VisitRow.is_off_site == true())
        .order_by(VisitRow.start_at.desc())
    )


def select_missed_visits(context: Context) -> ItemSelect:
    return (
        select_recent_visits(context)
        .where(VisitRow.status == VisitStatus.MISSED)
        .order_by(VisitRow.planned_date.desc(), VisitRow.member_id, VisitRow.sequence)
    )


def select_auto_closed_sessions(context: Context) -> ItemSelect:
    return (
        select_recent_sessions(context)
        .where(AttendanceRow.status == AttendanceStatus.AUTO_CLOSED)
        .order_by(AttendanceRow.check_in_at.desc())
    )


def select_overdue_tasks(context: Context) -> ItemSelect:
    """An assigner can also read the tasks of a member who left their team. Those are omitted."""
    team_member_ids = select_in_scope(context, MemberRow).with_only_columns(MemberRow.id)
    return (
        select_tasks(context, TaskFilter(is_overdue=True))
        .with_only_columns(
            literal("tasks").label("entity"),
            TaskRow.id.label("record_id"),
            TaskRow.assignee_id.label("member_id"),
            TaskRow.title.label("subject"),
            TaskRow.due.label("at"),
        )
        .where(TaskRow.assignee_id.in_(team_member_ids))
        .order_by(TaskRow.due)
    )


def build_served_condition(context: Context) -> ColumnElement[bool]:
    """Select the clients that the caller's team serves. A rep with no territory serves them all."""
    if context.member.role is Role.ADMIN:
        return true()
    team = context.session.execute(
        select_in_scope(context, MemberRow).with_only_columns(
            MemberRow.territory_id, MemberRow.role, MemberRow.active
        )
    ).all()
    if (None, Role.REP, True) in team:
        return true()
    territory_ids = {member.territory_id for member in team if member.territory_id}
    return ClientRow.territory_id.is_(None) | ClientRow.territory_id.in_(territory_ids)


def select_unvisited_clients(context: Context) -> ItemSelect:
    """A client that was never visited counts from its creation. Any member's visit counts."""
    return (
        select_in_scope(context, ClientRow)
        .with_only_columns(
            literal("clients").label("entity"),
            ClientRow.id.label("record_id"),
            ClientRow.name.label("subject"),
            ClientRow.last_visit_at.label("at"),
        )
        .where(
            ~ClientRow.archived,
            ClientRow.status == ClientStatus.APPROVED,
            build_served_condition(context),
            ClientRow.unvisited_since <= context.received_at - MAX_VISIT_AGE,
        )
        .order_by(ClientRow.unvisited_since, ClientRow.name)
        # To count many of them, MySQL would read every client's row instead.
        .with_hint(ClientRow, "FORCE INDEX (ix_clients_unvisited)")
    )


def select_recent_visits(context: Context) -> ItemSelect:
    # Unlike a join, it runs only for the rows within the limit.
    client_name = select(ClientRow.name).where(ClientRow.id == VisitRow.client_id).scalar_subquery()
    return (
        select_in_scope(context, VisitRow)
        .with_only_columns(
            literal("visits").label("entity"),
            VisitRow.id.label("record_id"),
            VisitRow.member_id,
            client_name.label("subject"),
            VisitRow.planned_date.label("date"),
            VisitRow.start_at.label("at"),
        )
        .where(VisitRow.planned_date.between(get_lookback_date(context), context.today))
    )


def select_recent_sessions(context: Context) -> ItemSelect:
    """Has the columns of `select_recent_visits`, so that the two can form a union."""
    return (
        select_in_scope(context, AttendanceRow)
        .with_only_columns(
            literal("attendance").label("entity"),
            AttendanceRow.id.label("record_id"),
            AttendanceRow.member_id,
            null().label("subject"),
            AttendanceRow.date,
            AttendanceRow.check_in_at.label("at"),
        )
        .where(AttendanceRow.date >= get_lookback_date(context))
    )


def get_lookback_date(context: Context) -> date:
    return context.today - LOOKBACK
