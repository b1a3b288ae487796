"""The base classes of `rollups.sources`."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Session

from fieldround.core.models import Record
from fieldround.rollups.selection import Selection

MemberDay = tuple[UUID, date]
# By column name.
Figures = dict[str, int | Decimal]


class Source(ABC):
    """Computes `column_names` from the rows of `model`."""

    model: type[Record]
    column_names: tuple[str, ...]
    member_attribute = "member_id"
    date_attribute = "date"

    @abstractmethod
    def compute_figures(self, session: Session, selection: Selection) -> dict[MemberDay, Figures]:
        """A member and date without rows can be absent from the result."""


@dataclass(eq=False)
class AggregateSource(Source):
    """A source whose columns are SQL aggregates over the rows that match `condition`."""

    model: type[Record]
    condition: ColumnElement[bool]
    aggregates: Mapping[str, ColumnElement[Any]]
    date_attribute: str = "date"

    def __post_init__(self) -> None:
        self.column_names = tuple(self.aggregates)

    def compute_figures(self, session: Session, selection: Selection) -> dict[MemberDay, Figures]:
        key = [getattr(self.model, name) for name in (self.member_attribute, self.date_attribute)]
        conditions = selection.build_conditions(self.model, date_attribute=self.date_attribute)
        statement = select(*key, *self.aggregates.values()).where(self.condition, *conditions)
        return {
            (member_id, day): dict(zip(self.column_names, values, strict=True))
            for member_id, day, *values in session.execute(statement.group_by(*key))
        }


def count_where(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count(case((condition, 1)))


def sum_where(
    condition: ColumnElement[bool], column: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    return func.sum(case((condition, column), else_=0))
