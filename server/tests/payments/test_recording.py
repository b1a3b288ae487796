from uuid import uuid4

import pytest

from tests.clients.factories import create_client
from tests.factories import create_member, create_territory
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.media.helpers import upload_photo
from tests.payments.support import fetch_balance, fetch_json, post_payment
from tests.visits.factories import create_visit


def test_a_rep_records_a_cheque(client, rep, outlet):
    response = post_payment(client, rep, outlet, "80.5", method="cheque", reference=" 004512 ")
    expected = {"amount": "80.50", "method": "cheque", "reference": "004512", "status": "recorded"}
    assert response.json().items() >= expected.items()


def test_a_payment_has_the_company_date_of_its_entry(client, rep, outlet):
    response = post_payment(client, rep, outlet, changed_at="2026-02-28T23:30:00Z")
    assert response.json()["date"] == "2026-03-01"


@pytest.mark.parametrize("amount", ["-5.00", "0", "1.005", "10000000000.01", 12.5])
def test_an_invalid_amount_is_refused_with_its_field(client, rep, outlet, amount):
    response = post_payment(client, rep, outlet, amount)
    assert (response.status_code, list(response.json()["fields"])) == (422, ["amount"])


@pytest.mark.parametrize("method", ["cheque", "transfer"])
def test_a_reference_is_required_except_for_cash(client, rep, outlet, method):
    response = post_payment(client, rep, outlet, method=method, reference="  ")
    assert (response.status_code, list(response.json()["fields"])) == (422, ["reference"])


def test_a_repeated_request_counts_once(client, rep, outlet):
    payment_id = str(uuid4())
    for _ in range(2):
        assert post_payment(client, rep, outlet, id=payment_id, key="first").status_code == 201
    assert fetch_balance(client, rep, outlet) == "-100.00"


def test_a_client_outside_the_reps_territory_is_accepted(client, company):
    north_rep = create_member(company, territory_id=create_territory(company, "North").id)
    outlet = create_client(company, territory_id=create_territory(company, "South").id)
    assert post_payment(client, north_rep, outlet).status_code == 201


def test_another_companys_client_is_not_found(client, foreign_admin, outlet):
    assert get_error(post_payment(client, foreign_admin, outlet)) == (404, "not_found")


def test_payments_are_listed_by_visit(client, manager, rep, outlet, payment):
    visit_id = str(create_visit(rep, outlet).id)
    linked_payment = post_payment(client, rep, outlet, visitId=visit_id).json()
    assert fetch_json(client, manager, "/payments", visitId=visit_id)["items"] == [linked_payment]


def test_the_manager_can_download_the_photo(client, manager, rep, outlet):
    payment = post_payment(client, rep, outlet, photoUrl=upload_photo(client, rep)).json()
    assert client.get(payment["photoUrl"], headers=build_headers(manager)).status_code == 200


def test_a_colleagues_photo_is_refused(client, rep, other_rep, outlet):
    response = post_payment(client, rep, outlet, photoUrl=upload_photo(client, other_rep))
    assert get_error(response) == (422, "photo_not_found")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_a_payment_cannot_be_edited_or_deleted(client, admin, payment, method):
    response = client.request(method, f"/payments/{payment.id}", headers=build_headers(admin))
    assert response.status_code == 405


def test_a_colleagues_payment_is_not_found(client, other_rep, payment):
    response = client.get(f"/payments/{payment.id}", headers=build_headers(other_rep))
    assert get_error(response) == (404, "not_found")


def test_sync_holds_only_the_members_own_payments(client, manager, rep, outlet):
    post_payment(client, rep, outlet)
    own_id = post_payment(client, manager, outlet).json()["id"]
    assert list_synced_ids(fetch_sync_page(client, manager), "payments") == {own_id}


def test_a_payment_fixes_the_currency(client, company, admin, payment):
    path = f"/companies/{company.id}"
    response = client.patch(path, json={"currency": "EUR"}, headers=build_headers(admin))
    assert get_error(response) == (422, "currency_fixed")
