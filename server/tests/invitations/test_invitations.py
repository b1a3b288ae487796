from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from fieldround.core.clock import get_now
from fieldround.core.tokens import create_access_token
from tests.factories import create_account, create_territory, update_row
from tests.helpers import (
    build_bearer_headers,
    build_headers,
    fetch_sync_page,
    get_error,
    list_synced_ids,
    run_concurrently,
)
from tests.invitations.support import post_invitation, read_mailed_code


def post_join(client, code, email=None):
    headers = build_bearer_headers(create_access_token(create_account(email=email).id, uuid4()))
    return client.post("/companies/join", json={"inviteCode": code}, headers=headers)


def post_resend(client, caller, invitation):
    return client.post(f"/invitations/{invitation['id']}/resend", headers=build_headers(caller))


@pytest.fixture
def invitation(client, admin, manager):
    return post_invitation(client, admin, role="manager", managerId=str(manager.id)).json()


@pytest.fixture
def code(invitation, sent_mail):
    return read_mailed_code(sent_mail[0])


def test_the_mailed_code_admits_with_the_role_territory_and_manager(
    client, company, admin, manager, sent_mail
):
    territory_id = str(create_territory(company).id)
    assignment = {"role": "manager", "territoryId": territory_id, "managerId": str(manager.id)}
    post_invitation(client, admin, **assignment)
    member = post_join(client, read_mailed_code(sent_mail[0])).json()["member"]
    assert member.items() >= assignment.items()


def test_the_code_ignores_case_spaces_and_hyphens(client, code):
    assert post_join(client, f" {code.lower().replace('-', ' ')} ").status_code == 200


def test_the_code_works_once(client, code):
    post_join(client, code)
    assert get_error(post_join(client, code)) == (422, "invite_code_invalid")


def test_only_one_of_two_simultaneous_joins_gets_the_invitation(client, code):
    responses = run_concurrently(*[partial(post_join, client, code)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 422]


def test_the_code_expires_after_seven_days(client, code):
    with time_machine.travel(get_now() + timedelta(days=7, seconds=1)):
        assert get_error(post_join(client, code)) == (422, "invitation_expired")


def test_a_matching_email_address_grants_nothing(client, company, invitation):
    response = post_join(client, company.invite_code, email=invitation["email"])
    assert response.json()["member"]["role"] == "rep"


def test_resending_invalidates_the_earlier_code(client, admin, invitation, code):
    post_resend(client, admin, invitation)
    assert get_error(post_join(client, code)) == (422, "invite_code_invalid")


def test_resending_renews_an_expired_invitation(client, admin, invitation, sent_mail):
    with time_machine.travel(get_now() + timedelta(days=8)):
        post_resend(client, admin, invitation)
        assert post_join(client, read_mailed_code(sent_mail[-1])).status_code == 200


def test_a_revoked_code_is_refused(client, admin, invitation, code):
    client.delete(f"/invitations/{invitation['id']}", headers=build_headers(admin))
    assert get_error(post_join(client, code)) == (422, "invite_code_invalid")


def test_an_accepted_invitation_leaves_the_admins_phone(client, admin, invitation, code):
    cursor = fetch_sync_page(client, admin)["cursor"]
    post_join(client, code)
    removed = fetch_sync_page(client, admin, cursor)["removed"]
    assert removed == [{"entity": "invitations", "id": invitation["id"]}]


def test_only_admins_receive_invitations(client, admin, manager, invitation):
    assert list_synced_ids(fetch_sync_page(client, admin), "invitations") == {invitation["id"]}
    assert list_synced_ids(fetch_sync_page(client, manager), "invitations") == set()


def test_a_manager_cannot_invite(client, manager):
    assert post_invitation(client, manager).status_code == 403


def test_another_company_cannot_resend(client, foreign_admin, invitation):
    assert post_resend(client, foreign_admin, invitation).status_code == 404


def test_another_companys_manager_is_refused(client, admin, foreign_admin):
    response = post_invitation(client, admin, managerId=str(foreign_admin.id))
    assert get_error(response) == (422, "manager_invalid")


def test_a_member_cannot_be_invited(client, admin, rep):
    response = post_invitation(client, admin, email=rep.email.upper())
    assert get_error(response) == (409, "member_exists")


def test_an_address_has_one_pending_invitation(client, admin, invitation):
    assert get_error(post_invitation(client, admin)) == (409, "invitation_exists")


def test_an_invitation_moves_up_when_its_manager_is_deactivated(client, admin, manager, code):
    update_row(manager, manager_id=admin.id)
    client.post(f"/members/{manager.id}/deactivate", headers=build_headers(admin))
    assert post_join(client, code).json()["member"]["managerId"] == str(admin.id)


def test_a_line_break_in_the_company_name_stays_out_of_the_subject(
    client, company, admin, sent_mail
):
    update_row(company, name="Acme\nFoods")
    post_invitation(client, admin)
    assert sent_mail[0].subject == "Join Acme Foods on Fieldround"


def test_a_replaced_company_code_is_refused(client, company, admin):
    client.post(f"/companies/{company.id}/invite-code", headers=build_headers(admin))
    assert get_error(post_join(client, company.invite_code)) == (422, "invite_code_invalid")
