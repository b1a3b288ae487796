from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from fieldround.core.database import open_transaction
from fieldround.core.redis import get_redis
from fieldround.core.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("")
def check_health() -> Health:
    """503 without MySQL. Without Redis the API still works, and reports `degraded`."""
    with open_transaction() as session:
        session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")


@router.get("/ping", status_code=204)
@router.head("/ping", status_code=204, include_in_schema=False)
async def answer_ping() -> None:
    """Tells a phone that the API is reachable."""
