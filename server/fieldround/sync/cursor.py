from base64 import urlsafe_b64decode
from hashlib import sha256
from uuid import UUID

from pydantic import BaseModel

from fieldround.core.context import Context
from fieldround.core.settings import get_settings
from fieldround.sync.record_set import SYNCED_ENTITIES


class SyncPosition(BaseModel):
    """Where the next page of an unfinished pass starts."""

    # The counter's value when the pass began, and the `since` of the next pass.
    start_revision: int
    # An index into the synced entities. The index after the last one selects the tombstones.
    source_index: int = 0
    last_key: tuple[int, UUID] | None = None


class SyncCursor(BaseModel):
    scope_version: str
    # The phone has every change up to this revision. 0 during a full download.
    since: int = 0
    position: SyncPosition | None = None


def compute_scope_version(context: Context) -> str:
    """Hash everything that changes a member's set of records without changing those records."""
    parts = [
        get_settings().sync_epoch,
        context.member.id,
        context.member.role,
        context.member.territory_id,
        context.company.timezone,
        context.today.replace(day=1),
        *sorted(context.scope.member_ids or ()),
        *SYNCED_ENTITIES,
    ]
    return sha256("|".join(map(str, parts)).encode()).hexdigest()[:16]


def parse_cursor(text: str | None) -> SyncCursor | None:
    """Return None for an unreadable cursor too: a full download recovers from it."""
    try:
        return SyncCursor.model_validate_json(urlsafe_b64decode(text or ""))
    except ValueError:
        return None
