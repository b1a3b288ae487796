from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from fieldround.core.fields import Instant, Latitude, Money, Percentage, round_money
from fieldround.core.schemas import Schema


class Sample(Schema):
    amount: Money = Decimal(0)
    discount: Percentage = Decimal(0)
    lat: Latitude = 0


@pytest.mark.parametrize(
    ("amount", "expected"), [("12.5", "12.50"), ("999999999999999999.99", "999999999999999999.99")]
)
def test_money_is_a_string_with_two_decimals(amount, expected):
    assert Sample(amount=amount).model_dump(mode="json")["amount"] == expected


@pytest.mark.parametrize(
    "values",
    [
        {"amount": 12.5},
        {"amount": "1.005"},
        {"amount": "NaN"},
        {"amount": "1e30"},
        {"amount": "1" * 19},
        {"discount": "100.01"},
        {"lat": 90.1},
        {"lat": float("nan")},
    ],
    ids=str,
)
def test_a_value_outside_its_type_is_refused(values):
    with pytest.raises(ValidationError, match=next(iter(values))):
        Sample(**values)


def test_money_rounds_half_up():
    assert round_money(Decimal("1.005")) == Decimal("1.01")


@pytest.mark.parametrize("instant", ["2000-01-01T00:00:00+05:30", "2100-12-31T23:00:00-05:00"])
def test_an_instant_whose_utc_year_is_out_of_range_is_refused(instant):
    with pytest.raises(ValidationError, match="year must be from 2000 to 2100"):
        TypeAdapter(Instant).validate_python(instant)
