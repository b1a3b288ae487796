from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import JSON, ColumnElement, ForeignKey, Index, String, or_
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core import limits
from fieldround.core.context import Context
from fieldround.core.models import Base, Record


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


class TaskPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


ACTIVE_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS)


class TaskCommentRow(Base):
    """Travels inside its task, so a change must stamp the task with `stamp_record`."""

    __tablename__ = "task_comments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(JSON, default=list)
    entered_at: Mapped[datetime]


class TaskRow(Record):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "company_id", "due"),
        Index(None, "company_id", "status", "due"),
        Index(None, "assignee_id", "status", "due"),
    )

    owner_attributes = ("assignee_id", "assigner_id")

    title: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    description: Mapped[str] = mapped_column(default="")
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    assigner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    due: Mapped[datetime]
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    # The entry time of `done` or `cancelled`. Null in an active status.
    closed_at: Mapped[datetime | None]
    # The members who had this task before a reassignment, and may have commented offline.
    former_assignee_ids: Mapped[list[str]] = mapped_column(JSON, default=list)

    @classmethod
    def build_scope_condition(cls, context: Context) -> ColumnElement[bool]:
        return or_(
            context.scope.build_condition(cls.assignee_id), cls.assigner_id == context.member.id
        )
