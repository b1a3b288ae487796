"""Values at and beyond the limits of each kind of field."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

from hypothesis import strategies as st

ZERO_ID = str(UUID(int=0))
HUGE_INTEGER = 10**80
NUL_TEXT = "a\x00b"
LONE_SURROGATE = "\ud800"
FOUR_BYTE_CHARACTER = "\U0001f600"


def encode_cursor(value):
    return urlsafe_b64encode(json.dumps(value).encode()).decode()


SORT_VALUES = [HUGE_INTEGER, "1e999", "NaN", "0001-01-01", "0001-01-01T00:00:00+23:59", NUL_TEXT]
BAD_CURSORS = ["%", "é", *(encode_cursor([value, ZERO_ID]) for value in SORT_VALUES)]
VALUES_BY_FORMAT = {
    "uuid": [],
    "date": ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "2000-01-01T00:00:00+23:59",
        "2000-01-01T00:00:00Z",
        "2100-12-31T23:59:59-23:59",
    ],
    "decimal": ["0", "-1", "9" * 18, f"{'9' * 18}.{'9' * 18}", f"0.{'0' * 17}1"],
}
VALUES_BY_TYPE = {
    "integer": [0, -1, 2**31, HUGE_INTEGER],
    "number": [-1e308, 1e308, float("nan"), 10**400],
    "string": [NUL_TEXT, LONE_SURROGATE, " "],
    "array": [[]],
}


def list_boundary_values(field, valid_value):
    schema = field.schema
    if field.location[0] == "header":
        return ["2000-01-01T00:00:00Z"] if schema.get("format") == "date-time" else []
    if field.location == ("query", "cursor"):
        return BAD_CURSORS
    if "enum" in schema:
        return schema["enum"]
    type_values = VALUES_BY_TYPE.get(schema.get("type"), [])
    values = [*VALUES_BY_FORMAT.get(schema.get("format"), type_values)]
    if "maxLength" in schema:
        values.append(FOUR_BYTE_CHARACTER * schema["maxLength"])
    if "maximum" in schema:
        values.append(schema["maximum"])
    if isinstance(valid_value, list):
        values.append(valid_value * 2)
    return [*values, None] if field.location[0] == "body" else values


texts = st.text(st.characters(exclude_categories=()), max_size=30)
scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(-HUGE_INTEGER, HUGE_INTEGER),
    st.floats(),
    texts,
    st.decimals(places=2).map(str),
    st.dates().map(str),
    st.datetimes().map(lambda instant: f"{instant.isoformat()}-23:59"),
    st.uuids().map(str),
)
arbitrary_values = st.one_of(
    scalars,
    st.lists(scalars, max_size=3),
    st.dictionaries(texts, scalars, max_size=2),
    st.lists(scalars, min_size=1, max_size=3).map(encode_cursor),
)
