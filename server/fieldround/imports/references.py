from collections import defaultdict
from uuid import UUID, uuid4

from fieldround.core.context import Context
from fieldround.core.models import Record
from fieldround.imports.columns import Reference
from fieldround.imports.errors import InvalidFileError, RefusedRowError
from fieldround.imports.limits import MAX_NEW_REFERENCE_COUNT
from fieldround.imports.schemas import RefusalCause
from fieldround.imports.text import normalize_name


class ReferenceResolver:
    """Turns the names in one column into ids, and collects the records to create."""

    def __init__(self, context: Context, column_label: str, reference: Reference) -> None:
        self.column_label = column_label
        self.build_record = reference.build_record
        self.ids_by_name: dict[str, list[UUID]] = defaultdict(list)
        for record_id, name in reference.load_names(context).items():
            self.ids_by_name[normalize_name(name)].append(record_id)
        self.new_records_by_name: dict[str, Record] = {}

    def resolve_name(self, name: str, stored_id: UUID | None) -> UUID:
        """`stored_id` is the row's current reference, which settles a name that is not unique."""
        ids = self.ids_by_name[normalize_name(name)]
        if stored_id is not None and stored_id in ids:
            return stored_id
        if not ids and self.build_record is not None:
            ids.append(uuid4())
            self.new_records_by_name[name] = self.build_record(ids[0], name)
            self.check_new_record_count()
        if len(ids) != 1:
            cause = RefusalCause.AMBIGUOUS_REFERENCE if ids else RefusalCause.UNKNOWN_REFERENCE
            raise RefusedRowError(cause, column_label=self.column_label, value=name)
        return ids[0]

    def add_name(self, record_id: UUID, name: str) -> None:
        ids = self.ids_by_name[normalize_name(name)]
        if record_id not in ids:
            ids.append(record_id)

    def remove_name(self, record_id: UUID, name: str) -> None:
        self.ids_by_name[normalize_name(name)].remove(record_id)

    def check_new_record_count(self) -> None:
        if len(self.new_records_by_name) > MAX_NEW_REFERENCE_COUNT:
            raise InvalidFileError(
                "import_too_many_references",
                f"Column {self.column_label!r} has more than {MAX_NEW_REFERENCE_COUNT} new names.",
            )
