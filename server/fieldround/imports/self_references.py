from collections.abc import Callable, Sequence

from fieldround.imports.columns import Values
from fieldround.imports.errors import RefusedRowError
from fieldround.imports.references import ReferenceResolver
from fieldround.imports.schemas import RefusalCause
from fieldround.imports.text import normalize_name


class SelfReference:
    """A column that names another record of the same list, which the same file may create.

    `record` is a row's stored record or None, and `values` are its values after the import.
    """

    def __init__(
        self,
        attribute: str,
        is_target: Callable[[Values], bool],
        resolver: ReferenceResolver,
        records: Sequence[Values],
    ) -> None:
        self.attribute = attribute
        self.is_target = is_target
        self.resolver = resolver
        self.referenced_ids = {record[attribute] for record in records}

    def get_priority(self, record: Values | None, row_values: Values) -> int:
        """Plan rows in ascending priority, so that a target precedes the rows that name it."""
        if not self.is_target(row_values) and not (record and self.is_target(record)):
            return 2
        return 1 if row_values.get(self.attribute) else 0

    def check_row(self, record: Values | None, values: Values) -> None:
        """Call it before the name in `values` is resolved."""
        label, name = self.resolver.column_label, values[self.attribute]
        if record and record["id"] in self.referenced_ids and not self.is_target(values):
            raise RefusedRowError(
                RefusalCause.STILL_REFERENCED, column_label=label, value=record["name"]
            )
        own_names = [
            version["name"] for version in (record, values) if version and self.is_target(version)
        ]
        if isinstance(name, str) and normalize_name(name) in map(normalize_name, own_names):
            raise RefusedRowError(RefusalCause.SELF_REFERENCE, column_label=label, value=name)

    def register_row(self, record: Values | None, values: Values) -> None:
        """Call it for an accepted row, so that later rows see its effect."""
        self.referenced_ids.add(values[self.attribute])
        if self.is_target(values):
            self.resolver.add_name(values["id"], values["name"])
        elif record and self.is_target(record):
            self.resolver.remove_name(record["id"], record["name"])
