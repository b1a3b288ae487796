import logging
from contextvars import ContextVar
from traceback import format_tb
from typing import Any, TextIO

from sqlalchemy.exc import DBAPIError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

request_id_var: ContextVar[str] = ContextVar("request_id", default="-")


def describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, DBAPIError) and error.orig and error.orig.args:
        name += f" (MySQL error {error.orig.args[0]})"
    return f"Traceback (most recent call last):\n{''.join(format_tb(error.__traceback__))}{name}"


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which MySQL, pydantic and Python quote the offending value."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = request_id_var.get()
        # Another handler may have cached the unredacted traceback.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return describe_exception(ei[1])


def create_log_handler(stream: TextIO | None = None) -> logging.Handler:
    """`stream` defaults to stderr."""
    handler = logging.StreamHandler(stream)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    return handler


def configure_logging(level: int = logging.INFO) -> None:
    logging.basicConfig(level=level, handlers=[create_log_handler()])
    # uvicorn's access log prints query strings, which hold search terms.
    logging.getLogger("uvicorn.access").disabled = True
