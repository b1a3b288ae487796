import logging
from contextlib import suppress
from dataclasses import dataclass
from hashlib import sha256

from fastapi import Request
from redis import RedisError

from fieldround.core.errors import RateLimitedError
from fieldround.core.redis import get_redis, get_redis_prefix
from fieldround.core.settings import get_settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window limit per subject. It allows every attempt while Redis is down."""

    name: str
    max_attempts: int
    window_seconds: int = 15 * 60

    def build_key(self, subject: str) -> str:
        return f"{get_redis_prefix()}rate:{self.name}:{sha256(subject.encode()).hexdigest()}"

    def count_attempt(self, subject: str) -> None:
        key = self.build_key(subject)
        pipeline = get_redis().pipeline()
        pipeline.set(key, 0, ex=self.window_seconds, nx=True)
        pipeline.incr(key)
        pipeline.ttl(key)
        try:
            _, attempt_count, remaining_seconds = pipeline.execute()
        except RedisError:
            logger.warning("Redis is unavailable; rate limit %s is not enforced", self.name)
            return
        if attempt_count > self.max_attempts:
            raise RateLimitedError(self.max_attempts, max(remaining_seconds, 1))

    def clear_attempts(self, subject: str) -> None:
        with suppress(RedisError):
            get_redis().delete(self.build_key(subject))


def limit_address_rate(request: Request) -> None:
    """A dependency of the routes that check a password or a code."""
    address = request.client.host if request.client else "unknown"
    RateLimit("address", get_settings().auth_requests_per_address).count_attempt(address)
