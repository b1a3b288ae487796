import csv
from datetime import date, timedelta

import pytest

from fieldround.core.clock import get_now
from fieldround.distributors.detail import list_recent_months
from fieldround.orders.models import OrderStatus
from tests.clients.factories import create_client
from tests.distributors.support import create_confirmed_order, deliver_product, post_count
from tests.factories import create_territory, update_row
from tests.helpers import build_headers, get_error
from tests.orders.factories import build_line, create_order
from tests.orders.support import list_order_ids


def get_detail(client, member, distributor, suffix=""):
    return client.get(f"/distributors/{distributor.id}{suffix}", headers=build_headers(member))


def fetch_pick_rows(client, member, distributor):
    content = get_detail(client, member, distributor, "/pick-list").content
    return list(csv.DictReader(content.decode("utf-8-sig").splitlines()))


def test_cover_follows_the_secondary_deliveries_of_28_days(
    client, rep, distributor, outlet, product
):
    deliver_product(client, rep, outlet, product, 500, get_now() - timedelta(days=29))
    deliver_product(client, rep, outlet, product, 56, get_now() - timedelta(days=27))
    deliver_product(client, rep, distributor, product, 80, get_now() - timedelta(days=1))
    post_count(client, rep, distributor, {product: 21})

    [cover] = get_detail(client, rep, distributor).json()["stock"]

    assert (cover["qty"], cover["outflowQty"], cover["daysOfCover"]) == (21, 56, 10)


def test_stock_without_outflow_has_no_cover(client, rep, distributor, product):
    post_count(client, rep, distributor, {product: 21})

    assert get_detail(client, rep, distributor).json()["stock"][0]["daysOfCover"] is None


@pytest.mark.parametrize(("role", "secondary"), [("rep", "100.00"), ("admin", "250.00")])
def test_sales_are_the_placed_orders_in_scope(
    request, client, rep, other_rep, distributor, outlet, product, role, secondary
):
    now = get_now().isoformat()
    create_order(rep, distributor, [build_line(product, 10)], ordered_at=now)
    create_order(rep, outlet, [build_line(product, 2)], ordered_at=now)
    create_order(other_rep, outlet, [build_line(product, 3)], ordered_at=now)
    create_order(rep, outlet, [build_line(product, 7)], OrderStatus.CANCELLED, now)

    month = get_detail(client, request.getfixturevalue(role), distributor).json()["sales"][-1]

    assert (month["primary"], month["secondary"]) == ("500.00", secondary)


def test_recent_months_cross_the_year():
    assert [month.month for month in list_recent_months(date(2027, 3, 31))] == [10, 11, 12, 1, 2, 3]


@pytest.mark.usefixtures("outlet")
def test_outlets_are_the_active_ones_in_scope(client, company, rep, distributor):
    update_row(rep, territory_id=create_territory(company, "North").id)
    south = create_territory(company, "South")
    create_client(company, "Far", distributor_id=distributor.id, territory_id=south.id)
    create_client(company, "Closed", distributor_id=distributor.id, archived=True)

    assert get_detail(client, rep, distributor).json()["outletCount"] == 1


@pytest.fixture
def awaiting_order(client, rep, other_rep, distributor, outlet, product):
    """The only one of these orders that is `rep`'s and waits for the distributor's delivery."""
    create_order(rep, outlet, [build_line(product)])
    create_confirmed_order(rep, distributor, product, 1)
    create_confirmed_order(other_rep, outlet, product, 1)
    deliver_product(client, rep, outlet, product, 1)
    return create_confirmed_order(rep, outlet, product, 4, note="=1+1")


@pytest.mark.usefixtures("awaiting_order")
def test_the_detail_sums_the_awaiting_orders_in_scope(client, rep, distributor):
    detail = get_detail(client, rep, distributor).json()

    assert (detail["awaitingOrderCount"], detail["awaitingTotal"]) == (1, "200.00")


def test_the_order_list_selects_the_awaiting_orders(client, rep, distributor, awaiting_order):
    order_ids = list_order_ids(client, rep, awaitingDistributorId=str(distributor.id))

    assert order_ids == [str(awaiting_order.id)]


def test_the_pick_list_has_the_awaiting_lines(
    client, rep, distributor, outlet, product, awaiting_order
):
    assert fetch_pick_rows(client, rep, distributor) == [
        {
            "Order": str(awaiting_order.number),
            "Date": "2026-03-02",
            "Outlet": outlet.name,
            "Address": outlet.address,
            "SKU": product.sku,
            "Product": "Cold brew",
            "Quantity": "4",
            "Note": "'=1+1",
        }
    ]


@pytest.mark.parametrize("suffix", ["", "/pick-list"])
def test_a_distributor_out_of_scope_is_not_found(client, company, rep, distributor, outlet, suffix):
    update_row(rep, territory_id=create_territory(company, "North").id)
    update_row(distributor, territory_id=create_territory(company, "South").id)

    assert get_error(get_detail(client, rep, distributor, suffix)) == (404, "not_found")


def test_a_retailer_has_no_detail(client, rep, outlet):
    assert get_error(get_detail(client, rep, outlet)) == (404, "not_found")
