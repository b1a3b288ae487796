import pytest

from fieldround.clients.models import ClientStatus
from tests.clients.factories import create_client
from tests.factories import create_territory, reload_row
from tests.helpers import run_concurrently
from tests.imports.support import Importer, list_causes, list_counts, read_sample
from tests.products.factories import create_product


def test_a_preview_counts_the_rows_and_saves_nothing(company, clients):
    create_client(company, "Elm", code="1")
    create_client(company, "Oak", code="2")

    report = clients.preview_file("Name,Code\nElm,1\nOak Deli,2\nPine,3\n,4")

    assert list_counts(report) == [1, 1, 1, 1]
    assert clients.list_values("name") == [("Elm",), ("Oak",)]


@pytest.mark.parametrize("kind", ["clients", "products"])
def test_importing_a_file_again_changes_nothing(client, admin, kind):
    importer = Importer(client, admin, kind)
    importer.commit_file(read_sample(f"{kind}.csv"))

    assert list_counts(importer.commit_file(read_sample(f"{kind}.csv"))) == [0, 0, 3, 0]


def test_simultaneous_imports_of_one_file_create_no_duplicates(clients):
    run_concurrently(*[lambda: clients.commit_file("Name\nElm")] * 2)

    assert clients.list_values("name") == [("Elm",)]


def test_a_mapping_replaces_the_matching_by_header(clients):
    clients.commit_file("Name,Firma\nSam Lee,Elm", mapping={"name": 1, "contact_name": 0})

    assert clients.list_values("name", "contactName") == [("Elm", "Sam Lee")]


def test_a_missing_column_erases_nothing(company, products):
    create_product(company, "Tea", sku="A", category="Drinks")

    products.commit_file("SKU,Price\nA,7")

    assert products.list_values("name", "category", "unitPrice", "taxPct") == [
        ("Tea", "Drinks", "7.00", "5.000")
    ]


def test_an_empty_cell_clears_a_phone_but_keeps_the_code_and_the_pin(company, clients):
    create_client(company, "Elm", code="1", phone="555")

    clients.commit_file("Name,Code,Phone,Lat,Lng\nElm,,,,")

    assert clients.list_values("code", "phone", "lat") == [("1", None, 40.7)]


def test_a_code_matches_without_regard_to_case_or_accents(company, clients):
    create_client(company, "Elm", code="é-1")

    assert list_counts(clients.commit_file("Name,Code\nElm Deli,E-1")) == [0, 1, 0, 0]


def test_a_client_without_a_code_is_matched_by_name_and_address(company, clients):
    create_client(company, "Café Elm", address="1 Main St")

    report = clients.commit_file("Name,Address\ncafe  elm,1 MAIN ST\nCafé Elm,2 Oak St")

    assert list_counts(report) == [1, 1, 0, 0]


def test_a_new_code_is_given_to_the_client_of_that_name_that_has_none(company, clients):
    create_client(company, "Elm")

    clients.commit_file("Name,Code\nElm,1")

    assert clients.list_values("name", "code") == [("Elm", "1")]


def test_another_code_under_the_same_name_is_another_client(company, clients):
    create_client(company, "Elm", code="1")

    assert list_counts(clients.commit_file("Name,Code\nElm,2")) == [1, 0, 0, 0]


def test_a_name_that_fits_two_clients_is_refused(company, clients):
    create_client(company, "Elm", address="1 Main St")
    create_client(company, "Elm", address="2 Oak St")

    assert list_causes(clients.commit_file("Name,Phone\nElm,555")) == [(2, "ambiguous_match")]


def test_a_client_listed_twice_without_a_code_is_imported_once(clients):
    assert list_causes(clients.commit_file("Name\nElm\nELM")) == [(3, "duplicate_row")]


def test_an_id_lets_a_row_change_its_sku(company, products):
    product = create_product(company, sku="A")

    products.commit_file(f"SKU,Fieldround ID\nB,{product.id}")

    assert products.list_values("sku") == [("B",)]


def test_a_row_cannot_take_the_sku_of_another_product(company, products):
    product = create_product(company, sku="A")
    create_product(company, sku="B")

    report = products.commit_file(f"SKU,Fieldround ID\nB,{product.id}")

    assert list_causes(report) == [(2, "key_taken")]


def test_the_id_and_code_of_another_company_match_nothing(client, company, foreign_admin):
    row = create_client(company, "Elm", code="1")

    importer = Importer(client, foreign_admin, "clients")
    report = importer.commit_file(f"Name,Code,Fieldround ID\nOak,1,{row.id}")

    assert list_counts(report) == [1, 0, 0, 0]
    assert reload_row(row).name == "Elm"


def test_a_territory_is_found_by_name(company, clients):
    territory = create_territory(company, "Île Nord")

    clients.commit_file("Name,Territory\nElm,ile nord")

    assert clients.list_values("territoryId") == [(str(territory.id),)]


def test_an_unknown_territory_is_created_once_and_only_for_accepted_rows(client, clients):
    report = clients.commit_file("Name,Territory\nElm,East\nOak,EAST\nElm,West")

    territories = client.get("/territories", headers=clients.headers).json()["items"]
    assert [territory["name"] for territory in territories] == ["East"]
    assert report["newReferences"] == [{"columnLabel": "Territory", "names": ["East"]}]


def test_restoring_a_rejected_client_approves_it(company, clients):
    create_client(company, "Elm", archived=True, status=ClientStatus.REJECTED)

    clients.commit_file("Name,Archived\nElm,no")

    assert clients.list_values("archived", "status") == [(False, "approved")]
