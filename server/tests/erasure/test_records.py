from datetime import datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from fieldround.clients.models import ClientStatus
from fieldround.companies.service import join_company
from fieldround.core.database import open_transaction
from fieldround.expenses.models import ExpenseStatus
from fieldround.members.models import get_former_member_id
from fieldround.orders.models import OrderStatus
from fieldround.rollups.models import DailyTotalRow
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitStatus
from tests.attendance.support import build_instant, check_in, correct_check_out, set_clock
from tests.audits.factories import build_audit_line, create_audit
from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor, create_stock_count
from tests.erasure.support import erase_member, fetch_json, list_columns_containing
from tests.expenses.factories import create_expense
from tests.factories import create_account, reload_row
from tests.helpers import build_headers, fetch_sync_page
from tests.media.helpers import list_files, upload_photo
from tests.orders.factories import build_line, create_order
from tests.payments.factories import create_payment
from tests.products.factories import create_product
from tests.tasks.factories import create_task
from tests.visits.factories import create_visit


@pytest.fixture
def lines(company):
    return [build_line(create_product(company, "Tea", "50.00", "5.00"), 2)]


@pytest.fixture
def former_member_id(company):
    return get_former_member_id(company.id)


def create_completed_visit(member, outlet, time):
    start_at = datetime.fromisoformat(build_instant(time))
    visit = create_visit(member, outlet, status=VisitStatus.COMPLETED, start_at=start_at)
    with open_transaction() as session:
        refresh_last_visit(session, session.get_one(type(outlet), outlet.id))
    return visit


def post_comment(client, member, task, text):
    body = {"id": str(uuid4()), "text": text}
    headers = build_headers(member, key=uuid4())
    assert client.post(f"/tasks/{task.id}/comments", json=body, headers=headers).is_success


def test_order_keeps_its_total_without_note_or_visit(
    client, admin, rep, outlet, lines, former_member_id
):
    order = create_order(rep, outlet, lines, note="Call me", visit_id=create_visit(rep, outlet).id)

    erase_member(client, admin, rep)

    kept = fetch_json(client, admin, f"/orders/{order.id}")
    assert (kept["memberId"], kept["total"]) == (str(former_member_id), "105.00")
    assert (kept["note"], kept["visitId"]) == ("", None)


def test_stock_count_moves_to_the_former_member_without_its_visit(
    client, company, admin, rep, former_member_id
):
    distributor = create_distributor(company)
    quantities = {create_product(company, "Tea", "50.00", "5.00"): 12}
    count = create_stock_count(
        rep, distributor, quantities, visit_id=create_visit(rep, distributor).id
    )

    erase_member(client, admin, rep)

    kept = reload_row(count)
    assert (kept.member_id, kept.visit_id, kept.lines[0].qty) == (former_member_id, None, 12)


def test_only_an_admin_lists_the_former_members_payments(
    client, admin, manager, rep, outlet, former_member_id
):
    payment = create_payment(rep, outlet)

    erase_member(client, admin, rep)

    path = f"/payments?memberId={former_member_id}"
    assert [item["id"] for item in fetch_json(client, admin, path)["items"]] == [str(payment.id)]
    assert fetch_json(client, manager, path)["items"] == []


def test_draft_order_is_deleted(client, admin, rep, outlet, lines):
    draft = create_order(rep, outlet, lines, OrderStatus.DRAFT)

    erase_member(client, admin, rep)

    assert reload_row(draft) is None


def test_rollups_of_two_erased_members_add_up_under_one_former_member(
    client, admin, rep, other_rep, outlet, lines, former_member_id
):
    for member in (rep, other_rep):
        create_order(member, outlet, lines)
        create_expense(member)
        erase_member(client, admin, member)

    with open_transaction() as session:
        totals = session.scalars(select(DailyTotalRow)).one()
    assert (totals.member_id, totals.order_count) == (former_member_id, 2)
    assert (totals.order_value, totals.expenses_food) == (Decimal("210.00"), 0)


def test_clients_last_visit_falls_back_to_a_colleagues(client, admin, rep, other_rep, outlet):
    earlier_visit = create_completed_visit(other_rep, outlet, "09:00")
    create_completed_visit(rep, outlet, "11:00")
    cursor = fetch_sync_page(client, other_rep)["cursor"]

    erase_member(client, admin, rep)

    [synced_client] = fetch_sync_page(client, other_rep, cursor)["records"]["clients"]
    assert synced_client["summary"]["lastVisit"]["id"] == str(earlier_visit.id)


