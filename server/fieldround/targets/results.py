"""Compares targets with the daily rollup. No function here reads a visit or an order."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from fieldround.core.company_time import add_months
from fieldround.core.context import Context
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.records import get_record, select_in_scope
from fieldround.members.models import MemberRow, Role
from fieldround.rollups.models import DailyTotalRow
from fieldround.targets.models import TargetRow
from fieldround.targets.schemas import DayResult, Leaderboard, MonthResult, Scorecard
from fieldround.targets.service import find_previous_target_month, load_targets

EARLIER_MONTH_COUNT = 5

VISIT_COUNT = DailyTotalRow.visits_completed + DailyTotalRow.visits_unplanned


def build_leaderboard(context: Context, month: date) -> Leaderboard:
    """List the active reps, and other active members with work in `month`, by order value."""
    context.require_manager()
    statement = (
        select(DailyTotalRow.member_id, func.sum(DailyTotalRow.order_value), func.sum(VISIT_COUNT))
        .where(
            build_month_condition(context, month, month),
            context.scope.build_condition(DailyTotalRow.member_id),
        )
        .group_by(DailyTotalRow.member_id)
    )
    totals = {
        member_id: (order_value, int(visit_count))
        for member_id, order_value, visit_count in context.session.execute(statement)
        if order_value or visit_count
    }
    targets = load_targets(context, month)
    members = context.session.execute(
        select_in_scope(context, MemberRow)
        .with_only_columns(MemberRow.id, MemberRow.role)
        .where(MemberRow.active)
        .order_by(MemberRow.name)
    )
    results = [
        build_result(m.id, month, *totals.get(m.id, (ZERO_MONEY, 0)), targets.get(m.id))
        for m in members
        if m.role is Role.REP or m.id in totals
    ]
    results.sort(key=lambda result: result.order_value, reverse=True)
    return Leaderboard(
        items=results, previous_target_month=find_previous_target_month(context, month)
    )


def build_scorecard(context: Context, member_id: UUID, month: date) -> Scorecard:
    member = get_record(context, MemberRow, member_id)
    months = [add_months(month, -offset) for offset in range(EARLIER_MONTH_COUNT + 1)]
    days = load_days(context, member.id, months[-1], month)
    statement = select_in_scope(context, TargetRow).where(
        TargetRow.member_id == member.id, TargetRow.month.in_(months)
    )
    targets = {row.month: row for row in context.session.scalars(statement)}

    def summarize_month(result_month: date) -> MonthResult:
        month_days = filter_days(days, result_month)
        order_value = sum((day.order_value for day in month_days), ZERO_MONEY)
        visit_count = sum(day.visit_count for day in month_days)
        target = targets.get(result_month)
        return build_result(member.id, result_month, order_value, visit_count, target)

    return Scorecard(
        result=summarize_month(month),
        earlier_results=[
            summarize_month(m) for m in months[1:] if m in targets or filter_days(days, m)
        ],
        days=filter_days(days, month),
    )


def load_days(
    context: Context, member_id: UUID, first_month: date, last_month: date
) -> list[DayResult]:
    statement = (
        select(
            DailyTotalRow.date,
            DailyTotalRow.order_value,
            DailyTotalRow.order_count,
            VISIT_COUNT.label("visit_count"),
            DailyTotalRow.worked_ms,
        )
        .where(
            build_month_condition(context, first_month, last_month),
            DailyTotalRow.member_id == member_id,
            DailyTotalRow.order_count + VISIT_COUNT + DailyTotalRow.worked_ms > 0,
        )
        .order_by(DailyTotalRow.date.desc())
    )
    return [DayResult(**row) for row in context.session.execute(statement).mappings()]


def filter_days(days: Sequence[DayResult], month: date) -> list[DayResult]:
    return [day for day in days if day.date.replace(day=1) == month]


def build_month_condition(
    context: Context, first_month: date, last_month: date
) -> ColumnElement[bool]:
    return and_(
        DailyTotalRow.company_id == context.company.id,
        DailyTotalRow.date >= first_month,
        DailyTotalRow.date < add_months(last_month, 1),
    )


def build_result(
    member_id: UUID, month: date, order_value: Decimal, visit_count: int, target: TargetRow | None
) -> MonthResult:
    return MonthResult(
        member_id=member_id,
        month=month,
        order_value=order_value,
        visit_count=visit_count,
        order_value_target=target.order_value if target else None,
        visit_count_target=target.visit_count if target else None,
    )
