"""Finds the record that a row describes: by id, else by key, else by name."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from functools import cached_property
from uuid import UUID

from fieldround.imports.columns import ImportKind, Values
from fieldround.imports.errors import RefusedRowError
from fieldround.imports.schemas import RefusalCause
from fieldround.imports.text import normalize_name, normalize_text

NameKey = tuple[str, ...]


class RecordMatcher:
    """Gives each stored record, and each key, to at most one row of the file."""

    def __init__(
        self, kind: ImportKind, records: Iterable[Values], mapped_attributes: Iterable[str]
    ) -> None:
        self.key_column = kind.columns_by_attribute[kind.key_attribute]
        # A file without addresses is matched by name alone.
        self.name_attributes = [name for name in kind.name_attributes if name in mapped_attributes]
        if self.name_attributes[:1] != list(kind.name_attributes[:1]):
            self.name_attributes = []
        self.records_by_id: dict[UUID, Values] = {}
        self.records_by_key: dict[str, Values] = {}
        for record in records:
            self.records_by_id[record["id"]] = record
            if key := self.build_key(record):
                self.records_by_key[key] = record
        # The row that first used each record id, key and name key.
        self.row_numbers: dict[Hashable, int] = {}

    @cached_property
    def records_by_name(self) -> dict[NameKey, list[Values]]:
        """Built on first use: a file whose rows all match by id or key does not need it."""
        records_by_name = defaultdict(list)
        for record in self.records_by_id.values():
            if name_key := self.build_name_key(record):
                records_by_name[name_key].append(record)
        return records_by_name

    def build_key(self, values: Values) -> str:
        return normalize_text(values.get(self.key_column.attribute) or "")

    def build_name_key(self, values: Values) -> NameKey:
        return tuple(normalize_name(values.get(name) or "") for name in self.name_attributes)

    def get_priority(self, values: Values) -> int:
        """Match rows in ascending priority, so that a name never takes another row's record."""
        if values.get("id") in self.records_by_id:
            return 0
        key = self.build_key(values)
        if key in self.records_by_key:
            return 1
        return 2 if key else 3

    def check_unused(self, identity: Hashable, value: str | None) -> None:
        if row_number := self.row_numbers.get(identity):
            raise RefusedRowError(RefusalCause.DUPLICATE_ROW, value=value, detail=row_number)

    def find_by_name(self, values: Values, name_key: NameKey, has_key: bool) -> Values | None:
        """A row with an unknown key can only match a record that has no key yet."""
        candidates = [
            record
            for record in self.records_by_name.get(name_key, [])
            if record["id"] not in self.row_numbers
            and not (has_key and record[self.key_column.attribute])
        ]
        if len(candidates) > 1:
            name = values.get(self.name_attributes[0])
            raise RefusedRowError(RefusalCause.AMBIGUOUS_MATCH, value=name)
        return candidates[0] if candidates else None

    def match_row(self, row_number: int, values: Values) -> Values | None:
        """Return the stored record, or None for a new one."""
        key, name_key = self.build_key(values), self.build_name_key(values)
        key_text = values.get(self.key_column.attribute)
        key_owner = self.records_by_key.get(key)
        record = self.records_by_id.get(values["id"], key_owner) if "id" in values else key_owner
        if record is None:
            if key:
                self.check_unused(key, key_text)
            elif name_key:
                self.check_unused(name_key, values.get(self.name_attributes[0]))
            record = self.find_by_name(values, name_key, has_key=bool(key))
        else:
            self.check_unused(record["id"], key_text or values.get("name"))
            if key and key != self.build_key(record):
                self.check_unused(key, key_text)
                if key_owner is not None:
                    raise RefusedRowError(
                        RefusalCause.KEY_TAKEN, column_label=self.key_column.label, value=key_text
                    )
        for identity in filter(None, (key, name_key, record["id"] if record else None)):
            self.row_numbers.setdefault(identity, row_number)
        return record
