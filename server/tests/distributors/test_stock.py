import pytest

from tests.distributors.support import deliver_product, fetch_level, get_time, post_count
from tests.helpers import build_headers
from tests.orders.support import post_review
from tests.products.factories import create_product


@pytest.fixture
def stock_of_120(client, rep, distributor, outlet, product):
    post_count(client, rep, distributor, {product: 100}, get_time(0))
    deliver_product(client, rep, distributor, product, 50, get_time(1))
    deliver_product(client, rep, outlet, product, 30, get_time(2))


@pytest.mark.usefixtures("stock_of_120")
def test_stock_is_the_count_plus_primary_minus_secondary(client, rep, distributor, product):
    assert fetch_level(client, rep, distributor, product)["qty"] == 120


@pytest.mark.usefixtures("stock_of_120")
def test_a_new_count_replaces_the_stock_and_has_a_variance(client, rep, distributor, product):
    post_count(client, rep, distributor, {product: 115}, get_time(3))

    level = fetch_level(client, rep, distributor, product)
    assert (level["qty"], level["variance"]) == (115, -5)


@pytest.mark.usefixtures("stock_of_120")
def test_a_late_delivery_corrects_the_count_after_it(client, rep, distributor, outlet, product):
    count = post_count(client, rep, distributor, {product: 115}, get_time(4)).json()

    deliver_product(client, rep, outlet, product, 5, get_time(3))

    stored = client.get(f"/stock-counts/{count['id']}", headers=build_headers(rep)).json()
    assert stored["lines"] == [{"productId": str(product.id), "qty": 115, "expectedQty": 115}]
    assert stored["revision"] > count["revision"]


@pytest.mark.usefixtures("stock_of_120")
def test_a_count_leaves_other_products_unchanged(client, company, rep, distributor, product):
    post_count(client, rep, distributor, {create_product(company, "Oat bar"): 7}, get_time(3))

    assert fetch_level(client, rep, distributor, product)["qty"] == 120


def test_the_first_count_has_no_variance(client, rep, distributor, product):
    post_count(client, rep, distributor, {product: 100})

    assert fetch_level(client, rep, distributor, product)["variance"] is None


def test_stock_can_become_negative(client, rep, distributor, outlet, product):
    deliver_product(client, rep, outlet, product, 30)

    assert fetch_level(client, rep, distributor, product)["qty"] == -30


def test_a_count_after_negative_stock_has_no_variance(client, rep, distributor, outlet, product):
    deliver_product(client, rep, outlet, product, 30, get_time(0))
    post_count(client, rep, distributor, {product: 10}, get_time(1))

    assert fetch_level(client, rep, distributor, product)["variance"] is None


def test_cancelling_a_delivered_order_restores_the_stock(
    client, rep, manager, distributor, outlet, product
):
    post_count(client, rep, distributor, {product: 100}, get_time(0))
    order = deliver_product(client, rep, outlet, product, 30, get_time(1))

    post_review(
        client, manager, [order], "cancelled", reason="Returned", expectedStatus="confirmed"
    )

    assert fetch_level(client, rep, distributor, product)["qty"] == 100
