from uuid import uuid4

import pytest

from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.products.factories import create_product


def post_product(client, member, **fields):
    body = {"id": str(uuid4()), "sku": "0042", "name": "Oat bar", "unitPrice": "1.5", "taxPct": "5"}
    return client.post("/products", json=body | fields, headers=build_headers(member))


def patch_product(client, member, row, body):
    return client.patch(f"/products/{row.id}", json=body, headers=build_headers(member))


def test_a_price_has_two_decimals(client, admin):
    assert post_product(client, admin).json()["unitPrice"] == "1.50"


@pytest.mark.parametrize(("rate", "expected"), [("5", "5.000"), ("8.875", "8.875")])
def test_a_tax_rate_has_three_decimals(client, admin, rate, expected):
    assert post_product(client, admin, taxPct=rate).json()["taxPct"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("sku", " "),
        ("unitPrice", "-0.01"),
        ("unitPrice", "1.005"),
        ("unitPrice", "100000000"),
        ("unitPrice", 1.5),
        ("taxPct", "100.01"),
        ("taxPct", "8.8755"),
    ],
)
def test_an_invalid_field_is_refused_by_name(client, admin, field, value):
    assert list(post_product(client, admin, **{field: value}).json()["fields"]) == [field]


def test_an_archived_product_keeps_its_sku(client, company, admin):
    create_product(company, sku="oat-12", active=False)
    assert get_error(post_product(client, admin, sku="OAT-12")) == (409, "sku_taken")


def test_an_update_to_a_used_sku_is_refused(client, company, admin):
    create_product(company, sku="OAT-12")
    response = patch_product(client, admin, create_product(company), {"sku": "OAT-12"})
    assert get_error(response) == (409, "sku_taken")


def test_an_update_may_change_the_case_of_its_own_sku(client, company, admin):
    row = create_product(company, sku="oat-12")
    assert patch_product(client, admin, row, {"sku": "OAT-12"}).json()["sku"] == "OAT-12"


def test_an_admin_changes_the_price(client, company, admin):
    response = patch_product(client, admin, create_product(company), {"unitPrice": "7.8"})
    assert response.json()["unitPrice"] == "7.80"


def test_an_admin_restores_a_product(client, company, admin):
    row = create_product(company, active=False)
    assert patch_product(client, admin, row, {"active": True}).json()["active"] is True


def test_a_manager_cannot_create_a_product(client, manager):
    assert get_error(post_product(client, manager)) == (403, "forbidden")


def test_a_manager_cannot_edit_a_product(client, company, manager):
    response = patch_product(client, manager, create_product(company), {"active": False})
    assert get_error(response) == (403, "forbidden")


def test_another_companys_product_is_not_found(client, company, foreign_admin):
    response = patch_product(client, foreign_admin, create_product(company), {"active": False})
    assert get_error(response) == (404, "not_found")


def test_a_rep_syncs_archived_products_too(client, company, rep):
    rows = [create_product(company), create_product(company, active=False)]
    page = fetch_sync_page(client, rep)
    assert list_synced_ids(page, "products") == {str(row.id) for row in rows}
