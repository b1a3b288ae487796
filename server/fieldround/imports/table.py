"""Reads a CSV or XLSX file into a header and rows of text."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

from fieldround.imports import limits
from fieldround.imports.columns import ImportKind
from fieldround.imports.csv_reader import read_csv_rows
from fieldround.imports.errors import InvalidFileError
from fieldround.imports.headers import find_header_index
from fieldround.imports.xlsx_reader import ZIP_SIGNATURE, read_xlsx_rows


class TableRow(NamedTuple):
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: list[str]
    rows: list[TableRow]


def check_row_count(row_count: int) -> None:
    if row_count > limits.MAX_ROW_COUNT:
        raise InvalidFileError(
            "import_too_many_rows", f"`file` has more than {limits.MAX_ROW_COUNT} rows."
        )


def collect_rows(sheet: Iterable[list[str]]) -> list[TableRow]:
    """Return the non-empty rows. Stop reading as soon as a limit is exceeded."""
    rows = []
    for number, cells in enumerate(sheet, start=1):
        if not any(cells):
            continue
        if any(cells[limits.MAX_COLUMN_COUNT :]):
            raise InvalidFileError(
                "import_too_many_columns",
                f"Row {number} has more than {limits.MAX_COLUMN_COUNT} columns.",
            )
        rows.append(TableRow(number, cells[: limits.MAX_COLUMN_COUNT]))
        check_row_count(len(rows) - limits.HEADER_SEARCH_ROW_COUNT)
    return rows


def pad_rows(rows: list[TableRow]) -> None:
    """A workbook omits the empty cells at the end of a row."""
    width = max((len(row.cells) for row in rows), default=0)
    for row in rows:
        row.cells.extend([""] * (width - len(row.cells)))


def read_table(kind: ImportKind, content: bytes) -> Table:
    if len(content) > limits.MAX_FILE_BYTES:
        raise InvalidFileError(
            "import_file_too_large", f"`file` exceeds the limit of {limits.MAX_FILE_BYTES} bytes."
        )
    if content.startswith(ZIP_SIGNATURE):
        rows = collect_rows(read_xlsx_rows(kind, content))
        pad_rows(rows)
    else:
        rows = collect_rows(read_csv_rows(kind, content))
    first_rows = [row.cells for row in rows[: limits.HEADER_SEARCH_ROW_COUNT]]
    header_index = find_header_index(kind, first_rows) if rows else 0
    # Printed reports repeat the header on each page.
    data_rows = [row for row in rows[header_index:] if row.cells != first_rows[header_index]]
    if not data_rows:
        raise InvalidFileError("import_file_empty", "`file` has no rows below its header.")
    check_row_count(len(data_rows))
    return Table(first_rows[header_index], data_rows)
