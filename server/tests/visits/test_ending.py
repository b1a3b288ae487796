from uuid import uuid4

import pytest

from tests.attendance.support import build_instant
from tests.helpers import build_headers, get_error
from tests.media.helpers import upload_photo
from tests.visits.support import (
    NEXT_DAY,
    end_visit,
    fetch_visit,
    list_visits,
    patch_visit,
    post_photos,
    start_visit,
)


@pytest.fixture
def started_visit(client, rep, visit, attendance):
    start_visit(client, rep, visit)
    return visit


def reschedule_visit(client, rep, visit, day=NEXT_DAY):
    next_visit = {"id": str(uuid4()), "plannedDate": day}
    return end_visit(client, rep, visit.id, outcome="rescheduled", nextVisit=next_visit)


def test_end_completes_the_visit(client, rep, started_visit):
    [record] = end_visit(client, rep, started_visit.id, outcome="no_order").json()["visits"]

    assert (record["status"], record["outcome"]) == ("completed", "no_order")
    assert record["endAt"] == build_instant("10:20")
    assert record["endReceivedAt"] == build_instant("15:00")


def test_end_entered_before_the_start_completes_the_visit(client, rep, started_visit):
    [record] = end_visit(client, rep, started_visit.id, time="09:30").json()["visits"]

    assert record["status"] == "completed"


def test_end_requires_a_start(client, rep, visit):
    assert get_error(end_visit(client, rep, visit.id)) == (409, "visit_not_started")


def test_end_requires_an_outcome(client, rep, started_visit):
    response = end_visit(client, rep, started_visit.id, outcome=None)

    assert list(response.json()["fields"]) == ["outcome"]


def test_end_is_never_before_the_start(client, rep, started_visit):
    [record] = end_visit(client, rep, started_visit.id, "09:50").json()["visits"]

    assert record["endAt"] == record["startAt"]


def test_first_end_counts(client, rep, started_visit):
    end_visit(client, rep, started_visit.id, outcome="closed")
    end_visit(client, rep, started_visit.id, "10:40", outcome="ordered")

    assert fetch_visit(client, rep, started_visit.id)["outcome"] == "closed"


def test_rescheduled_plans_the_new_visit(client, rep, outlet, started_visit):
    ended, planned = reschedule_visit(client, rep, started_visit).json()["visits"]

    assert ended["rescheduledDate"] == planned["plannedDate"] == NEXT_DAY
    assert (planned["status"], planned["clientId"]) == ("planned", str(outlet.id))


def test_rescheduled_requires_a_date(client, rep, started_visit):
    response = end_visit(client, rep, started_visit.id, outcome="rescheduled")

    assert list(response.json()["fields"]) == ["nextVisit"]
    assert fetch_visit(client, rep, started_visit.id)["status"] == "in_progress"


def test_rescheduled_date_cannot_be_past(client, rep, started_visit):
    response = reschedule_visit(client, rep, started_visit, "2026-03-01")

    assert list(response.json()["fields"]) == ["nextVisit.plannedDate"]


def test_rescheduled_date_is_judged_at_entry(client, rep, started_visit, time_machine):
    time_machine.shift(5 * 24 * 60 * 60)

    assert reschedule_visit(client, rep, started_visit).status_code == 200


def test_second_reschedule_plans_nothing(client, rep, started_visit):
    reschedule_visit(client, rep, started_visit)
    reschedule_visit(client, rep, started_visit)

    assert len(list_visits(client, rep, status="planned")) == 1


def test_notes_keep_every_script(client, rep, started_visit):
    notes = "Épicerie 商店 🧃 <b>100%</b>"

    assert patch_visit(client, rep, started_visit, {"notes": notes}).json()["notes"] == notes


def test_later_notes_win_whatever_their_arrival_order(client, rep, started_visit):
    patch_visit(client, rep, started_visit, {"notes": "Later"}, "10:15")

    record = patch_visit(client, rep, started_visit, {"notes": "Earlier"}, "10:05").json()

    assert record["notes"] == "Later"


def test_manager_cannot_edit_notes(client, manager, started_visit):
    response = patch_visit(client, manager, started_visit, {"notes": "Mine"})

    assert get_error(response) == (403, "forbidden")


def test_photos_are_appended_also_after_the_end(client, rep, started_visit):
    urls = [upload_photo(client, rep), upload_photo(client, rep)]
    post_photos(client, rep, started_visit.id, urls[0])
    end_visit(client, rep, started_visit.id)

    post_photos(client, rep, started_visit.id, urls[1])

    assert fetch_visit(client, rep, started_visit.id)["photoUrls"] == urls


def test_client_summary_has_the_last_visit(client, rep, other_rep, outlet, started_visit):
    end_visit(client, rep, started_visit.id)

    record = client.get(f"/clients/{outlet.id}", headers=build_headers(other_rep)).json()

    assert record["summary"]["lastVisit"] == {
        "id": str(started_visit.id),
        "plannedDate": "2026-03-02",
        "startAt": build_instant("10:00"),
        "outcome": "ordered",
    }


def test_client_summary_drops_a_cancelled_visit(client, manager, rep, outlet, started_visit):
    end_visit(client, rep, started_visit.id)
    patch_visit(client, manager, started_visit, {"status": "cancelled"}, "09:30")

    record = client.get(f"/clients/{outlet.id}", headers=build_headers(rep)).json()

    assert record["summary"]["lastVisit"] is None
