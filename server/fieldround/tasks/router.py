from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.sync.record_set import RecordSet
from fieldround.tasks import service
from fieldround.tasks.comments import add_comment
from fieldround.tasks.filters import TaskFilter, select_tasks
from fieldround.tasks.models import TaskRow
from fieldround.tasks.schemas import Task, TaskCommentCreate, TaskCreate, TaskHandover, TaskUpdate
from fieldround.tasks.sync import TASKS

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.post("", status_code=201)
@run_in_transaction
def create_task(context: WriteContext, body: TaskCreate) -> Task:
    return TASKS.serialize_row(context, service.create_task(context, body))


@router.get("")
@run_in_transaction
def list_tasks(
    context: ReadContext, page: PageQuery, filters: Annotated[TaskFilter, Depends()]
) -> Page[Task]:
    """By due time: earliest first for active tasks, and latest first when any can be closed."""
    return TASKS.fetch_page(
        context,
        select_tasks(context, filters),
        page,
        (TaskRow.due, TaskRow.id),
        descending=filters.includes_closed_tasks,
    )


@router.post("/handover", status_code=204)
@run_in_transaction
def hand_over_tasks(context: WriteContext, body: TaskHandover) -> None:
    service.hand_over_tasks(context, body)


@router.get("/{id}")
@run_in_transaction
def get_task(context: ReadContext, id: UUID) -> Task:
    return TASKS.serialize_row(context, get_record(context, TaskRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_task(context: WriteContext, id: UUID, body: TaskUpdate) -> Task:
    return TASKS.serialize_row(context, service.update_task(context, id, body))


@router.post("/{id}/comments")
@run_in_transaction
def create_task_comment(context: WriteContext, id: UUID, body: TaskCommentCreate) -> RecordSet:
    """A former assignee's comment is stored too, but the response then holds no task."""
    if reassigned_task := service.find_reassigned_task(context, id):
        add_comment(context, reassigned_task, body)
        return RecordSet()
    task = get_record(context, TaskRow, id)
    add_comment(context, task, body)
    return RecordSet(tasks=TASKS.serialize_rows(context, [task]))
