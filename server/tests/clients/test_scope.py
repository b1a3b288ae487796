import pytest

from tests.clients.factories import create_client
from tests.factories import create_territory, update_row
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids


@pytest.fixture
def north(company, rep):
    """The territory of `rep`."""
    territory = create_territory(company, "North")
    update_row(rep, territory_id=territory.id)
    return territory


@pytest.fixture
def south(company):
    return create_territory(company, "South")


def fetch_client_ids(client, member):
    return list_synced_ids(fetch_sync_page(client, member), "clients")


def search_names(client, member, query):
    response = client.get("/clients/search", params={"q": query}, headers=build_headers(member))
    return [record["name"] for record in response.json()["items"]]


def test_a_rep_has_their_territory_and_unassigned_clients(client, company, rep, north, south):
    rows = [create_client(company, territory_id=north.id), create_client(company)]
    create_client(company, territory_id=south.id)
    assert fetch_client_ids(client, rep) == {str(row.id) for row in rows}


def test_a_rep_with_no_territory_has_every_client(client, company, other_rep, south):
    row = create_client(company, territory_id=south.id)
    assert fetch_client_ids(client, other_rep) == {str(row.id)}


def test_a_manager_with_a_territory_has_every_client(client, company, manager, north, south):
    update_row(manager, territory_id=north.id)
    row = create_client(company, territory_id=south.id)
    assert fetch_client_ids(client, manager) == {str(row.id)}


def test_a_client_of_another_territory_is_not_found(client, company, rep, north, south):
    row = create_client(company, territory_id=south.id)
    response = client.get(f"/clients/{row.id}", headers=build_headers(rep))
    assert get_error(response) == (404, "not_found")


def test_another_company_lists_no_clients(client, company, foreign_admin):
    create_client(company)
    assert client.get("/clients", headers=build_headers(foreign_admin)).json()["items"] == []


def test_sync_removes_a_client_that_moved_to_another_territory(client, company, rep, north, south):
    row = create_client(company, territory_id=north.id)
    cursor = fetch_sync_page(client, rep)["cursor"]
    update_row(row, territory_id=south.id)
    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "clients", "id": str(row.id)}]


def test_a_moved_client_stays_with_the_rep_who_added_it(client, company, rep, north, south):
    row = create_client(company, territory_id=north.id, created_by=rep.id)
    cursor = fetch_sync_page(client, rep)["cursor"]
    update_row(row, territory_id=south.id)
    page = fetch_sync_page(client, rep, cursor)
    assert (list_synced_ids(page, "clients"), page["removed"]) == ({str(row.id)}, [])


def test_search_matches_every_word_regardless_of_case_and_accents(client, company, rep):
    create_client(company, "Étoile", address="12 Rue de l'Église")
    create_client(company, "Elm Grocers", address="12 Elm Street")
    assert search_names(client, rep, "EGLISE 12") == ["Étoile"]


def test_search_treats_wildcards_as_text(client, company, rep):
    create_client(company, "100% Juice")
    create_client(company, "Elm Grocers")
    assert search_names(client, rep, "%") == ["100% Juice"]


def test_search_omits_clients_out_of_scope(client, company, rep, north, south):
    create_client(company, territory_id=south.id)
    assert search_names(client, rep, "Maple") == []


def test_search_omits_archived_clients(client, company, rep):
    create_client(company, archived=True)
    assert search_names(client, rep, "Maple") == []
