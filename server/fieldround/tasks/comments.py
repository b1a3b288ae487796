from uuid import UUID

from sqlalchemy import func, select

from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.revisions import stamp_record
from fieldround.core.scope import load_access_scope
from fieldround.media.service import attach_photos
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind
from fieldround.tasks.models import TaskCommentRow, TaskRow
from fieldround.tasks.schemas import MAX_COMMENTS_PER_TASK, TaskCommentCreate
from fieldround.tasks.service import notify_about_task


def check_comment(context: Context, task: TaskRow, body: TaskCommentCreate) -> None:
    if not body.text and not body.photo_urls:
        raise InvalidInputError.for_field("text", "A comment needs text or a photo")
    if context.session.get(TaskCommentRow, body.id) is not None:
        raise ConflictError("already_exists", f"The id {body.id} is in use.")
    statement = select(func.count()).where(TaskCommentRow.task_id == task.id)
    if context.session.scalars(statement).one() >= MAX_COMMENTS_PER_TASK:
        message = f"The limit is {MAX_COMMENTS_PER_TASK} comments on a task"
        raise InvalidInputError.for_field("text", message, "too_many_comments")


def list_participant_ids(context: Context, task: TaskRow) -> list[UUID]:
    """Return the assignee, the assigner, and the comment authors who can still read the task."""
    author_ids = select(TaskCommentRow.member_id).filter_by(task_id=task.id)
    authors = context.session.scalars(select(MemberRow).where(MemberRow.id.in_(author_ids))).all()
    reader_ids = [
        author.id
        for author in authors
        if load_access_scope(context.session, author).has_member(task.assignee_id)
    ]
    return [task.assignee_id, task.assigner_id, *reader_ids]


def add_comment(context: Context, task: TaskRow, body: TaskCommentCreate) -> None:
    """Accepted in every status, because a comment written offline can arrive at any time."""
    check_comment(context, task, body)
    attach_photos(context, task, body.photo_urls)
    recipient_ids = list_participant_ids(context, task)
    context.session.add(
        TaskCommentRow(
            id=body.id,
            task_id=task.id,
            member_id=context.member.id,
            text=body.text,
            photo_urls=body.photo_urls,
            entered_at=context.entered_at,
        )
    )
    stamp_record(context.session, task)
    kind = NotificationKind.TASK_COMMENTED
    notify_about_task(context, recipient_ids, kind, task, detail=body.text or None)
