from datetime import date
from uuid import uuid4

import pytest

from fieldround.core.clock import get_now
from tests.clients.factories import create_client
from tests.factories import create_territory, update_row
from tests.helpers import fetch_sync_page, get_error, list_synced_ids
from tests.planning.support import get_route, list_ids, load_visits, plan_visits, post_action
from tests.visits.factories import create_visit
from tests.visits.support import DAY, NEXT_DAY


@pytest.fixture
def visits(rep, outlets):
    return [create_visit(rep, outlet, sequence=n) for n, outlet in enumerate(outlets, 1)]


def move_visits(client, manager, visits, member, day):
    body = {"visitIds": list_ids(visits), "memberId": str(member.id), "plannedDate": day}
    return post_action(client, manager, "move", **body)


def test_planned_clients_follow_the_existing_visits_in_order(client, manager, rep, outlets):
    create_visit(rep, outlets[1])
    plan_visits(client, manager, rep, [outlets[2], outlets[0]])
    assert get_route(rep) == "BCA"


def test_a_copied_visit_keeps_its_plan_time(client, manager, rep, outlets):
    response = plan_visits(client, manager, rep, outlets[:1], plannedTime="09:30")
    assert response.json()["visits"][0]["plannedTime"] == "09:30"


def test_a_client_that_is_already_planned_is_left_out(client, manager, rep, outlets):
    create_visit(rep, outlets[1])
    plan_visits(client, manager, rep, outlets)
    assert get_route(rep) == "BAC"


def test_an_archived_client_is_left_out(client, manager, rep, outlets):
    update_row(outlets[1], archived=True)
    plan_visits(client, manager, rep, outlets)
    assert get_route(rep) == "AC"


def test_a_past_date_is_refused(client, manager, rep, outlets):
    response = plan_visits(client, manager, rep, outlets, "2026-03-01")
    assert response.json()["fields"] == {"plannedDate": "Must not be in the past"}


def test_a_deactivated_member_is_refused(client, manager, rep, outlets):
    update_row(rep, active=False)
    assert "memberId" in plan_visits(client, manager, rep, outlets).json()["fields"]


def test_a_batch_past_the_daily_limit_adds_nothing(client, manager, rep, outlets):
    plan_visits(client, manager, rep, outlets[:1] * 199)
    assert get_error(plan_visits(client, manager, rep, outlets[1:])) == (422, "too_many_visits")
    assert len(load_visits(rep)) == 199


def test_a_repeated_visit_id_is_refused(client, manager, rep, outlets):
    response = plan_visits(client, manager, rep, outlets, id=str(uuid4()))
    assert get_error(response) == (409, "already_exists")


def test_a_rep_cannot_plan(client, rep, outlets):
    assert get_error(plan_visits(client, rep, rep, outlets)) == (403, "forbidden")


def test_a_member_outside_the_scope_is_not_found(client, manager, other_rep, outlets):
    assert get_error(plan_visits(client, manager, other_rep, outlets)) == (404, "not_found")


def test_a_client_of_another_company_is_not_found(client, foreign_admin, outlets):
    response = plan_visits(client, foreign_admin, foreign_admin, outlets)
    assert get_error(response) == (404, "not_found")


def test_a_planned_client_of_another_territory_syncs(client, company, manager, rep):
    update_row(rep, territory_id=create_territory(company).id)
    outlet = create_client(company, territory_id=create_territory(company, "South").id)
    cursor = fetch_sync_page(client, rep)["cursor"]
    plan_visits(client, manager, rep, [outlet])
    assert list_synced_ids(fetch_sync_page(client, rep, cursor), "clients") == {str(outlet.id)}


def test_moved_visits_arrive_in_the_given_order(client, manager, rep, colleague, visits):
    move_visits(client, manager, [visits[2], visits[0]], colleague, NEXT_DAY)
    assert (get_route(rep), get_route(colleague, NEXT_DAY)) == ("B", "CA")


def test_a_started_visit_is_not_moved(client, manager, rep, visits):
    update_row(visits[0], status="in_progress", start_at=get_now())
    move_visits(client, manager, visits, rep, NEXT_DAY)
    assert get_route(rep, NEXT_DAY) == "BC"


def test_a_missed_visit_is_planned_again_by_a_move(client, manager, rep, outlets):
    visit = create_visit(rep, outlets[0], date(2026, 2, 27), status="missed")
    move_visits(client, manager, [visit], rep, DAY)
    assert get_route(rep) == "A"


def test_cancelling_a_day_spares_a_started_visit(client, manager, rep, visits):
    update_row(visits[0], status="in_progress", start_at=get_now())
    post_action(client, manager, "cancel", visitIds=list_ids(visits))
    assert get_route(rep, status="cancelled") == "BC"


def test_restored_visits_regain_their_positions(client, manager, rep, visits):
    post_action(client, manager, "cancel", visitIds=list_ids(visits[:2]))
    post_action(client, manager, "restore", visitIds=list_ids(visits[:2]))
    assert get_route(rep) == "ABC"


def test_visits_outside_the_scope_cannot_be_cancelled(client, manager, other_rep, outlets):
    visit_ids = list_ids([create_visit(other_rep, outlets[0])])
    assert post_action(client, manager, "cancel", visitIds=visit_ids).status_code == 404


def test_a_rep_cannot_cancel(client, rep, visits):
    assert post_action(client, rep, "cancel", visitIds=list_ids(visits)).status_code == 403
