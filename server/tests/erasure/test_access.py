"""What changes in the request that completes a deletion, before the job runs."""

from tests.erasure.support import erase_member, fetch_json, finish_jobs, start_erasure
from tests.factories import PASSWORD, reload_row, update_row
from tests.helpers import (
    build_headers,
    connect_events,
    fetch_sync_page,
    get_error,
    list_synced_ids,
    wait_for_close_code,
)


def post_sign_in(client, member):
    return client.post("/auth/session", json={"email": member.email, "password": PASSWORD})


def test_access_token_gets_member_erased_at_once(client, admin, rep):
    start_erasure(client, admin, rep)

    assert get_error(client.get("/sync", headers=build_headers(rep))) == (403, "member_erased")


def test_refresh_token_gets_member_erased_after_the_job(client, admin, rep):
    refresh_token = post_sign_in(client, rep).json()["refreshToken"]
    erase_member(client, admin, rep)

    response = client.post("/auth/refresh", json={"refreshToken": refresh_token})

    assert get_error(response) == (403, "member_erased")


def test_open_socket_closes_with_4403(client, admin, rep):
    with connect_events(client, rep) as socket:
        start_erasure(client, admin, rep)

        assert wait_for_close_code(socket) == 4403


def test_password_no_longer_signs_in(client, admin, rep):
    start_erasure(client, admin, rep)

    assert get_error(post_sign_in(client, rep)) == (401, "invalid_credentials")


def test_email_address_can_register_again(client, admin, rep):
    start_erasure(client, admin, rep)

    body = {"name": rep.name, "email": rep.email, "password": PASSWORD}

    assert client.post("/auth/register", json=body).is_success


def test_member_leaves_the_admins_phone(client, admin, rep):
    cursor = fetch_sync_page(client, admin)["cursor"]

    start_erasure(client, admin, rep)

    removed = fetch_sync_page(client, admin, cursor)["removed"]
    assert {"entity": "members", "id": str(rep.id)} in removed


def test_direct_reports_move_up(client, admin, manager, rep):
    update_row(manager, manager_id=admin.id)

    start_erasure(client, admin, manager)

    assert reload_row(rep).manager_id == admin.id


def test_former_member_is_in_no_member_list(client, admin, other_rep):
    erase_member(client, admin, other_rep)

    listed_ids = {member["id"] for member in fetch_json(client, admin, "/members")["items"]}

    assert listed_ids == list_synced_ids(fetch_sync_page(client, admin), "members")
    assert listed_ids == {str(admin.id)}


def test_request_is_erasing_until_the_job_ends(client, admin, rep):
    request = start_erasure(client, admin, rep)

    finish_jobs()

    finished_request = fetch_json(client, admin, f"/deletion-requests/{request['id']}")
    assert (request["isErasing"], finished_request["isErasing"]) == (True, False)
