import pytest

from fieldround.schedules.tasks import extend_schedules
from tests.attendance.support import check_in, set_clock
from tests.factories import update_row
from tests.helpers import build_headers, run_concurrently
from tests.planning.support import (
    NEXT_MONDAY,
    get_route,
    list_ids,
    list_planned_dates,
    load_visits,
    patch_schedule,
    post_schedule,
)
from tests.visits.support import NEXT_DAY, patch_visit, start_visit


@pytest.fixture(autouse=True)
def schedule(afternoon, client, manager, rep, outlets):
    """Clients A, B and C on every Monday."""
    return post_schedule(client, manager, rep, outlets).json()


@pytest.fixture
def next_visit(schedule, rep):
    """To client A, next Monday."""
    return load_visits(rep, planned_date=NEXT_MONDAY)[0]


def run_job(time_machine, day, time="00:15"):
    set_clock(time_machine, time, day)
    extend_schedules()


def test_the_job_plans_the_date_that_enters_the_28_days(time_machine, rep):
    run_job(time_machine, NEXT_MONDAY)
    assert get_route(rep, "2026-04-06") == "ABC"


def test_the_job_waits_for_midnight_in_the_companys_timezone(time_machine, rep):
    run_job(time_machine, "2026-03-08", "23:45")
    assert get_route(rep, "2026-04-06") == ""


def test_concurrent_runs_plan_each_visit_once(time_machine, rep):
    set_clock(time_machine, "00:15", NEXT_MONDAY)
    run_concurrently(extend_schedules, extend_schedules)
    assert len(load_visits(rep)) == 18


def test_a_run_leaves_matching_visits_at_their_revision(time_machine, rep):
    revisions = [row.revision for row in load_visits(rep)]
    run_job(time_machine, NEXT_DAY)
    assert [row.revision for row in load_visits(rep)] == revisions


def test_after_downtime_the_job_plans_today_but_no_past_date(time_machine, rep):
    run_job(time_machine, "2026-04-13")
    assert (get_route(rep, "2026-04-06"), get_route(rep, "2026-04-13")) == ("", "ABC")


def test_a_moved_visit_is_not_planned_again(time_machine, client, manager, rep, next_visit):
    patch_visit(client, manager, next_visit, {"plannedDate": "2026-03-10"})
    run_job(time_machine, NEXT_DAY)
    assert (get_route(rep, NEXT_MONDAY), get_route(rep, "2026-03-10")) == ("BC", "A")


def test_a_cancelled_visit_is_not_planned_again(time_machine, client, manager, rep, next_visit):
    patch_visit(client, manager, next_visit, {"status": "cancelled"})
    run_job(time_machine, NEXT_DAY)
    assert get_route(rep, NEXT_MONDAY) == "BC"


def test_the_job_plans_nothing_for_a_deactivated_member(time_machine, rep):
    update_row(rep, active=False)
    run_job(time_machine, NEXT_MONDAY)
    assert load_visits(rep, planned_date="2026-04-06") == []


def test_the_job_cancels_the_visits_of_an_archived_client(time_machine, rep, outlets):
    update_row(outlets[1], archived=True)
    run_job(time_machine, NEXT_DAY)
    assert get_route(rep, NEXT_MONDAY) == "AC"


def test_a_removed_client_is_cancelled_and_not_deleted(client, manager, rep, outlets, schedule):
    patch_schedule(client, manager, schedule, clientIds=list_ids(outlets[1:]))
    assert get_route(rep, NEXT_MONDAY, "cancelled") == "A"


def test_an_edit_leaves_today_alone(client, manager, rep, outlets, schedule):
    patch_schedule(client, manager, schedule, clientIds=list_ids(outlets[1:]))
    assert get_route(rep) == "ABC"


def test_an_edit_leaves_a_touched_visit_alone(client, manager, rep, schedule, next_visit):
    patch_visit(client, manager, next_visit, {"plannedTime": "09:30"})
    patch_schedule(client, manager, schedule, active=False)
    assert get_route(rep, NEXT_MONDAY) == "A"


def test_a_new_client_order_reorders_future_days(client, manager, rep, outlets, schedule):
    patch_schedule(client, manager, schedule, clientIds=list_ids(outlets[::-1]))
    assert get_route(rep, NEXT_MONDAY) == "CBA"


def test_new_weekdays_replace_the_old_ones(client, manager, rep, schedule):
    patch_schedule(client, manager, schedule, weekdays=[3])
    assert list_planned_dates(rep) == ["03-02", "03-04", "03-11", "03-18", "03-25"]


def test_resuming_restores_the_same_visits(client, manager, rep, schedule):
    visit_ids = list_ids(load_visits(rep))
    patch_schedule(client, manager, schedule, active=False)
    patch_schedule(client, manager, schedule, active=True)
    assert list_ids(load_visits(rep, status="planned")) == visit_ids


def test_a_new_member_takes_over_the_future_visits(client, manager, rep, colleague, schedule):
    patch_schedule(client, manager, schedule, memberId=str(colleague.id))
    assert (get_route(rep, NEXT_MONDAY), get_route(colleague, NEXT_MONDAY)) == ("", "ABC")


def test_deleting_a_schedule_cancels_its_future_visits(client, manager, rep, schedule):
    client.delete(f"/schedules/{schedule['id']}", headers=build_headers(manager))
    assert (list_planned_dates(rep), len(load_visits(rep))) == (["03-02"], 15)


def test_an_offline_start_replaces_the_cancellation_by_an_edit(
    time_machine, client, manager, rep, schedule, next_visit
):
    patch_schedule(client, manager, schedule, active=False)
    set_clock(time_machine, "15:00", NEXT_MONDAY)
    check_in(client, rep, day=NEXT_MONDAY)
    assert start_visit(client, rep, next_visit, day=NEXT_MONDAY).json()["status"] == "in_progress"
