from functools import partial
from uuid import uuid4

import pytest

from tests.clients.factories import create_client
from tests.factories import create_company, create_member, create_territory, update_row
from tests.helpers import build_headers, get_error, run_concurrently
from tests.orders.factories import build_line, create_order
from tests.orders.support import list_order_ids, post_order
from tests.products.factories import create_product
from tests.visits.factories import create_visit


def test_an_empty_order_is_refused_and_not_stored(client, rep, outlet):
    response = post_order(client, rep, outlet, [])
    assert response.json()["fields"] == {"lines": "An order needs at least one product"}
    assert list_order_ids(client, rep) == []


def test_the_date_is_the_company_date_at_entry(client, rep, outlet, lines):
    order = post_order(client, rep, outlet, lines, changed_at="2026-02-28T23:30:00Z").json()
    assert order["date"] == "2026-03-01"


def test_concurrent_submissions_get_consecutive_numbers(client, rep, outlet, lines):
    responses = run_concurrently(*[partial(post_order, client, rep, outlet, lines)] * 4)
    assert sorted(response.json()["number"] for response in responses) == [1, 2, 3, 4]


def test_each_company_has_its_own_numbers(client, rep, outlet, lines):
    other = create_company(name="Other")
    create_order(create_member(other), create_client(other), [build_line(create_product(other))])
    assert post_order(client, rep, outlet, lines).json()["number"] == 1


def test_a_replayed_request_creates_one_order(client, rep, outlet, lines):
    send = partial(post_order, client, rep, outlet, lines, key="item-1", id=str(uuid4()))
    assert send().json() == send().json()
    assert len(list_order_ids(client, rep)) == 1


def test_a_line_that_matches_the_catalog_has_no_difference(client, rep, outlet, lines):
    assert post_order(client, rep, outlet, lines).json()["lines"][0]["catalogEntry"] is None


def test_a_line_keeps_the_price_that_was_shown(client, rep, outlet, product, lines):
    update_row(product, unit_price=60, tax_pct=12)
    assert post_order(client, rep, outlet, lines).json()["total"] == "472.50"


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"unit_price": 60}, {"unitPrice": "60.00"}),
        ({"tax_pct": 12}, {"taxPct": "12.000"}),
        ({"name": "Nitro brew"}, {"name": "Nitro brew"}),
        ({"active": False}, {"active": False}),
    ],
)
def test_the_manager_sees_a_catalog_change(
    client, manager, rep, outlet, product, lines, change, expected
):
    update_row(product, **change)
    order_id = post_order(client, rep, outlet, lines).json()["id"]

    [line] = client.get(f"/orders/{order_id}", headers=build_headers(manager)).json()["lines"]

    shown = {"name": "Cold brew", "unitPrice": "50.00", "taxPct": "5.000", "active": True}
    assert line["catalogEntry"] == shown | expected


def test_a_client_outside_the_territory_is_accepted_and_named(client, company, rep, outlet, lines):
    update_row(rep, territory_id=create_territory(company).id)
    update_row(outlet, territory_id=create_territory(company, "South").id)
    assert post_order(client, rep, outlet, lines).json()["clientName"] == "Corner Basket"


def test_another_companys_client_is_not_found(client, rep, lines):
    foreign_outlet = create_client(create_company(name="Other"))
    assert get_error(post_order(client, rep, foreign_outlet, lines)) == (404, "not_found")


def test_another_companys_product_is_refused(client, rep, outlet):
    line = build_line(create_product(create_company(name="Other")))
    assert list(post_order(client, rep, outlet, [line]).json()["fields"]) == ["lines.0.productId"]


def test_an_order_links_to_the_callers_visit(client, rep, outlet, lines):
    visit_id = str(create_visit(rep, outlet).id)
    assert post_order(client, rep, outlet, lines, visitId=visit_id).json()["visitId"] == visit_id


def test_an_order_follows_a_reassigned_visit_to_its_substitute(
    client, rep, other_rep, outlet, lines
):
    visit = create_visit(other_rep, outlet)
    substitute = create_visit(rep, outlet, source_visit_id=visit.id)
    order = post_order(client, rep, outlet, lines, visitId=str(visit.id)).json()
    assert order["visitId"] == str(substitute.id)


def test_a_colleagues_visit_is_not_linked(client, rep, other_rep, outlet, lines):
    visit_id = str(create_visit(other_rep, outlet).id)
    assert post_order(client, rep, outlet, lines, visitId=visit_id).json()["visitId"] is None
