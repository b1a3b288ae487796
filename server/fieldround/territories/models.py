from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Record


class TerritoryRow(Record):
    __tablename__ = "territories"

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
