"""Photo files, stored as `<media_directory>/<member id>/<file name>`."""

import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from starlette.concurrency import run_in_threadpool

from fieldround.core.settings import get_settings
from fieldround.media.models import MediaRow


def get_member_directory(member_id: UUID) -> Path:
    return get_settings().media_directory / str(member_id)


def get_file_path(media: MediaRow) -> Path:
    return get_member_directory(media.member_id) / media.file_name


async def write_file(path: Path, content: bytes) -> None:
    """Return when `content` is on disk: after the response, the phone may delete its copy."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())


def delete_files(paths: Iterable[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)
