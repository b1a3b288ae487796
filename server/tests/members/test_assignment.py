from fieldround.members.models import Role
from tests.factories import create_member, create_territory, reload_row, update_row
from tests.helpers import build_headers


def patch_member(client, caller, member, body):
    return client.patch(f"/members/{member.id}", json=body, headers=build_headers(caller))


def list_invalid_fields(response):
    return list(response.json()["fields"])


def test_an_admin_changes_a_role(client, admin, rep):
    assert patch_member(client, admin, rep, {"role": "manager"}).json()["role"] == "manager"


def test_an_admin_assigns_a_manager_and_a_territory(client, company, admin, manager, other_rep):
    body = {"managerId": str(manager.id), "territoryId": str(create_territory(company).id)}
    assert patch_member(client, admin, other_rep, body).json().items() >= body.items()


def test_a_manager_cannot_change_a_role(client, manager, rep):
    assert patch_member(client, manager, rep, {"role": "admin"}).status_code == 403


def test_an_admin_cannot_change_their_own_role(client, admin):
    assert list_invalid_fields(patch_member(client, admin, admin, {"role": "rep"})) == ["role"]


def test_a_rep_cannot_be_someones_manager(client, admin, rep, other_rep):
    response = patch_member(client, admin, rep, {"managerId": str(other_rep.id)})
    assert list_invalid_fields(response) == ["managerId"]


def test_reporting_lines_cannot_form_a_cycle(client, company, admin, manager):
    junior_manager = create_member(company, Role.MANAGER, manager_id=manager.id)
    response = patch_member(client, admin, manager, {"managerId": str(junior_manager.id)})
    assert list_invalid_fields(response) == ["managerId"]


def test_a_demoted_managers_reports_move_up_one_level(client, admin, manager, rep):
    update_row(manager, manager_id=admin.id)
    patch_member(client, admin, manager, {"role": "rep"})
    assert reload_row(rep).manager_id == admin.id


def test_a_promoted_manager_keeps_their_reports(client, admin, manager, rep):
    patch_member(client, admin, manager, {"role": "admin"})
    assert reload_row(rep).manager_id == manager.id


def test_a_rep_changes_their_own_name_and_phone(client, rep):
    body = {"name": "Ravi Kumar", "phone": "098 7654 3210"}
    assert patch_member(client, rep, rep, body).json().items() >= body.items()


def test_a_new_name_also_renames_the_account(client, rep):
    patch_member(client, rep, rep, {"name": "Ravi Kumar"})
    assert client.get("/me", headers=build_headers(rep)).json()["account"]["name"] == "Ravi Kumar"


def test_a_rep_cannot_change_their_own_assignment(client, rep):
    assert patch_member(client, rep, rep, {"name": "Ravi", "managerId": None}).status_code == 403


def test_an_admin_cannot_rename_a_colleague(client, admin, rep):
    assert patch_member(client, admin, rep, {"name": "Someone"}).status_code == 403
