"""The columns of each export, by header."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, select
from sqlalchemy.orm import InstrumentedAttribute

from fieldround.attendance.models import AttendanceRow
from fieldround.clients.models import ClientRow
from fieldround.core.csv_export import Cell
from fieldround.expenses.models import ExpenseRow
from fieldround.members.models import MemberRow
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.payments.models import PaymentRow
from fieldround.products.models import ProductRow
from fieldround.reports.schemas import ReportFigures
from fieldround.rollups.sources import HAS_ORDER
from fieldround.tasks.models import TaskRow
from fieldround.visits.models import VisitRow

Columns = Mapping[str, SQLColumnExpression[Any]]


def select_related(
    column: InstrumentedAttribute[Any], foreign_key: InstrumentedAttribute[Any]
) -> ColumnElement[Any]:
    """Select `column` of the row that `foreign_key` refers to."""
    return select(column).where(column.class_.id == foreign_key).scalar_subquery()


def select_on_first_line(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """Write an order's amount once, so that its column sums to the report's figure."""
    return case((OrderLineRow.position == 0, column))


ATTENDANCE_COLUMNS: Columns = {
    "Date": AttendanceRow.date,
    "Rep": select_related(MemberRow.name, AttendanceRow.member_id),
    "Check-in": AttendanceRow.check_in_at,
    "Check-out": AttendanceRow.check_out_at,
    "Hours": AttendanceRow.hours_worked,
    "Status": AttendanceRow.status,
    "Mock location": AttendanceRow.check_in_mocked,
    "Correction note": AttendanceRow.correction_note,
}

VISIT_COLUMNS: Columns = {
    "Date": VisitRow.planned_date,
    "Rep": select_related(MemberRow.name, VisitRow.member_id),
    "Client": select_related(ClientRow.name, VisitRow.client_id),
    "Planned": ~VisitRow.is_unplanned,
    "Status": VisitRow.status,
    "Start": VisitRow.start_at,
    "End": VisitRow.end_at,
    "Outcome": VisitRow.outcome,
    "Has order": HAS_ORDER,
    "Off-site": VisitRow.is_off_site,
    "Mock location": VisitRow.start_mocked,
    "Notes": VisitRow.notes,
}

ORDER_LINE_COLUMNS: Columns = {
    "Date": OrderRow.date,
    "Order": OrderRow.number,
    "Rep": select_related(MemberRow.name, OrderRow.member_id),
    "Client": OrderRow.client_name,
    "Status": OrderRow.status,
    "Channel": OrderRow.channel,
    "Distributor": OrderRow.distributor_name,
    "SKU": select_related(ProductRow.sku, OrderLineRow.product_id),
    "Product": OrderLineRow.name,
    "Quantity": OrderLineRow.qty,
    "Unit price": OrderLineRow.unit_price,
    "Discount %": OrderLineRow.discount_pct,
    "Tax %": OrderLineRow.tax_pct,
    "Line total": OrderLineRow.line_total,
    "Order tax": select_on_first_line(OrderRow.tax),
    "Order total": select_on_first_line(OrderRow.total),
}

EXPENSE_COLUMNS: Columns = {
    "Date": ExpenseRow.date,
    "Rep": select_related(MemberRow.name, ExpenseRow.member_id),
    "Category": ExpenseRow.category,
    "Amount": ExpenseRow.amount,
    "Status": ExpenseRow.status,
    "Travel mode": ExpenseRow.mode,
    "Distance (km)": ExpenseRow.distance_km,
    "Note": ExpenseRow.note,
}

PAYMENT_COLUMNS: Columns = {
    "Date": PaymentRow.date,
    "Rep": select_related(MemberRow.name, PaymentRow.member_id),
    "Client": PaymentRow.client_name,
    "Amount": PaymentRow.amount,
    "Method": PaymentRow.method,
    "Reference": PaymentRow.reference,
    "Received at": PaymentRow.entered_at,
}

TASK_COLUMNS: Columns = {
    "Due": TaskRow.due,
    "Rep": select_related(MemberRow.name, TaskRow.assignee_id),
    "Title": TaskRow.title,
    "Assigned by": select_related(MemberRow.name, TaskRow.assigner_id),
    "Priority": TaskRow.priority,
    "Status": TaskRow.status,
    "Done at": TaskRow.closed_at,
}


def build_summary_cells(period: str, figures: ReportFigures) -> dict[str, Cell]:
    return {
        "Period": period,
        "From": figures.from_date,
        "To": figures.to_date,
        "Visits planned": figures.visits_planned,
        "Visits done": figures.visits_completed,
        "Visits done %": figures.completion_pct,
        "Unplanned visits done": figures.visits_unplanned,
        "Visits with an order": figures.visits_with_order,
        "Strike rate %": figures.strike_rate_pct,
        "Orders": figures.order_count,
        "Order value": figures.order_value,
        "Average order": figures.average_order,
        "Primary sales": figures.primary_value,
        "Secondary sales": figures.secondary_value,
        "Direct sales": figures.direct_value,
        "Collections": figures.payment_total,
        "Products audited": figures.products_audited,
        "Products in stock": figures.products_in_stock,
        "Shelf availability %": figures.availability_pct,
        "Hours worked": figures.hours_worked,
        **{f"{item.category.title()} expenses": item.amount for item in figures.expenses},
        "Total expenses": figures.expense_total,
        "Tasks due": figures.tasks_due,
        "Tasks done": figures.tasks_done,
        "Tasks done %": figures.task_completion_pct,
    }
