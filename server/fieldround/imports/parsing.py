"""Turns a table's text into validated values. It needs no database and holds no lock."""

import re
from dataclasses import dataclass, field
from typing import NamedTuple

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from fieldround.core.errors import InvalidInputError
from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.imports.cells import check_cell
from fieldround.imports.columns import ID_COLUMN, ImportColumn, ImportKind, OnBlank, Values
from fieldround.imports.errors import RefusedRowError
from fieldround.imports.headers import ColumnMapping, match_columns
from fieldround.imports.schemas import ImportRefusal, RefusalCause
from fieldround.imports.table import Table, read_table

TOTAL_PATTERN = re.compile(r"(grand |sub-?)?totals?:?", re.IGNORECASE)
CAUSES_BY_ERROR_TYPE = {
    "string_too_short": RefusalCause.REQUIRED,
    "string_too_long": RefusalCause.TOO_LONG,
    "greater_than_equal": RefusalCause.TOO_SMALL,
    "less_than_equal": RefusalCause.TOO_LARGE,
    "decimal_max_places": RefusalCause.TOO_MANY_DECIMALS,
    "incomplete_pin": RefusalCause.INCOMPLETE_PIN,
}


class ParsedRow(NamedTuple):
    number: int
    # Only what the row states. A reference still holds a name.
    values: Values


@dataclass(frozen=True)
class ParsedFile:
    table: Table
    mapping: ColumnMapping
    rows: list[ParsedRow] = field(default_factory=list)
    refusals: list[ImportRefusal] = field(default_factory=list)


def parse_cell(column: ImportColumn, text: str) -> object:
    try:
        check_cell(text)
        if column.reference and len(text) > MAX_NAME_LENGTH:
            raise RefusedRowError(RefusalCause.TOO_LONG, detail=MAX_NAME_LENGTH)
        return column.parse(text)
    except RefusedRowError as error:
        error.column_label, error.value = column.label, text
        raise


def validate_values(kind: ImportKind, values: Values, texts: dict[str, str]) -> Values:
    """Apply the rules of the API's own schema. Ids and references are checked when planning."""
    columns = kind.columns_by_attribute
    fields = {
        attribute: value
        for attribute, value in values.items()
        if attribute != ID_COLUMN.attribute and columns[attribute].reference is None
    }
    try:
        return values | kind.schema.model_validate(fields).get_changes()
    except ValidationError as error:
        details = error.errors()[0]
        attribute = to_snake(str(details["loc"][0])) if details["loc"] else None
        limit = next(iter(details.get("ctx", {}).values()), None)
        cause = CAUSES_BY_ERROR_TYPE.get(details["type"], RefusalCause.INVALID_VALUE)
        raise RefusedRowError(
            cause,
            column_label=columns[attribute].label if attribute else None,
            value=texts[attribute] if attribute else None,
            detail=None if cause is RefusalCause.INVALID_VALUE else limit,
        ) from error


def is_total_row(cells: list[str]) -> bool:
    """A client may be called Total, so the other cells must have no letters."""
    label, *texts = filter(None, cells)
    return bool(TOTAL_PATTERN.fullmatch(label)) and not any(map(str.isalpha, "".join(texts)))


def parse_row(kind: ImportKind, mapping: ColumnMapping, width: int, cells: list[str]) -> Values:
    if is_total_row(cells):
        raise RefusedRowError(RefusalCause.TOTAL_ROW)
    if extra_text := next(filter(None, cells[width:]), None):
        # An unquoted delimiter has shifted the cells.
        raise RefusedRowError(RefusalCause.EXTRA_CELLS, value=extra_text)
    texts = {attribute: cells[index] for attribute, index in mapping.items() if index < len(cells)}
    values = {}
    for attribute, text in texts.items():
        column = kind.columns_by_attribute[attribute]
        if text:
            values[attribute] = parse_cell(column, text)
        elif column.is_required:
            raise RefusedRowError(RefusalCause.REQUIRED, column_label=column.label)
        elif column.on_blank is OnBlank.CLEAR:
            values[attribute] = column.default
    return validate_values(kind, values, texts)


def check_mapping(kind: ImportKind, table: Table, mapping: ColumnMapping) -> None:
    for attribute, index in mapping.items():
        if attribute not in kind.columns_by_attribute:
            raise InvalidInputError.for_field("mapping", f"Unknown attribute {attribute!r}")
        if not 0 <= index < len(table.header):
            raise InvalidInputError.for_field("mapping", f"No column has the index {index}")


def parse_file(kind: ImportKind, content: bytes, mapping: ColumnMapping | None) -> ParsedFile:
    """Without a `mapping`, columns are matched by their headers."""
    table = read_table(kind, content)
    if mapping is None:
        mapping = match_columns(kind, table.header)
    check_mapping(kind, table, mapping)
    file = ParsedFile(table, mapping)
    for number, cells in table.rows:
        try:
            file.rows.append(ParsedRow(number, parse_row(kind, mapping, len(table.header), cells)))
        except RefusedRowError as error:
            file.refusals.append(error.build_refusal(number))
    return file
