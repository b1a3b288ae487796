"""Collects the members and dates that each flush touches, and recomputes them before the commit."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import event, inspect, select
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date
from fieldround.core.models import Record
from fieldround.orders.models import OrderRow
from fieldround.rollups.base import Source
from fieldround.rollups.selection import Selection
from fieldround.rollups.service import recompute_rollups
from fieldround.rollups.sources import SOURCES, TASKS, VISITS
from fieldround.visits.models import VisitRow

SOURCES_BY_MODEL = {source.model: source for source in SOURCES}


@dataclass
class PendingChanges:
    """What one transaction has touched in one company."""

    sources: set[Source] = field(default_factory=set)
    member_ids: set[UUID] = field(default_factory=set)
    # A task's `due` is an instant.
    dates: set[date | datetime] = field(default_factory=set)
    # An order counts towards its visit's day, which can differ from its own.
    visit_ids: set[UUID] = field(default_factory=set)
    is_timezone_changed: bool = False


def get_pending_changes(session: Session, row: Record) -> PendingChanges:
    changes: dict[UUID, PendingChanges] = session.info.setdefault(
        "rollup_changes", defaultdict(PendingChanges)
    )
    return changes[row.company_id]


def list_old_and_new_values(row: Record, attribute: str) -> list[Any]:
    history = inspect(row).attrs[attribute].load_history()
    return [value for value in history.sum() if value is not None]


@event.listens_for(Session, "before_flush")
def collect_changes(session: Session, *_: Any) -> None:
    modified_rows = [row for row in session.dirty if session.is_modified(row)]
    for row in (*session.new, *modified_rows, *session.deleted):
        if source := SOURCES_BY_MODEL.get(type(row)):
            changes = get_pending_changes(session, row)
            changes.sources.add(source)
            changes.member_ids.update(list_old_and_new_values(row, source.member_attribute))
            changes.dates.update(list_old_and_new_values(row, source.date_attribute))
            if isinstance(row, OrderRow):
                changes.visit_ids.update(list_old_and_new_values(row, "visit_id"))
        elif isinstance(row, CompanyRow) and inspect(row).attrs.timezone.history.deleted:
            get_pending_changes(session, row).is_timezone_changed = True


def add_linked_visits(session: Session, changes: PendingChanges) -> None:
    statement = select(VisitRow.member_id, VisitRow.planned_date)
    for member_id, day in session.execute(statement.where(VisitRow.id.in_(changes.visit_ids))):
        changes.sources.add(VISITS)
        changes.member_ids.add(member_id)
        changes.dates.add(day)


def build_selection(company: CompanyRow, changes: PendingChanges) -> Selection:
    dates = {
        get_business_date(value, company.timezone) if isinstance(value, datetime) else value
        for value in changes.dates
    }
    return Selection(company.id, changes.member_ids, dates)


@event.listens_for(Session, "before_commit")
def recompute_changed_days(session: Session) -> None:
    session.flush()
    for company_id, changes in session.info.pop("rollup_changes", {}).items():
        if changes.visit_ids:
            add_linked_visits(session, changes)
        if changes.sources:
            selection = build_selection(session.get_one(CompanyRow, company_id), changes)
            recompute_rollups(session, selection, changes.sources)
        if changes.is_timezone_changed:
            recompute_rollups(session, Selection(company_id), [TASKS])
