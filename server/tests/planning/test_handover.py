from datetime import date

from tests.factories import create_territory, update_row
from tests.helpers import fetch_sync_page, list_synced_ids
from tests.planning.support import (
    NEXT_MONDAY,
    get_route,
    list_ids,
    list_planned_dates,
    patch_schedule,
    post_action,
    post_schedule,
)
from tests.visits.factories import create_visit


def hand_over(client, manager, source, target):
    body = {"fromMemberId": str(source.id), "toMemberId": str(target.id)}
    return post_action(client, manager, "handover", **body)


def test_every_planned_visit_of_a_deactivated_rep_moves(client, manager, rep, colleague, outlets):
    post_schedule(client, manager, rep, outlets, endDate=NEXT_MONDAY)
    create_visit(rep, outlets[0], date(2026, 6, 1))
    update_row(rep, active=False)
    hand_over(client, manager, rep, colleague)
    assert list_planned_dates(rep) == []
    assert list_planned_dates(colleague) == ["03-02", "03-09", "06-01"]


def test_past_visits_stay(client, manager, rep, colleague, outlets):
    create_visit(rep, outlets[0], date(2026, 2, 27), status="missed")
    hand_over(client, manager, rep, colleague)
    assert get_route(rep, "2026-02-27", "missed") == "A"


def test_handed_over_visits_follow_later_schedule_edits(client, manager, rep, colleague, outlets):
    schedule = post_schedule(client, manager, rep, outlets).json()
    hand_over(client, manager, rep, colleague)
    patch_schedule(client, manager, schedule, clientIds=list_ids(outlets[1:]))
    assert get_route(colleague, NEXT_MONDAY) == "BC"


def test_a_deactivated_colleague_is_refused(client, manager, rep, colleague):
    update_row(colleague, active=False)
    assert "toMemberId" in hand_over(client, manager, rep, colleague).json()["fields"]


def test_a_member_outside_the_scope_is_not_found(client, manager, rep, other_rep):
    assert hand_over(client, manager, other_rep, rep).status_code == 404


def test_a_rep_cannot_hand_over(client, rep, colleague):
    assert hand_over(client, rep, rep, colleague).status_code == 403


def test_the_colleagues_phone_gets_the_clients_of_another_territory(
    client, company, manager, rep, colleague, outlets
):
    north, south = create_territory(company), create_territory(company, "South")
    update_row(colleague, territory_id=south.id)
    for outlet in outlets:
        create_visit(rep, update_row(outlet, territory_id=north.id))
    cursor = fetch_sync_page(client, colleague)["cursor"]
    hand_over(client, manager, rep, colleague)
    page = fetch_sync_page(client, colleague, cursor)
    assert list_synced_ids(page, "clients") == set(list_ids(outlets))
