from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from fieldround.core.company_time import get_day_start
from fieldround.core.context import Context
from fieldround.members.models import MemberRow
from fieldround.sync.entity import SyncedEntity
from fieldround.tasks.models import TaskCommentRow, TaskRow
from fieldround.tasks.schemas import Task, TaskComment


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    recent_start = get_day_start(recent_date, context.company.timezone)
    return and_(
        TaskRow.assignee_id == context.member.id,
        or_(TaskRow.closed_at.is_(None), TaskRow.closed_at >= recent_start),
    )


def load_comments(context: Context, rows: Sequence[TaskRow]) -> dict[UUID, list[TaskComment]]:
    statement = (
        select(TaskCommentRow, MemberRow.name)
        .join(MemberRow)
        .where(TaskCommentRow.task_id.in_([row.id for row in rows]))
        .order_by(TaskCommentRow.entered_at, TaskCommentRow.id)
    )
    comments: dict[UUID, list[TaskComment]] = defaultdict(list)
    for comment, author_name in context.session.execute(statement):
        comments[comment.task_id].append(
            TaskComment(
                id=comment.id,
                by=comment.member_id,
                by_name=author_name,
                text=comment.text,
                photo_urls=comment.photo_urls,
                at=comment.entered_at,
            )
        )
    return comments


def serialize_tasks(context: Context, rows: Sequence[TaskRow]) -> list[Task]:
    member_ids = {id for row in rows for id in (row.assignee_id, row.assigner_id)}
    statement = select(MemberRow.id, MemberRow.name).where(MemberRow.id.in_(member_ids))
    names = {member.id: member.name for member in context.session.execute(statement)}
    comments = load_comments(context, rows)
    return [
        Task(
            id=row.id,
            revision=row.revision,
            company_id=row.company_id,
            title=row.title,
            description=row.description,
            assignee_id=row.assignee_id,
            assignee_name=names[row.assignee_id],
            assigner_id=row.assigner_id,
            assigner_name=names[row.assigner_id],
            due=row.due,
            priority=row.priority,
            status=row.status,
            entered_at=row.entered_at,
            closed_at=row.closed_at,
            comments=comments[row.id],
        )
        for row in rows
    ]


TASKS = SyncedEntity(TaskRow, serialize_tasks, build_sync_condition)
