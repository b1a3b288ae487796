"""Writes a plan with bulk statements. Requires the company's lock since before the planning."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from operator import attrgetter, itemgetter
from uuid import UUID, uuid4

from pymysql.constants import ER
from sqlalchemy import JSON, Executable, Update, func, insert, literal, select, update
from sqlalchemy.exc import IntegrityError

from fieldround.core.conflicts import FieldChange
from fieldround.core.context import Context
from fieldround.core.error_handlers import get_error_number
from fieldround.core.errors import ConflictError
from fieldround.core.json_rows import pack_json_rows, unpack_json_rows
from fieldround.core.models import Base, TombstoneRow
from fieldround.core.records import add_record
from fieldround.core.revisions import track_bulk_write
from fieldround.imports.columns import ImportKind, Values
from fieldround.imports.planning import ImportPlan, RecordUpdate

BATCH_SIZE = 2000


def execute_in_batches(
    context: Context, statement: Executable, rows: Sequence[Sequence[object]]
) -> None:
    connection = context.session.connection()
    for start in range(0, len(rows), BATCH_SIZE):
        connection.execute(statement, pack_json_rows(rows[start : start + BATCH_SIZE]))


def generate_ids(count: int) -> Iterator[UUID]:
    """Ascending ids fill a table's indexes in order."""
    return iter(sorted((uuid4() for _ in range(count)), key=attrgetter("int")))


def insert_rows(
    context: Context,
    model: type[Base],
    attributes: Sequence[str],
    rows: Sequence[Sequence[object]],
    **shared_values: object,
) -> None:
    """Each row holds the values of `attributes`. All rows get `shared_values`."""
    columns = model.__table__.c
    values = unpack_json_rows(model, attributes) | {
        name: literal(value, columns[name].type) for name, value in shared_values.items()
    }
    statement = insert(model).from_select(list(values), select(*values.values()))
    execute_in_batches(context, statement, rows)


def insert_records(
    context: Context, kind: ImportKind, inserts: Sequence[Values], revision: int
) -> None:
    ids = generate_ids(len(inserts))
    get_attributes = itemgetter(*kind.defaults)
    insert_rows(
        context,
        kind.model,
        ("id", *kind.defaults),
        [(values.get("id") or next(ids), *get_attributes(values)) for values in inserts],
        company_id=context.company.id,
        revision=revision,
        entered_at=context.entered_at,
        received_at=context.received_at,
    )


def build_update(
    context: Context, kind: ImportKind, attributes: Sequence[str], revision: int
) -> Update:
    """Build the statement for rows that hold an id, then the new values of `attributes`."""
    values = unpack_json_rows(kind.model, ("id", *attributes))
    # Lets the import win against an older edit that is still in a phone's outbox.
    field_change = FieldChange(changed_at=context.entered_at, revision=revision, by_manager=True)
    field_changes = func.json_merge_patch(
        func.coalesce(kind.model.field_changes, func.json_object()),
        literal(dict.fromkeys(attributes, field_change.model_dump(mode="json")), JSON),
    )
    statement = update(kind.model).where(kind.model.id == values.pop("id"))
    return statement.values(**values, revision=revision, field_changes=field_changes)


def update_records(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    rows_by_attributes = defaultdict(list)
    for stored_values, changes in updates:
        rows_by_attributes[tuple(changes)].append((stored_values["id"], *changes.values()))
    for attributes, rows in rows_by_attributes.items():
        execute_in_batches(context, build_update(context, kind, attributes, revision), rows)


def insert_tombstones(
    context: Context, kind: ImportKind, updates: Sequence[RecordUpdate], revision: int
) -> None:
    """A change of territory removes a client from the phones of the previous one."""
    record_ids = [
        stored_values["id"]
        for stored_values, changes in updates
        if not changes.keys().isdisjoint(kind.model.scope_attributes)
    ]
    insert_rows(
        context,
        TombstoneRow,
        ("id", "record_id"),
        list(zip(generate_ids(len(record_ids)), record_ids, strict=True)),
        company_id=context.company.id,
        entity=kind.model.get_entity_name(),
        revision=revision,
    )


def write_plan(context: Context, kind: ImportKind, plan: ImportPlan) -> None:
    if not plan.inserts and not plan.updates:
        return
    for resolver in plan.resolvers_by_attribute.values():
        for record in resolver.new_records_by_name.values():
            add_record(context, record)
    revision = track_bulk_write(context.session, context.company.id, kind.model)
    # The bulk statements refer to the records added above.
    context.session.flush()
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
