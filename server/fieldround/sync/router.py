from typing import Annotated

from fastapi import APIRouter, Query

from fieldround.core.limits import MAX_CURSOR_LENGTH
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.sync import service
from fieldround.sync.schemas import SyncPage

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
@run_in_transaction
def get_sync_page(
    context: ReadContext,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
) -> SyncPage:
    """The changes since `cursor` to the records that the member needs offline."""
    return service.build_sync_page(context, cursor)
