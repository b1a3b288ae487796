from collections.abc import Sequence
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.movement import build_ping, get_midnight
from dev.photos import create_photo, draw_shelf
from dev.roster import REPS, DemoRep
from dev.seed.company import DemoCompany
from fieldround.attendance.models import AttendanceRow
from fieldround.clients.models import ClientRow
from fieldround.members.models import MemberRow
from fieldround.visits.last_visit import refresh_last_visit
from fieldround.visits.models import VisitOutcome, VisitRow, VisitStatus
from fieldround.visits.schemas import VisitStart
from fieldround.visits.site_check import record_geo_stamp

FUTURE_DAYS = 7
VISIT_INTERVAL = timedelta(minutes=52)
OUTCOME_WEIGHTS = {VisitOutcome.ORDERED: 68, VisitOutcome.NO_ORDER: 25, VisitOutcome.CLOSED: 7}
NOTES = {
    VisitOutcome.ORDERED: (
        "",
        "",
        "Owner wants a second cooler shelf before the weekend.",
        "Moved our range to eye level. Deliver before 10, the street is closed after that.",
        "Sparkling water is selling out by Thursday. Raised the quantity.",
    ),
    VisitOutcome.NO_ORDER: ("Still has two weeks of stock.", "The buyer is away until Monday.", ""),
    VisitOutcome.CLOSED: ("Shutters down, no notice on the door.", "Closed for inventory."),
}


def seed_visits(demo: DemoCompany) -> None:
    sessions = demo.session.scalars(select(AttendanceRow).filter_by(company_id=demo.company.id))
    sessions_by_day = {(row.member_id, row.date): row for row in sessions}
    upcoming_dates = [demo.today + timedelta(days=offset) for offset in range(FUTURE_DAYS + 1)]
    rows: list[VisitRow] = []
    for rep in REPS:
        clients = list_pinned_clients(demo, rep)
        for day in [*demo.past_dates, *upcoming_dates]:
            attendance = sessions_by_day.get((demo.get_member(rep).id, day))
            is_next_workday = day > demo.today and day.weekday() < 5
            if attendance or day == demo.today or is_next_workday:
                rows += build_day(demo, rep, day, clients, attendance)
    demo.session.add_all(rows)
    completed_rows = [row for row in rows if row.status is VisitStatus.COMPLETED]
    completed_rows.sort(key=lambda row: row.start_at or demo.now)
    for client in {row.client for row in completed_rows}:
        refresh_last_visit(demo.session, client)
    for index, row in enumerate({row.member_id: row for row in completed_rows}.values()):
        member = demo.session.get_one(MemberRow, row.member_id)
        row.photo_urls = [create_photo(demo.session, member, draw_shelf(index), attach_to=row)]


def list_pinned_clients(demo: DemoCompany, rep: DemoRep) -> Sequence[ClientRow]:
    statement = select(ClientRow).filter_by(
        territory_id=demo.territories[rep.territory].id, archived=False
    )
    statement = statement.where(ClientRow.lat.is_not(None)).order_by(ClientRow.name)
    return demo.session.scalars(statement).all()


def find_nearest_client(clients: list[ClientRow], rep: DemoRep, at: datetime) -> ClientRow:
    ping = build_ping(rep, at)
    return min(clients, key=lambda c: abs((c.lat or 0) - ping.lat) + abs((c.lng or 0) - ping.lng))


def build_day(
    demo: DemoCompany,
    rep: DemoRep,
    day: date,
    clients: Sequence[ClientRow],
    attendance: AttendanceRow | None,
) -> list[VisitRow]:
    """Plan the client nearest to the rep's trail at each visit's time."""
    random = Random(f"visits {rep.email} {day}")
    day_start = attendance.check_in_at if attendance else get_midnight(day) + timedelta(hours=9)
    remaining_clients = list(clients)
    rows = []
    for index in range(min(random.randint(6, 8), len(clients))):
        at = day_start + index * VISIT_INTERVAL + timedelta(minutes=random.randint(8, 16))
        client = find_nearest_client(remaining_clients, rep, at)
        remaining_clients.remove(client)
        planned_at = min(get_midnight(day), demo.now) - timedelta(days=3)
        row = VisitRow(
            id=uuid4(),
            company_id=demo.company.id,
            member_id=demo.get_member(rep).id,
            entered_at=planned_at,
            received_at=planned_at,
            client_id=client.id,
            client=client,
            planned_date=day,
            planned_time=f"{9 + index:02}:30" if not attendance and index % 3 == 0 else None,
            sequence=index + 1,
            status=VisitStatus.PLANNED,
        )
        if day < demo.today and random.random() < 0.12:
            row.status = random.choices([VisitStatus.MISSED, VisitStatus.CANCELLED], [4, 1])[0]
        elif attendance and at < (attendance.check_out_at or demo.now):
            work_visit(demo, row, at, random)
        elif day < demo.today:
            row.status = VisitStatus.MISSED
        rows.append(row)
    return rows


def work_visit(demo: DemoCompany, row: VisitRow, start_at: datetime, random: Random) -> None:
    offset_degrees = 0.0042 if random.random() < 0.06 else random.uniform(-0.0003, 0.0003)
    start = VisitStart(
        at=start_at,
        lat=round((row.client.lat or 0) + offset_degrees, 6),
        lng=round((row.client.lng or 0) + random.uniform(-0.0003, 0.0003), 6),
        accuracy_m=450 if random.random() < 0.02 else random.randint(6, 24),
    )
    record_geo_stamp(row, row.client, start)
    row.start_at = row.start_received_at = start_at
    row.is_unplanned = random.random() < 0.05
    end_at = start_at + timedelta(minutes=random.randint(18, 42))
    if end_at > demo.now:
        row.status = VisitStatus.IN_PROGRESS
        return
    row.status = VisitStatus.COMPLETED
    row.end_at = row.end_received_at = end_at
    row.outcome = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))[0]
    row.notes = random.choice(NOTES[row.outcome])
