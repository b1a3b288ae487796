import csv
from datetime import UTC, date, datetime
from decimal import Decimal
from io import StringIO
from types import SimpleNamespace

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from fieldround.core.csv_export import (
    CsvResponse,
    DecimalComma,
    create_csv_response,
    escape_formula,
    unescape_formula,
)
from fieldround.members.models import Role

CONTEXT = SimpleNamespace(company=SimpleNamespace(timezone="Asia/Kolkata"))


def fetch_export(rows, **params):
    app = FastAPI()

    @app.get("/export", response_class=CsvResponse)
    def export_rows(decimal_comma: DecimalComma = False) -> CsvResponse:
        return create_csv_response(CONTEXT, "rows", ["A", "B"], rows, decimal_comma=decimal_comma)

    assert "text/csv" in app.openapi()["paths"]["/export"]["get"]["responses"]["200"]["content"]
    return TestClient(app).get("/export", params=params)


def export_cell(cell):
    text = fetch_export([[cell, 1]]).content.decode("utf-8-sig")
    return list(csv.reader(StringIO(text, newline="")))[1][0]


def test_export_is_utf8_with_a_byte_order_mark():
    response = fetch_export([["Épicerie Étoile", Decimal("1234.50")]])

    assert response.content == "\ufeffA,B\r\nÉpicerie Étoile,1234.50\r\n".encode()


def test_decimal_comma_uses_semicolons_and_leaves_text_alone():
    response = fetch_export([["1.5 l", Decimal("1234.50")]], decimalComma=True)

    assert response.content.decode("utf-8-sig") == "A;B\r\n1.5 l;1234,50\r\n"


@pytest.mark.parametrize("text", ["=1+1", "+1 555", "-2+3", "@SUM(A1)", "\t=1", " =1", "\r=1"])
def test_text_is_never_a_formula(text):
    assert export_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        (None, ""),
        (True, "yes"),
        (Role.REP, "rep"),
        (Decimal("-12.50"), "-12.50"),
        (0.00001, "0.00001"),
        (date(2027, 3, 1), "2027-03-01"),
        (datetime(2027, 2, 28, 23, 30, tzinfo=UTC), "2027-03-01 05:00:00"),
        ('say "hi",\nthen go 🚚', 'say "hi",\nthen go 🚚'),
    ],
)
def test_cell_is_formatted_by_its_type(cell, expected):
    assert export_cell(cell) == expected


def test_row_count_header_excludes_the_header_row():
    response = fetch_export([index, "é"] for index in range(3))

    assert response.headers["X-Row-Count"] == "3"


@given(st.text("'=+-@ \ta"))
def test_unescape_restores_any_text(text):
    assert unescape_formula(escape_formula(text)) == text
