"""The notifications that the most recent demo records would have caused."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from dev.roster import REPS
from dev.seed.company import DemoCompany
from fieldround.notifications.models import NotificationKind, NotificationRow
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.tasks.models import ACTIVE_STATUSES, TaskCommentRow, TaskRow

UNREAD_AGE = timedelta(hours=24)


def add_notification(
    demo: DemoCompany, recipient_id: UUID, kind: NotificationKind, at: datetime, **values: Any
) -> None:
    demo.session.add(
        NotificationRow(
            company_id=demo.company.id,
            member_id=recipient_id,
            kind=kind,
            entered_at=at,
            received_at=at,
            is_read=demo.now - at > UNREAD_AGE,
            **values,
        )
    )


def seed_task_notifications(demo: DemoCompany) -> None:
    statement = select(TaskRow).where(
        TaskRow.company_id == demo.company.id, TaskRow.status.in_(ACTIVE_STATUSES)
    )
    for task in demo.session.scalars(statement).all():
        values = {"record_id": task.id, "subject": task.title}
        kind = NotificationKind.TASK_ASSIGNED
        add_notification(
            demo, task.assignee_id, kind, task.entered_at, actor_id=task.assigner_id, **values
        )
        comments = demo.session.scalars(select(TaskCommentRow).filter_by(task_id=task.id)).all()
        for comment in comments:
            add_notification(
                demo,
                task.assigner_id if comment.member_id == task.assignee_id else task.assignee_id,
                NotificationKind.TASK_COMMENTED,
                comment.entered_at,
                actor_id=comment.member_id,
                detail=comment.text,
                **values,
            )


def seed_order_notifications(demo: DemoCompany) -> None:
    for rep in REPS:
        member, manager = demo.get_member(rep), demo.get_manager(rep)
        for status, kind, actor, recipient in (
            (OrderStatus.SUBMITTED, NotificationKind.ORDER_SUBMITTED, member, manager),
            (OrderStatus.CONFIRMED, NotificationKind.ORDER_CONFIRMED, manager, member),
        ):
            statement = select(OrderRow).filter_by(member_id=member.id, status=status)
            if order := demo.session.scalar(statement.order_by(OrderRow.date.desc()).limit(1)):
                add_notification(
                    demo,
                    recipient.id,
                    kind,
                    min(order.decided_at or order.entered_at, demo.now),
                    actor_id=actor.id,
                    record_id=order.id,
                    subject=order.client_name,
                    amount=order.total,
                )


def seed_notifications(demo: DemoCompany) -> None:
    seed_task_notifications(demo)
    seed_order_notifications(demo)
    for rep in REPS:
        add_notification(
            demo,
            demo.get_member(rep).id,
            NotificationKind.PLAN_CHANGED,
            demo.now - timedelta(minutes=35),
            actor_id=demo.get_manager(rep).id,
            date=demo.today,
        )
