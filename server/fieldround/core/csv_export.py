"""Writes CSV exports that open correctly in Excel.

@router.get("/export", response_class=CsvResponse)
@run_in_transaction
def export_clients(context: ReadContext, decimal_comma: DecimalComma = False) -> CsvResponse:
    return create_csv_response(context, "clients", HEADER, rows, decimal_comma=decimal_comma)
"""

import codecs
import csv
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from io import StringIO
from typing import Annotated, Any
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Query
from fastapi.responses import StreamingResponse

from fieldround.core.context import Context

Cell = str | bool | int | float | Decimal | datetime | date | UUID | StrEnum | None
Rows = Sequence[Sequence[Cell]]

DecimalComma = Annotated[
    bool, Query(alias="decimalComma", description="Use semicolons and decimal commas.")
]

LOCAL_TIME_LENGTH = len("2026-03-02 05:00:00")
# Leading apostrophes match too, so that `unescape_formula` restores every text.
FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@])")


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@dataclass(frozen=True)
class CsvTable:
    """`batches` is read after the request's transaction, one batch per thread call.

    A generator that queries must close its own transaction before each `yield`. A slow phone
    then holds no connection, and no connection waits for a thread.
    """

    header: Sequence[str]
    row_count: int
    batches: Iterable[Rows]


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    """Reverse `escape_formula`, for an export that is imported again."""
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text


def build_formatters(
    timezone: ZoneInfo, decimal_separator: str
) -> dict[type, Callable[[Any], str]]:
    """Return the formatter of each exact cell type. The csv module writes the other types."""

    def format_decimal(value: Decimal) -> str:
        return f"{value:f}".replace(".", decimal_separator)

    def format_instant(value: datetime) -> str:
        return value.astimezone(timezone).isoformat(" ")[:LOCAL_TIME_LENGTH]

    return {
        str: escape_formula,
        bool: lambda value: "yes" if value else "no",
        Decimal: format_decimal,
        float: lambda value: format_decimal(Decimal(str(value))),
        datetime: format_instant,
    }


def generate_chunks(table: CsvTable, timezone: ZoneInfo, decimal_comma: bool) -> Iterator[bytes]:
    delimiter, decimal_separator = (";", ",") if decimal_comma else (",", ".")
    formatters = build_formatters(timezone, decimal_separator)

    def encode_rows(rows: Rows) -> bytes:
        text = StringIO()
        csv.writer(text, delimiter=delimiter).writerows(
            [formatters[type(cell)](cell) if type(cell) in formatters else cell for cell in row]
            for row in rows
        )
        return text.getvalue().encode()

    yield codecs.BOM_UTF8 + encode_rows([table.header])
    yield from map(encode_rows, table.batches)


def stream_csv_response(
    context: Context, name: str, table: CsvTable, *, decimal_comma: bool
) -> CsvResponse:
    """Instants are written in the company's timezone."""
    headers = {
        "Content-Disposition": f'attachment; filename="{name}.csv"',
        # For the phone's progress bar, because the size in bytes is not known in advance.
        "X-Row-Count": str(table.row_count),
    }
    chunks = generate_chunks(table, ZoneInfo(context.company.timezone), decimal_comma)
    return CsvResponse(chunks, headers=headers)


def create_csv_response(
    context: Context,
    name: str,
    header: Sequence[str],
    rows: Iterable[Sequence[Cell]],
    *,
    decimal_comma: bool,
) -> CsvResponse:
    """For `rows` that fit in memory. They are read now, in the request's transaction."""
    loaded_rows = list(rows)
    table = CsvTable(header, len(loaded_rows), [loaded_rows])
    return stream_csv_response(context, name, table, decimal_comma=decimal_comma)
