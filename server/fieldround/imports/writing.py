"""Writes a plan with bulk statements. Requires the company's lock since before the planning."""

from collections import defaultdict
from collections.abc import Hashable, Iterator, Sequence
from typing import Any, TypeVar, cast
from uuid import uuid4

from pymysql.constants import ER
from sqlalchemy import JSON, ColumnElement, Table, func, literal, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import IntegrityError

from fieldround.core.conflicts import FieldChange
from fieldround.core.context import Context
from fieldround.core.error_handlers import get_error_number
from fieldround.core.errors import ConflictError
from fieldround.core.models import TombstoneRow
from fieldround.core.records import add_record
from fieldround.core.revisions import track_bulk_write
from fieldround.imports.columns import ImportKind, Values
from fieldround.imports.planning import ImportPlan, RecordUpdate

ItemT = TypeVar("ItemT")

BATCH_SIZE = 2000
# For fewer records, a separate UPDATE costs more than their rows in the upsert.
MIN_IDENTICAL_UPDATE_COUNT = 20
UUID_BYTE_COUNT = 16


def split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]


def get_table(kind: ImportKind) -> Table:
    return cast(Table, kind.model.__table__)


def build_record_values(context: Context, revision: int) -> Values:
    return {
        "company_id": context.company.id,
        "revision": revision,
        "entered_at": context.entered_at,
        "received_at": context.received_at,
    }


def insert_records(
    context: Context, kind: ImportKind, inserts: Sequence[Values], revision: int
) -> None:
    record_values = build_record_values(context, revision)
    # Ascending ids fill the clustered index in order.
    ids = iter(sorted((uuid4() for _ in inserts), key=lambda record_id: record_id.int))
    for batch in split_into_batches(inserts):
        rows = [{"id": next(ids)} | values | record_values for values in batch]
        context.session.execute(insert(get_table(kind)), rows)


def serialize_field_change(context: Context, revision: int) -> Values:
    """Lets the import win against an older edit that is still in a phone's outbox."""
    field_change = FieldChange(changed_at=context.entered_at, revision=revision, by_manager=True)
    return field_change.model_dump(mode="json")


def merge_field_changes(table: Table, patch: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.json_merge_patch(func.coalesce(table.c.field_changes, func.json_object()), patch)


def write_identical_updates(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    """All `updates` have the same changes, so each batch sends them once, with a list of ids."""
    table, changes = get_table(kind), updates[0].changes
    field_changes = dict.fromkeys(changes, serialize_field_change(context, revision))
    statement = table.update().values(
        **changes,
        revision=revision,
        field_changes=merge_field_changes(table, literal(field_changes, JSON)),
    )
    for batch in split_into_batches([update.stored_values["id"] for update in updates]):
        context.session.execute(statement.where(table.c.id.in_(batch)))


def write_distinct_updates(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    """An upsert of existing ids is one statement per batch, where UPDATE is one per row."""
    table = get_table(kind)
    statement = insert(table)
    changed_attributes = sorted({name for update in updates for name in update.changes})
    statement = statement.on_duplicate_key_update(
        **{name: statement.inserted[name] for name in (*changed_attributes, "revision")},
        field_changes=merge_field_changes(table, statement.inserted.field_changes),
    )
    # MySQL requires the NOT NULL columns, although it only writes `changed_attributes`.
    attributes = [
        name
        for name in ("id", *kind.defaults)
        if name in changed_attributes or not table.c[name].nullable
    ]
    record_values = build_record_values(context, revision)
    field_change = serialize_field_change(context, revision)
    for batch in split_into_batches(updates):
        rows = [
            {name: stored_values[name] for name in attributes}
            | changes
            | record_values
            | {"field_changes": dict.fromkeys(changes, field_change)}
            for stored_values, changes in batch
        ]
        context.session.execute(statement, rows)


def update_records(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    updates_by_changes: dict[Hashable, list[RecordUpdate]] = defaultdict(list)
    for update in updates:
        updates_by_changes[tuple(update.changes.items())].append(update)
    distinct_updates = []
    for group in updates_by_changes.values():
        if len(group) >= MIN_IDENTICAL_UPDATE_COUNT:
            write_identical_updates(context, kind, group, revision)
        else:
            distinct_updates.extend(group)
    write_distinct_updates(context, kind, distinct_updates, revision)


def insert_tombstones(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    """A change of territory removes a client from the phones of the previous one."""
    record_ids = [
        stored_values["id"]
        for stored_values, changes in updates
        if not changes.keys().isdisjoint(kind.model.scope_attributes)
    ]
    table = get_table(kind)
    columns: dict[str, ColumnElement[Any]] = {
        "id": func.random_bytes(UUID_BYTE_COUNT),
        "company_id": table.c.company_id,
        "entity": literal(kind.model.get_entity_name()),
        "record_id": table.c.id,
        "revision": literal(revision),
    }
    for batch in split_into_batches(record_ids):
        rows = select(*columns.values()).where(table.c.id.in_(batch))
        context.session.execute(insert(TombstoneRow).from_select(list(columns), rows))


def write_plan(context: Context, kind: ImportKind, plan: ImportPlan) -> None:
    if not plan.inserts and not plan.updates:
        return
    for resolver in plan.resolvers_by_attribute.values():
        for record in resolver.new_records_by_name.values():
            add_record(context, record)
    revision = track_bulk_write(context.session, context.company.id, kind.model)
    try:
        # An updated record can refer to a new one.
        insert_records(context, kind, plan.inserts, revision)
        update_records(context, kind, plan.updates, revision)
    except IntegrityError as error:
        if get_error_number(error) != ER.DUP_ENTRY:
            raise
        # The collation equates some keys that `normalize_text` does not, for example all emoji.
        raise ConflictError(
            "import_key_conflict", f"Two values of `{kind.key_attribute}` are equal in MySQL."
        ) from error
    insert_tombstones(context, kind, plan.updates, revision)
