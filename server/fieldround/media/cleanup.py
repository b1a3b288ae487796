"""Deletes the photos that no record holds.

A phone uploads a photo before its record, and then drops its own copy. The record can follow
after any time offline, so a photo's age alone never shows that it is unused.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select, true
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.clock import get_now
from fieldround.core.database import run_after_commit
from fieldround.core.models import IdempotentResponseRow
from fieldround.core.revisions import lock_company
from fieldround.media.models import AttachmentRow, MediaRow
from fieldround.media.service import get_record_model
from fieldround.media.storage import delete_files, get_file_path

# The time that a member who keeps working has to correct a refused record.
UNUSED_PHOTO_RETENTION_DAYS = 180
# The time that a phone has to send the rest of its outbox after it comes back online.
OUTBOX_DRAIN_PERIOD = timedelta(days=30)
# Bounds how long one run holds the company's lock. The next run takes the rest.
MAX_DELETE_COUNT = 1000


def build_unused_condition(session: Session) -> ColumnElement[bool]:
    """Select the photos that are attached to no existing record."""
    entities = session.scalars(select(AttachmentRow.entity).distinct()).all()
    return and_(
        true(),
        *(
            ~exists().where(
                AttachmentRow.media_id == MediaRow.id,
                AttachmentRow.entity == model.get_entity_name(),
                AttachmentRow.record_id == model.id,
            )
            for model in map(get_record_model, entities)
        ),
    )


def build_expired_condition() -> ColumnElement[bool]:
    """Select the photos whose uploader has sent other outbox items long after the upload."""
    sent_at = IdempotentResponseRow.created_at
    return exists().where(
        IdempotentResponseRow.member_id == MediaRow.member_id,
        func.datediff(sent_at, MediaRow.created_at) >= UNUSED_PHOTO_RETENTION_DAYS,
        sent_at < get_now() - OUTBOX_DRAIN_PERIOD,
    )


def delete_unused_photos(session: Session, company: CompanyRow) -> None:
    statement = select(MediaRow.id).where(
        MediaRow.company_id == company.id,
        build_unused_condition(session),
        build_expired_condition(),
    )
    media_ids = session.scalars(statement.limit(MAX_DELETE_COUNT)).all()
    if not media_ids:
        return
    lock_company(session, company.id)
    # The lock's previous holder may have attached one of the photos.
    unused_photos = session.scalars(
        select(MediaRow).where(MediaRow.id.in_(media_ids), build_unused_condition(session))
    ).all()
    for media in unused_photos:
        session.delete(media)
    paths = [get_file_path(media) for media in unused_photos]
    run_after_commit(session, lambda: delete_files(paths))
