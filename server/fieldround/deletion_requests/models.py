from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, true
from sqlalchemy.orm import Mapped

from fieldround.core.context import Context
from fieldround.core.models import OwnedRecord
from fieldround.members.models import Role, get_former_member_id


class DeletionRequestStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    REFUSED = "refused"


class DeletionRequestRow(OwnedRecord):
    """A completed request moves to the Former member without its reason, as proof of erasure."""

    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "company_id", "entered_at"),)

    status: Mapped[DeletionRequestStatus]
    reason: Mapped[str]
    refusal_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]

    @property
    def created_at(self) -> datetime:
        return self.entered_at

    @property
    def is_erasing(self) -> bool:
        is_done = self.status is DeletionRequestStatus.DONE
        return is_done and self.member_id != get_former_member_id(self.company_id)

    @classmethod
    def build_scope_condition(cls, context: Context) -> ColumnElement[bool]:
        """A request is between its member and the admins. Managers cannot read it."""
        return true() if context.member.role is Role.ADMIN else cls.member_id == context.member.id
