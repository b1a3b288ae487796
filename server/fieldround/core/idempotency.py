"""Stored responses by member and Idempotency-Key. The company's write lock serializes access."""

from fastapi import Response

from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.models import IdempotentResponseRow


def find_stored_response(context: Context, key: str, operation: str) -> Response | None:
    stored = context.session.get(IdempotentResponseRow, (context.member.id, key))
    if stored is None:
        return None
    if stored.operation != operation:
        raise ConflictError(
            "idempotency_key_reused", f"The Idempotency-Key was used for {stored.operation}."
        )
    return Response(stored.body, stored.status_code, media_type="application/json")


def store_response(context: Context, key: str, operation: str, response: Response) -> None:
    context.session.add(
        IdempotentResponseRow(
            member_id=context.member.id,
            idempotency_key=key,
            operation=operation,
            status_code=response.status_code,
            body=bytes(response.body).decode(),
        )
    )
