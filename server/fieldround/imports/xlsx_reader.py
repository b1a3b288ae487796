import re
from collections.abc import Iterator
from contextlib import closing
from decimal import Decimal
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from fieldround.imports.cells import DateText, NumberText
from fieldround.imports.columns import ImportKind
from fieldround.imports.errors import InvalidFileError
from fieldround.imports.headers import count_known_headers
from fieldround.imports.limits import MAX_COLUMN_COUNT, MAX_WORKBOOK_BYTES

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_SHEET_ROW_COUNT = 1_048_576
ZERO_PADDING_PATTERN = re.compile(r"0+")
# In a number format, a quoted or escaped `%` does not scale the value.
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\\.')


def format_number(value: float, number_format: str) -> NumberText:
    """Keep what the format adds to the meaning: leading zeros, or a percentage's factor of 100."""
    # Excel has 15 significant digits. Further ones are floating-point error.
    number = Decimal(value) if isinstance(value, int) else Decimal(f"{value:.15g}")
    if "%" in FORMAT_LITERAL_PATTERN.sub("", number_format):
        return NumberText(f"{number.scaleb(2):f}%")
    width = len(number_format) if ZERO_PADDING_PATTERN.fullmatch(number_format) else 0
    return NumberText(f"{number:f}".zfill(width))


def format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case str() | bool() as value:
            return str(value).strip()
        case int() | float() as value:
            return format_number(value, cell.number_format)
        case value:
            return DateText(str(value).removesuffix(" 00:00:00"))


def check_expanded_size(content: bytes) -> None:
    """`ZipFile` never reads past an entry's declared size, so the declarations can be trusted."""
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_WORKBOOK_BYTES:
        raise InvalidFileError(
            "import_workbook_too_large",
            f"`file` expands to {byte_count} bytes. The limit is {MAX_WORKBOOK_BYTES}.",
        )


def read_sheet(sheet: Any) -> Iterator[list[str]]:
    # Some programs declare a range that omits rows.
    sheet.reset_dimensions()
    for cells in islice(sheet.iter_rows(), MAX_SHEET_ROW_COUNT):
        # One cell past the limit is enough to detect a sheet that is too wide.
        yield [format_cell(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]]


def read_best_sheet(kind: ImportKind, content: bytes) -> Iterator[list[str]]:
    """Read the first of the visible sheets that have the most known headers."""
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        best_sheet = max(sheets, key=lambda sheet: count_known_headers(kind, read_sheet(sheet)))
        yield from read_sheet(best_sheet)


def read_xlsx_rows(kind: ImportKind, content: bytes) -> Iterator[list[str]]:
    try:
        check_expanded_size(content)
        yield from read_best_sheet(kind, content)
    except InvalidFileError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged workbook raises ZIP, XML, key and value errors.
        raise InvalidFileError("import_file_unreadable", "`file` is not valid XLSX.") from error
