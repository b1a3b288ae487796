from functools import partial

from fieldround.members.models import Role
from tests.accounts.helpers import post_credentials
from tests.attendance.support import build_ping, check_in, fetch_session, post_pings, set_clock
from tests.factories import create_member, reload_row, update_row
from tests.helpers import (
    build_bearer_headers,
    build_headers,
    connect_events,
    get_error,
    run_concurrently,
    wait_for_close_code,
)


def post_deactivation(client, caller, member):
    return client.post(f"/members/{member.id}/deactivate", headers=build_headers(caller))


def post_reactivation(client, caller, member):
    return client.post(f"/members/{member.id}/reactivate", headers=build_headers(caller))


def test_a_deactivated_member_cannot_sign_in(client, admin, rep):
    post_deactivation(client, admin, rep)
    assert get_error(post_credentials(client, rep.email)) == (403, "member_deactivated")


def test_deactivation_closes_the_members_socket(client, admin, rep):
    with connect_events(client, rep) as socket:
        post_deactivation(client, admin, rep)
        assert wait_for_close_code(socket) == 4403


def test_deactivation_ends_the_open_session_at_its_last_ping(client, admin, rep, time_machine):
    set_clock(time_machine, "12:00")
    session = check_in(client, rep, "09:00")
    post_pings(client, rep, build_ping(session, "11:30"))
    post_deactivation(client, admin, rep)
    closed_session = fetch_session(client, admin, session)
    assert (closed_session["status"], closed_session["hoursWorked"]) == ("auto_closed", 2.5)


def test_the_pin_does_not_return_with_reactivation(client, admin, rep, time_machine):
    set_clock(time_machine, "12:00")
    check_in(client, rep, "09:00")
    post_deactivation(client, admin, rep)
    post_reactivation(client, admin, rep)
    assert client.get("/live-positions", headers=build_headers(admin)).json() == {"items": []}


def test_a_deactivated_managers_reports_move_up_one_level(client, admin, manager, rep):
    update_row(manager, manager_id=admin.id)
    post_deactivation(client, admin, manager)
    assert reload_row(rep).manager_id == admin.id


def test_a_manager_cannot_deactivate_a_report(client, manager, rep):
    assert post_deactivation(client, manager, rep).status_code == 403


def test_the_last_admin_cannot_be_deactivated(client, admin):
    assert get_error(post_deactivation(client, admin, admin)) == (409, "other_admin_required")


def test_one_admin_remains_when_two_deactivate_each_other(client, company, admin):
    other_admin = create_member(company, Role.ADMIN)
    responses = run_concurrently(
        partial(post_deactivation, client, admin, other_admin),
        partial(post_deactivation, client, other_admin, admin),
    )
    assert sorted(response.status_code for response in responses) == [200, 403]


def test_a_reactivated_member_can_sign_in(client, admin, rep):
    post_deactivation(client, admin, rep)
    post_reactivation(client, admin, rep)
    assert post_credentials(client, rep.email).status_code == 200


def test_reactivation_does_not_restore_earlier_sign_ins(client, admin, rep):
    headers = build_bearer_headers(post_credentials(client, rep.email).json()["accessToken"])
    post_deactivation(client, admin, rep)
    post_reactivation(client, admin, rep)
    assert get_error(client.get("/sync", headers=headers)) == (401, "token_invalid")
