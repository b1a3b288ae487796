from datetime import date

from fieldround.expenses.models import ExpenseStatus
from fieldround.visits.models import VisitStatus
from tests.attendance.support import check_in
from tests.expenses.factories import create_expense
from tests.reports.support import fetch_report
from tests.tasks.factories import create_task
from tests.visits.factories import create_visit


def list_values(client, member, kind, entity, field):
    records = fetch_report(client, member, f"records/{kind}")["records"]
    return [record[field] for record in records[entity]]


def test_a_list_holds_only_the_records_that_its_figure_counts(client, rep):
    create_expense(rep, "1.00")
    create_expense(rep, "2.00", ExpenseStatus.DRAFT)

    assert list_values(client, rep, "expenses", "expenses", "amount") == ["1.00"]


def test_the_strike_rate_lists_completed_visits(client, rep, outlet):
    for status in VisitStatus:
        create_visit(rep, outlet, status=status)

    assert list_values(client, rep, "completed-visits", "visits", "status") == ["completed"]


def test_tasks_are_listed_by_assignee_not_by_assigner(client, manager, rep, other_rep):
    create_task(rep, manager, "In scope")
    create_task(other_rep, manager, "Out of scope")

    assert list_values(client, manager, "tasks", "tasks", "title") == ["In scope"]


def test_attendance_lists_an_open_session(client, manager, rep):
    check_in(client, rep)

    assert list_values(client, manager, "attendance", "attendance", "status") == ["open"]


def test_pages_continue_newest_first(client, rep):
    for day in (2, 3, 4):
        create_expense(rep, f"{day}.00", date=date(2026, 3, day))
    cursor = fetch_report(client, rep, "records/expenses", {"limit": 2})["nextCursor"]

    page = fetch_report(client, rep, "records/expenses", {"cursor": cursor})

    assert [expense["amount"] for expense in page["records"]["expenses"]] == ["2.00"]
