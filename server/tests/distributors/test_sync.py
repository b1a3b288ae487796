"""`rep` has the outlets' territory, and the distributor is in another one."""

import pytest

from tests.clients.factories import create_client
from tests.distributors.factories import create_stock_count
from tests.distributors.support import deliver_product
from tests.factories import create_territory, update_row
from tests.helpers import fetch_sync_page, list_synced_ids


@pytest.fixture(autouse=True)
def territories(company, rep, distributor):
    update_row(rep, territory_id=create_territory(company, "North").id)
    update_row(distributor, territory_id=create_territory(company, "South").id)


@pytest.mark.usefixtures("outlet")
def test_a_rep_gets_only_the_name_and_stock(client, rep, other_rep, distributor, product):
    create_stock_count(other_rep, distributor, {product: 100})

    page = fetch_sync_page(client, rep)

    [supplier] = page["records"]["suppliers"]
    assert supplier.keys() == {"id", "revision", "name", "stock"}
    assert [level["qty"] for level in supplier["stock"]] == [100]
    assert str(distributor.id) not in list_synced_ids(page, "clients")
    assert str(other_rep.id) not in str(page)


def test_a_distributor_of_other_territories_outlets_is_not_sent(client, company, rep, distributor):
    territory = create_territory(company, "East")
    create_client(company, distributor_id=distributor.id, territory_id=territory.id)

    assert "suppliers" not in fetch_sync_page(client, rep)["records"]


def test_a_delivery_sends_the_supplier_and_no_outlet(
    client, rep, other_rep, distributor, outlet, product
):
    cursor = fetch_sync_page(client, rep)["cursor"]

    deliver_product(client, other_rep, distributor, product, 50)

    assert fetch_sync_page(client, rep, cursor)["records"].keys() == {"suppliers"}


def test_the_first_outlet_brings_its_supplier(client, company, rep, distributor):
    cursor = fetch_sync_page(client, rep)["cursor"]

    create_client(company, distributor_id=distributor.id)

    page = fetch_sync_page(client, rep, cursor)
    assert list_synced_ids(page, "suppliers") == {str(distributor.id)}


@pytest.mark.usefixtures("outlet")
def test_an_unchanged_supplier_is_not_sent_again(client, company, rep):
    cursor = fetch_sync_page(client, rep)["cursor"]

    create_client(company, "Direct Buyer")

    assert fetch_sync_page(client, rep, cursor)["records"].keys() == {"clients"}
