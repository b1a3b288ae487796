import pytest

from tests.attendance.support import set_clock
from tests.clients.factories import create_client
from tests.notifications.support import list_notifications
from tests.planning.support import list_ids, plan_visits, post_action, post_schedule
from tests.visits.factories import create_visit
from tests.visits.support import DAY


@pytest.fixture(autouse=True)
def morning(time_machine):
    set_clock(time_machine, "08:00")


@pytest.fixture
def outlets(company):
    return [create_client(company, name) for name in "ABC"]


@pytest.fixture
def visit_ids(rep, outlets):
    return list_ids(
        create_visit(rep, outlet, sequence=index) for index, outlet in enumerate(outlets, 1)
    )


def test_planning_a_day_is_one_notification_with_its_date(client, manager, rep, outlets):
    plan_visits(client, manager, rep, outlets)

    assert list_notifications(client, rep, "kind", "date") == [("plan_changed", DAY)]


def test_a_schedule_of_many_visits_is_one_notification(client, manager, rep, outlets):
    post_schedule(client, manager, rep, outlets, weekdays=[1, 2, 3, 4, 5])

    assert list_notifications(client, rep, "kind") == [("plan_changed",)]


def test_cancelling_many_visits_is_one_notification(client, manager, rep, visit_ids):
    post_action(client, manager, "cancel", visitIds=visit_ids)

    assert list_notifications(client, rep, "kind") == [("plan_changed",)]


def test_a_move_notifies_both_members(client, admin, rep, other_rep, visit_ids):
    target = {"memberId": str(other_rep.id), "plannedDate": DAY}
    post_action(client, admin, "move", visitIds=visit_ids, **target)

    assert list_notifications(client, rep, "kind") == [("plan_changed",)]
    assert list_notifications(client, other_rep, "kind") == [("plan_changed",)]


def test_a_managers_reorder_notifies_the_rep(client, manager, rep, visit_ids):
    day = {"memberId": str(rep.id), "plannedDate": DAY}
    post_action(client, manager, "reorder", visitIds=visit_ids[::-1], **day)

    assert list_notifications(client, rep, "kind") == [("plan_changed",)]
