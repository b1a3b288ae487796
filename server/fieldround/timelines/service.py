from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from fieldround.attendance.hours import Interval, sum_intervals
from fieldround.attendance.models import AttendanceRow
from fieldround.core.company_time import get_day_end
from fieldround.core.context import Context
from fieldround.core.records import get_record, select_in_scope
from fieldround.members.models import MemberRow
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.timelines.movement import find_gaps, list_movements
from fieldround.timelines.schemas import (
    CheckInEntry,
    CheckOutEntry,
    GapEntry,
    OrderEntry,
    Timeline,
    TimelineEntry,
    VisitEntry,
)
from fieldround.tracking.trail_filter import TrailPing
from fieldround.tracking.trails import load_pings
from fieldround.visits.models import VisitRow
from fieldround.visits.sync import VISITS


def build_timeline(context: Context, member_id: UUID, day: date) -> Timeline:
    member = get_record(context, MemberRow, member_id)
    sessions = context.session.scalars(
        select_in_scope(context, AttendanceRow)
        .filter_by(member_id=member.id, date=day)
        .order_by(AttendanceRow.check_in_at)
    ).all()
    visits = list_visit_entries(context, member.id, day)
    pings = load_pings(context.session, member.id, day, context.company.timezone)

    # The end of a session or a visit that is still open.
    open_end = min(context.received_at, get_day_end(day, context.company.timezone))
    visit_intervals = [(entry.at, entry.visit.end_at or open_end) for entry in visits]
    intervals = [(r.check_in_at, r.check_out_at or max(r.check_in_at, open_end)) for r in sessions]

    entries: list[TimelineEntry] = []
    for row, interval in zip(sessions, intervals, strict=True):
        entries += list_session_entries(row, interval, visit_intervals, pings, context.received_at)
    entries += [*visits, *list_order_entries(context, member.id, day)]
    return Timeline(
        entries=sorted(entries, key=lambda entry: entry.at),
        worked_ms=sum_intervals(intervals) // timedelta(milliseconds=1),
    )


def list_session_entries(
    row: AttendanceRow,
    interval: Interval,
    visit_intervals: Sequence[Interval],
    pings: Sequence[TrailPing],
    now: datetime,
) -> list[TimelineEntry]:
    gaps = find_gaps(interval, pings)
    entries: list[TimelineEntry] = [
        CheckInEntry(
            kind="check_in",
            at=row.check_in_at,
            attendance_id=row.id,
            lat=row.check_in_lat,
            lng=row.check_in_lng,
            mocked=row.check_in_mocked,
        ),
        *(GapEntry(kind="gap", at=start, end_at=end, is_ongoing=end == now) for start, end in gaps),
        *list_movements(interval, [*gaps, *visit_intervals], pings),
    ]
    if row.check_out_at:
        entries.append(
            CheckOutEntry(
                kind="check_out", at=row.check_out_at, attendance_id=row.id, status=row.status
            )
        )
    return entries


def list_visit_entries(context: Context, member_id: UUID, day: date) -> list[VisitEntry]:
    statement = select_in_scope(context, VisitRow).filter_by(member_id=member_id, planned_date=day)
    visits = VISITS.serialize_rows(context, context.session.scalars(statement).all())
    return [VisitEntry(kind="visit", at=v.start_at, visit=v) for v in visits if v.start_at]


def list_order_entries(context: Context, member_id: UUID, day: date) -> list[OrderEntry]:
    statement = select_in_scope(context, OrderRow).where(
        OrderRow.member_id == member_id, OrderRow.date == day, OrderRow.status != OrderStatus.DRAFT
    )
    return [
        OrderEntry(
            kind="order",
            at=row.ordered_at,
            order_id=row.id,
            client_name=row.client_name,
            status=row.status,
            total=row.total,
        )
        for row in context.session.scalars(statement)
    ]
