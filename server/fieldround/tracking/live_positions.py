from typing import Any

from sqlalchemy import Select, and_, func

from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.core.context import Context
from fieldround.core.records import select_in_scope
from fieldround.members.models import MemberRow
from fieldround.tracking.models import LatestPositionRow
from fieldround.tracking.schemas import LivePosition


def list_live_positions(context: Context) -> list[LivePosition]:
    rows = context.session.execute(select_live_positions(context)).mappings()
    return [LivePosition(**row) for row in rows]


def select_live_positions(context: Context) -> Select[*tuple[Any, ...]]:
    """Select the active members checked in today, at their last ping or their check-in."""
    latest = LatestPositionRow
    return (
        select_in_scope(context, AttendanceRow)
        .with_only_columns(
            AttendanceRow.member_id,
            AttendanceRow.id.label("attendance_id"),
            AttendanceRow.check_in_at,
            func.coalesce(latest.at, AttendanceRow.check_in_at).label("at"),
            func.coalesce(latest.lat, AttendanceRow.check_in_lat).label("lat"),
            func.coalesce(latest.lng, AttendanceRow.check_in_lng).label("lng"),
            func.coalesce(latest.accuracy_m, AttendanceRow.check_in_accuracy_m).label("accuracy_m"),
            func.coalesce(latest.mocked, AttendanceRow.check_in_mocked).label("mocked"),
            latest.battery,
        )
        .join(MemberRow, MemberRow.id == AttendanceRow.member_id)
        .outerjoin(
            latest,
            and_(
                latest.member_id == AttendanceRow.member_id,
                latest.attendance_id == AttendanceRow.id,
            ),
        )
        .where(
            AttendanceRow.status == AttendanceStatus.OPEN,
            AttendanceRow.date == context.today,
            MemberRow.active,
        )
    )
