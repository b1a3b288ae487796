from fastapi import APIRouter

from fieldround.attention.schemas import AttentionList
from fieldround.attention.service import build_attention_list
from fieldround.core.routing import ReadContext, run_in_transaction

router = APIRouter(prefix="/attention", tags=["attention"])


@router.get("")
@run_in_transaction
def get_attention_list(context: ReadContext) -> AttentionList:
    return build_attention_list(context)
