import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldround.core.context import Context
from fieldround.core.models import OwnedRecord
from fieldround.members.models import MemberRow


class NotificationKind(StrEnum):
    TASK_ASSIGNED = "task_assigned"
    TASK_COMMENTED = "task_commented"
    TASK_COMPLETED = "task_completed"
    TASK_CANCELLED = "task_cancelled"
    PLAN_CHANGED = "plan_changed"
    ORDER_SUBMITTED = "order_submitted"
    ORDER_CONFIRMED = "order_confirmed"
    ORDER_CANCELLED = "order_cancelled"
    PAYMENT_VOIDED = "payment_voided"
    EXPENSE_SUBMITTED = "expense_submitted"
    EXPENSE_APPROVED = "expense_approved"
    EXPENSE_REJECTED = "expense_rejected"
    CLIENT_SUBMITTED = "client_submitted"
    ATTENDANCE_CORRECTED = "attendance_corrected"
    DELETION_REQUESTED = "deletion_requested"
    DELETION_REFUSED = "deletion_refused"


class NotificationRow(OwnedRecord):
    """Holds the facts only. The phone words them in its user's locale.

    `member_id` is the recipient. Of several merged events, only what they share is kept.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "received_at"),
        Index(None, "member_id", "revision"),
        Index(None, "received_at"),
    )

    kind: Mapped[NotificationKind]
    event_count: Mapped[int] = mapped_column(default=1)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    record_id: Mapped[UUID | None]
    # Names the record, such as a task's title or an order's client.
    subject: Mapped[str | None]
    # What the actor wrote, such as a comment or a reason.
    detail: Mapped[str | None]
    date: Mapped[datetime.date | None]
    amount: Mapped[Decimal | None]
    is_read: Mapped[bool] = mapped_column(default=False)

    actor: Mapped[MemberRow | None] = relationship(foreign_keys=[actor_id], lazy="selectin")

    @property
    def actor_name(self) -> str | None:
        return self.actor.name if self.actor else None

    @classmethod
    def build_scope_condition(cls, context: Context) -> ColumnElement[bool]:
        """An inbox is private, also from managers."""
        return cls.member_id == context.member.id
