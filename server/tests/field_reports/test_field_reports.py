from datetime import date
from uuid import uuid4

import pytest

from fieldround.field_reports.models import FieldReportType
from tests.clients.factories import create_client
from tests.factories import create_company, reload_row
from tests.field_reports.factories import create_field_report
from tests.helpers import build_headers, fetch_sync_page, get_error, list_synced_ids
from tests.media.helpers import upload_photo


def post_report(client, member, changed_at=None, **values):
    body = {"id": str(uuid4()), "type": "market", "text": "Prices went up"} | values
    headers = build_headers(member, changed_at=changed_at)
    return client.post("/field-reports", json=body, headers=headers)


def patch_report(client, member, report, body):
    return client.patch(f"/field-reports/{report.id}", json=body, headers=build_headers(member))


def list_texts(client, member, **params):
    response = client.get("/field-reports", params=params, headers=build_headers(member))
    return [report["text"] for report in response.json()["items"]]


@pytest.fixture
def reports(manager, rep, other_rep, outlet):
    create_field_report(rep, "Oldest", date=date(2026, 3, 1), client_id=outlet.id)
    create_field_report(manager, "Newest", date=date(2026, 3, 3), type=FieldReportType.STOCK)
    create_field_report(other_rep, "Out of scope")


def test_a_report_is_dated_by_its_entry_in_company_time(client, rep):
    assert post_report(client, rep, "2026-02-28T23:30:00Z").json()["date"] == "2026-03-01"


@pytest.mark.parametrize("text", ["  ", "x" * 2001])
def test_a_blank_or_oversized_text_is_refused(client, rep, text):
    assert list(post_report(client, rep, text=text).json()["fields"]) == ["text"]


def test_a_report_carries_its_clients_name(client, rep, outlet):
    assert post_report(client, rep, clientId=str(outlet.id)).json()["clientName"] == "Corner Basket"


def test_another_companys_client_is_refused(client, rep):
    foreign_outlet = create_client(create_company("Other Company"), "Elsewhere")
    assert get_error(post_report(client, rep, clientId=str(foreign_outlet.id))) == (
        404,
        "not_found",
    )


def test_a_colleagues_photo_is_refused(client, rep, other_rep):
    response = post_report(client, rep, photoUrls=[upload_photo(client, other_rep)])
    assert get_error(response) == (422, "photo_not_found")


def test_removing_the_client_removes_its_name(client, rep, outlet):
    report = create_field_report(rep, client_id=outlet.id, client_name=outlet.name)
    assert patch_report(client, rep, report, {"clientId": None}).json()["clientName"] is None


def test_a_manager_cannot_edit_a_reps_report(client, manager, rep):
    response = patch_report(client, manager, create_field_report(rep), {"text": "Edited"})
    assert get_error(response) == (403, "forbidden")


def test_the_owner_deletes_a_report(client, rep):
    report = create_field_report(rep)
    client.delete(f"/field-reports/{report.id}", headers=build_headers(rep))
    assert reload_row(report) is None


@pytest.mark.parametrize(
    ("params", "expected_texts"),
    [
        ({}, ["Newest", "Oldest"]),
        ({"type": "stock"}, ["Newest"]),
        ({"to": "2026-03-02"}, ["Oldest"]),
    ],
)
def test_a_manager_filters_the_teams_reports(client, manager, reports, params, expected_texts):
    assert list_texts(client, manager, **params) == expected_texts


def test_a_manager_filters_by_client(client, manager, reports, outlet):
    assert list_texts(client, manager, clientId=str(outlet.id)) == ["Oldest"]


def test_a_managers_phone_keeps_only_their_own_reports(client, manager, rep):
    own_id = post_report(client, manager).json()["id"]
    post_report(client, rep)
    assert list_synced_ids(fetch_sync_page(client, manager), "field-reports") == {own_id}
