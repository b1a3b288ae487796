"""Passes many rows to one INSERT ... SELECT or UPDATE, as a JSON parameter that MySQL unpacks.

`executemany` converts and escapes each value in Python, which takes several times as long.
"""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Boolean, ColumnElement, bindparam, func, literal_column
from sqlalchemy.dialects.mysql import CHAR

from fieldround.core.columns import BinaryUuid, UtcDateTime
from fieldround.core.models import Base

PARAMETER_NAME = "json_rows"


def define_column(column: ColumnElement[Any], index: int) -> str:
    sql_type = "BOOLEAN" if isinstance(column.type, Boolean) else "TEXT CHARACTER SET utf8mb4"
    return f"`{column.name}` {sql_type} PATH '$[{index}]' ERROR ON ERROR"


def convert_value(column: ColumnElement[Any], value: ColumnElement[Any]) -> ColumnElement[Any]:
    """MySQL converts text to the other column types by itself."""
    if isinstance(column.type, BinaryUuid):
        return func.unhex(func.replace(value, "-", ""))
    if isinstance(column.type, UtcDateTime):
        return func.replace(value, "Z", "")
    return value


def unpack_json_rows(model: type[Base], names: Sequence[str]) -> dict[str, ColumnElement[Any]]:
    """Return an SQL expression by column name. Each row holds the values of `names`, in order."""
    columns = [model.__table__.c[name] for name in names]
    definitions = ", ".join(define_column(column, index) for index, column in enumerate(columns))
    rows = func.json_table(
        bindparam(PARAMETER_NAME).cast(CHAR(charset="utf8mb4")),
        literal_column(f"'$[*]' COLUMNS ({definitions})"),
    ).table_valued(*names)
    return {column.name: convert_value(column, rows.c[column.name]) for column in columns}


def pack_json_rows(rows: Iterable[Iterable[object]]) -> dict[str, bytes]:
    """Return the parameters of a statement that uses `unpack_json_rows`. Datetimes must be UTC."""
    # MySQL's JSON parser can change the last digit of a float, but keeps that of a string.
    values = [[str(value) if type(value) is float else value for value in row] for row in rows]
    return {PARAMETER_NAME: to_json(values)}
