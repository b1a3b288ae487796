from uuid import uuid4

import pytest

from tests.attendance.support import (
    build_instant,
    check_in,
    check_out,
    correct_check_out,
    fetch_session,
    patch_session,
    set_clock,
)
from tests.helpers import build_headers, get_error


@pytest.fixture
def session(client, rep):
    return check_out(client, rep, check_in(client, rep, "09:00"), "17:00").json()


def post_forgotten_day(client, caller, member, **fields):
    body = {
        "id": str(uuid4()),
        "memberId": str(member.id),
        "checkInAt": build_instant("09:00"),
        "checkOutAt": build_instant("17:30"),
        "correctionNote": "Left the phone at home",
    }
    return client.post("/attendance", json=body | fields, headers=build_headers(caller))


def list_refused_fields(response):
    assert response.status_code == 422
    return list(response.json()["fields"])


def test_correction_sets_the_status_and_hours(client, manager, session):
    corrected = correct_check_out(client, manager, session, "18:15").json()

    assert (corrected["status"], corrected["hoursWorked"]) == ("corrected", 9.25)


def test_correction_keeps_the_earlier_values(client, manager, session, time_machine):
    set_clock(time_machine, "20:00")

    corrected = correct_check_out(client, manager, session, "18:15", note="Stock count 📦").json()

    assert corrected["history"] == [
        {
            "correctedAt": build_instant("20:00"),
            "correctedBy": str(manager.id),
            "note": "Stock count 📦",
            "previousCheckInAt": build_instant("09:00"),
            "previousCheckOutAt": build_instant("17:00"),
            "previousStatus": "closed",
        }
    ]


def test_second_correction_is_appended_to_the_history(client, manager, session):
    correct_check_out(client, manager, session, "18:00", note="First")

    corrected = correct_check_out(client, manager, session, "19:00", note="Second").json()

    assert [entry["note"] for entry in corrected["history"]] == ["First", "Second"]


@pytest.mark.parametrize("fields", [{}, {"correctionNote": "  "}])
def test_correction_requires_a_note(client, manager, session, fields):
    body = {"checkOutAt": build_instant("18:00"), **fields}

    assert list_refused_fields(patch_session(client, manager, session, body)) == ["correctionNote"]


def test_refused_correction_changes_nothing(client, manager, session):
    response = correct_check_out(client, manager, session, "08:00")

    assert list_refused_fields(response) == ["checkOutAt"]
    assert fetch_session(client, manager, session) == session


def test_correction_cannot_end_in_the_future(client, manager, session, time_machine):
    set_clock(time_machine, "18:00")

    response = correct_check_out(client, manager, session, "19:00")

    assert list_refused_fields(response) == ["checkOutAt"]


def test_correction_over_the_length_limit_names_it(client, manager, session):
    body = {"checkOutAt": build_instant("17:00", "2026-03-03"), "correctionNote": "Wrong day"}

    assert "25 hours" in patch_session(client, manager, session, body).json()["message"]


def test_correction_of_an_open_session_requires_a_check_out(client, rep, manager):
    body = {"checkInAt": build_instant("08:00"), "correctionNote": "Started at the depot"}

    response = patch_session(client, manager, check_in(client, rep), body)

    assert list_refused_fields(response) == ["checkOutAt"]


def test_date_follows_the_corrected_check_in(client, manager, session):
    body = {"checkInAt": build_instant("23:00", "2026-03-01"), "correctionNote": "Night delivery"}

    assert patch_session(client, manager, session, body).json()["date"] == "2026-03-01"


def test_late_check_out_is_recorded_but_does_not_replace_a_correction(client, rep, manager):
    session = check_in(client, rep, "09:00")
    correct_check_out(client, manager, session, "16:00")

    stored = check_out(client, rep, session, "17:30").json()

    assert (stored["status"], stored["checkOutAt"]) == ("corrected", build_instant("16:00"))
    assert stored["reportedCheckOutAt"] == build_instant("17:30")


def test_older_offline_correction_does_not_replace_a_newer_one(client, manager, admin, session):
    correct_check_out(client, admin, session, "18:00")
    body = {"checkOutAt": build_instant("19:00"), "correctionNote": "Entered offline"}

    response = patch_session(client, manager, session, body, changed_at=build_instant("20:00"))

    assert response.json()["checkOutAt"] == build_instant("18:00")


def test_rep_cannot_correct_their_own_session(client, rep, session):
    assert get_error(correct_check_out(client, rep, session, "19:00")) == (403, "forbidden")


def test_manager_cannot_correct_outside_their_team(client, manager, other_rep):
    session = check_in(client, other_rep)

    assert get_error(correct_check_out(client, manager, session, "19:00")) == (404, "not_found")


def test_manager_adds_a_forgotten_day(client, manager, rep):
    added = post_forgotten_day(client, manager, rep).json()

    assert (added["memberId"], added["status"]) == (str(rep.id), "corrected")
    assert (added["date"], added["hoursWorked"], added["checkInLat"]) == ("2026-03-02", 8.5, None)


@pytest.mark.parametrize("field", ["checkOutAt", "correctionNote"])
def test_forgotten_day_requires_a_check_out_and_a_note(client, manager, rep, field):
    response = post_forgotten_day(client, manager, rep, **{field: None})

    assert list_refused_fields(response) == [field]


def test_rep_cannot_add_a_forgotten_day(client, rep):
    assert get_error(post_forgotten_day(client, rep, rep)) == (403, "forbidden")


def test_forgotten_day_cannot_be_added_for_another_company(client, foreign_admin, rep):
    assert get_error(post_forgotten_day(client, foreign_admin, rep)) == (404, "not_found")
