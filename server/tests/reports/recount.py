"""Counts a report's figures three ways: from the raw records, the charts and the exports."""

from collections import Counter, defaultdict
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import select

from fieldround.attendance.models import AttendanceRow
from fieldround.audits.models import AuditRow
from fieldround.core.database import open_transaction
from fieldround.expenses.models import ExpenseRow
from fieldround.orders.models import OrderRow
from fieldround.payments.models import PaymentRow
from fieldround.tasks.models import TaskRow
from fieldround.visits.models import VisitRow
from tests.reports.support import fetch_csv_rows, fetch_report

TIMEZONE = ZoneInfo("Asia/Kolkata")
CATEGORIES = ("travel", "food", "lodging", "other")
SUMMARY_HEADERS = {
    "visitsPlanned": "Visits planned",
    "visitsCompleted": "Visits done",
    "visitsUnplanned": "Unplanned visits done",
    "visitsWithOrder": "Visits with an order",
    "orderCount": "Orders",
    "orderValue": "Order value",
    "primaryValue": "Primary sales",
    "secondaryValue": "Secondary sales",
    "directValue": "Direct sales",
    "paymentTotal": "Collections",
    "productsAudited": "Products audited",
    "productsInStock": "Products in stock",
    "hoursWorked": "Hours worked",
    "tasksDue": "Tasks due",
    "tasksDone": "Tasks done",
} | {category: f"{category.title()} expenses" for category in CATEGORIES}


def load_rows(model):
    with open_transaction() as session:
        return session.scalars(select(model)).all()


def list_placed_orders():
    return [order for order in load_rows(OrderRow) if order.status in ("submitted", "confirmed")]


class Tally:
    """Figures by (ISO date, name). Worked time is a set of seconds, so overlaps count once."""

    def __init__(self):
        self.figures = Counter()
        self.worked_seconds = defaultdict(set)

    def add_figures(self, day, **figures):
        self.figures.update({(str(day), name): value for name, value in figures.items()})

    def add_visit(self, day, *, status, is_planned, has_order):
        is_completed = status == "completed"
        self.add_figures(
            day,
            visitsPlanned=int(is_planned and status != "cancelled"),
            visitsCompleted=int(is_planned and is_completed),
            visitsUnplanned=int(not is_planned and is_completed),
            visitsWithOrder=int(has_order and is_completed),
        )

    def add_order(self, day, channel, total):
        self.add_figures(day, orderCount=1, orderValue=total, **{f"{channel}Value": total})

    def add_audit(self, day, in_stock_flags):
        self.add_figures(
            day, productsAudited=len(in_stock_flags), productsInStock=sum(in_stock_flags)
        )

    def add_session(self, day, member, start, end):
        self.worked_seconds[day, member].update(range(int(start.timestamp()), int(end.timestamp())))

    def get_nonzero_figures(self):
        second_counts = Counter()
        for (day, _), seconds in self.worked_seconds.items():
            second_counts[str(day), "hoursWorked"] += len(seconds)
        hours = {
            key: (Decimal(count) / 3600).quantize(Decimal("0.01"), ROUND_HALF_UP)
            for key, count in second_counts.items()
        }
        return {key: value for key, value in {**self.figures, **hours}.items() if value}


def recount_records(member_ids, params):
    tally = Tally()
    orders = list_placed_orders()
    for visit in load_rows(VisitRow):
        if visit.member_id in member_ids:
            tally.add_visit(
                visit.planned_date,
                status=visit.status,
                is_planned=not visit.is_unplanned,
                has_order=any(order.visit_id == visit.id for order in orders),
            )
    for order in orders:
        if order.member_id in member_ids:
            tally.add_order(order.date, order.channel, order.total)
    for payment in load_rows(PaymentRow):
        if payment.member_id in member_ids and payment.status == "recorded":
            tally.add_figures(payment.date, paymentTotal=payment.amount)
    for audit in load_rows(AuditRow):
        if audit.member_id in member_ids:
            tally.add_audit(audit.date, [line.in_stock for line in audit.lines])
    for row in load_rows(AttendanceRow):
        if row.member_id in member_ids and row.check_out_at:
            tally.add_session(row.date, row.member_id, row.check_in_at, row.check_out_at)
    for expense in load_rows(ExpenseRow):
        if expense.member_id in member_ids and expense.status in ("submitted", "approved"):
            tally.add_figures(expense.date, **{expense.category.value: expense.amount})
    for task in load_rows(TaskRow):
        if task.assignee_id in member_ids and task.status != "cancelled":
            day = task.due.astimezone(TIMEZONE).date()
            tally.add_figures(day, tasksDue=1, tasksDone=int(task.status == "done"))
    figures = tally.get_nonzero_figures()
    return {key: figures[key] for key in figures if params["from"] <= key[0] <= params["to"]}


def recount_product_values(member_ids, params):
    values = Counter()
    for order in list_placed_orders():
        if order.member_id in member_ids and params["from"] <= str(order.date) <= params["to"]:
            for line in order.lines:
                values[line.name] += line.line_total
    return dict(values)


def read_charts(client, member, params):
    tally = Tally()
    for group in fetch_report(client, member, "summary", params)["groups"]:
        values = group | {item["category"]: item["amount"] for item in group["expenses"]}
        tally.add_figures(
            group["from"], **{name: Decimal(values[name]) for name in SUMMARY_HEADERS}
        )
    return tally.get_nonzero_figures()


def read_summary_export(client, member, params):
    tally = Tally()
    for row in fetch_csv_rows(client, member, "summary", params)[:-1]:
        figures = {name: Decimal(row[header]) for name, header in SUMMARY_HEADERS.items()}
        tally.add_figures(row["From"], **figures)
    return tally.get_nonzero_figures()


def read_record_exports(client, member, params):
    """Audits have no export, so they come from their record list."""
    tally = Tally()
    for audit in fetch_report(client, member, "records/audits", params)["records"].get(
        "audits", []
    ):
        tally.add_audit(audit["date"], [line["inStock"] for line in audit["lines"]])
    for row in fetch_csv_rows(client, member, "visits", params):
        flags = {"is_planned": row["Planned"] == "yes", "has_order": row["Has order"] == "yes"}
        tally.add_visit(row["Date"], status=row["Status"], **flags)
    for row in fetch_csv_rows(client, member, "order-lines", params):
        if row["Order total"]:
            tally.add_order(row["Date"], row["Channel"], Decimal(row["Order total"]))
    for row in fetch_csv_rows(client, member, "payments", params):
        tally.add_figures(row["Date"], paymentTotal=Decimal(row["Amount"]))
    for row in fetch_csv_rows(client, member, "attendance", params):
        if row["Check-out"]:
            times = (datetime.fromisoformat(f"{row[name]}Z") for name in ("Check-in", "Check-out"))
            tally.add_session(row["Date"], row["Rep"], *times)
    for row in fetch_csv_rows(client, member, "expenses", params):
        tally.add_figures(row["Date"], **{row["Category"]: Decimal(row["Amount"])})
    for row in fetch_csv_rows(client, member, "tasks", params):
        tally.add_figures(row["Due"][:10], tasksDue=1, tasksDone=int(row["Status"] == "done"))
    return tally.get_nonzero_figures()
