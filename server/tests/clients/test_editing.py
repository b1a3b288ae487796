from datetime import timedelta
from uuid import uuid4

import pytest

from fieldround.clients.models import ClientStatus
from fieldround.core.clock import get_now
from tests.clients.factories import create_client
from tests.factories import create_company, create_territory, reload_row, update_row
from tests.helpers import build_headers, get_error, run_concurrently


def post_client(client, member, **fields):
    body = {"id": str(uuid4()), "name": "Épicerie Étoile 🌟", "type": "retailer"} | fields
    return client.post("/clients", json=body, headers=build_headers(member))


def patch_client(client, member, row, body, **header_values):
    headers = build_headers(member, **header_values)
    return client.patch(f"/clients/{row.id}", json=body, headers=headers)


def test_a_managers_client_is_approved_at_once(client, manager):
    assert post_client(client, manager).json()["status"] == "approved"


def test_a_reps_client_is_pending(client, rep):
    created = post_client(client, rep).json()
    assert (created["status"], created["createdBy"]) == ("pending", str(rep.id))


def test_a_reps_client_defaults_to_the_reps_territory(client, company, rep):
    territory = create_territory(company)
    update_row(rep, territory_id=territory.id)
    assert post_client(client, rep).json()["territoryId"] == str(territory.id)


def test_text_and_leading_zeros_round_trip(client, admin):
    client_id = post_client(client, admin, code="007", phone="020 7946 0000").json()["id"]
    stored = client.get(f"/clients/{client_id}", headers=build_headers(admin)).json()
    expected = ("Épicerie Étoile 🌟", "007", "020 7946 0000")
    assert (stored["name"], stored["code"], stored["phone"]) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"name": "x" * 121},
        {"type": "castle"},
        {"lat": 40.7},
        {"lat": 40.7, "lng": None},
        {"lat": 91, "lng": 0},
    ],
)
def test_invalid_fields_are_refused(client, admin, fields):
    assert get_error(post_client(client, admin, **fields)) == (422, "validation_failed")


def test_another_companys_territory_is_refused(client, admin):
    territory = create_territory(create_company())
    response = post_client(client, admin, territoryId=str(territory.id))
    assert list(response.json()["fields"]) == ["territoryId"]


def test_a_code_is_unique_regardless_of_case(client, company, admin):
    create_client(company, code="C-1")
    assert get_error(post_client(client, admin, code="c-1")) == (409, "client_code_taken")


def test_concurrent_creates_with_one_code_create_one_client(client, admin):
    responses = run_concurrently(*[lambda: post_client(client, admin, code="C-1")] * 2)
    assert sorted(response.status_code for response in responses) == [201, 409]


def test_another_company_may_use_the_same_code(client, company, foreign_admin):
    create_client(company, code="C-1")
    assert post_client(client, foreign_admin, code="C-1").status_code == 201


def test_many_clients_may_have_no_code(client, company, admin):
    create_client(company)
    assert post_client(client, admin).status_code == 201


def test_an_update_to_a_used_code_is_refused(client, company, admin):
    create_client(company, code="C-1")
    response = patch_client(client, admin, create_client(company), {"code": "C-1"})
    assert get_error(response) == (409, "client_code_taken")


def test_a_manager_archives_a_client(client, company, manager):
    row = create_client(company)
    assert patch_client(client, manager, row, {"archived": True}).json()["archived"] is True


def test_an_update_of_one_coordinate_is_refused(client, company, manager):
    response = patch_client(client, manager, create_client(company), {"lat": None})
    assert get_error(response) == (422, "validation_failed")


def test_a_rep_edits_their_own_pending_client(client, company, rep):
    row = create_client(company, created_by=rep.id, status=ClientStatus.PENDING)
    assert patch_client(client, rep, row, {"name": "Elm Grocers"}).json()["name"] == "Elm Grocers"


@pytest.mark.parametrize("body", [{"archived": True}, {"code": "C-1"}, {"territoryId": None}])
def test_a_rep_cannot_set_manager_fields_on_their_own_client(client, company, rep, body):
    row = create_client(company, created_by=rep.id, status=ClientStatus.PENDING)
    assert get_error(patch_client(client, rep, row, body)) == (403, "forbidden")


def test_a_rep_cannot_edit_a_colleagues_pending_client(client, company, rep, other_rep):
    row = create_client(company, created_by=other_rep.id, status=ClientStatus.PENDING)
    assert get_error(patch_client(client, rep, row, {"name": "Elm"})) == (403, "forbidden")


@pytest.fixture
def reviewed_client(client, company, manager, rep):
    row = create_client(company, created_by=rep.id, status=ClientStatus.PENDING)
    body = {"clientIds": [str(row.id)], "status": "approved"}
    client.post("/clients/review", json=body, headers=build_headers(manager))
    return row


def test_a_rep_cannot_edit_their_client_after_its_review(client, rep, reviewed_client):
    response = patch_client(client, rep, reviewed_client, {"name": "Elm"})
    assert get_error(response) == (403, "forbidden")


def test_a_reps_edit_entered_before_the_review_is_accepted_after_it(client, rep, reviewed_client):
    changed_at = get_now() - timedelta(hours=1)
    response = patch_client(client, rep, reviewed_client, {"name": "Elm"}, changed_at=changed_at)
    assert response.json()["name"] == "Elm"


def test_a_rep_sets_a_missing_pin(client, company, rep):
    row = create_client(company, lat=None, lng=None)
    patch_client(client, rep, row, {"lat": 40.1, "lng": -73.2})
    assert (reload_row(row).lat, reload_row(row).lng) == (40.1, -73.2)


def test_a_rep_cannot_move_a_pin(client, company, rep):
    response = patch_client(client, rep, create_client(company), {"lat": 1, "lng": 2})
    assert get_error(response) == (403, "forbidden")


def test_a_queued_pin_does_not_replace_one_set_meanwhile(client, company, rep):
    row = create_client(company, lat=None, lng=None)
    update_row(row, lat=40.7, lng=-73.95)
    response = patch_client(client, rep, row, {"lat": 1, "lng": 2}, base_revision=row.revision)
    assert (response.status_code, response.json()["lat"]) == (200, 40.7)
