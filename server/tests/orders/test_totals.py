import json
from pathlib import Path

import pytest

from tests.helpers import build_headers, get_error
from tests.orders.factories import build_line
from tests.orders.support import post_order
from tests.products.factories import create_product

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/order-totals.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_stored_totals_match_the_shared_vectors(client, company, rep, outlet, vector):
    lines = [build_line(create_product(company), **line) for line in vector["lines"]]
    order_id = post_order(client, rep, outlet, lines, status="draft").json()["id"]

    order = client.get(f"/orders/{order_id}", headers=build_headers(rep)).json()

    assert [line["lineTotal"] for line in order["lines"]] == vector["lineTotals"]
    for name in ("subtotal", "tax", "total"):
        assert order[name] == vector[name]


def test_totals_in_the_request_are_ignored(client, rep, outlet, lines):
    lines[0]["lineTotal"] = "1.00"
    assert post_order(client, rep, outlet, lines, total="1.00").json()["total"] == "472.50"


def test_a_zero_total_submits(client, rep, outlet, product):
    line = build_line(product, 3, unitPrice="33.33", discountPct="100", taxPct="18")
    order = post_order(client, rep, outlet, [line]).json()
    assert (order["status"], order["total"]) == ("submitted", "0.00")


def test_a_total_above_the_limit_is_refused_with_the_limit(client, rep, outlet, product):
    line = build_line(product, 99_999, unitPrice="99999999.99")
    response = post_order(client, rep, outlet, [line])
    assert get_error(response) == (422, "validation_failed")
    assert "9,999,999,999,999.99" in response.json()["fields"]["lines"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("qty", 0),
        ("qty", 100_000),
        ("qty", 1.5),
        ("discountPct", "-0.01"),
        ("discountPct", "100.01"),
        ("discountPct", "1.005"),
        ("unitPrice", 50.0),
        ("unitPrice", "-1.00"),
    ],
)
def test_an_invalid_line_is_refused_with_its_field(client, rep, outlet, lines, field, value):
    response = post_order(client, rep, outlet, [lines[0] | {field: value}])
    assert response.status_code == 422
    assert list(response.json()["fields"]) == [f"lines.0.{field}"]


def test_a_product_on_two_lines_is_refused(client, rep, outlet, lines):
    assert "only once" in post_order(client, rep, outlet, lines * 2).json()["fields"]["lines"]


def test_too_many_lines_are_refused_with_the_limit(client, rep, outlet, lines):
    assert "500" in post_order(client, rep, outlet, lines * 501).json()["fields"]["lines"]
