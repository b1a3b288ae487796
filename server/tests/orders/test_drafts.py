import pytest

from fieldround.orders.models import OrderStatus
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.orders.factories import build_line, create_order
from tests.orders.support import list_order_ids, patch_order, post_order
from tests.products.factories import create_product


@pytest.fixture
def draft(rep, outlet, lines):
    return create_order(rep, outlet, lines, OrderStatus.DRAFT)


def test_a_draft_takes_no_number(client, rep, outlet, lines):
    assert post_order(client, rep, outlet, lines, status="draft").json()["number"] is None


def test_editing_replaces_the_lines_and_the_totals(client, company, rep, draft, product):
    lines = [build_line(create_product(company, "Oat bar", "14.40"), 2), build_line(product)]
    patch_order(client, rep, draft.id, {"lines": lines})

    order = client.get(f"/orders/{draft.id}", headers=build_headers(rep)).json()

    assert [line["name"] for line in order["lines"]] == ["Oat bar", "Cold brew"]
    assert order["total"] == "82.74"


def test_an_older_edit_of_the_lines_loses(client, rep, draft, product):
    for qty, changed_at in [(2, "2026-03-02T12:00:00Z"), (1, "2026-03-02T11:00:00Z")]:
        body = {"lines": [build_line(product, qty)]}
        order = patch_order(client, rep, draft.id, body, changed_at=changed_at).json()
    assert (order["lines"][0]["qty"], order["total"]) == (2, "105.00")


def test_a_draft_is_numbered_and_dated_at_its_submission(client, rep, draft):
    body = {"status": "submitted"}
    order = patch_order(client, rep, draft.id, body, changed_at="2026-03-04T08:00:00Z").json()
    assert (order["number"], order["date"]) == (1, "2026-03-04")


def test_a_draft_without_lines_cannot_be_submitted(client, rep, draft):
    response = patch_order(client, rep, draft.id, {"lines": [], "status": "submitted"})
    assert get_error(response) == (422, "validation_failed")


def test_a_deleted_draft_leaves_the_phone(client, rep, draft):
    cursor = fetch_sync_page(client, rep)["cursor"]
    client.delete(f"/orders/{draft.id}", headers=build_headers(rep))
    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "orders", "id": str(draft.id)}]


def test_an_old_draft_stays_on_the_phone(client, rep, draft, submitted_order, time_machine):
    time_machine.move_to("2026-12-01")
    assert list_synced_ids(fetch_sync_page(client, rep), "orders") == {str(draft.id)}


@pytest.mark.parametrize("reader", ["manager", "admin"])
def test_a_draft_is_listed_only_for_its_owner(client, draft, request, reader):
    assert list_order_ids(client, request.getfixturevalue(reader)) == []


@pytest.mark.parametrize("reader", ["manager", "admin"])
def test_a_draft_is_found_only_by_its_owner(client, draft, request, reader):
    headers = build_headers(request.getfixturevalue(reader))
    assert client.get(f"/orders/{draft.id}", headers=headers).status_code == 404


def test_a_submitted_order_cannot_be_edited(client, rep, submitted_order):
    response = patch_order(client, rep, submitted_order.id, {"note": "Later"})
    assert get_error(response) == (409, "order_locked")


def test_a_submitted_order_cannot_be_deleted(client, rep, submitted_order):
    response = client.delete(f"/orders/{submitted_order.id}", headers=build_headers(rep))
    assert get_error(response) == (409, "order_locked")


def test_a_manager_cannot_edit_a_reps_order(client, manager, submitted_order):
    response = patch_order(client, manager, submitted_order.id, {"note": "Mine"})
    assert get_error(response) == (403, "forbidden")
