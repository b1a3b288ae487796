"""Writes CSV exports that open correctly in Excel.

@router.get("/export", response_class=CsvResponse)
@run_in_transaction
def export_clients(context: ReadContext, decimal_comma: DecimalComma = False) -> CsvResponse:
    return create_csv_response(context, "clients", HEADER, rows, decimal_comma=decimal_comma)
"""

import csv
import enum
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import IO, Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Query
from fastapi.responses import StreamingResponse

from fieldround.core.context import Context

Cell = str | bool | int | float | Decimal | datetime | date | UUID | enum.Enum | None

DecimalComma = Annotated[
    bool, Query(alias="decimalComma", description="Use semicolons and decimal commas.")
]

CHUNK_BYTES = 64 * 1024
# Leading apostrophes match too, so that `unescape_formula` restores every text.
FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@])")


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    """Reverse `escape_formula`, for an export that is imported again."""
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text


def format_cell(cell: Cell, timezone: ZoneInfo, decimal_separator: str) -> str:
    match cell:
        case None:
            return ""
        case enum.Enum():
            return str(cell.value)
        case bool():
            return "yes" if cell else "no"
        case int() | float() | Decimal():
            return f"{Decimal(str(cell)):f}".replace(".", decimal_separator)
        case datetime():
            return f"{cell.astimezone(timezone):%Y-%m-%d %H:%M:%S}"
        case _:
            return escape_formula(str(cell))


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


def create_csv_response(
    context: Context,
    name: str,
    header: Sequence[str],
    rows: Iterable[Sequence[Cell]],
    *,
    decimal_comma: bool,
) -> CsvResponse:
    """Write `rows` to a temporary file now, and stream that file after the transaction.

    Memory use is constant when `rows` is lazy (a query with `yield_per`), and a slow phone holds
    no database connection. Instants are written in the company's timezone.
    """
    timezone = ZoneInfo(context.company.timezone)
    delimiter, decimal_separator = (";", ",") if decimal_comma else (",", ".")
    text_file = TextIOWrapper(TemporaryFile(), encoding="utf-8-sig", newline="")  # noqa: SIM115
    writer = csv.writer(text_file, delimiter=delimiter)
    writer.writerow(map(escape_formula, header))
    for row in rows:
        writer.writerow(format_cell(cell, timezone, decimal_separator) for cell in row)
    file = text_file.detach()
    headers = {
        "Content-Disposition": f'attachment; filename="{name}.csv"',
        # For the phone's progress bar. Compression removes Content-Length.
        "X-File-Size": str(file.tell()),
    }
    return CsvResponse(read_chunks(file), headers=headers)
