from uuid import UUID

from pydantic import Field

from fieldround.core.fields import Instant, Name, Note
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema
from fieldround.media.schemas import PhotoUrls
from fieldround.tasks.models import TaskPriority, TaskStatus

MAX_COMMENTS_PER_TASK = 200


class TaskComment(Schema):
    id: UUID
    by: UUID
    by_name: str
    text: str
    photo_urls: list[str]
    at: Instant


class Task(RecordSchema):
    """It holds its members' names, because a rep's phone has no record of a colleague."""

    company_id: UUID
    title: str
    description: str
    assignee_id: UUID
    assignee_name: str
    assigner_id: UUID
    assigner_name: str
    due: Instant
    priority: TaskPriority
    status: TaskStatus
    entered_at: Instant
    closed_at: Instant | None
    comments: list[TaskComment]


class TaskCreate(Schema):
    id: UUID
    title: Name
    description: Note = ""
    assignee_id: UUID
    due: Instant
    priority: TaskPriority = TaskPriority.NORMAL


class TaskUpdate(PatchSchema):
    title: Name = OMITTED
    description: Note = OMITTED
    assignee_id: UUID = OMITTED
    due: Instant = OMITTED
    priority: TaskPriority = OMITTED
    status: TaskStatus = OMITTED


class TaskHandover(Schema):
    from_member_id: UUID
    to_member_id: UUID


class TaskCommentCreate(Schema):
    id: UUID
    text: Note = ""
    photo_urls: PhotoUrls = Field(default_factory=list)
