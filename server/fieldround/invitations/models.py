from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, String, false, true
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_EMAIL_LENGTH
from fieldround.core.models import Record
from fieldround.members.models import Role

if TYPE_CHECKING:
    from fieldround.core.context import Context


class InvitationRow(Record):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    role: Mapped[Role]
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    code_hash: Mapped[str] = mapped_column(String(64), unique=True)
    expires_at: Mapped[datetime]

    @classmethod
    def build_scope_condition(cls, context: "Context") -> ColumnElement[bool]:
        return true() if context.member.role is Role.ADMIN else false()
