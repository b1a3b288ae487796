"""What a domain declares in its `sync.py` to have its records kept on phones."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement, Select

from fieldround.core.company_time import get_recent_start_date
from fieldround.core.context import Context
from fieldround.core.models import Record
from fieldround.core.pagination import PageRequest, SortKey, fetch_page
from fieldround.core.records import select_in_scope
from fieldround.core.schemas import Page, RecordSchema

RecordT = TypeVar("RecordT", bound=Record)
SchemaT = TypeVar("SchemaT", bound=RecordSchema)


@dataclass(frozen=True)
class SyncedEntity(Generic[RecordT, SchemaT]):
    model: type[RecordT]
    # Converts a whole page, so that it can load related data in one query.
    serializer: Callable[[Context, Sequence[RecordT]], list[SchemaT]]
    # Narrows the access scope to what the phone keeps, given the first "recent" date. The
    # attributes that it reads and that can change belong in the model's `scope_attributes`.
    condition: Callable[[Context, date], ColumnElement[bool]] | None = None

    def get_name(self) -> str:
        return self.model.get_entity_name()

    def select_rows(self, context: Context) -> Select[RecordT]:
        statement = select_in_scope(context, self.model)
        if self.condition is None:
            return statement
        return statement.where(self.condition(context, get_recent_start_date(context.today)))

    def select_changed_rows(self, context: Context, since: int) -> Select[RecordT]:
        return self.select_rows(context).where(self.model.revision > since)

    def serialize_rows(self, context: Context, rows: Sequence[RecordT]) -> list[SchemaT]:
        """Flush first, so that changed rows carry their new revision."""
        context.session.flush()
        return self.serializer(context, rows) if rows else []

    def fetch_page(
        self,
        context: Context,
        statement: Select[RecordT],
        page: PageRequest,
        sort_key: SortKey,
        *,
        descending: bool = False,
    ) -> Page[SchemaT]:
        """Return the response of a list route."""
        rows, next_cursor = fetch_page(
            context.session, statement, page, sort_key, descending=descending
        )
        return Page(items=self.serialize_rows(context, rows), next_cursor=next_cursor)

    def serialize_row(self, context: Context, row: RecordT) -> SchemaT:
        return self.serialize_rows(context, [row])[0]


def create_serializer(schema: type[SchemaT]) -> Callable[[Context, Sequence[Any]], list[SchemaT]]:
    """Create the serializer of a schema whose fields are all attributes of the row."""

    def serialize_rows(context: Context, rows: Sequence[Any]) -> list[SchemaT]:
        return [schema.model_validate(row, by_alias=False, by_name=True) for row in rows]

    return serialize_rows
