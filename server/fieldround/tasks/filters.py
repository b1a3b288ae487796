from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.records import get_record, select_in_scope
from fieldround.members.models import MemberRow
from fieldround.tasks.models import ACTIVE_STATUSES, TaskRow, TaskStatus


@dataclass(frozen=True)
class TaskFilter:
    """The query parameters of the task list. `status` can be repeated."""

    statuses: Annotated[list[TaskStatus] | None, Query(alias="status")] = None
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None
    is_overdue: Annotated[bool, Query(alias="overdue")] = False

    @property
    def includes_closed_tasks(self) -> bool:
        return not self.is_overdue and not set(self.statuses or TaskStatus) <= set(ACTIVE_STATUSES)


def select_tasks(context: Context, filters: TaskFilter) -> Select[TaskRow]:
    statement = select_in_scope(context, TaskRow)
    if not filters.includes_closed_tasks:
        # MySQL would choose it for its order, and read every closed task first.
        statement = statement.with_hint(TaskRow, "IGNORE INDEX (ix_tasks_company_id_due)")
    if filters.statuses:
        statement = statement.where(TaskRow.status.in_(filters.statuses))
    if filters.assignee_id:
        assignee = get_record(context, MemberRow, filters.assignee_id)
        statement = statement.filter_by(assignee_id=assignee.id)
    if filters.is_overdue:
        statement = statement.where(
            TaskRow.status.in_(ACTIVE_STATUSES), TaskRow.due < context.received_at
        )
    return statement
