from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.core.records import get_record
from fieldround.members.models import MemberRow
from fieldround.tracking.models import PingRow
from fieldround.tracking.schemas import Trail, TrailPoint, TrailSegment
from fieldround.tracking.trail_filter import (
    Segment,
    TrailPing,
    build_segments,
    calculate_distance_km,
)


def build_trail(context: Context, member_id: UUID, business_date: date) -> Trail:
    segments = load_segments(context, member_id, business_date)
    return Trail(
        segments=[
            TrailSegment(points=[TrailPoint(lat=p.lat, lng=p.lng, at=p.at) for p in segment])
            for segment in segments
        ],
        distance_km=calculate_distance_km(segments),
    )


def get_tracked_distance_km(context: Context, member_id: UUID, business_date: date) -> float:
    return calculate_distance_km(load_segments(context, member_id, business_date))


def load_segments(context: Context, member_id: UUID, business_date: date) -> list[Segment]:
    """Raise `NotFoundError` if `member_id` is out of the caller's scope."""
    member = get_record(context, MemberRow, member_id)
    timezone = context.company.timezone
    statement = (
        select(PingRow.attendance_id, PingRow.at, PingRow.lat, PingRow.lng, PingRow.accuracy_m)
        .where(
            PingRow.member_id == member.id,
            PingRow.at >= get_day_start(business_date, timezone),
            PingRow.at < get_day_start(business_date + timedelta(days=1), timezone),
        )
        .order_by(PingRow.at)
    )
    return build_segments([TrailPing(*row) for row in context.session.execute(statement)])
