from datetime import date, datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy import insert

from dev.movement import build_ping, choose_check_in_time, generate_pings, get_midnight
from dev.roster import ON_DUTY_REPS, PING_DELAYS, REPS, DemoRep
from dev.seed.company import DemoCompany
from fieldround.attendance.closing import close_session
from fieldround.attendance.corrections import complete_correction, describe_correction
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.core.company_time import get_business_date
from fieldround.core.context import Context
from fieldround.tracking.models import LatestPositionRow, PingRow

TRAIL_DAYS = 7
# From Monday to Sunday.
WORK_PROBABILITIES = (0.96, 0.96, 0.96, 0.96, 0.92, 0.6, 0.4)
MISSED_CHECK_OUT_PROBABILITY = 0.1
CORRECTION_NOTES = (
    "Phone battery died. Confirmed the finish time with the last store.",
    "No signal in the warehouse basement, so the check-out never happened.",
    "Forgot to check out after the last delivery.",
)


def seed_attendance(demo: DemoCompany) -> None:
    for rep in REPS:
        for day in demo.past_dates:
            seed_past_day(demo, rep, day)
    for rep in ON_DUTY_REPS:
        row = add_session(demo, rep, choose_check_in_time(rep, demo.now))
        if pings := add_pings(demo, rep, row, demo.now - PING_DELAYS[rep.presence]):
            demo.session.add(LatestPositionRow(**pings[-1]))


def seed_past_day(demo: DemoCompany, rep: DemoRep, day: date) -> None:
    random = Random(f"attendance {rep.email} {day}")
    if random.random() > WORK_PROBABILITIES[day.weekday()]:
        return
    start = get_midnight(day) + timedelta(hours=8, minutes=random.randint(0, 70))
    end = start + timedelta(hours=7, minutes=random.randint(20, 130))
    row = add_session(demo, rep, start)
    has_checked_out = random.random() > MISSED_CHECK_OUT_PROBABILITY
    last_ping_at = end if has_checked_out else end - timedelta(minutes=random.randint(40, 180))
    if (demo.today - day).days <= TRAIL_DAYS or not has_checked_out:
        add_pings(demo, rep, row, last_ping_at)
    if has_checked_out:
        record_check_out(rep, row, end)
        return
    close_session(row, last_ping_at, AttendanceStatus.AUTO_CLOSED)
    corrected_at = get_midnight(day) + timedelta(days=1, hours=9, minutes=random.randint(0, 90))
    if corrected_at < demo.now and random.random() < 0.6:
        context = Context(
            demo.session, demo.get_manager(rep), demo.company, corrected_at, corrected_at
        )
        row.correction_note = random.choice(CORRECTION_NOTES)
        correction = describe_correction(context, row.correction_note, previous=row)
        complete_correction(context, row, end, correction)


def add_session(demo: DemoCompany, rep: DemoRep, check_in_at: datetime) -> AttendanceRow:
    position = build_ping(rep, check_in_at)
    row = AttendanceRow(
        id=uuid4(),
        company_id=demo.company.id,
        member_id=demo.get_member(rep).id,
        entered_at=check_in_at,
        received_at=check_in_at,
        date=get_business_date(check_in_at, demo.company.timezone),
        status=AttendanceStatus.OPEN,
        check_in_at=check_in_at,
        check_in_lat=position.lat,
        check_in_lng=position.lng,
        check_in_accuracy_m=position.accuracy_m,
        history=[],
    )
    demo.session.add(row)
    return row


def record_check_out(rep: DemoRep, row: AttendanceRow, check_out_at: datetime) -> None:
    position = build_ping(rep, check_out_at)
    close_session(row, check_out_at, AttendanceStatus.CLOSED)
    row.reported_check_out_at = row.check_out_received_at = check_out_at
    row.check_out_lat, row.check_out_lng = position.lat, position.lng


def add_pings(
    demo: DemoCompany, rep: DemoRep, row: AttendanceRow, last_ping_at: datetime
) -> list[dict[str, Any]]:
    session_values = {"member_id": row.member_id, "attendance_id": row.id, "mocked": False}
    pings = [
        ping._asdict() | session_values
        for ping in generate_pings(rep, row.check_in_at, last_ping_at)
    ]
    if pings:
        demo.session.connection().execute(insert(PingRow), pings)
    return pings
