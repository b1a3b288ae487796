import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache

from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

from fieldround.core.settings import get_settings

logger = logging.getLogger(__name__)

SQL_MODE = "STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ZERO_DATE,NO_ENGINE_SUBSTITUTION"


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        settings.database_url,
        isolation_level="READ COMMITTED",
        # Overflow connections are closed on release, and each new one costs a TLS handshake.
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Closing a session already rolls back, so the pool need not send a second ROLLBACK.
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "collation": "utf8mb4_unicode_ci",
            "sql_mode": SQL_MODE,
            # PyMySQL's own parser uses a regular expression, and is many times slower.
            "conv": conversions | {FIELD_TYPE.DATETIME: datetime.fromisoformat},
        },
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit when the block ends, or roll back when it raises. Then run after-commit callbacks.

    Enter and leave the block in one thread call: a request that holds a connection while it waits
    for a thread deadlocks the two pools.
    """
    callbacks: list[Callable[[], object]] = []
    with Session(get_engine(), expire_on_commit=False, info={"after_commit": callbacks}) as session:
        yield session
        session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception as error:
            # The write is durable, so a lost event or job must not fail the request.
            logger.warning("After-commit callback failed with %s", type(error).__name__)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    session.info["after_commit"].append(callback)
