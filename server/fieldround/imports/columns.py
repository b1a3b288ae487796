"""The declaration of a list. It drives the template, the import and the export."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cached_property
from typing import Any
from uuid import UUID

from fieldround.core.context import Context
from fieldround.core.csv_export import Cell
from fieldround.core.models import Record
from fieldround.core.schemas import PatchSchema
from fieldround.imports.cells import CellParser, parse_text, parse_uuid
from fieldround.imports.text import normalize_header

# Values by attribute name.
Values = dict[str, Any]


class OnBlank(Enum):
    """What an empty cell does to an existing record. A new record gets the column's default."""

    CLEAR = auto()
    KEEP = auto()


@dataclass(frozen=True)
class Reference:
    """A foreign key that files hold as the other record's name."""

    load_names: Callable[[Context], Mapping[UUID, str]]
    # Builds the record for an unknown name. None: such a row is refused.
    build_record: Callable[[UUID, str], Record] | None = None
    # For a reference into the imported list itself: whether a record can be referred to.
    is_target: Callable[[Values], bool] | None = None


@dataclass(frozen=True)
class ImportColumn:
    attribute: str
    label: str
    parse: CellParser = parse_text
    # Other headers that select this column, in order of preference.
    aliases: tuple[str, ...] = ()
    # Only for a value that `parse` would not read back from its plain form.
    format_value: Callable[[Any], Cell] = lambda value: value
    example: Cell = None
    default: object = None
    is_required: bool = False
    on_blank: OnBlank = OnBlank.CLEAR
    reference: Reference | None = None


# Exports end with it, so that a row finds its record after a change of name or code.
ID_COLUMN = ImportColumn("id", "Fieldround ID", parse_uuid, on_blank=OnBlank.KEEP)


@dataclass(frozen=True)
class ImportKind:
    model: type[Record]
    # Validates the values of each row.
    schema: type[PatchSchema]
    columns: tuple[ImportColumn, ...]
    # Unique in a company.
    key_attribute: str
    # Identify a record that has no key. The first one is mandatory.
    name_attributes: tuple[str, ...] = ()
    # Takes a record's stored values and its changes, and returns further changes.
    derive_changes: Callable[[Values, Values], Values] = lambda stored_values, changes: {}
    # The attributes outside `columns` that `derive_changes` uses, with a new record's values.
    derived_defaults: Values = field(default_factory=dict)

    @cached_property
    def columns_by_attribute(self) -> dict[str, ImportColumn]:
        return {column.attribute: column for column in (*self.columns, ID_COLUMN)}

    @cached_property
    def defaults(self) -> Values:
        """The values of a new record, for every attribute that an import writes."""
        column_defaults = {column.attribute: column.default for column in self.columns}
        return column_defaults | self.derived_defaults

    @cached_property
    def headers_by_attribute(self) -> dict[str, list[str]]:
        return {
            attribute: [normalize_header(header) for header in (column.label, *column.aliases)]
            for attribute, column in self.columns_by_attribute.items()
        }
