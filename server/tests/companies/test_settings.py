import pytest

from tests.clients.factories import create_client
from tests.helpers import build_headers, fetch_sync_page, get_error
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product


def patch_company(client, caller, company, body):
    return client.patch(f"/companies/{company.id}", json=body, headers=build_headers(caller))


def build_rates(**rates):
    return {"mileageRates": [{"mode": mode, "ratePerKm": rate} for mode, rate in rates.items()]}


def fetch_currency_status(client, admin):
    path = f"/companies/{admin.company_id}/currency-status"
    return client.get(path, headers=build_headers(admin)).json()


@pytest.fixture
def order(company, rep):
    product = create_product(company, "Tea", "50.00", "5.00")
    return create_order(rep, create_client(company, "Corner Shop"), [build_line(product)])


def test_an_admin_changes_the_name_timezone_and_currency(client, company, admin):
    body = {"name": "Acme Europe", "timezone": "Europe/Paris", "currency": "EUR"}
    assert patch_company(client, admin, company, body).json().items() >= body.items()


def test_a_manager_cannot_change_the_settings(client, company, manager):
    assert patch_company(client, manager, company, {"name": "Mine"}).status_code == 403


def test_another_companys_settings_are_not_found(client, company, foreign_admin):
    assert patch_company(client, foreign_admin, company, {"name": "Mine"}).status_code == 404


def test_a_rep_receives_mileage_rates_with_four_decimals(client, company, admin, rep):
    patch_company(client, admin, company, build_rates(car="0.415"))
    [synced_company] = fetch_sync_page(client, rep)["records"]["companies"]
    assert synced_company["mileageRates"] == [{"mode": "car", "ratePerKm": "0.4150"}]


def test_new_mileage_rates_replace_all_earlier_ones(client, company, admin):
    patch_company(client, admin, company, build_rates(car="8"))
    response = patch_company(client, admin, company, build_rates(motorbike="3.5"))
    assert [rate["mode"] for rate in response.json()["mileageRates"]] == ["motorbike"]


@pytest.mark.parametrize("rate", ["0", "-1", "0.41555", "100000.01", 0.4])
def test_an_invalid_mileage_rate_is_refused(client, company, admin, rate):
    assert patch_company(client, admin, company, build_rates(car=rate)).status_code == 422


def test_a_mode_cannot_have_two_rates(client, company, admin):
    body = {"mileageRates": [{"mode": "car", "ratePerKm": "1"}] * 2}
    assert patch_company(client, admin, company, body).status_code == 422


def test_an_order_fixes_the_currency(client, company, admin, order):
    response = patch_company(client, admin, company, {"currency": "EUR"})
    assert get_error(response) == (422, "currency_fixed")


def test_a_fixed_currency_can_be_sent_unchanged(client, company, admin, order):
    assert patch_company(client, admin, company, {"currency": "INR"}).status_code == 200


def test_the_status_reports_a_fixed_currency(client, admin, order):
    assert fetch_currency_status(client, admin) == {"isFixed": True}


def test_another_companys_order_does_not_fix_the_currency(client, foreign_admin, order):
    assert fetch_currency_status(client, foreign_admin) == {"isFixed": False}
