"""The rep works offline from 10:00 while the plan changes, and the backlog arrives afterwards."""

import pytest

from fieldround.visits.models import VisitStatus
from tests.attendance.support import check_in, end_day, set_clock
from tests.factories import create_member, reload_row, update_row
from tests.helpers import get_error
from tests.media.helpers import upload_photo
from tests.visits.support import (
    DAY,
    NEXT_DAY,
    end_visit,
    fetch_visit,
    list_visits,
    patch_visit,
    post_photos,
    start_unplanned_visit,
    start_visit,
)

pytestmark = pytest.mark.usefixtures("attendance")


def send_backlog(client, rep, visit):
    """Send every item under the planned visit's id, and return the last state of the record."""
    start_visit(client, rep, visit)
    patch_visit(client, rep, visit, {"notes": "Cooler moved"}, "10:10")
    post_photos(client, rep, visit.id, upload_photo(client, rep))
    return end_visit(client, rep, visit.id).json()["visits"][0]


class TestMissed:
    def test_day_end_marks_a_planned_visit_missed(self, company, visit):
        end_day(company)

        assert reload_row(visit).status is VisitStatus.MISSED

    def test_visit_is_not_missed_before_day_end(self, company, visit):
        end_day(company, "23:58")

        assert reload_row(visit).status is VisitStatus.PLANNED

    def test_day_end_leaves_a_visit_in_progress(self, client, company, rep, visit):
        start_visit(client, rep, visit)
        end_day(company)

        assert reload_row(visit).status is VisitStatus.IN_PROGRESS

    def test_second_day_end_changes_nothing(self, company, visit):
        end_day(company)
        revision = reload_row(visit).revision
        end_day(company)

        assert reload_row(visit).revision == revision

    def test_offline_work_replaces_missed(self, client, company, rep, visit, time_machine):
        end_day(company)
        set_clock(time_machine, "08:00", NEXT_DAY)

        record = send_backlog(client, rep, visit)

        assert (record["id"], record["status"]) == (str(visit.id), "completed")
        assert record["plannedDate"] == DAY

    def test_start_on_a_later_day_is_unplanned(self, client, company, rep, visit, time_machine):
        end_day(company)
        set_clock(time_machine, "11:00", NEXT_DAY)
        check_in(client, rep, day=NEXT_DAY)

        record = start_visit(client, rep, visit, day=NEXT_DAY).json()

        assert (record["isUnplanned"], record["plannedDate"]) == (True, NEXT_DAY)
        assert reload_row(visit).status is VisitStatus.MISSED


class TestCancelled:
    @pytest.fixture
    def cancellation(self, client, manager, visit):
        return patch_visit(client, manager, visit, {"status": "cancelled"}, "09:30")

    def test_managers_cancellation_wins(self, client, rep, visit, cancellation):
        assert send_backlog(client, rep, visit)["status"] == "cancelled"

    def test_notes_and_photos_are_kept(self, client, rep, visit, cancellation):
        record = send_backlog(client, rep, visit)

        assert (record["notes"], len(record["photoUrls"])) == ("Cooler moved", 1)

    def test_cancelled_start_blocks_no_other(self, client, rep, outlet, visit, cancellation):
        start_visit(client, rep, visit)

        assert start_unplanned_visit(client, rep, outlet, "10:30").status_code == 201

    def test_rep_who_saw_the_cancellation_may_start(self, client, rep, visit, cancellation):
        assert start_visit(client, rep, reload_row(visit)).json()["status"] == "in_progress"

    def test_restoring_an_ended_visit_completes_it(self, client, manager, rep, visit, cancellation):
        send_backlog(client, rep, visit)

        response = patch_visit(client, manager, reload_row(visit), {"status": "planned"})

        assert response.json()["status"] == "completed"

    def test_restoring_a_started_visit_resumes_it(self, client, manager, rep, visit, cancellation):
        start_visit(client, rep, visit)

        response = patch_visit(client, manager, reload_row(visit), {"status": "planned"})

        assert response.json()["status"] == "in_progress"

    def test_restoring_makes_no_second_visit_in_progress(
        self, client, manager, rep, outlet, visit, cancellation
    ):
        start_visit(client, rep, visit)
        start_unplanned_visit(client, rep, outlet, "10:30")

        response = patch_visit(client, manager, reload_row(visit), {"status": "planned"})

        assert get_error(response) == (409, "visit_in_progress")

    def test_start_replaces_a_jobs_cancellation(self, client, rep, visit):
        update_row(visit, status=VisitStatus.CANCELLED)

        assert send_backlog(client, rep, visit)["status"] == "completed"

    def test_visit_seen_as_completed_cannot_be_cancelled(self, client, manager, rep, visit):
        send_backlog(client, rep, visit)

        response = patch_visit(client, manager, reload_row(visit), {"status": "cancelled"})

        assert get_error(response) == (409, "visit_already_completed")


class TestMoved:
    @pytest.fixture
    def colleague(self, client, company, manager, visit):
        """The member to whom the visit was reassigned."""
        colleague = create_member(company, manager_id=manager.id)
        patch_visit(client, manager, visit, {"memberId": str(colleague.id)}, "09:30")
        return colleague

    def test_start_returns_an_unplanned_visit(self, client, rep, visit, colleague):
        record = start_visit(client, rep, visit).json()

        assert record["id"] != record["sourceVisitId"] == str(visit.id)
        assert (record["memberId"], record["isUnplanned"]) == (str(rep.id), True)

    def test_whole_backlog_lands_on_one_visit(self, client, rep, visit, colleague):
        send_backlog(client, rep, visit)

        [record] = list_visits(client, rep)
        assert (record["status"], record["notes"]) == ("completed", "Cooler moved")
        assert len(record["photoUrls"]) == 1

    def test_colleague_keeps_the_planned_visit(self, client, rep, visit, colleague):
        send_backlog(client, rep, visit)

        record = fetch_visit(client, colleague, visit.id)
        assert (record["status"], record["notes"]) == ("planned", "")

    def test_member_who_never_had_the_visit_gets_404(self, client, other_rep, visit, colleague):
        check_in(client, other_rep)

        assert get_error(start_visit(client, other_rep, visit)) == (404, "not_found")

    def test_visit_moved_to_a_later_day_returns_to_its_start(self, client, manager, rep, visit):
        patch_visit(client, manager, visit, {"plannedDate": NEXT_DAY}, "09:30")

        record = send_backlog(client, rep, visit)

        assert (record["id"], record["plannedDate"]) == (str(visit.id), DAY)

    def test_started_visit_is_not_moved(self, client, manager, rep, visit):
        start_visit(client, rep, visit)

        response = patch_visit(client, manager, visit, {"plannedDate": NEXT_DAY})

        assert response.json()["plannedDate"] == DAY
