from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldround.core.fields import BusinessDate
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.timelines.schemas import Timeline
from fieldround.timelines.service import build_timeline

router = APIRouter(prefix="/timelines", tags=["timelines"])


@router.get("")
@run_in_transaction
def get_timeline(
    context: ReadContext, member_id: Annotated[UUID, Query(alias="memberId")], date: BusinessDate
) -> Timeline:
    return build_timeline(context, member_id, date)
