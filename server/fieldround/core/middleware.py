import logging
import time
from secrets import token_hex

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldround.core.clock import format_instant, get_now
from fieldround.core.error_handlers import render_error
from fieldround.core.limits import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from fieldround.core.logs import request_id_var

logger = logging.getLogger("fieldround.requests")


class RequestMiddleware:
    """Adds X-Server-Time and X-Request-Id to every response, a 500 included, and logs it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = token_hex(8)
        request_id_var.set(request_id)
        started_at = time.perf_counter()
        has_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal has_started
            if message["type"] == "http.response.start":
                has_started = True
                headers = MutableHeaders(scope=message)
                headers["X-Server-Time"] = format_instant(get_now())
                headers["X-Request-Id"] = request_id
                headers.setdefault("Cache-Control", "no-store")
                duration_ms = (time.perf_counter() - started_at) * 1000
                logger.info(
                    "%s %r %d %.0f ms",
                    scope["method"],
                    scope["path"],
                    message["status"],
                    duration_ms,
                )
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if has_started:
                raise
            logger.exception("Unhandled error")
            response = render_error(500, "internal_error", f"Request {request_id} failed.")
            await response(scope, receive, send_with_headers)


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as a chunked one passes it.

    FastAPI's `max_body_size` answers in plain text, where phones expect an `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The body exceeds the limit of {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
