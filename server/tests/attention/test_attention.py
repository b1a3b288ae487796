"""The clock stands at noon on 2 March 2026, company time."""

from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import Engine, event

from fieldround.attention import service
from fieldround.clients.models import ClientRow, ClientStatus
from fieldround.core.database import open_transaction
from fieldround.tasks.models import TaskStatus
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitStatus
from tests.attendance.support import (
    build_instant,
    build_ping,
    check_in,
    correct_check_out,
    end_day,
    post_pings,
    set_clock,
)
from tests.clients.factories import create_client
from tests.factories import create_territory, update_row
from tests.helpers import build_headers, get_error
from tests.tasks.factories import create_task
from tests.visits.factories import create_visit

NOW = datetime.fromisoformat(build_instant("12:00"))
YESTERDAY = date(2026, 3, 1)
LAST_YEAR = NOW - timedelta(days=365)


@pytest.fixture(autouse=True)
def noon_clock(time_machine):
    set_clock(time_machine, "12:00")


@pytest.fixture
def outlet(company):
    return create_client(company)


def fetch_groups(client, caller):
    response = client.get("/attention", headers=build_headers(caller))
    assert response.status_code == 200, response.text
    return {group["kind"]: group for group in response.json()["groups"]}


def list_ids(client, caller, kind):
    group = fetch_groups(client, caller).get(kind, {"items": []})
    return [item["recordId"] for item in group["items"]]


def create_problems(client, member, outlet, assigner):
    """Create one item of each kind that has an owner, except `not_checked_in`."""
    check_in(client, member, day="2026-03-01")
    check_in(client, member, checkInMocked=True)
    create_visit(member, outlet, YESTERDAY, status=VisitStatus.MISSED)
    create_visit(member, outlet, status=VisitStatus.COMPLETED, start_at=NOW, is_off_site=True)
    create_task(member, assigner, due=LAST_YEAR)


def complete_visit(member, outlet, start_at):
    visit = create_visit(
        member,
        outlet,
        start_at.date(),
        status=VisitStatus.COMPLETED,
        start_at=start_at,
        end_at=start_at,
    )
    with open_transaction() as session:
        refresh_last_visit(session, session.get_one(ClientRow, outlet.id))
    return visit


def count_queries(client, caller):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    fetch_groups(client, caller)
    event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_rep_with_a_plan_and_no_check_in_is_listed_once(client, manager, rep, outlet):
    create_visit(rep, outlet)
    create_visit(rep, outlet, sequence=2)

    [item] = fetch_groups(client, manager)["not_checked_in"]["items"]

    assert (item["recordId"], item["visitCount"]) == (str(rep.id), 2)


def test_check_in_clears_the_rep(client, manager, rep, outlet):
    create_visit(rep, outlet)
    check_in(client, rep, "11:50")

    assert fetch_groups(client, manager) == {}


@pytest.mark.parametrize(("ping_time", "is_listed"), [("11:30", True), ("11:31", False)])
def test_no_update_starts_at_30_minutes(client, manager, rep, ping_time, is_listed):
    session = check_in(client, rep)
    post_pings(client, rep, build_ping(session, ping_time))

    assert (session["id"] in list_ids(client, manager, "no_update")) is is_listed


def test_mocked_check_ins_and_visits_form_one_group(client, manager, rep, outlet):
    session = check_in(client, rep, checkInMocked=True)
    visit = create_visit(rep, outlet, start_at=NOW, start_mocked=True)

    assert list_ids(client, manager, "mocked_location") == [str(visit.id), session["id"]]


def test_mocked_latest_ping_lists_its_session(client, manager, rep):
    session = check_in(client, rep)
    post_pings(client, rep, build_ping(session, "11:55", mocked=True))

    assert list_ids(client, manager, "mocked_location") == [session["id"]]


def test_session_with_a_mocked_check_in_and_ping_is_listed_once(client, manager, rep):
    session = check_in(client, rep, checkInMocked=True)
    post_pings(client, rep, build_ping(session, "11:55", mocked=True))

    assert list_ids(client, manager, "mocked_location") == [session["id"]]


def test_unverified_visit_is_not_off_site(client, manager, rep, outlet):
    visit = create_visit(rep, outlet, start_at=NOW, is_off_site=True, start_distance_m=420)
    create_visit(rep, outlet, start_at=NOW, is_off_site=None)

    assert list_ids(client, manager, "off_site") == [str(visit.id)]


def test_missed_visit_is_listed_for_7_days(client, manager, rep, outlet):
    visit = create_visit(rep, outlet, date(2026, 2, 23), status=VisitStatus.MISSED)
    create_visit(rep, outlet, date(2026, 2, 22), status=VisitStatus.MISSED)

    assert list_ids(client, manager, "missed_visit") == [str(visit.id)]


