import shutil
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldround.core.models import Base, Record
from fieldround.core.records import find_record
from fieldround.media.models import AttachmentRow, MediaRow
from fieldround.media.schemas import MAX_PHOTOS_PER_RECORD, get_media_id
from fieldround.media.storage import get_member_directory
from fieldround.members.models import MemberRow


def build_media(member: MemberRow, media_id: UUID, content_type: str) -> MediaRow:
    return MediaRow(
        id=media_id,
        company_id=member.company_id,
        member_id=member.id,
        file_name=uuid4().hex,
        content_type=content_type,
    )


def insert_media(session: Session, media: MediaRow) -> bool:
    """Return False when the same member uploaded this id before. The first file is kept."""
    statement = insert(MediaRow).values(
        id=media.id,
        company_id=media.company_id,
        member_id=media.member_id,
        file_name=media.file_name,
        content_type=media.content_type,
    )
    session.execute(statement.on_duplicate_key_update(id=MediaRow.id))
    stored = session.get_one(MediaRow, media.id)
    if stored.member_id != media.member_id:
        raise ConflictError("already_exists", f"The id {media.id} is in use.")
    return stored.file_name == media.file_name


def get_record_model(entity: str) -> type[Record]:
    models = (mapper.class_ for mapper in Base.registry.mappers)
    return next(m for m in models if issubclass(m, Record) and m.get_entity_name() == entity)


def can_read_media(context: Context, media: MediaRow) -> bool:
    if media.company_id != context.company.id:
        return False
    if context.scope.has_member(media.member_id):
        return True
    attachments = context.session.scalars(select(AttachmentRow).filter_by(media_id=media.id)).all()
    return any(
        find_record(context, get_record_model(attachment.entity), attachment.record_id)
        for attachment in attachments
    )


def get_media(context: Context, media_id: UUID) -> MediaRow:
    media = context.session.get(MediaRow, media_id)
    if media is None or not can_read_media(context, media):
        raise NotFoundError(f"No photo with id {media_id}.")
    return media


def attach_photos(
    context: Context, row: Record, urls: Iterable[str | None], *, field: str = "photoUrls"
) -> None:
    """Call it with the URLs that a request writes into `row`, or into a comment on it.

    Each must be the caller's own upload or be attached to `row` already. Whoever may read `row`
    may then download it. `field` names the request's field in the error.
    """
    session = context.session
    for url in filter(None, urls):
        key = {"media_id": get_media_id(url), "entity": row.get_entity_name(), "record_id": row.id}
        if session.get(AttachmentRow, key) is not None:
            continue
        media = session.get(MediaRow, key["media_id"])
        if media is None or media.member_id != context.member.id:
            message = f"{url} is not a photo that the caller uploaded"
            raise InvalidInputError.for_field(field, message, "photo_not_found")
        session.add(AttachmentRow(**key))


def detach_other_photos(context: Context, row: Record, kept_urls: Iterable[str | None]) -> None:
    """Call it after an edit that can remove a photo from `row`, with all URLs that `row` holds."""
    context.session.execute(
        delete(AttachmentRow).where(
            AttachmentRow.entity == row.get_entity_name(),
            AttachmentRow.record_id == row.id,
            AttachmentRow.media_id.not_in([get_media_id(url) for url in kept_urls if url]),
        )
    )


def append_photos(
    context: Context, row: Record, current_urls: list[str], new_urls: list[str]
) -> list[str]:
    """Attach `new_urls` to `row`, and return `current_urls` followed by those that it lacks."""
    urls = list(dict.fromkeys([*current_urls, *new_urls]))
    if len(urls) > MAX_PHOTOS_PER_RECORD:
        message = f"The limit is {MAX_PHOTOS_PER_RECORD} photos"
        raise InvalidInputError.for_field("photoUrls", message, "too_many_photos")
    attach_photos(context, row, new_urls)
    return urls


def delete_member_photos(session: Session, member_id: UUID) -> None:
    """Delete every photo that the member uploaded. A file error raises, so that the job retries."""
    directory = get_member_directory(member_id)
    if directory.exists():
        shutil.rmtree(directory)
    session.execute(delete(MediaRow).where(MediaRow.member_id == member_id))
