"""Renders every error as an `ErrorResponse`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pymysql.constants import ER
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from fieldround.core.errors import ApiError
from fieldround.core.schemas import Schema

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}
# Client errors start at 2000 and mean a lost connection.
MIN_CONNECTION_ERROR_NUMBER = 2000
TRANSIENT_ERROR_NUMBERS = {
    ER.CON_COUNT_ERROR,
    ER.SERVER_SHUTDOWN,
    ER.LOCK_WAIT_TIMEOUT,
    ER.LOCK_DEADLOCK,
}


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str]


def render_error(
    status_code: int,
    code: str,
    message: str,
    fields: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields or {})
    return JSONResponse(body.model_dump(), status_code, headers)


def render_unavailable_error() -> JSONResponse:
    return render_error(503, "service_unavailable", "The database is unavailable. Retry later.")


def get_error_number(error: exc.DBAPIError) -> int:
    return int(error.orig.args[0]) if error.orig else 0


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return render_error(
            error.status_code, error.code, error.message, error.fields, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields: dict[str, str] = {}
        for detail in error.errors():
            source, *path = detail["loc"]
            has_path = path and detail["type"] != "json_invalid"
            field = ".".join(map(str, path)) if has_path else source
            fields.setdefault(field, detail["msg"].removeprefix("Value error, "))
        first_field, first_message = next(iter(fields.items()))
        return render_error(422, "validation_failed", f"{first_field}: {first_message}", fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, "bad_request")
        return render_error(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(exc.IntegrityError)
    async def handle_integrity_error(request: Request, error: exc.IntegrityError) -> JSONResponse:
        if get_error_number(error) != ER.DUP_ENTRY:
            raise error
        return render_error(409, "already_exists", "A record with the same unique value exists.")

    @app.exception_handler(exc.OperationalError)
    async def handle_database_error(request: Request, error: exc.OperationalError) -> JSONResponse:
        number = get_error_number(error)
        if number < MIN_CONNECTION_ERROR_NUMBER and number not in TRANSIENT_ERROR_NUMBERS:
            raise error
        logger.warning("MySQL error %d", number)
        return render_unavailable_error()

    @app.exception_handler(exc.TimeoutError)
    async def handle_pool_timeout(request: Request, error: exc.TimeoutError) -> JSONResponse:
        logger.warning("Timed out waiting for a pooled MySQL connection")
        return render_unavailable_error()
