from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, synonym

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Record

INVITE_CODE_LENGTH = 8


class CompanyRow(Record):
    __tablename__ = "companies"

    company_id: Mapped[UUID] = synonym("id")
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    currency: Mapped[str] = mapped_column(String(3))
    timezone: Mapped[str] = mapped_column(String(64))
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
