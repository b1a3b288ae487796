from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from fieldround.core.conflicts import apply_changes, is_acting_as_manager
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, ForbiddenError, InvalidInputError
from fieldround.core.records import add_record, find_record, get_company_record, get_record
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.service import notify_members
from fieldround.tasks.models import ACTIVE_STATUSES, TaskRow, TaskStatus
from fieldround.tasks.schemas import TaskCreate, TaskHandover, TaskUpdate


def notify_about_task(
    context: Context,
    recipient_ids: Iterable[UUID],
    kind: NotificationKind,
    row: TaskRow,
    detail: str | None = None,
) -> None:
    notify_members(context, recipient_ids, kind, record_id=row.id, subject=row.title, detail=detail)


def check_assignee(context: Context, assignee_id: UUID, field: str = "assigneeId") -> None:
    assignee = find_record(context, MemberRow, assignee_id)
    if assignee is None or not assignee.active:
        raise InvalidInputError.for_field(field, "Must be an active member of your team")


def create_task(context: Context, body: TaskCreate) -> TaskRow:
    context.require_manager()
    check_assignee(context, body.assignee_id)
    row = TaskRow(**body.model_dump(by_alias=False), assigner_id=context.member.id)
    add_record(context, row)
    notify_about_task(context, [row.assignee_id], NotificationKind.TASK_ASSIGNED, row)
    return row


def find_reassigned_task(context: Context, task_id: UUID) -> TaskRow | None:
    """Return the task if a reassignment took it out of the caller's scope. Do not serialize it."""
    if find_record(context, TaskRow, task_id) is not None:
        return None
    row = get_company_record(context, TaskRow, task_id)
    return row if str(context.member.id) in row.former_assignee_ids else None


def reassign_task(context: Context, row: TaskRow, assignee_id: UUID) -> None:
    previous_id = row.assignee_id
    if assignee_id == previous_id:
        return
    check_assignee(context, assignee_id)
    if apply_changes(context, row, {"assignee_id": assignee_id}):
        row.former_assignee_ids = sorted({*row.former_assignee_ids, str(previous_id)})
        notify_about_task(context, [assignee_id], NotificationKind.TASK_ASSIGNED, row)


def change_status(context: Context, row: TaskRow, status: TaskStatus) -> None:
    previous_status = row.status
    apply_changes(context, row, {"status": status})
    if row.status is previous_status:
        return
    row.closed_at = None if status in ACTIVE_STATUSES else context.entered_at
    if status is TaskStatus.DONE:
        notify_about_task(context, [row.assigner_id], NotificationKind.TASK_COMPLETED, row)
    if status is TaskStatus.CANCELLED:
        notify_about_task(context, [row.assignee_id], NotificationKind.TASK_CANCELLED, row)


def check_update_permission(context: Context, row: TaskRow, body: TaskUpdate) -> None:
    """An assignee, of any role, may only start, finish and reopen a task from someone else."""
    if row.assigner_id == context.member.id or is_acting_as_manager(context, row):
        return
    if body.model_fields_set - {"status"} or body.status is TaskStatus.CANCELLED:
        raise ForbiddenError(
            "task_edit_forbidden", "Only the assigner or a manager can edit or cancel a task."
        )


def update_task(context: Context, task_id: UUID, body: TaskUpdate) -> TaskRow:
    if find_reassigned_task(context, task_id):
        raise ConflictError("task_reassigned", f"The task {task_id} has another assignee now.")
    row = get_record(context, TaskRow, task_id)
    check_update_permission(context, row, body)
    changes = body.get_changes()
    status, assignee_id = changes.pop("status", None), changes.pop("assignee_id", None)
    apply_changes(context, row, changes)
    if status:
        change_status(context, row, status)
    if assignee_id:
        reassign_task(context, row, assignee_id)
    return row


def hand_over_tasks(context: Context, body: TaskHandover) -> None:
    """Reassign a member's active tasks. The new assignee gets one notification."""
    context.require_manager()
    source = get_record(context, MemberRow, body.from_member_id)
    check_assignee(context, body.to_member_id, "toMemberId")
    statement = select(TaskRow).where(
        TaskRow.assignee_id == source.id, TaskRow.status.in_(ACTIVE_STATUSES)
    )
    for row in context.session.scalars(statement).all():
        check_update_permission(context, row, TaskUpdate(assignee_id=body.to_member_id))
        reassign_task(context, row, body.to_member_id)
