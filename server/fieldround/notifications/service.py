import datetime
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.records import select_in_scope
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind, NotificationRow

MERGE_WINDOW = datetime.timedelta(minutes=10)
# Events that come in runs of requests, and carry no text that a merge would drop.
ROUTINE_KINDS = {
    NotificationKind.PLAN_CHANGED,
    NotificationKind.ORDER_SUBMITTED,
    NotificationKind.ORDER_CONFIRMED,
    NotificationKind.EXPENSE_SUBMITTED,
    NotificationKind.EXPENSE_APPROVED,
    NotificationKind.CLIENT_SUBMITTED,
}
MERGED_ATTRIBUTES = ("actor_id", "record_id", "subject", "detail", "date", "amount")


def find_mergeable_notification(context: Context, event: NotificationRow) -> NotificationRow | None:
    if event.kind not in ROUTINE_KINDS:
        return None
    statement = select(NotificationRow).filter_by(
        member_id=event.member_id, kind=event.kind, is_read=False
    )
    is_recent = NotificationRow.received_at > context.received_at - MERGE_WINDOW
    return context.session.scalar(statement.where(is_recent).limit(1))


def merge_event(row: NotificationRow, event: NotificationRow) -> None:
    row.event_count += 1
    for name in MERGED_ATTRIBUTES:
        if getattr(row, name) != getattr(event, name):
            setattr(row, name, None)


def store_event(context: Context, event: NotificationRow) -> None:
    transaction_rows: dict[tuple[UUID, NotificationKind], NotificationRow]
    transaction_rows = context.session.info.setdefault("notifications", {})
    key = (event.member_id, event.kind)
    if row := transaction_rows.get(key) or find_mergeable_notification(context, event):
        merge_event(row, event)
        transaction_rows[key] = row
    elif context.session.get_one(MemberRow, event.member_id).active:
        context.session.add(event)
        transaction_rows[key] = event


def notify_members(
    context: Context,
    recipient_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    record_id: UUID | None = None,
    subject: str | None = None,
    detail: str | None = None,
    date: datetime.date | None = None,
    amount: Decimal | None = None,
) -> None:
    """Report one event to each active recipient other than the caller.

    Call it once per record. A recipient's events of one kind merge into one notification within
    a transaction, and those of `ROUTINE_KINDS` also within `MERGE_WINDOW` while it is unread.
    """
    for recipient_id in set(recipient_ids) - {context.member.id}:
        event = NotificationRow(
            company_id=context.company.id,
            member_id=recipient_id,
            entered_at=context.entered_at,
            received_at=context.received_at,
            kind=kind,
            event_count=1,
            actor_id=context.member.id,
            record_id=record_id,
            subject=subject,
            detail=detail,
            date=date,
            amount=amount,
        )
        store_event(context, event)


def mark_as_read(context: Context, notification_ids: list[UUID]) -> list[NotificationRow]:
    """An id that is not in the caller's inbox is ignored, because it may have expired."""
    statement = select_in_scope(context, NotificationRow)
    rows = list(context.session.scalars(statement.where(NotificationRow.id.in_(notification_ids))))
    for row in rows:
        row.is_read = True
    return rows
