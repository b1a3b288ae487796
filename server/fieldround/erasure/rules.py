"""What erasure does with each column that refers to a member. tests/erasure finds a missing one."""

from fieldround.attendance.models import AttendanceRow
from fieldround.audits.client_summary import refresh_audit_summary
from fieldround.audits.models import AuditRow
from fieldround.clients.models import ClientRow
from fieldround.core.revisions import stamp_record
from fieldround.deletion_requests.models import DeletionRequestRow, DeletionRequestStatus
from fieldround.erasure.rule import (
    Batch,
    Rule,
    delete_batch,
    delete_rows,
    move_rows,
    remove_from_list,
)
from fieldround.expenses.models import ExpenseRow
from fieldround.field_reports.models import FieldReportRow
from fieldround.notifications.models import NotificationRow
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.payments.models import PaymentRow
from fieldround.schedules.models import ScheduleRow
from fieldround.stock_counts.models import StockCountRow
from fieldround.targets.models import TargetRow
from fieldround.tasks.models import TaskCommentRow, TaskRow
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitRow, VisitStatus


def delete_visits(batch: Batch) -> None:
    clients = {visit.client for visit in batch.rows if visit.status is VisitStatus.COMPLETED}
    delete_batch(batch)
    for client in clients:
        refresh_last_visit(batch.session, client)


def delete_audits(batch: Batch) -> None:
    client_ids = {audit.client_id for audit in batch.rows}
    delete_batch(batch)
    for client_id in client_ids:
        refresh_audit_summary(batch.session, client_id)


def delete_comments(batch: Batch) -> None:
    for task_id in {comment.task_id for comment in batch.rows}:
        stamp_record(batch.session, batch.session.get_one(TaskRow, task_id))
    delete_batch(batch)


def anonymize_corrections(batch: Batch) -> None:
    member_id, former_member_id = str(batch.member_id), str(batch.former_member_id)
    for row in batch.rows:
        row.history = [
            {
                name: former_member_id if value == member_id else value
                for name, value in entry.items()
            }
            for entry in row.history
        ]


# In order. A record that links to a visit comes before the visits.
RULES: list[Rule] = [
    delete_rows(NotificationRow.actor_id),
    delete_rows(NotificationRow.member_id),
    delete_rows(OrderRow.member_id, OrderRow.status == OrderStatus.DRAFT),
    move_rows(OrderRow.member_id, note="", cancel_reason=None, visit_id=None),
    move_rows(OrderRow.decision_by),
    move_rows(PaymentRow.member_id, photo_url=None, void_reason=None, visit_id=None),
    move_rows(PaymentRow.voided_by),
    move_rows(StockCountRow.member_id, visit_id=None),
    Rule(AuditRow.member_id, delete_audits),
    Rule(VisitRow.member_id, delete_visits),
    remove_from_list(VisitRow.former_member_ids),
    delete_rows(ScheduleRow.member_id),
    delete_rows(AttendanceRow.member_id),
    Rule(AttendanceRow.history, anonymize_corrections),
    delete_rows(ExpenseRow.member_id),
    move_rows(ExpenseRow.decision_by),
    delete_rows(FieldReportRow.member_id),
    delete_rows(TargetRow.member_id),
    Rule(TaskCommentRow.member_id, delete_comments),
    delete_rows(TaskRow.assignee_id, TaskRow.assigner_id == TaskRow.assignee_id),
    move_rows(TaskRow.assignee_id),
    move_rows(TaskRow.assigner_id),
    remove_from_list(TaskRow.former_assignee_ids),
    move_rows(ClientRow.created_by),
    # Last, because `is_erasing` of the completed request ends with this move.
    delete_rows(
        DeletionRequestRow.member_id, DeletionRequestRow.status != DeletionRequestStatus.DONE
    ),
    move_rows(DeletionRequestRow.member_id),
]
