import pytest

from fieldround.clients.models import ClientStatus
from tests.clients.factories import create_client
from tests.factories import reload_row
from tests.helpers import build_headers, get_error
from tests.orders.factories import build_line, create_order
from tests.orders.support import post_order
from tests.products.factories import create_product
from tests.visits.factories import create_visit


def create_pending_client(company, member):
    return create_client(company, created_by=member.id, status=ClientStatus.PENDING)


def post_review(client, member, rows, status):
    body = {"clientIds": [str(row.id) for row in rows], "status": status}
    return client.post("/clients/review", json=body, headers=build_headers(member))


@pytest.fixture
def pending_client(company, rep):
    return create_pending_client(company, rep)


def test_a_manager_approves_many_clients_at_once(client, company, manager, rep):
    rows = [create_pending_client(company, rep) for _ in range(3)]
    reviewed = post_review(client, manager, rows, "approved").json()["clients"]
    assert [record["status"] for record in reviewed] == ["approved"] * 3


def test_rejecting_archives_the_client(client, manager, pending_client):
    [record] = post_review(client, manager, [pending_client], "rejected").json()["clients"]
    assert (record["status"], record["archived"]) == ("rejected", True)


def test_rejecting_keeps_the_clients_visits(client, manager, rep, pending_client):
    visit = create_visit(rep, pending_client)
    post_review(client, manager, [pending_client], "rejected")
    assert client.get(f"/visits/{visit.id}", headers=build_headers(rep)).status_code == 200


def test_rejecting_keeps_the_clients_orders(client, company, manager, rep, pending_client):
    order = create_order(rep, pending_client, [build_line(create_product(company))])
    post_review(client, manager, [pending_client], "rejected")
    response = client.get(f"/orders/{order.id}", headers=build_headers(rep))
    assert response.json()["status"] == "submitted"


def test_an_order_that_arrives_after_the_rejection_is_accepted(
    client, company, manager, rep, pending_client
):
    post_review(client, manager, [pending_client], "rejected")
    response = post_order(client, rep, pending_client, [build_line(create_product(company))])
    assert response.status_code == 201


def test_the_first_decision_stands(client, admin, manager, pending_client):
    post_review(client, manager, [pending_client], "approved")
    [record] = post_review(client, admin, [pending_client], "rejected").json()["clients"]
    assert (record["status"], record["archived"]) == ("approved", False)


def test_restoring_a_rejected_client_approves_it(client, manager, pending_client):
    post_review(client, manager, [pending_client], "rejected")
    record = client.patch(
        f"/clients/{pending_client.id}", json={"archived": False}, headers=build_headers(manager)
    ).json()
    assert (record["status"], record["archived"]) == ("approved", False)


def test_a_rep_cannot_review(client, rep, pending_client):
    assert get_error(post_review(client, rep, [pending_client], "approved")) == (403, "forbidden")


def test_a_batch_with_another_teams_client_decides_nothing(
    client, company, manager, other_rep, pending_client
):
    rows = [pending_client, create_pending_client(company, other_rep)]
    assert get_error(post_review(client, manager, rows, "approved")) == (404, "not_found")
    assert reload_row(pending_client).status is ClientStatus.PENDING


def test_another_companys_admin_cannot_review(client, foreign_admin, pending_client):
    response = post_review(client, foreign_admin, [pending_client], "approved")
    assert get_error(response) == (404, "not_found")
