from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url

from fieldround.core.settings import get_settings

TIMEOUT_SECONDS = 0.5


@cache
def get_redis() -> Redis:
    """Return a client that fails fast, since requests succeed without Redis."""
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


@cache
def get_redis_prefix() -> str:
    """Separates deployments on one Redis server, whose channels ignore the database number."""
    return f"fieldround:{make_url(get_settings().database_url).database}:"
