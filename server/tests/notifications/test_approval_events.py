from uuid import uuid4

import pytest

from fieldround.orders.models import OrderStatus
from tests.attendance.support import check_in, correct_check_out, set_clock
from tests.clients.factories import create_client
from tests.expenses import support as expenses
from tests.expenses.factories import create_expense
from tests.factories import update_row
from tests.helpers import build_headers
from tests.notifications.support import list_notifications, post_read
from tests.orders import support as orders
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product


@pytest.fixture(autouse=True)
def evening(time_machine):
    set_clock(time_machine, "19:00")


@pytest.fixture
def draft_order(company, rep):
    lines = [build_line(create_product(company, "Tea", "50.00", "5.00"), 2)]
    return create_order(rep, create_client(company, "Elm Grocers"), lines, OrderStatus.DRAFT)


def test_a_submitted_expense_goes_to_the_nearest_manager_only(client, admin, manager, rep):
    expenses.post_expense(client, rep)

    assert list_notifications(client, manager, "kind", "amount") == [("expense_submitted", "12.50")]
    assert list_notifications(client, admin, "kind") == []


def test_admins_are_notified_when_the_manager_is_deactivated(client, admin, manager, rep):
    update_row(manager, active=False)

    expenses.post_expense(client, rep)

    assert list_notifications(client, admin, "kind") == [("expense_submitted",)]


def test_a_draft_notifies_nobody(client, manager, rep):
    expenses.post_expense(client, rep, status="draft")

    assert list_notifications(client, manager, "kind") == []


def test_a_run_of_submissions_is_one_notification(client, manager, rep):
    expenses.post_expense(client, rep)
    expenses.post_expense(client, rep)

    assert list_notifications(client, manager, "eventCount", "recordId") == [(2, None)]


def test_a_submission_after_the_merge_window_is_separate(client, manager, rep, time_machine):
    expenses.post_expense(client, rep)
    set_clock(time_machine, "19:11")
    expenses.post_expense(client, rep)

    assert list_notifications(client, manager, "eventCount") == [(1,), (1,)]


def test_a_read_notification_takes_no_further_events(client, manager, rep):
    expenses.post_expense(client, rep)
    [(notification_id,)] = list_notifications(client, manager, "id")
    post_read(client, manager, notification_id)

    expenses.post_expense(client, rep)

    assert list_notifications(client, manager, "eventCount", isRead=False) == [(1,)]


def test_a_rejection_holds_its_reason(client, manager, rep):
    expenses.post_review(client, manager, [create_expense(rep)], "rejected", reason="No receipt")

    assert list_notifications(client, rep, "kind", "detail") == [("expense_rejected", "No receipt")]


def test_a_batch_approval_is_one_notification(client, manager, rep):
    expenses.post_review(client, manager, [create_expense(rep) for _ in range(3)], "approved")

    assert list_notifications(client, rep, "kind", "eventCount") == [("expense_approved", 3)]


def test_a_submitted_order_names_its_client_and_total(client, manager, rep, draft_order):
    orders.patch_order(client, rep, draft_order.id, {"status": "submitted"})

    assert list_notifications(client, manager, "kind", "subject", "amount") == [
        ("order_submitted", "Elm Grocers", "105.00")
    ]


def test_a_confirmation_goes_to_the_orders_owner(client, manager, rep, draft_order):
    orders.patch_order(client, rep, draft_order.id, {"status": "submitted"})

    orders.post_review(client, manager, [draft_order], "confirmed")

    assert list_notifications(client, rep, "kind", "recordId") == [
        ("order_confirmed", str(draft_order.id))
    ]


def test_a_reps_new_client_goes_to_the_manager(client, manager, rep):
    body = {"id": str(uuid4()), "name": "Elm", "type": "retailer", "address": "1 Elm Street"}
    client.post("/clients", json=body, headers=build_headers(rep))

    assert list_notifications(client, manager, "kind", "subject") == [("client_submitted", "Elm")]


def test_an_attendance_correction_holds_its_date_and_note(client, manager, rep):
    correct_check_out(client, manager, check_in(client, rep), "17:00", note="Phone died")

    assert list_notifications(client, rep, "kind", "date", "detail") == [
        ("attendance_corrected", "2026-03-02", "Phone died")
    ]
