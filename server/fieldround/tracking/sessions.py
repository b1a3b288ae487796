"""Finds the attendance sessions that batches of pings refer to."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow, RevokedSignInRow
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_day_end
from fieldround.core.tokens import TokenClaims
from fieldround.members.models import MemberRow
from fieldround.tracking.models import LatestPositionRow
from fieldround.tracking.schemas import PingCreate

# A batch that arrives this close to day end can commit while the day-end job runs.
DAY_END_MARGIN = timedelta(seconds=30)

SESSIONS_QUERY = (
    select(
        AttendanceRow.id,
        AttendanceRow.company_id,
        AttendanceRow.member_id,
        AttendanceRow.date,
        AttendanceRow.status,
        AttendanceRow.check_in_at,
        AttendanceRow.check_out_at,
        MemberRow.account_id,
        CompanyRow.timezone,
        LatestPositionRow.at,
    )
    .join(MemberRow, MemberRow.id == AttendanceRow.member_id)
    .join(AccountRow, AccountRow.id == MemberRow.account_id)
    .join(CompanyRow, CompanyRow.id == AttendanceRow.company_id)
    .outerjoin(LatestPositionRow, LatestPositionRow.member_id == AttendanceRow.member_id)
    .where(
        AttendanceRow.id.in_(bindparam("attendance_ids", expanding=True)),
        AccountRow.erased_at.is_(None),
        MemberRow.active,
        ~exists().where(RevokedSignInRow.sign_in_id.in_(bindparam("sign_in_ids", expanding=True))),
    )
)


class ReceivedBatch(NamedTuple):
    claims: TokenClaims
    pings: list[PingCreate]


@dataclass(frozen=True)
class TrackedSession:
    company_id: UUID
    member_id: UUID
    check_in_at: datetime
    accepts_until: datetime
    latest_position_at: datetime | None
    # Shown on the live map.
    is_live: bool
    # Auto-closed or about to be, so that a ping can move its end.
    is_provisional: bool


SessionsById = dict[UUID, TrackedSession]


def load_sessions(
    session: Session, batches: Sequence[ReceivedBatch], now: datetime
) -> list[SessionsById]:
    """Return, for each batch, sessions of its sender that include those it refers to.

    A deactivated or erased sender gets none. If any sign-in is revoked, no batch gets any.
    """
    parameters = {
        "attendance_ids": list({ping.attendance_id for batch in batches for ping in batch.pings}),
        "sign_in_ids": [batch.claims.sign_in_id for batch in batches],
    }
    sessions_by_account: dict[UUID, SessionsById] = {}
    for row in session.connection().execute(SESSIONS_QUERY, parameters):
        day_end = get_day_end(row.date, row.timezone)
        is_open = row.status is AttendanceStatus.OPEN
        is_auto_closed = row.status is AttendanceStatus.AUTO_CLOSED
        sessions_by_account.setdefault(row.account_id, {})[row.id] = TrackedSession(
            company_id=row.company_id,
            member_id=row.member_id,
            check_in_at=row.check_in_at,
            accepts_until=day_end if is_open or is_auto_closed else min(day_end, row.check_out_at),
            latest_position_at=row.at,
            is_live=is_open and now < day_end,
            is_provisional=is_auto_closed or (is_open and now >= day_end - DAY_END_MARGIN),
        )
    return [sessions_by_account.get(batch.claims.account_id, {}) for batch in batches]


def list_provisional_ids(sessions: SessionsById) -> list[UUID]:
    return [attendance_id for attendance_id, tracked in sessions.items() if tracked.is_provisional]
