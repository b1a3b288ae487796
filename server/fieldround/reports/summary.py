from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal

from sqlalchemy.orm import Session

from fieldround.reports.figures import build_figures
from fieldround.reports.filters import ReportScope
from fieldround.reports.periods import (
    choose_grouping,
    group_dates,
    list_dates,
    resolve_previous_range,
)
from fieldround.reports.schemas import ReportFigures, ReportSummary
from fieldround.rollups.service import COLUMN_NAMES
from fieldround.rollups.totals import DailySums, load_daily_sums


def load_report_sums(session: Session, scope: ReportScope) -> DailySums:
    return load_daily_sums(session, scope.members, scope.from_date, scope.to_date, COLUMN_NAMES)


def sum_figures(daily_sums: DailySums, dates: Sequence[date]) -> ReportFigures:
    rows = [daily_sums[day] for day in dates if day in daily_sums]
    sums = {name: sum((row[name] for row in rows), Decimal(0)) for name in COLUMN_NAMES}
    return build_figures(dates[0], dates[-1], sums)


def build_summary(
    session: Session,
    scope: ReportScope,
    previous_from: date | None = None,
    previous_to: date | None = None,
) -> ReportSummary:
    previous_from, previous_to = resolve_previous_range(
        scope.from_date, scope.to_date, previous_from, previous_to
    )
    previous_scope = replace(scope, from_date=previous_from, to_date=previous_to)
    previous_sums = load_report_sums(session, previous_scope)
    daily_sums = load_report_sums(session, scope)
    dates = list_dates(scope.from_date, scope.to_date)
    grouping = choose_grouping(len(dates))
    return ReportSummary(
        has_records=any(any(sums.values()) for sums in daily_sums.values()),
        totals=sum_figures(daily_sums, dates),
        previous_totals=sum_figures(previous_sums, list_dates(previous_from, previous_to)),
        grouping=grouping,
        groups=[sum_figures(daily_sums, group) for group in group_dates(dates, grouping)],
    )
