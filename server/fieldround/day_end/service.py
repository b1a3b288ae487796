"""What happens at 23:59 in each company's timezone."""

from collections.abc import Callable
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from fieldround.attendance.auto_close import auto_close_sessions
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date, get_day_end
from fieldround.visits.missed import mark_missed_visits

# A step finishes whatever is unfinished on or before the date that it is given, which makes it
# idempotent and lets it catch up after downtime. It runs every minute, so it calls `lock_company`
# only once it has found work.
DayEndStep = Callable[[Session, CompanyRow, date], None]

DAY_END_STEPS: list[DayEndStep] = [
    auto_close_sessions,
    mark_missed_visits,
]


def get_last_ended_date(now: datetime, timezone: str) -> date:
    today = get_business_date(now, timezone)
    return today if now >= get_day_end(today, timezone) else today - timedelta(days=1)


def run_day_end(session: Session, company: CompanyRow, now: datetime) -> None:
    last_ended_date = get_last_ended_date(now, company.timezone)
    for run_step in DAY_END_STEPS:
        run_step(session, company, last_ended_date)
