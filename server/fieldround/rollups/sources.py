"""The definition of each column of `daily_totals`, by the entity that it is computed from."""

from collections import defaultdict
from datetime import timedelta

from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from fieldround.attendance.hours import Interval, sum_intervals
from fieldround.attendance.models import AttendanceRow
from fieldround.audits.models import AuditRow
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date, get_day_start
from fieldround.expenses.models import CLAIMED_STATUSES, ExpenseCategory, ExpenseRow
from fieldround.orders.models import PLACED_STATUSES, OrderChannel, OrderRow
from fieldround.payments.models import PaymentMethod, PaymentRow, PaymentStatus
from fieldround.rollups.base import (
    AggregateSource,
    Figures,
    MemberDay,
    Source,
    count_where,
    sum_where,
)
from fieldround.rollups.selection import Selection
from fieldround.tasks.models import TaskRow, TaskStatus
from fieldround.visits.models import VisitRow, VisitStatus


class AttendanceSource(Source):
    """Ended sessions. Overlapping time counts once, and a report rounds only its own sum."""

    model = AttendanceRow
    column_names = ("worked_ms",)

    def compute_figures(self, session: Session, selection: Selection) -> dict[MemberDay, Figures]:
        statement = select(
            AttendanceRow.member_id,
            AttendanceRow.date,
            AttendanceRow.check_in_at,
            AttendanceRow.check_out_at,
        ).where(*selection.build_conditions(AttendanceRow))
        intervals: dict[MemberDay, list[Interval]] = defaultdict(list)
        for member_id, day, check_in_at, check_out_at in session.execute(statement):
            if check_out_at:
                intervals[member_id, day].append((check_in_at, check_out_at))
        return {
            member_day: {"worked_ms": sum_intervals(day_intervals) // timedelta(milliseconds=1)}
            for member_day, day_intervals in intervals.items()
        }


class TaskSource(Source):
    """A task counts for its assignee, on the business date of `due`."""

    model = TaskRow
    column_names = ("tasks_due", "tasks_done")
    member_attribute = "assignee_id"
    date_attribute = "due"

    def compute_figures(self, session: Session, selection: Selection) -> dict[MemberDay, Figures]:
        timezone = session.get_one(CompanyRow, selection.company_id).timezone
        statement = select(TaskRow.assignee_id, TaskRow.due, TaskRow.status).where(
            TaskRow.status != TaskStatus.CANCELLED,
            *selection.build_conditions(TaskRow, "assignee_id", date_attribute=None),
        )
        if selection.dates:
            statement = statement.where(
                TaskRow.due >= get_day_start(min(selection.dates), timezone),
                TaskRow.due < get_day_start(max(selection.dates) + timedelta(days=1), timezone),
            )
        figures: dict[MemberDay, Figures] = defaultdict(lambda: dict.fromkeys(self.column_names, 0))
        for assignee_id, due, status in session.execute(statement):
            day = get_business_date(due, timezone)
            if selection.dates is None or day in selection.dates:
                figures[assignee_id, day]["tasks_due"] += 1
                figures[assignee_id, day]["tasks_done"] += status is TaskStatus.DONE
        return figures


IS_COMPLETED = VisitRow.status == VisitStatus.COMPLETED
IS_PLACED = OrderRow.status.in_(PLACED_STATUSES)
# With stale statistics, or few orders from visits, MySQL would scan all orders for each visit.
HAS_ORDER = (
    select(OrderRow.id)
    .with_hint(OrderRow, "FORCE INDEX (ix_orders_visit)")
    .where(OrderRow.visit_id == VisitRow.id, IS_PLACED)
    .exists()
)

VISITS = AggregateSource(
    VisitRow,
    VisitRow.status != VisitStatus.CANCELLED,
    {
        "visits_planned": count_where(~VisitRow.is_unplanned),
        "visits_completed": count_where(IS_COMPLETED & ~VisitRow.is_unplanned),
        "visits_unplanned": count_where(IS_COMPLETED & VisitRow.is_unplanned),
        "visits_with_order": count_where(IS_COMPLETED & HAS_ORDER),
    },
    date_attribute="planned_date",
)
ORDERS = AggregateSource(
    OrderRow,
    IS_PLACED,
    {
        "order_count": func.count(),
        "order_value": func.sum(OrderRow.total),
        **{
            f"order_value_{channel}": sum_where(OrderRow.channel == channel, OrderRow.total)
            for channel in OrderChannel
        },
    },
)
PAYMENTS = AggregateSource(
    PaymentRow,
    PaymentRow.status == PaymentStatus.RECORDED,
    {
        "payment_count": func.count(),
        "payment_total": func.sum(PaymentRow.amount),
        **{
            f"payment_total_{method}": sum_where(PaymentRow.method == method, PaymentRow.amount)
            for method in PaymentMethod
        },
    },
)
AUDITS = AggregateSource(
    AuditRow,
    true(),
    {
        "products_audited": func.sum(AuditRow.product_count),
        "products_in_stock": func.sum(AuditRow.in_stock_count),
    },
)
EXPENSES = AggregateSource(
    ExpenseRow,
    ExpenseRow.status.in_(CLAIMED_STATUSES),
    {
        f"expenses_{category}": sum_where(ExpenseRow.category == category, ExpenseRow.amount)
        for category in ExpenseCategory
    },
)
TASKS = TaskSource()

SOURCES: tuple[Source, ...] = (
    VISITS,
    ORDERS,
    PAYMENTS,
    AUDITS,
    AttendanceSource(),
    EXPENSES,
    TASKS,
)
