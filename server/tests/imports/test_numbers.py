from decimal import Decimal

import pytest

from fieldround.imports.cells import parse_coordinate, parse_money, parse_percentage
from fieldround.imports.errors import RefusedRowError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12", "12"),
        ("12,5", "12.5"),
        (".50", "0.5"),
        ("0.500", "0.5"),
        ("1,234.50", "1234.5"),
        ("1.234,50", "1234.5"),
        ("1\u202f234,50 €", "1234.5"),
        ("1 234", "1234"),
        ("1,234,567", "1234567"),
        ("CHF 1'234.50", "1234.5"),
        ("₹1,23,456.00", "123456"),
        ("Rs. 45/-", "45"),
        ("Rs.45", "45"),
        ("R$ 9,90", "9.9"),
        ("$.50", "0.5"),
        ("-$5", "-5"),
    ],
)
def test_money_is_read_as_people_write_it(text, expected):
    assert parse_money(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["1,234", "1.234", "$12,500", "999.000 €"])
def test_one_separator_before_three_digits_is_ambiguous(text):
    with pytest.raises(RefusedRowError, match="ambiguous_number"):
        parse_money(text)


@pytest.mark.parametrize(
    "text", ["free", "5%", "5k", "12 pcs", "10-12", "1,2,3", "1.234.50", "(5)", "1e3", "NaN"]
)
def test_other_text_is_not_money(text):
    with pytest.raises(RefusedRowError, match="not_a_number"):
        parse_money(text)


@pytest.mark.parametrize("text", ["5.5", "5,5", "5.5%", "5,50 %"])
def test_the_percent_sign_is_optional(text):
    assert parse_percentage(text) == Decimal("5.5")


def test_a_fraction_without_a_percent_sign_is_ambiguous():
    with pytest.raises(RefusedRowError, match="ambiguous_percentage"):
        parse_percentage("0.05")


def test_a_coordinate_with_three_decimals_is_not_ambiguous():
    assert parse_coordinate("-73,950") == -73.95
