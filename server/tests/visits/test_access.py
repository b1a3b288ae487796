from uuid import uuid4

import pytest

from fieldround.visits.models import VisitStatus
from tests.clients.factories import create_client
from tests.factories import create_territory, reload_row, update_row
from tests.helpers import build_headers, fetch_sync_page, list_synced_ids
from tests.visits.factories import create_visit
from tests.visits.support import (
    NEXT_DAY,
    end_visit,
    fetch_visit,
    list_visits,
    patch_visit,
    plan_visit,
    start_unplanned_visit,
)


class TestReading:
    def test_manager_reads_the_reps_record(self, client, manager, rep, visit):
        assert list_visits(client, manager) == [fetch_visit(client, rep, visit.id)]

    def test_colleague_reads_nothing(self, client, other_rep, visit):
        assert list_visits(client, other_rep) == []
        assert fetch_visit(client, other_rep, visit.id)["code"] == "not_found"

    def test_other_company_reads_nothing(self, client, foreign_admin, visit):
        assert fetch_visit(client, foreign_admin, visit.id)["code"] == "not_found"

    @pytest.mark.parametrize("name", ["from", "clientId", "status", "memberId"])
    def test_a_filter_narrows_the_list(self, client, company, admin, other_rep, visit, name):
        match = create_visit(other_rep, create_client(company), NEXT_DAY, status=VisitStatus.MISSED)
        values = {
            "from": NEXT_DAY,
            "clientId": match.client_id,
            "status": "missed",
            "memberId": other_rep.id,
        }

        records = list_visits(client, admin, **{name: str(values[name])})

        assert [record["id"] for record in records] == [str(match.id)]

    def test_sync_holds_only_own_visits(self, client, manager, rep, visit):
        assert list_synced_ids(fetch_sync_page(client, rep), "visits") == {str(visit.id)}
        assert list_synced_ids(fetch_sync_page(client, manager), "visits") == set()

    def test_reassigned_visit_leaves_the_phone(self, client, manager, rep, visit):
        cursor = fetch_sync_page(client, rep)["cursor"]

        patch_visit(client, manager, visit, {"memberId": str(manager.id)})

        removed = fetch_sync_page(client, rep, cursor)["removed"]
        assert removed == [{"entity": "visits", "id": str(visit.id)}]


class TestClientScope:
    @pytest.fixture
    def outlet(self, company, rep):
        """A client outside the rep's territory."""
        update_row(rep, territory_id=create_territory(company, "North").id)
        return create_client(company, territory_id=create_territory(company, "South").id)

    def can_read_client(self, client, member, outlet):
        return client.get(f"/clients/{outlet.id}", headers=build_headers(member)).status_code == 200

    def test_planned_client_reaches_the_phone(self, client, manager, rep, outlet):
        cursor = fetch_sync_page(client, rep)["cursor"]

        plan_visit(client, manager, rep, outlet)

        assert list_synced_ids(fetch_sync_page(client, rep, cursor), "clients") == {str(outlet.id)}

    def test_cancellation_removes_the_client(self, client, manager, rep, outlet, visit):
        cursor = fetch_sync_page(client, rep)["cursor"]

        patch_visit(client, manager, visit, {"status": "cancelled"})

        removed = fetch_sync_page(client, rep, cursor)["removed"]
        assert removed == [{"entity": "clients", "id": str(outlet.id)}]

    def test_another_visit_keeps_the_client(self, client, manager, rep, outlet, visit):
        create_visit(rep, outlet, NEXT_DAY)

        patch_visit(client, manager, reload_row(visit), {"status": "cancelled"})

        assert self.can_read_client(client, rep, outlet)

    def test_unplanned_visit_grants_no_access(self, client, rep, outlet, attendance):
        assert start_unplanned_visit(client, rep, outlet).status_code == 201
        assert not self.can_read_client(client, rep, outlet)

    def test_rescheduled_unplanned_visit_grants_no_access(self, client, rep, outlet, attendance):
        visit_id = start_unplanned_visit(client, rep, outlet).json()["id"]
        next_visit = {"id": str(uuid4()), "plannedDate": NEXT_DAY}

        response = end_visit(client, rep, visit_id, outcome="rescheduled", nextVisit=next_visit)

        assert response.status_code == 200
        assert not self.can_read_client(client, rep, outlet)
