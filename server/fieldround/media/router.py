from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse
from starlette.concurrency import run_in_threadpool

from fieldround.core.database import open_transaction
from fieldround.core.errors import ApiError, NotFoundError
from fieldround.core.routing import (
    Call,
    ReadContext,
    create_context,
    parse_call,
    run_in_transaction,
)
from fieldround.media import service
from fieldround.media.images import verify_image
from fieldround.media.models import MediaRow
from fieldround.media.schemas import UploadedPhoto, get_photo_url
from fieldround.media.storage import get_file_path, write_file

router = APIRouter(prefix="/media", tags=["media"])


def prepare_media(call: Call, media_id: UUID, content: bytes) -> MediaRow:
    with open_transaction() as session:
        member = create_context(session, call).member
    return service.build_media(member, media_id, verify_image(content))


def commit_media(call: Call, media: MediaRow) -> bool:
    with open_transaction() as session:
        # Authenticates again, because the member may have been erased while the file was written.
        return service.insert_media(create_context(session, call).session, media)


@router.post("", status_code=201)
async def upload_photo(
    call: Annotated[Call, Depends(parse_call)], id: Annotated[UUID, Form()], file: UploadFile
) -> UploadedPhoto:
    """Store a JPEG, PNG or WebP image. Repeating an upload with the same `id` changes nothing."""
    # Decoding and file I/O run between two short transactions, so they hold no connection.
    content = await file.read()
    media = await run_in_threadpool(prepare_media, call, id, content)
    path = get_file_path(media)
    await write_file(path, content)
    try:
        is_inserted = await run_in_threadpool(commit_media, call, media)
    except ApiError:
        await aiofiles.os.remove(path)
        raise
    if not is_inserted:
        await aiofiles.os.remove(path)
    return UploadedPhoto(url=get_photo_url(id))


@router.get("/{id}", response_class=FileResponse, responses={200: {"content": {"image/*": {}}}})
@run_in_transaction
def download_photo(context: ReadContext, id: UUID) -> FileResponse:
    media = service.get_media(context, id)
    path = get_file_path(media)
    if not path.is_file():
        raise NotFoundError(f"The file of photo {id} is missing from the media directory.")
    return FileResponse(
        path, media_type=media.content_type, headers={"X-Content-Type-Options": "nosniff"}
    )
