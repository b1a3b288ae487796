from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from fieldround.core.schemas import Schema

MAX_PHOTOS_PER_RECORD = 20
URL_PREFIX = "/media/"


def get_photo_url(media_id: UUID) -> str:
    return f"{URL_PREFIX}{media_id}"


def get_media_id(url: str) -> UUID:
    return UUID(url.removeprefix(URL_PREFIX))


def remove_duplicates(urls: list[str]) -> list[str]:
    return list(dict.fromkeys(urls))


PhotoUrl = Annotated[
    str, StringConstraints(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]
PhotoUrls = Annotated[
    list[PhotoUrl], Field(max_length=MAX_PHOTOS_PER_RECORD), AfterValidator(remove_duplicates)
]


class UploadedPhoto(Schema):
    url: PhotoUrl


class PhotoAppend(Schema):
    """The body of `POST /<entity>/{id}/photos`."""

    photo_urls: PhotoUrls
