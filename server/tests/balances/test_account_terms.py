from uuid import uuid4

import pytest

from tests.helpers import build_headers, get_error
from tests.imports.support import Importer, list_causes
from tests.orders.factories import create_order
from tests.orders.support import post_review
from tests.payments.factories import create_payment
from tests.payments.support import fetch_balance, fetch_json

for_each_field = pytest.mark.parametrize("field", ["openingBalance", "creditLimit"])


def post_client(client, member, **values):
    body = {"id": str(uuid4()), "name": "Elm Grocery", "type": "retailer"} | values
    return client.post("/clients", json=body, headers=build_headers(member))


def patch_client(client, member, client_id, **values):
    return client.patch(f"/clients/{client_id}", json=values, headers=build_headers(member))


@for_each_field
def test_a_manager_sets_the_field(client, manager, outlet, field):
    assert patch_client(client, manager, outlet.id, **{field: "75.5"}).json()[field] == "75.50"


@for_each_field
def test_a_negative_amount_is_refused(client, manager, outlet, field):
    assert list(patch_client(client, manager, outlet.id, **{field: "-1"}).json()["fields"]) == [
        field
    ]


@for_each_field
def test_a_rep_cannot_create_a_client_with_the_field(client, rep, field):
    assert get_error(post_client(client, rep, **{field: "75.00"})) == (403, "forbidden")


@for_each_field
def test_a_rep_cannot_set_the_field_on_their_pending_client(client, rep, field):
    client_id = post_client(client, rep).json()["id"]
    assert get_error(patch_client(client, rep, client_id, **{field: "75.00"})) == (403, "forbidden")


def test_a_rep_can_send_the_default_values(client, rep):
    assert post_client(client, rep, openingBalance="0.00", creditLimit=None).status_code == 201


def test_the_credit_limit_does_not_block_a_confirmation(client, manager, rep, outlet, lines):
    patch_client(client, manager, outlet.id, creditLimit="100.00")
    post_review(client, manager, [create_order(rep, outlet, lines)], "confirmed")
    assert fetch_balance(client, rep, outlet) == "672.50"


def test_an_import_sets_both_fields(client, admin):
    importer = Importer(client, admin, "clients")
    importer.commit_file(b'Name,Opening balance,Credit limit\nElm,"1,250.50",2000\nOak,,\n')
    assert importer.list_values("openingBalance", "creditLimit") == [
        ("1250.50", "2000.00"),
        ("0.00", None),
    ]


def test_an_import_refuses_a_negative_opening_balance(client, admin):
    report = Importer(client, admin, "clients").preview_file(b"Name,Opening balance\nElm,-5\n")
    assert list_causes(report) == [(2, "too_small")]


def test_an_imported_opening_balance_keeps_the_payments(client, admin, rep, outlet):
    create_payment(rep, outlet, "100.00")
    content = f"Fieldround ID,Name,Opening balance\n{outlet.id},{outlet.name},500\n".encode()
    Importer(client, admin, "clients").commit_file(content)
    assert fetch_json(client, admin, "/debtors/totals")["total"] == "400.00"
