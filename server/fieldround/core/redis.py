from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url

from fieldround.core.settings import get_settings


@cache
def get_redis() -> Redis:
    """Return a client that fails fast, since requests succeed without Redis."""
    settings = get_settings()
    return Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=settings.redis_timeout_seconds,
        socket_timeout=settings.redis_timeout_seconds,
        retry=Retry(NoBackoff(), retries=1),
    )


@cache
def get_redis_prefix() -> str:
    """Separates deployments on one Redis server, whose channels ignore the database number."""
    return f"fieldround:{make_url(get_settings().database_url).database}:"
