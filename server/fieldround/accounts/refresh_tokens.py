from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from fieldround.accounts.hashing import hash_secret
from fieldround.accounts.models import AccountRow, RefreshTokenRow
from fieldround.accounts.schemas import TokenPair
from fieldround.core.clock import get_now
from fieldround.core.errors import UnauthorizedError
from fieldround.core.identity import load_identity
from fieldround.core.tokens import create_access_token

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def lock_account(session: Session, account_id: UUID) -> None:
    """Serialize changes to an account's tokens, password and membership."""
    session.execute(select(AccountRow.id).where(AccountRow.id == account_id).with_for_update())


def issue_tokens(
    session: Session, account_id: UUID, predecessor: RefreshTokenRow | None = None
) -> TokenPair:
    """Raise instead for a deactivated or erased member."""
    load_identity(session, account_id)
    refresh_token = token_urlsafe(32)
    row = RefreshTokenRow(
        token_hash=hash_secret(refresh_token),
        account_id=account_id,
        sign_in_id=predecessor.sign_in_id if predecessor else uuid4(),
        generation=predecessor.generation + 1 if predecessor else 0,
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(row)
    return TokenPair(
        access_token=create_access_token(account_id, row.sign_in_id), refresh_token=refresh_token
    )


def find_locked_token(session: Session, refresh_token: str) -> RefreshTokenRow | None:
    statement = select(RefreshTokenRow).where(
        RefreshTokenRow.token_hash == hash_secret(refresh_token),
        RefreshTokenRow.expires_at > get_now(),
    )
    row = session.scalar(statement)
    if row is None:
        return None
    lock_account(session, row.account_id)
    # The lock's previous holder may have revoked the token.
    return session.scalar(statement)


def rotate_tokens(session: Session, refresh_token: str) -> TokenPair:
    """Revoke only the token's predecessors, so that a phone can repeat a lost refresh."""
    row = find_locked_token(session, refresh_token)
    if row is None:
        raise UnauthorizedError("refresh_token_invalid", "refreshToken is unknown or expired.")
    session.execute(
        delete(RefreshTokenRow).where(
            RefreshTokenRow.sign_in_id == row.sign_in_id,
            RefreshTokenRow.generation < row.generation,
        )
    )
    return issue_tokens(session, row.account_id, predecessor=row)


def revoke_sign_in(session: Session, refresh_token: str) -> None:
    if row := find_locked_token(session, refresh_token):
        session.execute(delete(RefreshTokenRow).where(RefreshTokenRow.sign_in_id == row.sign_in_id))


def revoke_account_tokens(session: Session, account_id: UUID) -> None:
    lock_account(session, account_id)
    session.execute(delete(RefreshTokenRow).where(RefreshTokenRow.account_id == account_id))
