"""Stamps each changed record with its company's next revision, which is the sync cursor.

The counter's row lock is held until commit, so a company's revisions commit in order and its
writers run one at a time. A flush tracks ORM changes; bulk statements call `track_bulk_write`.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import event, func, inspect, select, update
from sqlalchemy.orm import Session

from fieldround.core.database import run_after_commit
from fieldround.core.events import publish_changes
from fieldround.core.models import Record, RevisionCounterRow, TombstoneRow


@dataclass
class CompanyWrite:
    """What one transaction changes in one company."""

    revision: int
    # The members concerned, by entity name. None stands for the whole company.
    audiences: dict[str, set[UUID | None]] = field(default_factory=lambda: defaultdict(set))


def begin_company_write(session: Session, company_id: UUID) -> CompanyWrite:
    writes: dict[UUID, CompanyWrite] = session.info.setdefault("company_writes", {})
    if company_id not in writes:
        # LAST_INSERT_ID(value) returns the new revision without a second statement.
        result = session.connection().execute(
            update(RevisionCounterRow)
            .where(RevisionCounterRow.company_id == company_id)
            .values(revision=func.last_insert_id(RevisionCounterRow.revision + 1))
        )
        write = writes[company_id] = CompanyWrite(revision=result.lastrowid)
        run_after_commit(session, lambda: publish_changes(company_id, write.audiences))
    return writes[company_id]


def lock_company(session: Session, company_id: UUID) -> int:
    """Take the company's write lock and return this transaction's revision. Repeatable.

    A `WriteContext` has done so already. A job calls it before it reads what it will change.
    """
    return begin_company_write(session, company_id).revision


def get_committed_revision(session: Session, company_id: UUID) -> int:
    return session.scalars(
        select(RevisionCounterRow.revision).where(RevisionCounterRow.company_id == company_id)
    ).one()


def track_bulk_write(
    session: Session,
    company_id: UUID,
    model: type[Record],
    member_ids: Iterable[UUID | None] = (None,),
) -> int:
    """Announce a change to `member_ids`, by default to all. Return the revision to store."""
    write = begin_company_write(session, company_id)
    write.audiences[model.get_entity_name()].update(member_ids)
    return write.revision


def stamp_record(session: Session, row: Record) -> None:
    """Send `row` to phones again. Call it when only data derived from other rows changed."""
    row.revision = track_bulk_write(session, row.company_id, type(row), list_owner_ids(row))


def add_tombstone(session: Session, row: Record, member_id: UUID | None = None) -> None:
    """Remove `row` from the phone of `member_id` (None: of all), unless it is still in scope."""
    session.add(
        TombstoneRow(
            # SQLAlchemy inserts rows one by one unless their primary key is set before the flush.
            id=uuid4(),
            company_id=row.company_id,
            member_id=member_id,
            entity=row.get_entity_name(),
            record_id=row.id,
            revision=track_bulk_write(session, row.company_id, type(row), [member_id]),
        )
    )


def list_owner_ids(row: Record) -> list[UUID | None]:
    owner_ids = [getattr(row, name) for name in row.owner_attributes]
    return [owner_id for owner_id in owner_ids if owner_id is not None] or [None]


def list_tombstone_recipients(row: Record) -> set[UUID | None]:
    """Return the members from whose scope the pending update of `row` may remove it."""
    attributes = inspect(row).attrs
    recipients = {
        previous_owner_id
        for name in row.owner_attributes
        for previous_owner_id in attributes[name].history.deleted
        if previous_owner_id is not None
    }
    if any(attributes[name].history.has_changes() for name in row.scope_attributes):
        recipients.update(list_owner_ids(row))
    return recipients


@event.listens_for(Session, "before_flush")
def track_changed_records(session: Session, *_: Any) -> None:
    for row in session.new:
        if isinstance(row, Record):
            stamp_record(session, row)
    for row in session.dirty:
        if isinstance(row, Record) and session.is_modified(row):
            stamp_record(session, row)
            for member_id in list_tombstone_recipients(row):
                add_tombstone(session, row, member_id)
    for row in session.deleted:
        if isinstance(row, Record):
            # A member's own id cannot be a recipient, because that row is being deleted.
            for member_id in list_owner_ids(row):
                add_tombstone(session, row, None if member_id == row.id else member_id)
