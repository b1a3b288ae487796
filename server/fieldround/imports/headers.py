from collections.abc import Iterable, Sequence
from itertools import islice

from fieldround.imports.columns import ImportKind
from fieldround.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_EXCERPT_LENGTH
from fieldround.imports.text import normalize_header

# The index of the file's column, by attribute name.
ColumnMapping = dict[str, int]


def match_columns(kind: ImportKind, cells: Sequence[str]) -> ColumnMapping:
    headers = [normalize_header(cell[:MAX_EXCERPT_LENGTH]) for cell in cells]
    mapping = {}
    for attribute, known_headers in kind.headers_by_attribute.items():
        if matches := [header for header in known_headers if header in headers]:
            mapping[attribute] = headers.index(matches[0])
    return mapping


def count_known_headers(kind: ImportKind, rows: Iterable[Sequence[str]]) -> int:
    """Return the number of matching columns in the best of the first non-empty rows."""
    first_rows = islice(filter(any, rows), HEADER_SEARCH_ROW_COUNT)
    return max((len(match_columns(kind, cells)) for cells in first_rows), default=0)


def find_header_index(kind: ImportKind, rows: Sequence[Sequence[str]]) -> int:
    """Return the row with the most known headers, or else the first that is wider than a title."""
    widths = [sum(map(bool, cells)) for cells in rows]
    match_counts = [len(match_columns(kind, cells)) for cells in rows]
    # One match in a wide table can be a title or a value.
    if max(match_counts) >= min(2, max(widths)):
        return match_counts.index(max(match_counts))
    return next(index for index, width in enumerate(widths) if width > max(widths) / 2)
