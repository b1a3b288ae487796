from uuid import uuid4

import pytest

from tests.clients.factories import create_client
from tests.factories import create_territory, reload_row, update_row
from tests.helpers import build_headers, get_error
from tests.invitations.support import post_invitation


@pytest.fixture
def territory(company):
    return create_territory(company, "North")


def post_territory(client, caller, name):
    body = {"id": str(uuid4()), "name": name}
    return client.post("/territories", json=body, headers=build_headers(caller))


def delete_territory(client, caller, territory):
    return client.delete(f"/territories/{territory.id}", headers=build_headers(caller))


def test_an_admin_creates_a_territory(client, admin):
    assert post_territory(client, admin, " South ").json()["name"] == "South"


def test_a_manager_cannot_create_a_territory(client, manager):
    assert post_territory(client, manager, "South").status_code == 403


def test_a_name_is_unique_ignoring_case(client, admin, territory):
    assert get_error(post_territory(client, admin, "NORTH")) == (409, "territory_name_taken")


def test_a_rename_may_change_only_the_case(client, admin, territory):
    path = f"/territories/{territory.id}"
    response = client.patch(path, json={"name": "NORTH"}, headers=build_headers(admin))
    assert response.json()["name"] == "NORTH"


def test_an_unused_territory_is_deleted(client, admin, territory):
    delete_territory(client, admin, territory)
    assert reload_row(territory) is None


def test_a_members_territory_cannot_be_deleted(client, admin, rep, territory):
    update_row(rep, territory_id=territory.id)
    assert get_error(delete_territory(client, admin, territory)) == (409, "territory_in_use")


def test_an_archived_clients_territory_cannot_be_deleted(client, company, admin, territory):
    create_client(company, "Corner Shop", territory_id=territory.id, archived=True)
    assert get_error(delete_territory(client, admin, territory)) == (409, "territory_in_use")


def test_an_invitations_territory_cannot_be_deleted(client, admin, territory):
    post_invitation(client, admin, territoryId=str(territory.id))
    assert get_error(delete_territory(client, admin, territory)) == (409, "territory_in_use")
