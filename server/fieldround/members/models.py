from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core import limits
from fieldround.core.models import Record


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    REP = "rep"


class MemberRow(Record):
    __tablename__ = "members"
    __table_args__ = (Index(None, "company_id", "name"),)

    owner_attributes = ("id",)

    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), unique=True)
    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    email: Mapped[str | None] = mapped_column(String(limits.MAX_EMAIL_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(limits.MAX_PHONE_LENGTH))
    role: Mapped[Role]
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    active: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(String(limits.MAX_TOKEN_LENGTH))

    @property
    def joined_at(self) -> datetime:
        return self.entered_at
