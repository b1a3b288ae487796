"""Makes the coming visits match their schedule.

Attributes are assigned directly and not through `apply_changes`. A visit therefore stays
untouched, and a start that was made offline replaces a cancellation made here.
"""

from collections import defaultdict
from datetime import date, timedelta
from itertools import chain, count
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, undefer

from fieldround.clients.models import ClientRow
from fieldround.members.models import MemberRow
from fieldround.schedules.models import ScheduleRow
from fieldround.schedules.recurrence import is_occurrence
from fieldround.visits.client_access import refresh_client_access
from fieldround.visits.models import VisitRow, VisitStatus
from fieldround.visits.plan import record_reassignment
from fieldround.visits.schemas import MAX_VISITS_PER_DAY

HORIZON = timedelta(days=28)


def is_untouched(row: VisitRow) -> bool:
    """No member has started, moved, reordered, timed, annotated or cancelled the visit."""
    return not row.field_changes and row.status in (VisitStatus.PLANNED, VisitStatus.CANCELLED)


class VisitGenerator:
    """One run for one schedule. It reads its rows up front, and leaves the flush to the caller."""

    def __init__(self, session: Session, schedule: ScheduleRow, first_date: date) -> None:
        self.session = session
        self.schedule = schedule
        self.member = session.get_one(MemberRow, schedule.member_id)
        self.clients = self.load_plannable_clients()
        # The schedule's visits by original date and client, wherever they are now.
        self.scheduled_rows: dict[date | None, dict[UUID, VisitRow]] = defaultdict(dict)
        # All of the member's visits by their current date.
        self.member_rows: dict[date, list[VisitRow]] = defaultdict(list)
        self.load_visits(first_date)

    def load_plannable_clients(self) -> list[ClientRow]:
        if not (self.schedule.active and self.member.active):
            return []
        client_ids = [UUID(client_id) for client_id in self.schedule.client_ids]
        statement = select(ClientRow).where(ClientRow.id.in_(client_ids), ~ClientRow.archived)
        return sorted(self.session.scalars(statement), key=lambda row: client_ids.index(row.id))

    def load_visits(self, first_date: date) -> None:
        statement = select(VisitRow).where(
            or_(
                (VisitRow.schedule_id == self.schedule.id)
                & (VisitRow.scheduled_date >= first_date),
                (VisitRow.member_id == self.member.id) & (VisitRow.planned_date >= first_date),
            )
        )
        for row in self.session.scalars(statement.options(undefer(VisitRow.field_changes))):
            if row.schedule_id == self.schedule.id:
                self.scheduled_rows[row.scheduled_date][row.client_id] = row
            if row.member_id == self.member.id:
                self.member_rows[row.planned_date].append(row)

    def generate_day(self, day: date) -> None:
        rows = {id: row for id, row in self.scheduled_rows[day].items() if is_untouched(row)}
        is_due = is_occurrence(self.schedule, day)
        client_ids = self.list_due_client_ids(day, rows) if is_due else []
        for client_id in rows.keys() - client_ids:
            self.cancel_visit(rows[client_id])

        # The visits that stay exchange their sequences, so the day's other visits keep theirs.
        kept_rows = [rows[id] for id in client_ids if id in rows and self.is_planned(rows[id])]
        last_sequence = max((row.sequence for row in self.member_rows[day]), default=0)
        sequences = chain(sorted(row.sequence for row in kept_rows), count(last_sequence + 1))
        for client_id, sequence in zip(client_ids, sequences, strict=False):
            row = rows.get(client_id) or self.add_visit(day, client_id)
            row.sequence = sequence
            if not self.is_planned(row):
                self.restore_visit(row)

    def is_planned(self, row: VisitRow) -> bool:
        return row.member_id == self.member.id and row.status is VisitStatus.PLANNED

    def list_due_client_ids(self, day: date, untouched_rows: dict[UUID, VisitRow]) -> list[UUID]:
        """Leave out a client whose visit was touched, or that is on the day for another reason."""
        planned_ids = {id for id, row in untouched_rows.items() if self.is_planned(row)}
        day_ids = [r.client_id for r in self.member_rows[day] if r.status != VisitStatus.CANCELLED]
        touched_ids = self.scheduled_rows[day].keys() - untouched_rows.keys()
        excluded_ids = touched_ids | (set(day_ids) - planned_ids)
        capacity = max(0, MAX_VISITS_PER_DAY - len(day_ids) + len(planned_ids))
        return [client.id for client in self.clients if client.id not in excluded_ids][:capacity]

    def add_visit(self, day: date, client_id: UUID) -> VisitRow:
        row = VisitRow(
            id=uuid4(),
            company_id=self.schedule.company_id,
            member_id=self.member.id,
            client_id=client_id,
            planned_date=day,
            status=VisitStatus.PLANNED,
            schedule_id=self.schedule.id,
            scheduled_date=day,
        )
        self.session.add(row)
        refresh_client_access(self.session, row)
        return row

    def cancel_visit(self, row: VisitRow) -> None:
        if row.status is VisitStatus.PLANNED:
            row.status = VisitStatus.CANCELLED
            refresh_client_access(self.session, row)

    def restore_visit(self, row: VisitRow) -> None:
        """Put back a visit that an edit cancelled, or hand it to the schedule's new member."""
        if row.member_id != self.member.id:
            refresh_client_access(self.session, row)
            record_reassignment(row, row.member_id)
            row.member_id = self.member.id
        row.status = VisitStatus.PLANNED
        refresh_client_access(self.session, row)


def generate_range(
    session: Session, schedule: ScheduleRow, first_date: date, last_date: date
) -> None:
    generator = VisitGenerator(session, schedule, first_date)
    with session.no_autoflush:
        for offset in range((last_date - first_date).days + 1):
            generator.generate_day(first_date + timedelta(days=offset))
    schedule.generated_through = last_date
    session.flush()


def generate_visits(session: Session, schedule: ScheduleRow, today: date) -> None:
    """Idempotent. Requires the company's lock.

    Once today has been generated, it is the member's working day, and only later dates change.
    """
    is_today_generated = (schedule.generated_through or date.min) >= today
    first_date = today + timedelta(days=1) if is_today_generated else today
    generate_range(session, schedule, first_date, today + HORIZON)
