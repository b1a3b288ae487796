import pytest

from tests.clients.factories import create_client
from tests.imports.support import Importer, list_causes, list_counts


@pytest.fixture
def importer(client, admin):
    return Importer(client, admin, "clients")


def import_rows(importer, *rows):
    return importer.commit_file("\n".join(["Name,Type,Distributor", *rows]).encode())


def get_suppliers_by_name(importer):
    names = dict(importer.list_values("id", "name"))
    return {name: names.get(id) for name, id in importer.list_values("name", "distributorId")}


def test_a_row_names_its_distributor(importer, distributor):
    import_rows(importer, "Elm,retailer,northside distributors")

    assert get_suppliers_by_name(importer)["Elm"] == distributor.name


def test_a_row_can_name_a_distributor_that_the_file_creates_later(company, importer):
    create_client(company, "Oak")

    import_rows(importer, "Elm,retailer,Depot", "Oak,retailer,Depot", "Depot,distributor,")

    assert get_suppliers_by_name(importer) == {"Depot": None, "Elm": "Depot", "Oak": "Depot"}


@pytest.mark.usefixtures("outlet")
def test_an_export_with_distributors_imports_back_unchanged(importer):
    report = importer.commit_file(importer.download_file("/exports/clients"))

    assert list_counts(report) == [0, 0, 2, 0]


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("Elm,retailer,Nobody", "unknown_reference"),
        ("Elm,retailer,Maple Street Market", "unknown_reference"),
        ("Depot,distributor,Depot", "self_reference"),
        ("Northside Distributors,distributor,Northside Distributors", "self_reference"),
        ("Northside Distributors,retailer,", "still_referenced"),
    ],
)
@pytest.mark.usefixtures("outlet")
def test_an_invalid_supply_route_refuses_the_row(importer, row, cause):
    assert list_causes(import_rows(importer, row)) == [(2, cause)]


def test_a_distributor_that_the_file_makes_a_retailer_cannot_be_named(importer, distributor):
    report = import_rows(importer, f"Elm,retailer,{distributor.name}", f"{distributor.name},shop,")

    assert list_causes(report) == [(2, "unknown_reference")]
