from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from fieldround.imports import limits
from fieldround.imports.csv_reader import decode_text
from tests.helpers import get_error
from tests.imports.support import build_workbook, list_causes, list_counts, read_sample


@pytest.mark.parametrize(
    "name",
    [
        "clients.csv",
        "clients.xlsx",
        "clients-bom.csv",
        "clients-utf-16.txt",
        "clients-title-and-empty-rows.csv",
    ],
)
def test_each_client_sample_gives_the_same_clients(clients, name):
    clients.commit_file(read_sample(name))

    assert clients.list_values("name", "code", "type", "contactName", "phone", "lng") == [
        ("Épicerie Étoile", "0042", "retailer", "Zoë Müller", "0718 555 0142", -73.9501),
        ("Harbor Wholesale", "0043", "distributor", "Sam Lee", "+1 718 555 0177", -74.0121),
        ("Lakeview Clinic", None, "clinic", None, None, None),
    ]


@pytest.mark.parametrize("name", ["products.csv", "products.xlsx", "products-windows-1252.csv"])
def test_each_product_sample_gives_the_same_products(products, name):
    products.commit_file(read_sample(name))

    assert products.list_values("sku", "name", "unitPrice", "taxPct") == [
        ("00125", "Café crème 250 g", "4.50", "5.000"),
        ("MCH-1", "Espresso machine", "1234.50", "18.000"),
        ("00126", "Green tea, 20 bags", "2.25", "5.500"),
    ]


@pytest.mark.parametrize("name", ["किराना स्टोर", "مخبز النور", "東京商店", "Joe 🍩", "Ñ"])
def test_utf_8_names_in_any_script_are_kept(clients, name):
    clients.commit_file(f"Name\n{name}")

    assert clients.list_values("name") == [(name,)]


@pytest.mark.parametrize(
    ("encoding", "name"),
    [
        ("cp1250", "Sklep Żabka, Łódź"),
        ("cp1251", "Продукты на Ленина"),
        ("cp1252", "Padaria São João"),
        ("cp1252", "Købmand Sørensen"),
        ("cp1252", "Bodega La Peña"),
        ("cp1252", "Tea at £4"),
        ("cp1253", "Φαρμακείο Υγεία"),
        ("cp1254", "Doğan Gıda"),  # noqa: RUF001
        ("cp1256", "مخبز النور"),
        ("shift_jis", "さくら薬局"),
        ("gbk", "华联超市"),
    ],
)
def test_a_small_file_in_a_legacy_encoding_keeps_its_names(clients, encoding, name):
    clients.commit_file(f"Name;Code;Phone\r\n{name};C-1;555 0142\r\n".encode(encoding))

    assert clients.list_values("name") == [(name,)]


def test_the_encoding_is_detected_from_the_end_of_a_large_file():
    text = "Name\n" + "Elm Market\n" * 50_000 + "Продукты на Ленина"

    assert decode_text(text.encode("cp1251")) == text


def test_unknown_headers_below_a_title_are_offered_for_mapping(products):
    report = products.preview_file("Preisliste\nArtikel;Bezeichnung;Preis\n1;Tee;4,50\n2;Reis;1,20")

    assert report["sourceColumns"] == [
        {"header": "Artikel", "example": "1"},
        {"header": "Bezeichnung", "example": "Tee"},
        {"header": "Preis", "example": "4,50"},
    ]


def test_a_repeated_header_is_not_a_client(clients):
    report = clients.preview_file("Name,Code\nElm,1\nName,Code\nOak,2")

    assert list_counts(report) == [2, 0, 0, 0]


def test_a_text_formula_keeps_its_leading_zeros(clients):
    clients.commit_file('Name,Code\nElm,="007"')

    assert clients.list_values("code") == [("007",)]


def test_the_sheet_whose_headers_fit_is_read(products):
    client_sheet = [["Name", "Code", "Phone"], ["Elm", "1", "555"]]
    product_sheet = [["SKU", "Name", "Price"], ["A", "Tea", 2]]

    products.commit_file(build_workbook([["Notes"]], client_sheet, product_sheet))

    assert products.list_values("name") == [("Tea",)]


def test_floating_point_error_in_a_workbook_is_not_a_third_decimal(products):
    products.commit_file(build_workbook([["SKU", "Name", "Price"], ["A", "Tea", 1.1 * 3]]))

    assert products.list_values("unitPrice") == [("3.30",)]


def test_a_code_that_a_workbook_turned_into_a_date_is_refused(clients):
    report = clients.preview_file(build_workbook([["Name", "Code"], [], ["Elm", date(2027, 1, 2)]]))

    assert list_causes(report) == [(3, "date_value")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_file_empty"),
        (b"Name,Code\n,\n", "import_file_empty"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0\0\0", "import_file_unreadable"),
        (b"PK\x03\x04 truncated", "import_file_unreadable"),
        (b"Name\n" + b"x," * 101, "import_too_many_columns"),
        (b"Name\n" + b"Elm\n" * 50_001, "import_too_many_rows"),
        (b"x" * (limits.MAX_FILE_BYTES + 1), "import_file_too_large"),
    ],
    ids=["empty", "header only", "xls", "damaged", "columns", "rows", "bytes"],
)
def test_an_unusable_file_is_refused_with_its_cause(clients, content, expected_code):
    assert get_error(clients.post_file(content)) == (422, expected_code)


def test_a_file_at_the_row_limit_is_read(clients):
    report = clients.preview_file("Title\nName,Code\n" + "Elm,1\n" * 50_000)

    assert sum(list_counts(report)) == 50_000


def test_an_unclosed_quote_names_its_row(clients):
    response = clients.post_file('Name,Code\nElm,1\n"Oak,2\nPine,3')

    assert get_error(response) == (422, "import_quote_invalid")
    assert response.json()["fields"] == {"rowNumber": "3"}


def test_a_workbook_that_expands_past_the_limit_is_refused(clients):
    content = BytesIO(read_sample("clients.xlsx"))
    with ZipFile(content, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b" " * limits.MAX_WORKBOOK_BYTES)

    assert get_error(clients.post_file(content.getvalue())) == (422, "import_workbook_too_large")
