from uuid import uuid4

import pytest

from tests.attendance.support import build_instant
from tests.clients.factories import create_client
from tests.factories import reload_row, update_row
from tests.helpers import build_headers, get_error
from tests.visits.factories import create_visit
from tests.visits.support import DAY, NEXT_DAY, patch_visit, plan_visit


class TestPlanning:
    def test_planned_visit_goes_last(self, client, manager, rep, outlet, visit):
        record = plan_visit(client, manager, rep, outlet, plannedTime="11:45").json()

        assert (record["sequence"], record["plannedTime"]) == (2, "11:45")

    def test_rep_cannot_plan(self, client, rep, outlet):
        assert get_error(plan_visit(client, rep, rep, outlet)) == (403, "forbidden")

    def test_rep_cannot_cancel(self, client, rep, visit):
        response = patch_visit(client, rep, visit, {"status": "cancelled"})

        assert get_error(response) == (403, "forbidden")

    def test_member_out_of_scope_is_not_found(self, client, manager, other_rep, outlet):
        assert get_error(plan_visit(client, manager, other_rep, outlet)) == (404, "not_found")

    def test_past_date_is_refused(self, client, manager, rep, outlet):
        response = plan_visit(client, manager, rep, outlet, "2026-03-01")

        assert list(response.json()["fields"]) == ["plannedDate"]

    def test_inactive_member_is_refused(self, client, manager, rep, outlet):
        update_row(rep, active=False)

        assert list(plan_visit(client, manager, rep, outlet).json()["fields"]) == ["memberId"]

    def test_archived_client_is_refused(self, client, company, manager, rep):
        response = plan_visit(client, manager, rep, create_client(company, archived=True))

        assert list(response.json()["fields"]) == ["clientId"]

    def test_full_day_names_the_limit(self, client, manager, rep, outlet, visit, monkeypatch):
        monkeypatch.setattr("fieldround.visits.plan.MAX_VISITS_PER_DAY", 1)

        response = plan_visit(client, manager, rep, outlet)

        assert response.json()["fields"] == {"plannedDate": "The limit is 1 visits a day"}


class TestReordering:
    @pytest.fixture
    def visits(self, rep, outlet):
        return [create_visit(rep, outlet, sequence=sequence) for sequence in (1, 2, 3)]

    def post_reorder(self, client, caller, member, visit_ids, time="10:00"):
        body = {"memberId": str(member.id), "plannedDate": DAY, "visitIds": [*map(str, visit_ids)]}
        headers = build_headers(caller, changed_at=build_instant(time))
        return client.post("/visits/reorder", json=body, headers=headers)

    def list_sequences(self, visits):
        return [reload_row(visit).sequence for visit in visits]

    def test_rep_reorders_their_own_visits(self, client, rep, visits):
        self.post_reorder(client, rep, rep, [visit.id for visit in reversed(visits)])

        assert self.list_sequences(visits) == [3, 2, 1]

    def test_reorder_is_one_revision(self, client, manager, rep, visits):
        response = self.post_reorder(client, manager, rep, [visit.id for visit in reversed(visits)])

        assert len({record["revision"] for record in response.json()["visits"]}) == 1

    def test_unlisted_visit_keeps_its_position(self, client, rep, visits):
        self.post_reorder(client, rep, rep, [visits[2].id, visits[0].id])

        assert self.list_sequences(visits) == [3, 2, 1]

    def test_visit_that_left_the_day_is_ignored(self, client, rep, outlet, visits):
        moved_visit = create_visit(rep, outlet, NEXT_DAY, sequence=9)

        self.post_reorder(client, rep, rep, [moved_visit.id, uuid4(), visits[1].id, visits[0].id])

        assert self.list_sequences([*visits, moved_visit]) == [2, 1, 3, 9]

    def test_later_reorder_wins_as_a_whole(self, client, manager, rep, visits):
        self.post_reorder(client, manager, rep, [visits[1].id, visits[0].id], "11:00")

        self.post_reorder(client, rep, rep, [visit.id for visit in reversed(visits)], "10:00")

        assert self.list_sequences(visits) == [2, 1, 3]

    def test_colleagues_day_is_not_found(self, client, rep, other_rep, visits):
        response = self.post_reorder(client, other_rep, rep, [visits[1].id, visits[0].id])

        assert get_error(response) == (404, "not_found")
