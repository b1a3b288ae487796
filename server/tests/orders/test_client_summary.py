from tests.helpers import build_headers
from tests.orders.factories import build_line, create_order
from tests.orders.support import post_order, post_review
from tests.products.factories import create_product


def fetch_summary(client, member, outlet):
    return client.get(f"/clients/{outlet.id}", headers=build_headers(member)).json()["summary"]


def test_a_colleague_gets_the_last_orders_lines(client, rep, other_rep, outlet, product, lines):
    post_order(client, rep, outlet, lines)
    assert fetch_summary(client, other_rep, outlet)["lastOrder"]["lines"] == [
        {"productId": str(product.id), "name": "Cold brew", "qty": 10, "discountPct": "10.00"}
    ]


def test_the_summary_names_no_colleague(client, rep, other_rep, outlet, lines):
    post_order(client, rep, outlet, lines)
    summary_text = str(fetch_summary(client, other_rep, outlet))
    assert str(rep.id) not in summary_text
    assert rep.name not in summary_text


def test_a_late_arrival_does_not_replace_a_newer_order(client, rep, outlet, lines):
    newer = post_order(client, rep, outlet, lines, changed_at="2026-03-03T09:00:00Z").json()
    post_order(client, rep, outlet, lines, changed_at="2026-03-02T09:00:00Z")
    assert fetch_summary(client, rep, outlet)["lastOrder"]["id"] == newer["id"]


def test_a_draft_is_not_in_the_summary(client, rep, outlet, lines):
    post_order(client, rep, outlet, lines, status="draft")
    assert fetch_summary(client, rep, outlet) is None


def test_a_cancellation_restores_the_order_before(
    client, manager, rep, outlet, lines, submitted_order
):
    newer = create_order(rep, outlet, lines, ordered_at="2026-03-09T09:00:00Z")
    post_review(client, manager, [newer], "cancelled", reason="Entered twice")
    assert fetch_summary(client, rep, outlet)["lastOrder"]["id"] == str(submitted_order.id)


def test_bought_products_are_listed_latest_first(
    client, company, rep, outlet, product, submitted_order
):
    oat_bar = create_product(company, "Oat bar")
    post_order(client, rep, outlet, [build_line(oat_bar)])
    bought_ids = fetch_summary(client, rep, outlet)["boughtProductIds"]
    assert bought_ids == [str(oat_bar.id), str(product.id)]
