"""The records that a report counts. Its record lists and its exports both select them here."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, select

from fieldround.attendance.models import AttendanceRow
from fieldround.attendance.sync import ATTENDANCE
from fieldround.audits.models import AuditRow
from fieldround.audits.sync import AUDITS
from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.core.pagination import PageRequest, SortKey, fetch_page
from fieldround.expenses.models import ExpenseRow
from fieldround.expenses.sync import EXPENSES
from fieldround.orders.models import OrderChannel, OrderLineRow, OrderRow
from fieldround.orders.sync import ORDERS
from fieldround.payments.models import PaymentRow
from fieldround.payments.sync import PAYMENTS
from fieldround.reports.filters import ReportScope
from fieldround.reports.schemas import ReportRecordPage
from fieldround.rollups import sources
from fieldround.sync.entity import SyncedEntity
from fieldround.sync.record_set import RecordSet
from fieldround.tasks.models import TaskRow, TaskStatus
from fieldround.tasks.sync import TASKS
from fieldround.visits.models import VisitRow
from fieldround.visits.sync import VISITS


class RecordKind(StrEnum):
    VISITS = "visits"
    COMPLETED_VISITS = "completed-visits"
    ORDERS = "orders"
    PAYMENTS = "payments"
    AUDITS = "audits"
    ATTENDANCE = "attendance"
    EXPENSES = "expenses"
    TASKS = "tasks"


@dataclass(frozen=True)
class RecordSelection:
    entity: SyncedEntity[Any, Any]
    conditions: list[ColumnElement[bool]]
    # Chronological, and in the order of an index.
    sort_key: SortKey


def select_records(scope: ReportScope, kind: RecordKind) -> RecordSelection:
    match kind:
        case RecordKind.VISITS | RecordKind.COMPLETED_VISITS:
            is_counted = (
                sources.VISITS.condition if kind is RecordKind.VISITS else sources.IS_COMPLETED
            )
            return RecordSelection(
                VISITS,
                [is_counted, *scope.build_conditions(VisitRow, "planned_date")],
                (VisitRow.planned_date, VisitRow.sequence, VisitRow.id),
            )
        case RecordKind.ORDERS:
            return RecordSelection(
                ORDERS,
                [sources.ORDERS.condition, *scope.build_conditions(OrderRow)],
                (OrderRow.date, OrderRow.ordered_at, OrderRow.id),
            )
        case RecordKind.PAYMENTS:
            return RecordSelection(
                PAYMENTS,
                [sources.PAYMENTS.condition, *scope.build_conditions(PaymentRow)],
                (PaymentRow.date, PaymentRow.entered_at, PaymentRow.id),
            )
        case RecordKind.AUDITS:
            return RecordSelection(
                AUDITS,
                scope.build_conditions(AuditRow),
                (AuditRow.date, AuditRow.entered_at, AuditRow.id),
            )
        case RecordKind.ATTENDANCE:
            return RecordSelection(
                ATTENDANCE,
                scope.build_conditions(AttendanceRow),
                (AttendanceRow.date, AttendanceRow.check_in_at, AttendanceRow.id),
            )
        case RecordKind.EXPENSES:
            return RecordSelection(
                EXPENSES,
                [sources.EXPENSES.condition, *scope.build_conditions(ExpenseRow)],
                (ExpenseRow.date, ExpenseRow.entered_at, ExpenseRow.id),
            )
        case RecordKind.TASKS:
            timezone = scope.timezone
            conditions = [
                TaskRow.status != TaskStatus.CANCELLED,
                TaskRow.due >= get_day_start(scope.from_date, timezone),
                TaskRow.due < get_day_start(scope.to_date + timedelta(days=1), timezone),
                *scope.members.build_conditions(TaskRow, "assignee_id"),
            ]
            return RecordSelection(TASKS, conditions, (TaskRow.due, TaskRow.id))


@dataclass(frozen=True)
class OrderSubset:
    """Narrows the kind `orders` to a product, a client or a channel. Other kinds ignore it."""

    product_id: Annotated[UUID | None, Query(alias="productId")] = None
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    channel: OrderChannel | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = []
        if self.product_id:
            conditions.append(OrderRow.lines.any(OrderLineRow.product_id == self.product_id))
        if self.client_id:
            conditions.append(OrderRow.client_id == self.client_id)
        if self.channel:
            conditions.append(OrderRow.channel == self.channel)
        return conditions


def fetch_record_page(
    context: Context,
    scope: ReportScope,
    kind: RecordKind,
    order_subset: OrderSubset,
    page: PageRequest,
) -> ReportRecordPage:
    selection = select_records(scope, kind)
    model = selection.entity.model
    statement = select(model).where(*selection.conditions)
    if kind is RecordKind.ORDERS:
        statement = statement.where(*order_subset.build_conditions())
    rows, next_cursor = fetch_page(
        context.session, statement, page, selection.sort_key, descending=True
    )
    records = {model.get_entity_name(): selection.entity.serialize_rows(context, rows)}
    return ReportRecordPage(records=RecordSet.model_validate(records), next_cursor=next_cursor)
