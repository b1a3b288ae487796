"""How a column that refers to a member declares what erasure does with its rows."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Text, and_, cast
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldround.core.models import Record
from fieldround.erasure.models import ErasureJobRow


@dataclass(frozen=True)
class Batch:
    """Rows that refer to the erased member, loaded under the company's lock."""

    session: Session
    rows: Sequence[Any]
    member_id: UUID
    former_member_id: UUID


@dataclass(frozen=True)
class Rule:
    # A member id, or JSON that holds member ids. Its table has the primary key `id`.
    column: InstrumentedAttribute[Any]
    # Removes the reference with ORM writes, so that revisions and rollups follow.
    apply: Callable[[Batch], None]
    # Limits the rule to some of the rows. A later rule for `column` takes the rest.
    conditions: Sequence[ColumnElement[bool]] = ()

    @property
    def model(self) -> Any:
        return self.column.class_

    def build_condition(self, job: ErasureJobRow) -> ColumnElement[bool]:
        if isinstance(self.column.type, JSON):
            reference = cast(self.column, Text).contains(str(job.member_id))
        else:
            reference = self.column == job.member_id
        company = (
            [self.model.company_id == job.company_id] if issubclass(self.model, Record) else []
        )
        return and_(reference, *company, *self.conditions)


def delete_batch(batch: Batch) -> None:
    for row in batch.rows:
        batch.session.delete(row)


def delete_rows(column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]) -> Rule:
    return Rule(column, delete_batch, conditions)


def move_rows(column: InstrumentedAttribute[Any], **cleared_values: object) -> Rule:
    """Point `column` at the Former member, and assign `cleared_values` by attribute name."""

    def move_batch(batch: Batch) -> None:
        for row in batch.rows:
            for name, value in {column.key: batch.former_member_id, **cleared_values}.items():
                setattr(row, name, value)

    return Rule(column, move_batch)


def remove_from_list(column: InstrumentedAttribute[list[str]]) -> Rule:
    """Remove the member's id from a JSON array of ids."""

    def filter_batch(batch: Batch) -> None:
        for row in batch.rows:
            member_ids = getattr(row, column.key)
            setattr(row, column.key, [id for id in member_ids if id != str(batch.member_id)])

    return Rule(column, filter_batch)