def test_auto_closed_day_is_listed_until_it_is_corrected(client, company, manager, rep):
    session = check_in(client, rep, day="2026-03-01")
    end_day(company, day="2026-03-01")
    assert list_ids(client, manager, "auto_closed") == [session["id"]]

    correct_check_out(client, manager, session, "17:00")

    assert list_ids(client, manager, "auto_closed") == []


def test_only_an_active_task_past_due_is_overdue(client, manager, rep):
    task = create_task(rep, manager, due=LAST_YEAR)
    create_task(rep, manager, due=LAST_YEAR, status=TaskStatus.DONE)
    create_task(rep, manager, due=NOW + timedelta(hours=1))

    assert list_ids(client, manager, "overdue_task") == [str(task.id)]


def test_task_of_a_member_in_another_team_is_not_listed(client, manager, other_rep):
    create_task(other_rep, manager, due=LAST_YEAR)

    assert list_ids(client, manager, "overdue_task") == []


@pytest.mark.parametrize(("age_days", "is_listed"), [(30, True), (29, False)])
def test_client_is_listed_30_days_after_a_visit(client, company, admin, rep, age_days, is_listed):
    outlet = create_client(company, entered_at=LAST_YEAR)
    start_at = NOW - timedelta(days=age_days)
    complete_visit(rep, outlet, start_at)

    assert (str(outlet.id) in list_ids(client, admin, "unvisited_client")) is is_listed


def test_client_is_listed_again_when_its_only_visit_is_cancelled(client, company, admin, rep):
    outlet = create_client(company, entered_at=LAST_YEAR)
    visit = complete_visit(rep, outlet, NOW)

    headers = build_headers(admin, base_revision=0)
    client.patch(f"/visits/{visit.id}", json={"status": "cancelled"}, headers=headers)

    assert list_ids(client, admin, "unvisited_client") == [str(outlet.id)]


def test_longest_unvisited_client_comes_first(client, company, admin, rep):
    visited = create_client(company, "A", entered_at=LAST_YEAR - timedelta(days=1))
    never_visited = create_client(company, "B", entered_at=LAST_YEAR)
    complete_visit(rep, visited, NOW - timedelta(days=40))

    assert list_ids(client, admin, "unvisited_client") == [str(never_visited.id), str(visited.id)]


def test_rep_with_no_territory_brings_every_client_to_the_manager(client, company, manager, rep):
    outlet = create_client(company, entered_at=LAST_YEAR, territory_id=create_territory(company).id)

    assert list_ids(client, manager, "unvisited_client") == [str(outlet.id)]


def test_new_archived_and_unapproved_clients_are_not_listed(client, company, admin):
    never_visited = create_client(company, entered_at=LAST_YEAR)
    create_client(company)
    create_client(company, entered_at=LAST_YEAR, archived=True)
    create_client(company, entered_at=LAST_YEAR, status=ClientStatus.PENDING)

    assert list_ids(client, admin, "unvisited_client") == [str(never_visited.id)]


def test_manager_gets_the_clients_of_the_teams_territories(client, company, manager, rep):
    north, south = create_territory(company), create_territory(company, "South")
    update_row(rep, territory_id=north.id)
    outlet = create_client(company, entered_at=LAST_YEAR, territory_id=north.id)
    create_client(company, entered_at=LAST_YEAR, territory_id=south.id)

    assert list_ids(client, manager, "unvisited_client") == [str(outlet.id)]


def test_other_teams_and_companies_see_nothing(
    client, company, admin, manager, other_rep, foreign_admin, outlet
):
    create_problems(client, other_rep, outlet, admin)
    end_day(company, day="2026-03-01")

    assert len(fetch_groups(client, admin)) == 6
    assert fetch_groups(client, manager) == fetch_groups(client, foreign_admin) == {}


def test_count_includes_the_items_beyond_the_limit(client, manager, rep, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEMS_PER_KIND", 2)
    for _ in range(3):
        create_task(rep, manager, due=LAST_YEAR)

    group = fetch_groups(client, manager)["overdue_task"]

    assert (group["count"], len(group["items"])) == (3, 2)


def test_query_count_does_not_grow_with_the_items(client, admin, rep, other_rep, outlet):
    empty_query_count = count_queries(client, admin)
    for member in (rep, other_rep):
        create_problems(client, member, outlet, admin)

    assert count_queries(client, admin) == empty_query_count


def test_rep_cannot_read_the_list(client, rep):
    assert get_error(client.get("/attention", headers=build_headers(rep))) == (403, "forbidden")
