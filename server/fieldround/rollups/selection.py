from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement


@dataclass(frozen=True)
class Selection:
    """Each of `member_ids` on each of `dates`, in one company. None stands for all."""

    company_id: UUID
    member_ids: Collection[UUID] | None = None
    dates: Collection[date] | None = None

    def build_conditions(
        self, model: Any, member_attribute: str = "member_id", date_attribute: str | None = "date"
    ) -> list[ColumnElement[bool]]:
        conditions = [model.company_id == self.company_id]
        if self.member_ids is not None:
            conditions.append(getattr(model, member_attribute).in_(self.member_ids))
        if self.dates is not None and date_attribute:
            conditions.append(getattr(model, date_attribute).in_(self.dates))
        return conditions
