"""Compares a parsed file with the company's records. It writes nothing."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import uuid4

from fieldround.core.context import Context
from fieldround.imports.columns import ID_COLUMN, ImportKind, Values
from fieldround.imports.errors import RefusedRowError
from fieldround.imports.matching import RecordMatcher
from fieldround.imports.parsing import ParsedFile
from fieldround.imports.references import ReferenceResolver
from fieldround.imports.schemas import ImportRefusal, RefusalCause
from fieldround.imports.self_references import SelfReference
from fieldround.imports.stored_records import load_records


class MatchedRow(NamedTuple):
    number: int
    values: Values
    # None for a new record.
    record: Values | None


class RecordUpdate(NamedTuple):
    stored_values: Values
    changes: Values


@dataclass
class ImportPlan:
    resolvers_by_attribute: dict[str, ReferenceResolver]
    self_references: list[SelfReference]
    refusals: list[ImportRefusal]
    inserts: list[Values] = field(default_factory=list)
    updates: list[RecordUpdate] = field(default_factory=list)
    unchanged_count: int = 0


def check_required_values(kind: ImportKind, values: Values) -> None:
    for column in kind.columns:
        if column.is_required and column.attribute not in values:
            raise RefusedRowError(RefusalCause.REQUIRED, column_label=column.label)


def plan_row(kind: ImportKind, plan: ImportPlan, row_values: Values, record: Values | None) -> None:
    values = {name: value for name, value in row_values.items() if name != ID_COLUMN.attribute}
    if record is None:
        check_required_values(kind, values)
    for reference in plan.self_references:
        reference.check_row(record, (record or kind.defaults) | values)
    for attribute, resolver in plan.resolvers_by_attribute.items():
        if name := values.get(attribute):
            values[attribute] = resolver.resolve_name(name, record[attribute] if record else None)
    for reference in plan.self_references:
        if record is None and reference.is_target(kind.defaults | values):
            values[ID_COLUMN.attribute] = uuid4()
        reference.register_row(record, (record or kind.defaults) | values)
    if record is None:
        plan.inserts.append(kind.defaults | values)
    elif changes := {name: value for name, value in values.items() if value != record[name]}:
        plan.updates.append(RecordUpdate(record, changes | kind.derive_changes(record, changes)))
    else:
        plan.unchanged_count += 1


def match_rows(matcher: RecordMatcher, file: ParsedFile, plan: ImportPlan) -> list[MatchedRow]:
    rows = []
    for number, values in sorted(file.rows, key=lambda row: matcher.get_priority(row.values)):
        try:
            rows.append(MatchedRow(number, values, matcher.match_row(number, values)))
        except RefusedRowError as error:
            plan.refusals.append(error.build_refusal(number))
    return rows


def plan_import(context: Context, kind: ImportKind, file: ParsedFile) -> ImportPlan:
    resolvers = {
        column.attribute: ReferenceResolver(context, column.label, column.reference)
        for column in kind.columns
        if column.reference
    }
    records = list(load_records(context, kind))
    self_references = [
        SelfReference(
            column.attribute, column.reference.is_target, resolvers[column.attribute], records
        )
        for column in kind.columns
        if column.reference and column.reference.is_target
    ]
    plan = ImportPlan(resolvers, self_references, list(file.refusals))
    rows = match_rows(RecordMatcher(kind, records, file.mapping), file, plan)
    rows.sort(
        key=lambda row: [
            reference.get_priority(row.record, row.values) for reference in self_references
        ]
    )
    for number, values, record in rows:
        try:
            plan_row(kind, plan, values, record)
        except RefusedRowError as error:
            plan.refusals.append(error.build_refusal(number))
    plan.refusals.sort(key=lambda refusal: refusal.row_number)
    return plan
