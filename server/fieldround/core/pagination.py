from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, ConfigDict, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, and_, func, literal, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.sql.elements import KeyedColumnElement

from fieldround.core.errors import InvalidInputError
from fieldround.core.fields import check_year
from fieldround.core.limits import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE

RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortKey = Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]
CursorInstant = Annotated[AwareDatetime, AfterValidator(check_year)]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(value: object) -> str:
    return urlsafe_b64encode(to_json(value)).decode()


def decode_sort_values(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    column_types = [column.type.python_type for column in sort_key]
    value_types = tuple(CursorInstant if item is datetime else item for item in column_types)
    tuple_type: Any = GenericAlias(tuple, value_types)
    adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(
        tuple_type, config=ConfigDict(allow_inf_nan=False)
    )
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError.for_field("cursor", "Not a cursor of this list") from error


def build_keyset_condition(
    sort_key: SortKey, values: Sequence[Any], *, descending: bool = False
) -> ColumnElement[bool]:
    """Select the rows after `values`. MySQL uses no index range for a row comparison."""
    column, value = sort_key[0], values[0]
    is_after: ColumnElement[bool] = column < value if descending else column > value
    if len(sort_key) == 1:
        return is_after
    remainder = build_keyset_condition(sort_key[1:], values[1:], descending=descending)
    return or_(is_after, and_(column == value, remainder))


def limit_to_page(
    statement: SelectT, page: PageRequest, sort_key: SortKey, *, descending: bool
) -> SelectT:
    """Select one row more than the page holds, which shows whether another page follows."""
    if page.cursor:
        values = decode_sort_values(page.cursor, sort_key)
        statement = statement.where(build_keyset_condition(sort_key, values, descending=descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    return statement.order_by(*ordering).limit(page.limit + 1)


def split_page(
    rows: Sequence[RowT], page: PageRequest, sort_key: SortKey
) -> tuple[Sequence[RowT], str | None]:
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor([getattr(last_row, c.key) for c in sort_key])


def fetch_page(
    session: Session,
    statement: Select[RowT],
    page: PageRequest,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> tuple[Sequence[RowT], str | None]:
    """Return one page and the next cursor. `sort_key` has no nullable column and ends in the id."""
    statement = limit_to_page(statement, page, sort_key, descending=descending)
    return split_page(session.scalars(statement).all(), page, sort_key)


def fetch_row_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """As `fetch_page`, for a statement that selects columns, including those of `sort_key`."""
    statement = limit_to_page(statement, page, sort_key, descending=descending)
    return split_page(session.execute(statement).all(), page, sort_key)


def count_rows(session: Session, statement: Select[*tuple[Any, ...]]) -> int:
    """Drop the columns of `statement`, so that MySQL evaluates none and can count in an index."""
    rows = statement.with_only_columns(literal(1), maintain_column_froms=True).order_by(None)
    return session.scalars(select(func.count()).select_from(rows.subquery())).one()
