from datetime import datetime

import pytest

from fieldround.attendance.auto_close import auto_close_sessions
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app
from fieldround.core.revisions import get_committed_revision
from fieldround.day_end import service
from fieldround.day_end.tasks import end_company_days
from tests.attendance.support import check_in, fetch_session, set_clock
from tests.factories import create_company, create_member


def read_revision(company):
    with open_transaction() as session:
        return get_committed_revision(session, company.id)


@pytest.mark.parametrize(
    ("timezone", "now", "expected_date"),
    [
        ("Asia/Kolkata", "2026-03-02T18:28:59Z", "2026-03-01"),
        ("Asia/Kolkata", "2026-03-02T18:29:00Z", "2026-03-02"),
        ("Asia/Kathmandu", "2026-03-02T18:14:00Z", "2026-03-02"),
        ("America/New_York", "2026-03-09T03:59:00Z", "2026-03-08"),
        ("America/New_York", "2026-11-02T03:59:00Z", "2026-10-31"),
        ("America/New_York", "2026-11-02T04:59:00Z", "2026-11-01"),
    ],
)
def test_day_ends_at_23_59_company_time(timezone, now, expected_date):
    assert str(service.get_last_ended_date(datetime.fromisoformat(now), timezone)) == expected_date


def test_job_closes_only_companies_whose_day_has_ended(client, rep, time_machine):
    set_clock(time_machine, "23:59")
    london_rep = create_member(create_company(timezone="Europe/London"))
    session, london_session = check_in(client, rep), check_in(client, london_rep)

    end_company_days()

    assert fetch_session(client, rep, session)["status"] == "auto_closed"
    assert fetch_session(client, london_rep, london_session)["status"] == "open"


def test_job_catches_up_after_downtime(client, rep, time_machine):
    set_clock(time_machine, "10:00", "2026-03-05")
    sessions = [check_in(client, rep, day=f"2026-03-0{day}") for day in (2, 4, 5)]

    end_company_days()

    statuses = [fetch_session(client, rep, session)["status"] for session in sessions]
    assert statuses == ["auto_closed", "auto_closed", "open"]


def test_second_run_writes_nothing(client, company, rep):
    check_in(client, rep)
    end_company_days()
    revision = read_revision(company)

    end_company_days()

    assert read_revision(company) == revision


def test_failure_in_one_company_does_not_stop_the_others(client, rep, foreign_admin, monkeypatch):
    members = [rep, foreign_admin]
    sessions = [check_in(client, member) for member in members]
    errors = [RuntimeError("The first company fails")]

    def fail_once(*_):
        if errors:
            raise errors.pop()

    monkeypatch.setattr(service, "DAY_END_STEPS", [auto_close_sessions, fail_once])

    end_company_days()

    stored = [fetch_session(client, *pair) for pair in zip(members, sessions, strict=True)]
    assert sorted(session["status"] for session in stored) == ["auto_closed", "open"]


def test_job_is_scheduled_every_minute(app):
    celery_app.finalize()

    assert len(celery_app.conf.beat_schedule[end_company_days.name]["schedule"].minute) == 60
