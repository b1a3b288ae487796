from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from fieldround.accounts.hashing import hash_secret
from fieldround.accounts.models import AccountRow, RefreshTokenRow, RevokedSignInRow
from fieldround.accounts.schemas import TokenPair
from fieldround.core.clock import get_now
from fieldround.core.database import run_after_commit
from fieldround.core.errors import UnauthorizedError
from fieldround.core.events import CompanyEvent, publish_event
from fieldround.core.identity import load_identity
from fieldround.core.settings import get_settings
from fieldround.core.tokens import create_access_token
from fieldround.members.models import MemberRow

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


def end_sign_ins(session: Session, account_id: UUID, sign_in_ids: set[UUID]) -> None:
    """End their tokens, sockets and push delivery. Requires the account's lock."""
    session.execute(update(MemberRow).filter_by(account_id=account_id).values(push_token=None))
    session.execute(delete(RefreshTokenRow).where(RefreshTokenRow.sign_in_id.in_(sign_in_ids)))
    expires_at = get_now() + timedelta(seconds=get_settings().access_token_lifetime_seconds)
    session.add_all(RevokedSignInRow(sign_in_id=id, expires_at=expires_at) for id in sign_in_ids)
    company_ids = select(MemberRow.company_id).where(MemberRow.account_id == account_id)
    if company_id := session.scalar(company_ids):
        event = CompanyEvent(company_id=company_id, revoked_sign_in_ids=sign_in_ids)
        run_after_commit(session, lambda: publish_event(event))


def revoke_sign_in(session: Session, refresh_token: str) -> None:
    if row := find_locked_token(session, refresh_token):
        end_sign_ins(session, row.account_id, {row.sign_in_id})


def revoke_account_tokens(
    session: Session, account_id: UUID, *, kept_sign_in_id: UUID | None = None
) -> None:
    lock_account(session, account_id)
    statement = select(RefreshTokenRow.sign_in_id).where(RefreshTokenRow.account_id == account_id)
    sign_in_ids = {id for id in session.scalars(statement) if id != kept_sign_in_id}
    end_sign_ins(session, account_id, sign_in_ids)
