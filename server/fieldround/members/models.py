from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, ForeignKey, Index, String, and_
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core import limits
from fieldround.core.models import Record

if TYPE_CHECKING:
    from fieldround.core.context import Context

FORMER_MEMBER_NAME = "Former member"


def get_former_member_id(company_id: UUID) -> UUID:
    """Derived from `company_id`, so that the primary key allows one Former member per company."""
    return uuid5(company_id, "former-member")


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
    # True for the company's Former member, and for a member whose erasure job is running.
    is_former: Mapped[bool] = mapped_column(default=False)

    @property
    def joined_at(self) -> datetime:
        return self.entered_at

    @classmethod
    def build_scope_condition(cls, context: "Context") -> ColumnElement[bool]:
        return and_(super().build_scope_condition(context), ~cls.is_former)
