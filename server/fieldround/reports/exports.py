from collections.abc import Iterator
from dataclasses import replace
from enum import StrEnum
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from fieldround.core.csv_export import CsvTable, Rows
from fieldround.core.database import open_transaction
from fieldround.core.pagination import count_rows
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.reports import export_columns
from fieldround.reports.filters import ReportScope
from fieldround.reports.periods import list_dates
from fieldround.reports.records import RecordKind, select_records
from fieldround.reports.summary import build_summary

# A larger export is read one date at a time.
MAX_SINGLE_BATCH_ROW_COUNT = 10_000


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


def build_summary_table(session: Session, scope: ReportScope) -> CsvTable:
    summary = build_summary(session, scope)
    rows = [
        export_columns.build_summary_cells(summary.grouping.title(), group)
        for group in summary.groups
    ]
    rows.append(export_columns.build_summary_cells("Total", summary.totals))
    return CsvTable(list(rows[0]), len(rows), [[list(row.values()) for row in rows]])


def select_export_rows(scope: ReportScope, kind: ExportKind) -> Select[*tuple[Any, ...]]:
    record_kind, columns = RECORD_EXPORTS[kind]
    selection = select_records(scope, record_kind)
    statement = select(*columns.values()).select_from(selection.entity.model)
    statement = statement.where(*selection.conditions).order_by(*selection.sort_key)
    if kind is ExportKind.ORDER_LINES:
        return statement.join(OrderRow.lines).order_by(OrderLineRow.position)
    return statement


def generate_batches(scopes: list[ReportScope], kind: ExportKind) -> Iterator[Rows]:
    for scope in scopes:
        with open_transaction() as session:
            rows = session.connection().execute(select_export_rows(scope, kind)).all()
        yield rows


def build_table(session: Session, scope: ReportScope, kind: ExportKind) -> CsvTable:
    if kind is ExportKind.SUMMARY:
        return build_summary_table(session, scope)
    row_count = count_rows(session, select_export_rows(scope, kind))
    scopes = [scope]
    if row_count > MAX_SINGLE_BATCH_ROW_COUNT:
        dates = list_dates(scope.from_date, scope.to_date)
        scopes = [replace(scope, from_date=day, to_date=day) for day in dates]
    _, columns = RECORD_EXPORTS[kind]
    return CsvTable(list(columns), row_count, generate_batches(scopes, kind))
