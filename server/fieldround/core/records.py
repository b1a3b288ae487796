"""Scoped reads and creation of records."""

from collections.abc import Collection
from datetime import date
from typing import TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select
from sqlalchemy.orm import InstrumentedAttribute

from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from fieldround.core.limits import MAX_DATE_RANGE_DAYS
from fieldround.core.models import OwnedRecord, Record

RecordT = TypeVar("RecordT", bound=Record)
OwnedRecordT = TypeVar("OwnedRecordT", bound=OwnedRecord)


def select_in_scope(context: Context, model: type[RecordT]) -> Select[RecordT]:
    """Start every query for a caller here."""
    return select(model).where(
        model.company_id == context.company.id, model.build_scope_condition(context)
    )


def find_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT | None:
    return context.session.scalar(select_in_scope(context, model).where(model.id == record_id))


def get_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    row = find_record(context, model, record_id)
    if row is None:
        raise NotFoundError(f"No record with id {record_id} in {model.get_entity_name()}.")
    return row


def get_records(
    context: Context, model: type[RecordT], record_ids: Collection[UUID]
) -> list[RecordT]:
    """One of `record_ids` that is out of the caller's scope makes the whole request a 404."""
    statement = select_in_scope(context, model).where(model.id.in_(record_ids))
    rows = list(context.session.scalars(statement))
    if missing_ids := set(record_ids) - {row.id for row in rows}:
        raise NotFoundError(f"No record with id {min(missing_ids)} in {model.get_entity_name()}.")
    return rows


def get_own_record(context: Context, model: type[OwnedRecordT], record_id: UUID) -> OwnedRecordT:
    row = get_record(context, model, record_id)
    if row.member_id != context.member.id:
        raise ForbiddenError("forbidden", f"Only its owner may change the record {record_id}.")
    return row


def get_company_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    """Resolve a reference that may point outside the caller's scope. Do not return the row."""
    row = context.session.get(model, record_id)
    if row is None or row.company_id != context.company.id:
        raise NotFoundError(f"No record with id {record_id} in {model.get_entity_name()}.")
    return row


def add_record(context: Context, row: RecordT) -> RecordT:
    """Insert `row` into the caller's company. A create never updates: a used id is a 409."""
    model = type(row)
    if context.session.scalar(select(model.id).where(model.id == row.id)) is not None:
        raise ConflictError("already_exists", f"The id {row.id} is in use.")
    row.company_id = context.company.id
    row.entered_at = context.entered_at
    row.received_at = context.received_at
    context.session.add(row)
    context.session.flush()
    return row


def check_unique_value(
    context: Context,
    row: Record,
    column: InstrumentedAttribute[str] | InstrumentedAttribute[str | None],
    value: str | None,
    error_code: str,
) -> None:
    """Raise a 409 if another record of the company has `value`. Requires the company's lock."""
    if value is None:
        return
    model = type(row)
    duplicates = select(model.id).where(
        model.company_id == context.company.id, column == value, model.id != row.id
    )
    if context.session.scalar(duplicates) is not None:
        field = to_camel(column.key)
        raise ConflictError(error_code, f"{field}: {value!r} is in use.", {field: "Already in use"})


def contains_text(column: SQLColumnExpression[str | None], text: str) -> ColumnElement[bool]:
    """Match without regard to case or accents. `%` and `_` in `text` match only themselves."""
    return column.contains(text, autoescape=True)


def check_date_range(from_date: date, to_date: date) -> None:
    """Validate the inclusive query parameters `from` and `to`."""
    if to_date < from_date:
        raise InvalidInputError.for_field("to", "Must not be before `from`")
    if (to_date - from_date).days >= MAX_DATE_RANGE_DAYS:
        raise InvalidInputError.for_field("to", f"The limit is {MAX_DATE_RANGE_DAYS} days")


def build_date_conditions(
    column: SQLColumnExpression[date], from_date: date | None, to_date: date | None
) -> list[ColumnElement[bool]]:
    """Validate and apply the optional, inclusive query parameters `from` and `to`."""
    if from_date and to_date:
        check_date_range(from_date, to_date)
    lower_bound = [column >= from_date] if from_date else []
    upper_bound = [column <= to_date] if to_date else []
    return lower_bound + upper_bound
