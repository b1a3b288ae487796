from datetime import date

import pytest

from tests.distributors.factories import create_stock_count
from tests.distributors.support import post_count
from tests.factories import create_company
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.products.factories import create_product
from tests.visits.factories import create_visit


@pytest.mark.parametrize("qty", [-1, 1.5, 10_000_000])
def test_an_invalid_quantity_is_refused(client, rep, distributor, product, qty):
    response = post_count(client, rep, distributor, {product: qty})

    assert list(response.json()["fields"]) == ["lines.0.qty"]


def test_zero_is_a_count(client, rep, distributor, product):
    assert post_count(client, rep, distributor, {product: 0}).status_code == 201


def test_a_count_needs_a_product(client, rep, distributor):
    assert list(post_count(client, rep, distributor, {}).json()["fields"]) == ["lines"]


def test_a_product_is_counted_once(client, rep, distributor, product):
    lines = [{"productId": str(product.id), "qty": qty} for qty in (1, 2)]

    response = post_count(client, rep, distributor, {}, lines=lines)

    assert list(response.json()["fields"]) == ["lines"]


def test_another_companys_product_is_refused(client, rep, distributor):
    product = create_product(create_company("Other Company"))

    response = post_count(client, rep, distributor, {product: 1})

    assert response.json()["fields"] == {"lines.0.productId": "This product does not exist"}


def test_only_a_distributor_is_counted(client, rep, outlet, product):
    response = post_count(client, rep, outlet, {product: 1})

    assert response.json()["fields"] == {"clientId": "This client is not a distributor"}


def test_a_manager_finds_the_count_of_a_visit(client, rep, manager, distributor, product):
    visit = create_visit(rep, distributor, date(2026, 3, 2))
    create_stock_count(rep, distributor, {product: 5})
    count = post_count(client, rep, distributor, {product: 1}, visitId=str(visit.id)).json()

    response = client.get(f"/stock-counts?visitId={visit.id}", headers=build_headers(manager))

    assert [item["id"] for item in response.json()["items"]] == [count["id"]]


def test_a_colleague_cannot_read_a_count(client, rep, other_rep, distributor, product):
    count = create_stock_count(rep, distributor, {product: 5})

    response = client.get(f"/stock-counts/{count.id}", headers=build_headers(other_rep))

    assert get_error(response) == (404, "not_found")


def test_sync_holds_only_the_members_own_counts(client, rep, manager, distributor, product):
    post_count(client, rep, distributor, {product: 1})
    own_count = post_count(client, manager, distributor, {product: 2}).json()

    assert list_synced_ids(fetch_sync_page(client, manager), "stock-counts") == {own_count["id"]}
