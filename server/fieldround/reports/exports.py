from collections.abc import Iterable, Sequence
from enum import StrEnum

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.csv_export import Cell
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.reports import export_columns
from fieldround.reports.filters import ReportScope
from fieldround.reports.records import RecordKind, select_records
from fieldround.reports.schemas import ReportFigures
from fieldround.reports.summary import build_summary

FETCH_SIZE = 2000

# The header and the rows.
Table = tuple[Sequence[str], Iterable[Sequence[Cell]]]


class ExportKind(StrEnum):
    SUMMARY = "summary"
    ATTENDANCE = "attendance"
    VISITS = "visits"
    ORDER_LINES = "order-lines"
    EXPENSES = "expenses"
    PAYMENTS = "payments"
    TASKS = "tasks"


RECORD_EXPORTS = {
    ExportKind.ATTENDANCE: (RecordKind.ATTENDANCE, export_columns.ATTENDANCE_COLUMNS),
    ExportKind.VISITS: (RecordKind.VISITS, export_columns.VISIT_COLUMNS),
    ExportKind.ORDER_LINES: (RecordKind.ORDERS, export_columns.ORDER_LINE_COLUMNS),
    ExportKind.EXPENSES: (RecordKind.EXPENSES, export_columns.EXPENSE_COLUMNS),
    ExportKind.PAYMENTS: (RecordKind.PAYMENTS, export_columns.PAYMENT_COLUMNS),
    ExportKind.TASKS: (RecordKind.TASKS, export_columns.TASK_COLUMNS),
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


def build_summary_table(context: Context, scope: ReportScope) -> Table:
    summary = build_summary(context.session, scope)
    rows = [build_summary_cells(summary.grouping.title(), group) for group in summary.groups]
    rows.append(build_summary_cells("Total", summary.totals))
    return list(rows[0]), [list(row.values()) for row in rows]


def build_table(context: Context, scope: ReportScope, kind: ExportKind) -> Table:
    """Records come from a server-side cursor, so memory use does not grow with their number."""
    if kind is ExportKind.SUMMARY:
        return build_summary_table(context, scope)
    record_kind, columns = RECORD_EXPORTS[kind]
    selection = select_records(context, scope, record_kind)
    statement = select(*columns.values()).select_from(selection.entity.model)
    statement = statement.where(*selection.conditions).order_by(*selection.sort_key)
    if kind is ExportKind.ORDER_LINES:
        statement = statement.join(OrderRow.lines).order_by(OrderLineRow.position)
    connection = context.session.connection()
    return list(columns), connection.execute(statement.execution_options(yield_per=FETCH_SIZE))
