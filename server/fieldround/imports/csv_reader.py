import csv
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice

import chardet

from fieldround.imports.columns import ImportKind
from fieldround.imports.errors import InvalidFileError
from fieldround.imports.headers import count_known_headers
from fieldround.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_FILE_BYTES

# What spreadsheet programs write. Each further candidate makes a wrong guess more likely.
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"),
    *("cp1250", "cp1251", "cp1252", "cp1253", "cp1254", "cp1255", "cp1256", "cp1257", "cp874"),
    *("cp932", "cp949", "gb18030", "big5"),
]
DELIMITERS = ",;\t|"
# Below `csv.field_size_limit()`, so that a sample with an unclosed quote can be parsed.
SAMPLE_LENGTH = 64 * 1024


def decode_text(content: bytes) -> str:
    detection = chardet.detect(content, include_encodings=ENCODINGS, max_bytes=MAX_FILE_BYTES)
    if detection["encoding"]:
        with suppress(UnicodeDecodeError):
            text = content.decode(detection["encoding"])
            if "\0" not in text:
                return text
    raise InvalidFileError("import_file_unreadable", "`file` is neither CSV text nor XLSX.")


def score_delimiter(kind: ImportKind, sample: str, delimiter: str) -> tuple[int, int, int]:
    """Rank by the number of known headers, then by rows of equal width, then by that width."""
    reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter)
    rows = list(islice(filter(any, reader), HEADER_SEARCH_ROW_COUNT))
    width_counts = Counter(len(cells) for cells in rows if len(cells) > 1)
    width, row_count = width_counts.most_common(1)[0] if width_counts else (1, 0)
    return count_known_headers(kind, rows), row_count, width


def read_csv_rows(kind: ImportKind, content: bytes) -> Iterator[list[str]]:
    text = decode_text(content)
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(kind, sample, candidate))
    # Without `strict`, an unclosed quote turns all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield [cell.strip() for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise InvalidFileError(
            "import_quote_invalid", f"Row {row_number}: {error}.", {"rowNumber": str(row_number)}
        ) from error