def test_clients_last_audit_falls_back_to_a_colleagues(
    client, company, admin, rep, other_rep, outlet
):
    lines = [build_audit_line(create_product(company, "Tea", "50.00", "5.00"))]
    earlier_audit = create_audit(other_rep, outlet, lines, build_instant("09:00"))
    create_audit(rep, outlet, lines, build_instant("11:00"))

    erase_member(client, admin, rep)

    assert reload_row(outlet).summary["last_audit"]["id"] == str(earlier_audit.id)


def test_task_reaches_its_assignee_without_the_erased_members_comment(client, admin, manager, rep):
    task = create_task(rep, manager)
    post_comment(client, manager, task, "From the manager")
    post_comment(client, rep, task, "From the rep")
    cursor = fetch_sync_page(client, rep)["cursor"]

    erase_member(client, admin, manager)

    [synced_task] = fetch_sync_page(client, rep, cursor)["records"]["tasks"]
    assert synced_task["assignerName"] == "Former member"
    assert [comment["text"] for comment in synced_task["comments"]] == ["From the rep"]


def test_task_that_the_member_set_themselves_is_deleted(client, admin, manager):
    task = create_task(manager, manager)

    erase_member(client, admin, manager)

    assert reload_row(task) is None


def test_erased_managers_decisions_stand(client, admin, manager, rep, former_member_id):
    expense = create_expense(rep, status=ExpenseStatus.APPROVED, decision_by=manager.id)

    erase_member(client, admin, manager)

    kept = reload_row(expense)
    assert (kept.status, kept.decision_by) == (ExpenseStatus.APPROVED, former_member_id)


def test_correction_history_names_the_former_member(
    client, admin, manager, rep, former_member_id, time_machine
):
    set_clock(time_machine, "18:00")
    session = check_in(client, rep)
    correct_check_out(client, manager, session, "17:00")

    erase_member(client, admin, manager)

    [correction] = fetch_json(client, rep, f"/attendance/{session['id']}")["history"]
    assert correction["correctedBy"] == str(former_member_id)


def test_lists_of_former_owners_keep_only_colleagues(
    client, admin, manager, rep, other_rep, outlet
):
    member_ids = [str(rep.id), str(manager.id)]
    visit = create_visit(other_rep, outlet, former_member_ids=member_ids)
    task = create_task(other_rep, admin, former_assignee_ids=member_ids)

    erase_member(client, admin, rep)

    assert reload_row(visit).former_member_ids == [str(manager.id)]
    assert reload_row(task).former_assignee_ids == [str(manager.id)]


def test_admin_can_still_review_a_pending_client(client, company, admin, rep):
    pending_client = create_client(company, status=ClientStatus.PENDING, created_by=rep.id)
    erase_member(client, admin, rep)

    body = {"clientIds": [str(pending_client.id)], "status": "approved"}
    client.post("/clients/review", json=body, headers=build_headers(admin))

    assert reload_row(pending_client).status is ClientStatus.APPROVED


def test_only_the_erased_members_photo_files_are_deleted(
    client, admin, manager, rep, media_directory
):
    upload_photo(client, rep)
    upload_photo(client, manager)

    erase_member(client, admin, rep)

    assert [path.parent.name for path in list_files(media_directory)] == [str(manager.id)]


def test_colleagues_stored_responses_lose_the_members_name(client, admin, manager, rep):
    task = create_task(rep, manager)
    post_comment(client, rep, task, "On my way")
    post_comment(client, manager, task, "Thanks")
    [notification] = fetch_sync_page(client, manager)["records"]["notifications"]
    body = {"notificationIds": [notification["id"]]}
    client.post("/notifications/read", json=body, headers=build_headers(manager, key="read"))
    assert "idempotent_responses.body" in list_columns_containing(rep.name)

    erase_member(client, admin, rep)

    assert list_columns_containing(rep.name, "On my way") == set()


def test_unrelated_stored_response_is_kept(client, admin, rep):
    body = {"id": str(uuid4()), "name": "North"}
    client.post("/territories", json=body, headers=build_headers(admin, key="territory"))

    erase_member(client, admin, rep)

    assert "idempotent_responses.body" in list_columns_containing(body["id"])


def test_unused_invitation_to_the_members_address_is_deleted(client, company, admin):
    account = create_account()
    invitation = {"id": str(uuid4()), "email": account.email, "role": "rep"}
    client.post("/invitations", json=invitation, headers=build_headers(admin, key="invitation"))
    with open_transaction() as session:
        member = join_company(session, account.id, company.invite_code)
    assert "invitations.email" in list_columns_containing(account.email)

    erase_member(client, admin, member)

    assert list_columns_containing(account.email) == set()
