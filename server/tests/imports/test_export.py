import pytest

from tests.clients.factories import create_client
from tests.factories import create_territory
from tests.helpers import build_headers, get_error
from tests.imports.support import Importer, list_counts
from tests.products.factories import create_product

DIFFICULT_NAMES = [
    "Total",
    "=1+1",
    "'=1+1",
    "'tis",
    '="007"',
    'Joe\'s "A;B", Inc',
    "@home",
    "Épicerie 🍩",
]

in_both_dialects = pytest.mark.parametrize("decimal_comma", [False, True])


@in_both_dialects
def test_exported_clients_import_back_unchanged(company, clients, decimal_comma):
    territory = create_territory(company, "-North")
    for name in DIFFICULT_NAMES:
        create_client(company, name, territory_id=territory.id, phone="+44 020", lat=1 / 3)
    create_client(company, "Twin", address="1 Main St\r\nFloor 2", code="007", archived=True)
    create_client(company, "Twin", address="", lat=None, lng=None)
    create_client(company, "Twin", address="", lat=1e-7)

    report = clients.commit_file(clients.download_file("/exports/clients", decimal_comma))

    assert list_counts(report) == [0, 0, 11, 0]


@in_both_dialects
def test_exported_products_import_back_unchanged(company, products, decimal_comma):
    for name in DIFFICULT_NAMES:
        create_product(company, name, "1234.50", "0.25", sku=name, category="+Tea")
    create_product(company, "Old", "0.00", "0.00", sku="007", active=False)

    report = products.commit_file(products.download_file("/exports/products", decimal_comma))

    assert list_counts(report) == [0, 0, 9, 0]


def test_an_export_recreates_the_list_in_another_company(client, company, products, foreign_admin):
    create_product(company, "=Tea", "1234.50", sku="007")
    importer = Importer(client, foreign_admin, "products")

    importer.commit_file(products.download_file("/exports/products", decimal_comma=True))

    assert importer.list_values("sku", "name", "unitPrice") == [("007", "=Tea", "1234.50")]


@in_both_dialects
def test_a_tax_rate_keeps_its_third_decimal_through_export_and_import(
    client, company, products, foreign_admin, decimal_comma
):
    create_product(company, tax_pct="8.875")
    importer = Importer(client, foreign_admin, "products")

    importer.commit_file(products.download_file("/exports/products", decimal_comma))

    assert importer.list_values("taxPct") == [("8.875",)]


def test_an_export_holds_only_the_callers_company(client, company, foreign_admin):
    create_client(company, "Elm")

    content = Importer(client, foreign_admin, "clients").download_file("/exports/clients")

    assert content.decode("utf-8-sig").splitlines() == [
        "Name,Code,Type,Address,Territory,Distributor,Contact,Phone,Latitude,Longitude,"
        "Opening balance,Credit limit,Archived,Fieldround ID"
    ]


@in_both_dialects
@pytest.mark.parametrize("kind", ["clients", "products"])
def test_a_template_matches_every_column_and_has_a_valid_row(client, admin, kind, decimal_comma):
    importer = Importer(client, admin, kind)

    template = importer.download_file(f"/imports/{kind}/template", decimal_comma)
    report = importer.preview_file(template)

    assert None not in [column["sourceIndex"] for column in report["columns"]]
    assert list_counts(report) == [1, 0, 0, 0]


def test_a_manager_cannot_export(client, manager):
    response = client.get("/exports/clients", headers=build_headers(manager))

    assert get_error(response) == (403, "forbidden")
