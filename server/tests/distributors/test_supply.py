from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor
from tests.factories import create_company, update_row
from tests.helpers import build_headers
from tests.orders.factories import build_line
from tests.orders.support import patch_order, post_order


def patch_client(client, member, row, **body):
    return client.patch(f"/clients/{row.id}", json=body, headers=build_headers(member))


def get_route(response):
    return response.json()["channel"], response.json()["distributorId"]


def test_a_manager_sets_the_distributor(client, company, manager, distributor):
    response = patch_client(
        client, manager, create_client(company), distributorId=str(distributor.id)
    )

    assert response.json()["distributorId"] == str(distributor.id)


def test_a_distributor_cannot_supply_itself(client, manager, distributor):
    response = patch_client(client, manager, distributor, distributorId=str(distributor.id))

    assert response.json()["fields"] == {"distributorId": "A distributor cannot supply itself"}


def test_a_retailer_cannot_supply(client, company, manager, outlet):
    response = patch_client(client, manager, create_client(company), distributorId=str(outlet.id))

    assert response.json()["fields"] == {"distributorId": "This client is not a distributor"}


def test_another_companys_distributor_cannot_supply(client, manager, outlet):
    foreign_distributor = create_distributor(create_company("Other Company"))

    response = patch_client(client, manager, outlet, distributorId=str(foreign_distributor.id))

    assert response.json()["fields"] == {"distributorId": "This distributor does not exist"}


def test_a_distributor_with_outlets_keeps_its_type(client, manager, distributor, outlet):
    response = patch_client(client, manager, distributor, type="retailer")

    assert response.json()["fields"] == {"type": "This distributor still supplies other clients"}


def test_an_order_from_a_distributor_is_primary(client, rep, distributor, product):
    response = post_order(client, rep, distributor, [build_line(product)])

    assert get_route(response) == ("primary", str(distributor.id))


def test_an_order_from_a_supplied_client_is_secondary(client, rep, distributor, outlet, product):
    response = post_order(client, rep, outlet, [build_line(product)])

    assert get_route(response) == ("secondary", str(distributor.id))


def test_any_other_order_is_direct(client, company, rep, product):
    response = post_order(client, rep, create_client(company), [build_line(product)])

    assert get_route(response) == ("direct", None)


def test_a_draft_takes_its_channel_at_submission(client, rep, outlet, product):
    draft = post_order(client, rep, outlet, [build_line(product)], status="draft").json()
    update_row(outlet, distributor_id=None)

    response = patch_order(client, rep, draft["id"], {"status": "submitted"})

    assert get_route(response) == ("direct", None)


def test_a_submitted_order_keeps_its_distributor(client, rep, distributor, outlet, product):
    order = post_order(client, rep, outlet, [build_line(product)]).json()

    update_row(outlet, distributor_id=None)

    response = client.get(f"/orders/{order['id']}", headers=build_headers(rep))
    assert get_route(response) == ("secondary", str(distributor.id))
