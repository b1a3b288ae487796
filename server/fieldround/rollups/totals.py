"""Reads the sums of `daily_totals` columns by date, from the table that needs the fewest rows."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldround.core.records import build_date_conditions
from fieldround.members.models import MemberRow
from fieldround.rollups.models import CompanyDailyTotalRow, DailyTotalRow
from fieldround.rollups.selection import Selection

# Summing a smaller team's rows costs less than listing the members outside it.
MIN_LARGE_TEAM_SIZE = 25

# By date, then by column name.
DailySums = dict[date, dict[str, Decimal]]


def query_daily_sums(
    session: Session,
    members: Selection,
    from_date: date | None,
    to_date: date | None,
    column_names: Sequence[str],
) -> DailySums:
    model = CompanyDailyTotalRow if members.member_ids is None else DailyTotalRow
    sums = [func.sum(getattr(model, name)) for name in column_names]
    statement = select(model.date, *sums).where(
        *members.build_conditions(model), *build_date_conditions(model.date, from_date, to_date)
    )
    return {
        day: dict(zip(column_names, values, strict=True))
        for day, *values in session.execute(statement.group_by(model.date))
    }


def find_smaller_complement(session: Session, members: Selection) -> Selection | None:
    """Return the company's other members if they are fewer than a large `members`."""
    if members.member_ids is None or len(members.member_ids) < MIN_LARGE_TEAM_SIZE:
        return None
    statement = select(MemberRow.id).where(MemberRow.company_id == members.company_id)
    other_ids = set(session.scalars(statement)) - set(members.member_ids)
    is_smaller = len(other_ids) < len(members.member_ids)
    return replace(members, member_ids=other_ids) if is_smaller else None


def load_daily_sums(
    session: Session,
    members: Selection,
    from_date: date | None,
    to_date: date | None,
    column_names: Sequence[str],
) -> DailySums:
    """A team that is most of its company is read as the company minus the other members."""
    others = find_smaller_complement(session, members)
    if others is None:
        return query_daily_sums(session, members, from_date, to_date, column_names)
    company = Selection(members.company_id)
    daily_sums = query_daily_sums(session, company, from_date, to_date, column_names)
    other_sums = query_daily_sums(session, others, from_date, to_date, column_names)
    for day in daily_sums.keys() & other_sums.keys():
        for name in column_names:
            daily_sums[day][name] -= other_sums[day][name]
    return daily_sums
