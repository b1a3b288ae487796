from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.core.records import get_record
from fieldround.members.models import MemberRow
from fieldround.tracking.models import PingRow
from fieldround.tracking.schemas import Trail, TrailPoint, TrailSegment
from fieldround.tracking.trail_filter import TrailPing, build_segments, calculate_distance_km


def build_trail(context: Context, member_id: UUID, business_date: date) -> Trail:
    """Raise `NotFoundError` if `member_id` is out of the caller's scope."""
    member = get_record(context, MemberRow, member_id)
    pings = load_pings(context.session, member.id, business_date, context.company.timezone)
    segments = build_segments(pings)
    return Trail(
        segments=[
            TrailSegment(points=[TrailPoint.model_validate(ping) for ping in segment])
            for segment in segments
        ],
        distance_km=calculate_distance_km(segments),
    )


def build_day_condition(business_date: date, timezone: str) -> ColumnElement[bool]:
    return and_(
        PingRow.at >= get_day_start(business_date, timezone),
        PingRow.at < get_day_start(business_date + timedelta(days=1), timezone),
    )


def load_pings(
    session: Session, member_id: UUID, business_date: date, timezone: str
) -> list[TrailPing]:
    statement = (
        select(PingRow.attendance_id, PingRow.at, PingRow.lat, PingRow.lng, PingRow.accuracy_m)
        .where(PingRow.member_id == member_id, build_day_condition(business_date, timezone))
        .order_by(PingRow.at)
    )
    return [TrailPing(*row) for row in session.execute(statement)]
