import pytest

from fieldround.expenses.models import ExpenseStatus
from tests.expenses.factories import create_expense
from tests.expenses.support import TRAVEL, patch_expense, post_expense
from tests.factories import reload_row
from tests.helpers import build_headers, get_error
from tests.media.helpers import upload_photo


@pytest.fixture
def draft(rep):
    return create_expense(rep, status=ExpenseStatus.DRAFT)


@pytest.mark.parametrize("amount", ["0.01", "1000000.00"])
def test_an_amount_at_a_limit_is_accepted(client, rep, amount):
    assert post_expense(client, rep, amount=amount).json()["amount"] == amount


@pytest.mark.parametrize("amount", ["0", "-5", "1000000.01", "1.005", 12.5])
def test_an_invalid_amount_is_refused(client, rep, amount):
    assert list(post_expense(client, rep, amount=amount).json()["fields"]) == ["amount"]


def test_a_date_after_the_day_of_entry_is_refused(client, rep):
    response = post_expense(client, rep, date="2026-03-03")
    assert get_error(response) == (422, "expense_date_in_future")


def test_today_is_the_date_in_the_companys_timezone(client, rep):
    response = post_expense(client, rep, date="2026-03-03", changed_at="2026-03-02T19:00:00Z")
    assert response.status_code == 201


def test_an_expense_entered_on_day_60_and_synced_on_day_62_is_valid(client, rep, time_machine):
    time_machine.move_to("2026-03-04T12:00:00Z")
    assert post_expense(client, rep, date="2026-01-01").status_code == 201


def test_an_expense_entered_on_day_61_is_refused(client, rep):
    assert get_error(post_expense(client, rep, date="2025-12-31")) == (422, "expense_date_too_old")


def test_travel_requires_a_mode(client, rep):
    assert list(post_expense(client, rep, category="travel").json()["fields"]) == ["mode"]


def test_changing_travel_to_another_category_clears_mode_and_distance(client, rep):
    expense_id = post_expense(client, rep, **TRAVEL).json()["id"]
    record = patch_expense(client, rep, expense_id, {"category": "food"}).json()
    assert (record["mode"], record["distanceKm"]) == (None, None)


def test_submitting_a_draft_stores_the_time_of_entry(client, rep, draft):
    record = patch_expense(client, rep, draft.id, {"status": "submitted"}).json()
    assert (record["status"], record["submittedAt"]) == ("submitted", "2026-03-02T12:30:00.000Z")


def test_a_draft_that_became_too_old_cannot_be_submitted(client, rep, draft):
    response = patch_expense(client, rep, draft.id, {"status": "submitted"}, "2026-05-02T10:00:00Z")
    assert get_error(response) == (422, "expense_date_too_old")


def test_an_old_submitted_expense_can_still_get_a_note(client, rep):
    expense = create_expense(rep)
    response = patch_expense(client, rep, expense.id, {"note": "Café ☕"}, "2026-06-01T10:00:00Z")
    assert response.json()["note"] == "Café ☕"


@pytest.mark.parametrize("status", [ExpenseStatus.APPROVED, ExpenseStatus.REJECTED])
def test_a_decided_expense_cannot_be_edited(client, rep, status):
    response = patch_expense(client, rep, create_expense(rep, status=status).id, {"amount": "99"})
    assert get_error(response) == (409, "expense_locked")


def test_the_owner_cannot_set_a_decision(client, rep, draft):
    assert patch_expense(client, rep, draft.id, {"status": "approved"}).status_code == 422


def test_a_manager_cannot_edit_a_reps_expense(client, manager, rep):
    response = patch_expense(client, manager, create_expense(rep).id, {"amount": "1"})
    assert get_error(response) == (403, "forbidden")


def test_a_draft_can_be_deleted(client, rep, draft):
    client.delete(f"/expenses/{draft.id}", headers=build_headers(rep))
    assert reload_row(draft) is None


def test_a_submitted_expense_cannot_be_deleted(client, rep):
    response = client.delete(f"/expenses/{create_expense(rep).id}", headers=build_headers(rep))
    assert get_error(response) == (409, "expense_not_draft")


def test_a_colleagues_photo_is_refused_as_a_receipt(client, rep, other_rep):
    response = post_expense(client, rep, receiptUrl=upload_photo(client, other_rep))
    assert get_error(response) == (422, "photo_not_found")


def test_a_copy_can_reuse_the_receipt(client, rep):
    url = upload_photo(client, rep)
    post_expense(client, rep, receiptUrl=url)
    assert post_expense(client, rep, receiptUrl=url, status="draft").json()["receiptUrl"] == url


def test_an_expense_fixes_the_currency(client, company, admin, draft):
    response = client.patch(
        f"/companies/{company.id}", json={"currency": "EUR"}, headers=build_headers(admin)
    )
    assert get_error(response) == (422, "currency_fixed")
