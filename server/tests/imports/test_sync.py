from datetime import timedelta

from fieldround.core.clock import get_now
from tests.clients.factories import create_client
from tests.factories import create_member, create_territory, reload_row
from tests.helpers import build_headers, connect_events, fetch_sync_page, list_synced_ids


def test_a_delta_holds_only_the_new_and_changed_clients(client, company, rep, clients):
    create_client(company, "Elm", code="1")
    create_client(company, "Oak", code="2")
    cursor = fetch_sync_page(client, rep)["cursor"]

    clients.commit_file("Name,Code\nElm,1\nOak Deli,2\nPine,3")

    records = fetch_sync_page(client, rep, cursor)["records"]["clients"]
    assert {record["name"] for record in records} == {"Oak Deli", "Pine"}


def test_an_import_larger_than_a_sync_page_arrives_in_full(client, rep, clients):
    page = fetch_sync_page(client, rep) | {"hasMore": True}
    clients.commit_file("Name\n" + "\n".join(f"Shop {number}" for number in range(2500)))

    synced_ids = set()
    while page["hasMore"]:
        page = fetch_sync_page(client, rep, page["cursor"])
        synced_ids |= list_synced_ids(page, "clients")

    assert len(synced_ids) == 2500


def test_a_client_moved_to_another_territory_leaves_the_phone(client, company, clients):
    north = create_territory(company, "North")
    rep = create_member(company, territory_id=north.id)
    row = create_client(company, "Elm", territory_id=north.id)
    cursor = fetch_sync_page(client, rep)["cursor"]

    clients.commit_file("Name,Territory\nElm,South")

    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "clients", "id": str(row.id)}]


def test_an_import_is_announced_to_connected_phones(client, rep, products):
    with connect_events(client, rep) as socket:
        products.commit_file("SKU,Name,Price\nA,Tea,1")

        assert socket.receive_json() == {"type": "changed", "entities": ["products"]}


def test_an_older_offline_edit_loses_only_the_imported_fields(client, company, manager, clients):
    row = create_client(company, "Elm", code="1")
    clients.commit_file("Code,Phone\n1,555")
    clients.commit_file("Code,Contact\n1,Sam")

    entered_at = get_now() - timedelta(hours=1)
    client.patch(
        f"/clients/{row.id}",
        json={"phone": "111", "name": "Elm Deli"},
        headers=build_headers(manager, changed_at=entered_at, base_revision=row.revision),
    )

    assert clients.list_values("name", "phone") == [("Elm Deli", "555")]


def test_an_update_keeps_what_files_do_not_hold(company, rep, clients):
    row = create_client(company, "Elm", created_by=rep.id, summary={"bought_product_ids": []})
    row = reload_row(row)

    clients.commit_file("Name,Phone\nElm,555")

    updated = reload_row(row)
    assert (updated.created_by, updated.summary) == (rep.id, row.summary)
    assert updated.entered_at == row.entered_at
