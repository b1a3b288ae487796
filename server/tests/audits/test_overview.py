import pytest

from fieldround.core.clock import get_now
from tests.audits.factories import build_audit_line, create_audit
from tests.audits.support import fetch_audit
from tests.clients.factories import create_client
from tests.factories import update_row
from tests.helpers import build_headers, fetch_sync_page, list_synced_ids


@pytest.fixture
def record_audit(rep, cola, water):
    def create_shelf_audit(outlet, cola_facings, water_facings, day=2, member=rep):
        lines = [build_audit_line(cola, cola_facings), build_audit_line(water, water_facings)]
        return create_audit(member, outlet, lines, f"2026-03-{day:02}T10:00:00+05:30")

    return create_shelf_audit


@pytest.fixture
def kiosk(company):
    return create_client(company, "Station Kiosk")


def fetch_overview(client, member, **params):
    return client.get("/audits/overview", params=params, headers=build_headers(member)).json()


def list_audit_ids(client, member, **params):
    response = client.get("/audits", params=params, headers=build_headers(member))
    return [audit["id"] for audit in response.json()["items"]]


def test_a_clients_audits_are_listed_newest_first(client, manager, record_audit, outlet, kiosk):
    older, newer = record_audit(outlet, 1, 1, day=1), record_audit(outlet, 1, 1, day=3)
    record_audit(kiosk, 1, 1)
    expected_ids = [str(newer.id), str(older.id)]
    assert list_audit_ids(client, manager, clientId=str(outlet.id)) == expected_ids


@pytest.fixture
def other_teams_audit(other_rep, record_audit, outlet):
    return record_audit(outlet, 0, 0, member=other_rep)


def test_another_teams_audit_is_not_found(client, manager, other_teams_audit):
    assert fetch_audit(client, manager, other_teams_audit.id).status_code == 404


def test_another_teams_audit_is_not_listed(client, manager, other_teams_audit):
    assert list_audit_ids(client, manager) == []


def test_another_teams_audit_is_not_in_the_overview(client, manager, other_teams_audit):
    assert fetch_overview(client, manager) == {
        "auditCount": 0,
        "outletCount": 0,
        "availabilityPct": None,
        "shareOfShelfPct": None,
        "outOfStockProducts": [],
        "weakestOutlets": [],
    }


def test_a_phone_holds_only_its_members_recent_audits(client, manager, rep, outlet, lines):
    create_audit(rep, outlet, lines, get_now().isoformat())
    create_audit(manager, outlet, lines, "2020-03-02T10:00:00Z")
    own_audit = create_audit(manager, outlet, lines, get_now().isoformat())
    assert list_synced_ids(fetch_sync_page(client, manager), "audits") == {str(own_audit.id)}


def test_the_totals_cover_the_periods_audits(client, manager, record_audit, outlet):
    record_audit(outlet, 0, 0, day=1)
    record_audit(outlet, 12, 0, day=2)
    record_audit(outlet, 6, 6, day=3)
    overview = fetch_overview(client, manager, **{"from": "2026-03-02"})
    keys = ("auditCount", "outletCount", "availabilityPct", "shareOfShelfPct")
    assert [overview[key] for key in keys] == [2, 1, 75, 25]


def test_the_overview_filters_by_client(client, manager, record_audit, outlet, kiosk):
    record_audit(outlet, 1, 1)
    record_audit(kiosk, 0, 0)
    assert fetch_overview(client, manager, clientId=str(outlet.id))["availabilityPct"] == 100


def test_products_rank_by_times_out_of_stock(client, manager, record_audit, outlet, kiosk):
    record_audit(outlet, 1, 0)
    record_audit(kiosk, 0, 0)
    products = fetch_overview(client, manager)["outOfStockProducts"]
    counts = [(item["name"], item["outOfStockCount"], item["auditCount"]) for item in products]
    assert counts == [("Water", 2, 2), ("Cola", 1, 2)]


def test_a_renamed_product_is_one_row(client, manager, record_audit, outlet, water):
    record_audit(outlet, 1, 0)
    water.name = "Spring water"
    update_row(water, name=water.name)
    record_audit(outlet, 1, 0, day=3)
    products = fetch_overview(client, manager)["outOfStockProducts"]
    assert [(item["name"], item["outOfStockCount"]) for item in products] == [("Spring water", 2)]


def test_outlets_rank_by_lowest_availability(client, manager, record_audit, outlet, kiosk):
    record_audit(outlet, 1, 0)
    record_audit(kiosk, 0, 0)
    outlets = fetch_overview(client, manager)["weakestOutlets"]
    scores = [(item["clientName"], item["availabilityPct"]) for item in outlets]
    assert scores == [("Station Kiosk", 0), ("Corner Basket", 50)]


def test_a_restocked_outlet_is_not_among_the_weakest(client, manager, record_audit, outlet):
    record_audit(outlet, 1, 1, day=3)
    record_audit(outlet, 0, 0, day=2)
    assert fetch_overview(client, manager)["weakestOutlets"] == []
