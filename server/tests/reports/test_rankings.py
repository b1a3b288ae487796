from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product
from tests.reports.support import fetch_report


def list_entries(client, member, path):
    items = fetch_report(client, member, path)["items"]
    return [(item["name"], item["value"], item["count"]) for item in items]


def list_order_numbers(client, member, params):
    records = fetch_report(client, member, "records/orders", params)["records"]
    return [order["number"] for order in records["orders"]]


def test_products_rank_by_value_before_tax(client, company, rep, outlet, product):
    water = create_product(company, "Water", "1.00")
    create_order(rep, outlet, [build_line(water, 30), build_line(product, 1)])
    create_order(rep, outlet, [build_line(product, 1)], ordered_at="2026-03-04T10:00:00+05:30")

    entries = list_entries(client, rep, "top-products")

    assert entries == [("Cold brew", "100.00", 2), ("Water", "30.00", 30)]


def test_a_ranking_holds_the_five_largest_clients(client, company, rep, product):
    for qty in range(1, 7):
        create_order(rep, create_client(company, f"Shop {qty}"), [build_line(product, qty)])

    names = [name for name, _, _ in list_entries(client, rep, "top-clients")]

    assert names == ["Shop 6", "Shop 5", "Shop 4", "Shop 3", "Shop 2"]


def test_a_ranked_product_opens_the_orders_that_hold_it(client, company, rep, outlet, product):
    create_order(rep, outlet, [build_line(create_product(company, "Water"))])
    create_order(rep, outlet, [build_line(product)])

    assert list_order_numbers(client, rep, {"productId": product.id}) == [2]


def test_a_ranked_client_opens_its_orders(client, company, rep, outlet, product):
    create_order(rep, outlet, [build_line(product)])
    create_order(rep, create_client(company, "Other"), [build_line(product)])

    assert list_order_numbers(client, rep, {"clientId": outlet.id}) == [1]


def test_a_channel_opens_its_orders(client, company, rep, outlet, product):
    create_order(rep, outlet, [build_line(product)])
    create_order(rep, create_distributor(company), [build_line(product)])

    assert list_order_numbers(client, rep, {"channel": "primary"}) == [2]
