from tests.attendance.support import check_in, correct_check_out, set_clock
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids


def request_list(client, member, **params):
    return client.get("/attendance", params=params, headers=build_headers(member))


def list_sessions(client, member, **params):
    return request_list(client, member, **params).json()["items"]


def test_manager_lists_only_their_team(client, manager, rep, other_rep):
    session = check_in(client, rep)
    check_in(client, other_rep)

    assert list_sessions(client, manager) == [session]


def test_another_company_lists_nothing(client, rep, foreign_admin):
    check_in(client, rep)

    assert list_sessions(client, foreign_admin) == []


def test_date_range_is_inclusive_and_newest_first(client, rep):
    sessions = [check_in(client, rep, day=f"2026-03-0{day}") for day in (1, 2, 3, 4)]

    listed = list_sessions(client, rep, **{"from": "2026-03-02", "to": "2026-03-03"})

    assert listed == [sessions[2], sessions[1]]


def test_list_filters_by_member(client, admin, rep, other_rep):
    session = check_in(client, rep)
    check_in(client, other_rep)

    assert list_sessions(client, admin, memberId=str(rep.id)) == [session]


def test_cursor_continues_the_list(client, rep):
    oldest, *_ = [check_in(client, rep, day=f"2026-03-0{day}") for day in (1, 2, 3)]
    cursor = request_list(client, rep, limit=2).json()["nextCursor"]

    assert list_sessions(client, rep, cursor=cursor) == [oldest]


def test_reversed_date_range_is_refused(client, rep):
    response = request_list(client, rep, **{"from": "2026-03-02", "to": "2026-03-01"})

    assert get_error(response) == (422, "validation_failed")


def test_session_out_of_scope_is_not_found(client, manager, other_rep):
    session = check_in(client, other_rep)

    response = client.get(f"/attendance/{session['id']}", headers=build_headers(manager))

    assert get_error(response) == (404, "not_found")


def test_sync_holds_only_the_members_own_recent_sessions(client, manager, rep, time_machine):
    set_clock(time_machine, "10:00")
    check_in(client, rep)
    check_in(client, manager, day="2025-11-30")
    recent = check_in(client, manager, day="2025-12-01")

    assert list_synced_ids(fetch_sync_page(client, manager), "attendance") == {recent["id"]}


def test_correction_reaches_the_reps_phone(client, manager, rep, time_machine):
    set_clock(time_machine, "20:00")
    session = check_in(client, rep)
    cursor = fetch_sync_page(client, rep)["cursor"]

    corrected = correct_check_out(client, manager, session, "17:00").json()

    assert fetch_sync_page(client, rep, cursor)["records"]["attendance"] == [corrected]
