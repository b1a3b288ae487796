import pytest

from tests.attendance.support import (
    build_instant,
    check_in,
    check_out,
    correct_check_out,
    end_day,
    set_clock,
)
from tests.clients.factories import create_client
from tests.helpers import get_error, run_concurrently
from tests.visits.factories import create_visit
from tests.visits.support import (
    DAY,
    NEXT_DAY,
    end_visit,
    fetch_visit,
    patch_visit,
    start_unplanned_visit,
    start_visit,
)


def test_start_requires_attendance(client, rep, visit):
    assert get_error(start_visit(client, rep, visit)) == (409, "attendance_required")


@pytest.mark.usefixtures("attendance")
class TestGeoStamp:
    def test_start_records_the_geo_stamp(self, client, rep, visit):
        record = start_visit(client, rep, visit, accuracyM=14, mocked=True).json()

        assert record["status"] == "in_progress"
        assert (record["startLat"], record["startLng"]) == (40.7, -73.95)
        assert (record["startAccuracyM"], record["startMocked"]) == (14, True)

    def test_start_stores_entry_and_arrival_time(self, client, rep, visit):
        record = start_visit(client, rep, visit).json()

        assert record["startAt"] == build_instant("10:00")
        assert record["startReceivedAt"] == build_instant("15:00")

    def test_future_start_is_clamped_to_arrival(self, client, rep, visit):
        assert start_visit(client, rep, visit, "18:00").json()["startAt"] == build_instant("15:00")

    @pytest.mark.parametrize(("distance_m", "expected"), [(300, False), (301, True), (500, True)])
    def test_off_site_is_beyond_300_m(self, client, rep, visit, distance_m, expected):
        record = start_visit(client, rep, visit, distance_m=distance_m).json()

        assert (record["isOffSite"], record["startDistanceM"]) == (expected, distance_m)

    @pytest.mark.parametrize(("accuracy_m", "expected"), [(200, True), (201, None), (None, None)])
    def test_off_site_needs_200_m_accuracy(self, client, rep, visit, accuracy_m, expected):
        record = start_visit(client, rep, visit, distance_m=500, accuracyM=accuracy_m).json()

        assert (record["status"], record["isOffSite"]) == ("in_progress", expected)

    def test_off_site_is_unknown_without_a_pin(self, client, company, rep):
        visit = create_visit(rep, create_client(company, lat=None, lng=None))

        assert start_visit(client, rep, visit).json()["isOffSite"] is None

    def test_phone_cannot_set_off_site(self, client, rep, visit):
        response = patch_visit(client, rep, visit, {"isOffSite": False})

        assert get_error(response) == (422, "validation_failed")

    def test_second_start_keeps_the_first_geo_stamp(self, client, rep, visit):
        start_visit(client, rep, visit, distance_m=500)

        assert start_visit(client, rep, visit, "10:30").json()["startDistanceM"] == 500


class TestAttendanceAtStartTime:
    def test_start_before_check_in_is_refused(self, client, rep, visit, attendance):
        assert get_error(start_visit(client, rep, visit, "08:00")) == (409, "attendance_required")

    def test_start_after_check_out_is_refused(self, client, rep, visit, attendance):
        check_out(client, rep, attendance, "09:30")

        assert get_error(start_visit(client, rep, visit)) == (409, "attendance_required")

    def test_start_may_arrive_after_the_check_out(self, client, rep, visit, attendance):
        check_out(client, rep, attendance, "12:00")

        assert start_visit(client, rep, visit).status_code == 200

    def test_clamped_check_out_does_not_refuse_a_start(
        self, client, rep, visit, attendance, time_machine
    ):
        check_out(client, rep, attendance, "17:00")
        set_clock(time_machine, "16:30")

        assert start_visit(client, rep, visit, "16:00").status_code == 200

    def test_correction_does_not_refuse_a_backlog(self, client, manager, rep, visit, attendance):
        correct_check_out(client, manager, attendance, "09:30")

        assert start_visit(client, rep, visit).status_code == 200


@pytest.mark.usefixtures("attendance")
class TestOneInProgress:
    def test_second_visit_is_refused(self, client, rep, outlet, visit):
        start_visit(client, rep, visit)

        response = start_unplanned_visit(client, rep, outlet, "10:10")

        assert get_error(response) == (409, "visit_in_progress")
        assert response.json()["fields"] == {"id": str(visit.id)}

    def test_concurrent_starts_admit_one(self, client, rep, outlet, visit):
        other_visit = create_visit(rep, outlet, sequence=2)

        responses = run_concurrently(
            lambda: start_visit(client, rep, visit), lambda: start_visit(client, rep, other_visit)
        )

        assert sorted(response.status_code for response in responses) == [200, 409]

    def test_overnight_visit_does_not_block(self, client, company, rep, visit, time_machine):
        start_visit(client, rep, visit)
        end_day(company)
        set_clock(time_machine, "11:00", NEXT_DAY)
        check_in(client, rep, day=NEXT_DAY)
        next_visit = create_visit(rep, create_client(company), NEXT_DAY)

        assert start_visit(client, rep, next_visit, day=NEXT_DAY).json()["status"] == "in_progress"

    def test_earlier_visit_from_another_phone_is_accepted(self, client, rep, outlet, visit):
        start_unplanned_visit(client, rep, outlet, "14:00")

        start_visit(client, rep, visit, "10:00")
        end_visit(client, rep, visit.id, "10:20")

        record = fetch_visit(client, rep, visit.id)
        assert (record["status"], record["endAt"]) == ("completed", build_instant("10:20"))


@pytest.mark.usefixtures("attendance")
class TestUnplanned:
    def test_rep_starts_an_unplanned_visit(self, client, rep, outlet):
        record = start_unplanned_visit(client, rep, outlet).json()

        assert (record["isUnplanned"], record["status"]) == (True, "in_progress")
        assert (record["plannedDate"], record["clientName"]) == (DAY, "Corner Basket")

    def test_client_archived_meanwhile_is_accepted(self, client, company, rep):
        outlet = create_client(company, archived=True)

        assert start_unplanned_visit(client, rep, outlet).status_code == 201

    def test_client_of_another_company_is_not_found(self, client, foreign_admin, outlet):
        response = start_unplanned_visit(client, foreign_admin, outlet)

        assert get_error(response) == (404, "not_found")

    def test_manager_cannot_start_a_reps_visit(self, client, manager, visit):
        assert get_error(start_visit(client, manager, visit)) == (403, "forbidden")
