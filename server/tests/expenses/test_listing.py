from datetime import date

import pytest

from fieldround.expenses.models import ExpenseCategory, ExpenseStatus
from tests.expenses.factories import create_expense
from tests.expenses.support import list_amounts, list_expenses, post_review
from tests.helpers import build_headers, fetch_sync_page, list_synced_ids


@pytest.fixture
def expenses(manager, rep, other_rep):
    """The amount identifies each expense."""
    create_expense(rep, "1", date=date(2026, 3, 1))
    create_expense(rep, "2", ExpenseStatus.APPROVED, date=date(2026, 3, 2))
    create_expense(rep, "3", ExpenseStatus.REJECTED, date=date(2026, 3, 3))
    create_expense(manager, "4", date=date(2026, 3, 4), category=ExpenseCategory.LODGING)
    create_expense(rep, "5", ExpenseStatus.DRAFT)
    create_expense(other_rep, "6")


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({}, ["4.00", "3.00", "2.00", "1.00"]),
        ({"status": ["approved", "rejected"]}, ["3.00", "2.00"]),
        ({"category": "lodging"}, ["4.00"]),
        ({"from": "2026-03-02", "to": "2026-03-03"}, ["3.00", "2.00"]),
        ({"decidable": True}, ["1.00"]),
    ],
)
def test_a_manager_filters_the_teams_expenses(client, manager, expenses, params, expected_amounts):
    assert list_amounts(client, manager, **params) == expected_amounts


def test_a_manager_filters_by_member(client, manager, expenses):
    assert list_amounts(client, manager, memberId=str(manager.id)) == ["4.00"]


def test_another_company_sees_no_expense(client, foreign_admin, expenses):
    assert list_amounts(client, foreign_admin) == []


def test_the_queue_summary_sums_what_the_caller_may_decide(client, admin, expenses):
    response = client.get("/expenses/queue-summary", headers=build_headers(admin))
    assert response.json() == {"count": 3, "total": "11.00"}


def test_a_reps_queue_is_empty(client, rep, expenses):
    response = client.get("/expenses/queue-summary", headers=build_headers(rep))
    assert response.json()["count"] == 0


def test_sync_keeps_an_old_expense_until_it_is_decided(client, rep):
    undecided = create_expense(rep, date=date(2020, 1, 1))
    create_expense(rep, status=ExpenseStatus.APPROVED, date=date(2020, 1, 1))
    assert list_synced_ids(fetch_sync_page(client, rep), "expenses") == {str(undecided.id)}


def test_a_late_decision_on_an_old_expense_reaches_the_phone(client, manager, rep):
    expense = create_expense(rep, date=date(2020, 1, 1))
    cursor = fetch_sync_page(client, rep)["cursor"]

    post_review(client, manager, [expense], "approved")

    [record] = fetch_sync_page(client, rep, cursor)["records"]["expenses"]
    assert record["status"] == "approved"


def test_an_expense_that_repeats_an_approved_one_is_marked(client, manager, rep):
    approved = create_expense(rep, status=ExpenseStatus.APPROVED)
    create_expense(rep)
    [record] = list_expenses(client, manager, decidable=True)
    assert record["duplicateId"] == str(approved.id)


@pytest.mark.parametrize(
    "difference",
    [
        {"amount": "12.51"},
        {"date": date(2026, 3, 1)},
        {"category": ExpenseCategory.OTHER},
        {"status": ExpenseStatus.REJECTED},
        {"status": ExpenseStatus.DRAFT},
    ],
)
def test_a_different_or_unclaimed_expense_is_no_duplicate(client, manager, rep, difference):
    create_expense(rep)
    create_expense(rep, **difference)
    assert {record["duplicateId"] for record in list_expenses(client, manager)} == {None}


def test_a_colleagues_equal_expense_is_no_duplicate(client, admin, rep, other_rep):
    create_expense(rep)
    create_expense(other_rep)
    assert {record["duplicateId"] for record in list_expenses(client, admin)} == {None}
