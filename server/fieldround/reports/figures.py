"""Derives a report's figures from sums of `daily_totals` columns."""

from collections.abc import Mapping
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal

from fieldround.attendance.hours import round_to_hours
from fieldround.core.fields import round_money
from fieldround.expenses.models import ExpenseCategory
from fieldround.reports.schemas import CategoryAmount, ReportFigures

TENTH = Decimal("0.1")


def calculate_percentage(part: Decimal, whole: Decimal) -> Decimal | None:
    """Round to one decimal, but never to 0 or 100 from a value between them."""
    if whole == 0:
        return None
    percentage = (part * 100 / whole).quantize(TENTH, ROUND_HALF_UP)
    return min(max(percentage, TENTH), 100 - TENTH) if 0 < part < whole else percentage


def build_figures(from_date: date, to_date: date, sums: Mapping[str, Decimal]) -> ReportFigures:
    order_count, order_value = sums["order_count"], sums["order_value"]
    expenses = [
        CategoryAmount(category=category, amount=sums[f"expenses_{category}"])
        for category in ExpenseCategory
    ]
    return ReportFigures(
        from_date=from_date,
        to_date=to_date,
        visits_planned=int(sums["visits_planned"]),
        visits_completed=int(sums["visits_completed"]),
        visits_unplanned=int(sums["visits_unplanned"]),
        visits_with_order=int(sums["visits_with_order"]),
        completion_pct=calculate_percentage(sums["visits_completed"], sums["visits_planned"]),
        strike_rate_pct=calculate_percentage(
            sums["visits_with_order"], sums["visits_completed"] + sums["visits_unplanned"]
        ),
        order_count=int(order_count),
        order_value=order_value,
        average_order=round_money(order_value / order_count) if order_count else None,
        primary_value=sums["order_value_primary"],
        secondary_value=sums["order_value_secondary"],
        direct_value=sums["order_value_direct"],
        payment_count=int(sums["payment_count"]),
        payment_total=sums["payment_total"],
        products_audited=int(sums["products_audited"]),
        products_in_stock=int(sums["products_in_stock"]),
        availability_pct=calculate_percentage(sums["products_in_stock"], sums["products_audited"]),
        hours_worked=round_to_hours(timedelta(milliseconds=int(sums["worked_ms"]))),
        expense_total=sum((expense.amount for expense in expenses), Decimal(0)),
        expenses=expenses,
        tasks_due=int(sums["tasks_due"]),
        tasks_done=int(sums["tasks_done"]),
        task_completion_pct=calculate_percentage(sums["tasks_done"], sums["tasks_due"]),
    )
