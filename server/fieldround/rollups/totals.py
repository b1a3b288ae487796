"""Reads the sums of `daily_totals` columns by date, from the table that needs the fewest rows."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldround.core.records import build_date_conditions
from fieldround.rollups.models import CompanyDailyTotalRow, DailyTotalRow
from fieldround.rollups.selection import Selection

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


def load_daily_sums(
    session: Session,
    members: Selection,
    from_date: date | None,
    to_date: date | None,
    column_names: Sequence[str],
) -> DailySums:
    """With `excluded_member_ids`, subtract those members' sums from the company's."""
    if not members.excluded_member_ids:
        return query_daily_sums(session, members, from_date, to_date, column_names)
    others = Selection(members.company_id, members.excluded_member_ids)
    company = Selection(members.company_id)
    daily_sums = query_daily_sums(session, company, from_date, to_date, column_names)
    other_sums = query_daily_sums(session, others, from_date, to_date, column_names)
    for day in daily_sums.keys() & other_sums.keys():
        for name in column_names:
            daily_sums[day][name] -= other_sums[day][name]
    return daily_sums
