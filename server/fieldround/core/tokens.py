"""Access tokens name an account and a sign-in. The membership is read on every request."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jose import JWTError, jwt

from fieldround.core.clock import get_now
from fieldround.core.errors import UnauthorizedError
from fieldround.core.settings import get_settings

ALGORITHM = "HS256"

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    # Shared by all tokens that descend from one sign-in.
    sign_in_id: UUID
    expires_at: datetime


def create_access_token(account_id: UUID, sign_in_id: UUID) -> str:
    settings = get_settings()
    expires_at = get_now() + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {"sub": str(account_id), "sid": str(sign_in_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, get_settings().secret_key.get_secret_value(), [ALGORITHM])
    except JWTError as error:
        raise UnauthorizedError("token_invalid", "The access token is bad or expired.") from error
    return TokenClaims(
        account_id=UUID(claims["sub"]),
        sign_in_id=UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("token_invalid", "The Authorization header has no Bearer token.")
    return decode_access_token(credentials.credentials)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]
