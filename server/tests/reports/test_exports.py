from datetime import date

from fieldround.core.database import get_engine, open_transaction
from fieldround.reports import exports
from fieldround.reports.filters import ReportScope
from fieldround.rollups.selection import Selection
from tests.attendance.support import check_in, check_out
from tests.clients.factories import create_client
from tests.expenses.factories import create_expense
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product
from tests.reports.support import fetch_csv_rows, request_report
from tests.visits.factories import create_visit


def test_the_summary_has_a_row_per_day_and_a_total(client, rep):
    create_expense(rep, "12.50")

    rows = fetch_csv_rows(client, rep, "summary")

    assert [row["Period"] for row in rows] == ["Day"] * 7 + ["Total"]
    assert rows[-1]["Food expenses"] == "12.50"


def test_a_ratio_without_a_denominator_is_an_empty_cell(client, rep):
    assert fetch_csv_rows(client, rep, "summary")[-1]["Visits done %"] == ""


def test_an_order_total_is_written_on_its_first_line_only(client, company, rep, outlet, product):
    create_order(rep, outlet, [build_line(product), build_line(create_product(company, "Water"))])

    rows = fetch_csv_rows(client, rep, "order-lines")

    assert [(row["Product"], row["Order total"]) for row in rows] == [
        ("Cold brew", "105.00"),
        ("Water", ""),
    ]


def test_times_are_in_the_company_timezone(client, rep):
    check_out(client, rep, check_in(client, rep, "05:00"), "13:30")

    [row] = fetch_csv_rows(client, rep, "attendance")

    assert (row["Check-in"], row["Hours"]) == ("2026-03-02 05:00:00", "8.50")


def test_users_text_stays_text(client, company, rep):
    create_visit(rep, create_client(company, "Épicerie Étoile"), notes="=1+1")

    [row] = fetch_csv_rows(client, rep, "visits")

    assert (row["Client"], row["Notes"]) == ("Épicerie Étoile", "'=1+1")


def test_a_decimal_comma_locale_gets_semicolons(client, rep):
    create_expense(rep, "1234.50")

    response = request_report(client, rep, "exports/expenses", {"decimalComma": True})

    assert "2026-03-02;Ravi Rep;food;1234,50;submitted" in response.text


def test_an_export_by_date_equals_one_in_a_single_batch(client, rep, outlet, monkeypatch):
    for day in (8, 2, 5, 2, 9):
        create_visit(rep, outlet, date(2026, 3, day))
    single_batch_rows = fetch_csv_rows(client, rep, "visits")
    monkeypatch.setattr(exports, "MAX_SINGLE_BATCH_ROW_COUNT", 1)

    assert fetch_csv_rows(client, rep, "visits") == single_batch_rows
    assert len(single_batch_rows) == 4


def test_the_row_count_of_order_lines_counts_each_line(client, company, rep, outlet, product):
    create_order(rep, outlet, [build_line(product), build_line(create_product(company, "Water"))])

    assert request_report(client, rep, "exports/order-lines").headers["X-Row-Count"] == "2"


def test_no_connection_is_held_while_a_batch_is_sent(company, rep, outlet):
    day = create_visit(rep, outlet).planned_date
    scope = ReportScope(Selection(company.id), day, day, company.timezone)
    with open_transaction() as session:
        batches = exports.build_table(session, scope, exports.ExportKind.VISITS).batches

    assert len(next(batches)) == 1
    assert get_engine().pool.checkedout() == 0
