import pytest

from fieldround.expenses.models import ExpenseStatus
from fieldround.members.models import Role
from tests.expenses.factories import create_expense
from tests.expenses.support import patch_expense, post_review
from tests.factories import create_member, reload_row
from tests.helpers import get_error, run_concurrently


@pytest.fixture
def expense(rep):
    return create_expense(rep)


def read_decisions(response):
    return [(record["status"], record["decisionBy"]) for record in response.json()["expenses"]]


def test_a_manager_approves_many_expenses_at_once(client, manager, rep):
    response = post_review(client, manager, [create_expense(rep) for _ in range(3)], "approved")
    assert read_decisions(response) == [("approved", str(manager.id))] * 3


def test_a_rejection_stores_its_reason(client, manager, expense):
    post_review(client, manager, [expense], "rejected", reason="No receipt")
    assert reload_row(expense).reject_reason == "No receipt"


@pytest.mark.parametrize("reason", [None, "  "])
def test_a_rejection_requires_a_reason(client, manager, expense, reason):
    response = post_review(client, manager, [expense], "rejected", reason=reason)
    assert list(response.json()["fields"]) == ["reason"]


@pytest.mark.parametrize("second_status", ["approved", "rejected"])
def test_the_second_manager_receives_the_first_decision(
    client, admin, manager, expense, second_status
):
    post_review(client, manager, [expense], "approved")
    response = post_review(client, admin, [expense], second_status, reason="Too high")
    assert read_decisions(response) == [("approved", str(manager.id))]


def test_concurrent_decisions_return_one_result(client, admin, manager, expense):
    approval, rejection = run_concurrently(
        lambda: post_review(client, manager, [expense], "approved"),
        lambda: post_review(client, admin, [expense], "rejected", reason="Too high"),
    )
    assert read_decisions(approval) == read_decisions(rejection)


def test_an_amount_that_the_manager_has_not_seen_is_not_approved(client, manager, rep, expense):
    patch_expense(client, rep, expense.id, {"amount": "950"})
    response = post_review(client, manager, [expense], "approved")
    assert read_decisions(response) == [("submitted", None)]


def test_a_rep_cannot_decide(client, rep, expense):
    assert get_error(post_review(client, rep, [expense], "approved")) == (403, "forbidden")


def test_a_manager_cannot_decide_their_own_expense(client, manager):
    response = post_review(client, manager, [create_expense(manager)], "approved")
    assert get_error(response) == (403, "own_expense")


def test_the_only_active_admin_decides_their_own_expense(client, company, admin):
    create_member(company, role=Role.ADMIN, active=False)
    response = post_review(client, admin, [create_expense(admin)], "approved")
    assert read_decisions(response) == [("approved", str(admin.id))]


def test_one_of_two_admins_cannot_decide_their_own_expense(client, company, admin):
    create_member(company, role=Role.ADMIN)
    response = post_review(client, admin, [create_expense(admin)], "approved")
    assert get_error(response) == (403, "own_expense")


def test_a_reps_draft_cannot_be_decided(client, manager, rep):
    draft = create_expense(rep, status=ExpenseStatus.DRAFT)
    assert get_error(post_review(client, manager, [draft], "approved")) == (404, "not_found")


def test_one_expense_out_of_scope_refuses_the_batch(client, manager, other_rep, expense):
    response = post_review(client, manager, [expense, create_expense(other_rep)], "approved")
    assert (response.status_code, reload_row(expense).status) == (404, ExpenseStatus.SUBMITTED)
