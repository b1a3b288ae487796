from fastapi import APIRouter

from fieldround.attention.schemas import AttentionList
from fieldround.attention.service import build_attention_list
from fieldround.core.routing import ReadContext, transactional

router = APIRouter(prefix="/attention", tags=["attention"])


@router.get("")
@transactional
def get_attention_list(context: ReadContext) -> AttentionList:
    return build_attention_list(context)
