"""What the records have in common that a member submits and a manager decides."""

from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.models import OwnedRecord

if TYPE_CHECKING:
    from fieldround.core.context import Context


class DecidableRecord(OwnedRecord):
    """A subclass declares a `status` column that has the value `draft`."""

    __abstract__ = True

    decision_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    decided_at: Mapped[datetime | None]

    @classmethod
    def build_scope_condition(cls, context: "Context") -> ColumnElement[bool]:
        """A draft is visible only to its owner."""
        return and_(
            super().build_scope_condition(context),
            or_(cls.__table__.c.status != "draft", cls.member_id == context.member.id),
        )

    def record_decision(self, context: "Context") -> None:
        self.decision_by, self.decided_at = context.member.id, context.entered_at
