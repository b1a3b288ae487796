from datetime import date
from decimal import Decimal

import pytest

from fieldround.expenses.models import ExpenseCategory, ExpenseStatus
from fieldround.orders.models import OrderStatus
from fieldround.payments.models import PaymentStatus
from fieldround.reports.figures import calculate_percentage
from fieldround.tasks.models import TaskStatus
from fieldround.visits.models import VisitStatus
from tests.attendance.support import check_in, check_out
from tests.audits.factories import build_audit_line, create_audit
from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor
from tests.expenses.factories import create_expense
from tests.factories import delete_row
from tests.orders.factories import build_line, create_order
from tests.payments.factories import create_payment
from tests.products.factories import create_product
from tests.reports.support import fetch_report, fetch_totals
from tests.tasks.factories import create_task
from tests.visits.factories import create_visit

COMPLETED = VisitStatus.COMPLETED


def test_three_of_four_planned_visits_are_75_percent(client, manager, rep, outlet):
    for status in (COMPLETED, COMPLETED, COMPLETED, VisitStatus.MISSED):
        create_visit(rep, outlet, status=status)

    totals = fetch_totals(client, manager)

    assert (totals["visitsPlanned"], totals["visitsCompleted"]) == (4, 3)
    assert totals["completionPct"] == "75.0"


def test_completion_leaves_out_cancelled_and_unplanned_visits(client, manager, rep, outlet):
    create_visit(rep, outlet, status=COMPLETED)
    create_visit(rep, outlet, status=VisitStatus.CANCELLED)
    create_visit(rep, outlet, status=COMPLETED, is_unplanned=True)

    totals = fetch_totals(client, manager)

    assert (totals["completionPct"], totals["visitsUnplanned"]) == ("100.0", 1)


def test_a_visit_with_two_orders_counts_once_in_the_strike_rate(client, rep, outlet, product):
    visit = create_visit(rep, outlet, status=COMPLETED)
    create_visit(rep, outlet, status=COMPLETED, is_unplanned=True)
    for _ in range(2):
        create_order(rep, outlet, [build_line(product)], visit_id=visit.id)

    assert fetch_totals(client, rep)["strikeRatePct"] == "50.0"


def test_order_figures_leave_out_drafts_and_cancelled_orders(client, rep, outlet, product):
    for qty, status in enumerate(OrderStatus, start=1):
        create_order(rep, outlet, [build_line(product, qty)], status)

    totals = fetch_totals(client, rep)

    assert (totals["orderValue"], totals["averageOrder"]) == ("262.50", "131.25")


def test_order_value_is_split_by_channel(client, company, rep, outlet, product):
    distributor = create_distributor(company)
    supplied_outlet = create_client(company, distributor_id=distributor.id)
    for qty, buyer in enumerate((distributor, supplied_outlet, outlet), start=1):
        create_order(rep, buyer, [build_line(product, qty)])

    totals = fetch_totals(client, rep)

    values = [totals[f"{channel}Value"] for channel in ("primary", "secondary", "direct")]
    assert values == ["52.50", "105.00", "157.50"]


def test_shelf_availability_weighs_every_audited_product(client, company, rep, outlet, product):
    lines = [build_audit_line(create_product(company, f"Item {index}")) for index in range(3)]
    create_audit(rep, outlet, lines)
    create_audit(rep, outlet, [build_audit_line(product, facings=0)])

    assert fetch_totals(client, rep)["availabilityPct"] == "75.0"


def test_collections_leave_out_voided_payments(client, rep, outlet):
    for status in PaymentStatus:
        create_payment(rep, outlet, "100.00", status=status)

    assert fetch_totals(client, rep)["paymentTotal"] == "100.00"


def test_a_range_whose_only_record_was_deleted_has_no_records(client, admin, rep):
    delete_row(create_expense(rep))

    assert fetch_report(client, admin, "summary")["hasRecords"] is False


def test_hours_are_rounded_after_summing_the_days(client, rep):
    for day in ("2026-03-02", "2026-03-03", "2026-03-04"):
        check_out(client, rep, check_in(client, rep, "09:00", day), "16:20")

    assert fetch_totals(client, rep)["hoursWorked"] == "22.00"


def test_expenses_leave_out_drafts_and_rejected_claims(client, rep):
    for status in ExpenseStatus:
        create_expense(rep, "10.00", status, category=ExpenseCategory.LODGING)

    totals = fetch_totals(client, rep)

    assert totals["expenseTotal"] == "20.00"
    assert {"category": "lodging", "amount": "20.00"} in totals["expenses"]


def test_task_completion_leaves_out_cancelled_tasks(client, manager, rep):
    for status in TaskStatus:
        create_task(rep, manager, status=status)

    assert fetch_totals(client, manager)["taskCompletionPct"] == "33.3"


def test_a_range_without_records_has_no_ratios(client, manager):
    summary = fetch_report(client, manager, "summary")

    ratios = (
        "completionPct",
        "strikeRatePct",
        "averageOrder",
        "availabilityPct",
        "taskCompletionPct",
    )
    assert summary["hasRecords"] is False
    assert {summary["totals"][name] for name in ratios} == {None}


def test_a_range_includes_both_of_its_dates(client, rep):
    for day in (1, 2, 8, 9):
        create_expense(rep, f"{day}.00", date=date(2026, 3, day))

    assert fetch_totals(client, rep)["expenseTotal"] == "10.00"


@pytest.mark.parametrize(("part", "expected"), [(1, "0.1"), (99_999, "99.9")])
def test_a_partial_ratio_never_rounds_to_0_or_100(part, expected):
    assert calculate_percentage(Decimal(part), Decimal(100_000)) == Decimal(expected)
