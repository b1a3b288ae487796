import pytest

from tests.helpers import get_error
from tests.imports.support import Importer, list_causes, read_sample


def test_each_refusal_has_its_row_column_value_and_cause(products):
    report = products.preview_file(read_sample("products-refused.csv"))

    assert [tuple(refusal.values()) for refusal in report["refusals"]] == [
        (3, "ambiguous_number", "Price", "1,234", None),
        (4, "too_large", "Tax %", "180", "100"),
        (5, "required", "Name", None, None),
        (6, "duplicate_row", None, "00125", "2"),
    ]


def test_the_rows_that_are_not_refused_are_imported(products):
    products.commit_file(read_sample("products-refused.csv"))

    assert products.list_values("name") == [("Café crème 250 g",)]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("A,Tea,-1", "too_small"),
        ("A,Tea,100000000", "too_large"),
        ("A,Tea,1.2345", "too_many_decimals"),
        ("A,Tea,on request", "not_a_number"),
        ("A,Tea,1,50", "extra_cells"),
        ("A,#N/A,1", "formula_error"),
        ("8.90123E+12,Tea,1", "scientific_notation"),
        (f"A,{'x' * 121},1", "too_long"),
        ("A,Tea", "required"),
    ],
)
def test_an_invalid_product_row_is_refused(products, row, expected_cause):
    assert list_causes(products.preview_file(f"SKU,Name,Price\n{row}")) == [(2, expected_cause)]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("Elm,kiosk,,", "unknown_option"),
        ("Elm,,91,0", "too_large"),
        ("Total,,81.39,-147.96", "total_row"),
        ("Elm,,40,", "incomplete_pin"),
    ],
)
def test_an_invalid_client_row_is_refused(clients, row, expected_cause):
    assert list_causes(clients.preview_file(f"Name,Type,Lat,Lng\n{row}")) == [(2, expected_cause)]


def test_row_numbers_count_titles_empty_rows_and_multiline_cells_as_a_spreadsheet_does(clients):
    report = clients.preview_file('My list\n\nName,Address\nElm,"1 Main St\nFloor 2"\n\n,3 Oak St')

    assert list_causes(report) == [(6, "required")]


@pytest.mark.parametrize("mapping", [{"name": 2}, {"name": -1}, {"status": 0}, ["name"]])
def test_an_invalid_mapping_is_refused(clients, mapping):
    response = clients.post_file("Name,Code\nElm,1", mapping=mapping)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("suffix", ["", "/preview"])
def test_a_manager_cannot_import(client, manager, suffix):
    response = Importer(client, manager, "clients").post_file("Name\nElm", suffix=suffix)

    assert get_error(response) == (403, "forbidden")


def test_keys_that_only_the_database_equates_roll_back_the_whole_import(client, clients):
    response = clients.post_file("Name,Code,Territory\nElm,🍩,North\nOak,🍕,North")

    assert get_error(response) == (409, "import_key_conflict")
    assert clients.list_values("name") == []
    assert client.get("/territories", headers=clients.headers).json()["items"] == []
