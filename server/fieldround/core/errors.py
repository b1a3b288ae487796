"""Errors that services raise. `code` is stable, and the app turns it into the user's words."""

from typing import Self, TypeVar

ValueT = TypeVar("ValueT")


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        """`fields` maps a camelCase field path to its message."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist or is out of the caller's scope. The two look the same."""

    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422

    @classmethod
    def for_field(cls, field: str, message: str, code: str = "validation_failed") -> Self:
        return cls(code, f"{field}: {message}", {field: message})


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, max_attempts: int, retry_after_seconds: int) -> None:
        super().__init__(
            "rate_limited",
            f"The limit of {max_attempts} attempts is reached. Retry in {retry_after_seconds} s.",
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


def require_field(field: str, value: ValueT | None) -> ValueT:
    """Return the `value` of a request field that is optional in its schema but required here."""
    if value is None:
        raise InvalidInputError.for_field(field, "Field required")
    return value
