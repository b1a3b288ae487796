import pytest

from fieldround.orders.models import OrderStatus
from tests.clients.factories import create_client
from tests.helpers import build_headers, fetch_sync_page, list_synced_ids
from tests.orders.factories import create_order
from tests.orders.support import list_order_ids, post_order
from tests.visits.factories import create_visit


@pytest.fixture
def later_order(company, manager, lines, submitted_order):
    """Differs from `submitted_order` in every value that a filter reads."""
    outlet = create_client(company, "100% Épicerie")
    visit_id = create_visit(manager, outlet).id
    ordered_at = "2026-03-05T10:00:00Z"
    return create_order(
        manager, outlet, lines, OrderStatus.CONFIRMED, ordered_at, visit_id=visit_id
    )


def test_orders_are_listed_newest_first(client, manager, submitted_order, later_order):
    assert list_order_ids(client, manager) == [str(later_order.id), str(submitted_order.id)]


@pytest.mark.parametrize(
    "params",
    [{"from": "2026-03-03"}, {"status": "confirmed"}, {"q": "epicerie"}, {"q": "%"}, {"q": "#2"}],
)
def test_a_value_filter_narrows_the_list(client, manager, later_order, params):
    assert list_order_ids(client, manager, **params) == [str(later_order.id)]


@pytest.mark.parametrize("name", ["member", "client", "visit"])
def test_an_id_filter_narrows_the_list(client, manager, later_order, name):
    params = {f"{name}Id": str(getattr(later_order, f"{name}_id"))}
    assert list_order_ids(client, manager, **params) == [str(later_order.id)]


@pytest.mark.parametrize("reader", ["other_rep", "foreign_admin"])
def test_an_order_out_of_scope_is_hidden(client, submitted_order, request, reader):
    member = request.getfixturevalue(reader)
    response = client.get(f"/orders/{submitted_order.id}", headers=build_headers(member))
    assert (response.status_code, list_order_ids(client, member)) == (404, [])


def test_the_queue_summary_sums_only_submitted_orders(
    client, manager, submitted_order, later_order
):
    response = client.get("/orders/queue-summary", headers=build_headers(manager))
    assert response.json() == {"count": 1, "total": str(submitted_order.total)}


def test_the_queue_summary_leaves_out_another_company(client, foreign_admin, submitted_order):
    response = client.get("/orders/queue-summary", headers=build_headers(foreign_admin))
    assert response.json()["count"] == 0


def test_sync_holds_only_the_members_own_orders(client, manager, rep, outlet, lines):
    post_order(client, rep, outlet, lines)
    own_id = post_order(client, manager, outlet, lines).json()["id"]
    assert list_synced_ids(fetch_sync_page(client, manager), "orders") == {own_id}
