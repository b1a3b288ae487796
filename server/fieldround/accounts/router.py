"""These routes work without a company, so they open their own transactions."""

from fastapi import APIRouter, Depends

from fieldround.accounts import password_change, password_reset, refresh_tokens, service
from fieldround.accounts.hashing import hash_password
from fieldround.accounts.models import AccountRow
from fieldround.accounts.schemas import (
    AccountCreate,
    Credentials,
    Me,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenBody,
    TokenPair,
)
from fieldround.core.database import open_transaction
from fieldround.core.errors import InvalidInputError
from fieldround.core.mail import Mailer
from fieldround.core.rate_limit import RateLimit, limit_address_rate
from fieldround.core.tokens import Claims
from fieldround.deletion_requests.deactivated_members import create_request_for_account
from fieldround.deletion_requests.schemas import SignedOutDeletionRequest

SIGN_IN_LIMIT = RateLimit("sign-in", max_attempts=10)
PASSWORD_RESET_LIMIT = RateLimit("password-reset", max_attempts=5, window_seconds=60 * 60)
PASSWORD_CHANGE_LIMIT = RateLimit("password-change", max_attempts=10)
ADDRESS_LIMIT = [Depends(limit_address_rate)]

router = APIRouter(tags=["accounts"])


def check_credentials(credentials: Credentials) -> AccountRow:
    """Rate-limited. The slow hashing runs outside a transaction."""
    SIGN_IN_LIMIT.count_attempt(credentials.email)
    with open_transaction() as session:
        account = service.find_account(session, credentials.email)
    account = service.check_password(account, credentials.password)
    SIGN_IN_LIMIT.clear_attempts(credentials.email)
    return account


@router.post("/auth/register", status_code=201, dependencies=ADDRESS_LIMIT)
def register_account(body: AccountCreate) -> TokenPair:
    password_hash = hash_password(body.password)
    with open_transaction() as session:
        account = service.create_account(
            session, name=body.name, email=body.email, password_hash=password_hash
        )
        return refresh_tokens.issue_tokens(session, account.id)


@router.post("/auth/session", dependencies=ADDRESS_LIMIT)
def sign_in(body: Credentials) -> TokenPair:
    account = check_credentials(body)
    with open_transaction() as session:
        return service.start_sign_in(session, account)


@router.post("/auth/refresh")
def refresh_session(body: RefreshTokenBody) -> TokenPair:
    with open_transaction() as session:
        return refresh_tokens.rotate_tokens(session, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshTokenBody) -> None:
    with open_transaction() as session:
        refresh_tokens.revoke_sign_in(session, body.refresh_token)


@router.post("/auth/password-reset", status_code=204, dependencies=ADDRESS_LIMIT)
def request_password_reset(body: PasswordResetRequest, send_mail: Mailer) -> None:
    PASSWORD_RESET_LIMIT.count_attempt(body.email)
    with open_transaction() as session:
        password_reset.request_password_reset(session, body.email, send_mail)


@router.post("/auth/password-reset/confirm", dependencies=ADDRESS_LIMIT)
def confirm_password_reset(body: PasswordResetConfirmation) -> TokenPair:
    password_hash = hash_password(body.password)
    with open_transaction() as session:
        tokens = password_reset.reset_password(
            session, email=body.email, code=body.code, password_hash=password_hash
        )
    if tokens is None:
        raise InvalidInputError.for_field(
            "code", "The code is incorrect or expired", code="reset_code_invalid"
        )
    SIGN_IN_LIMIT.clear_attempts(body.email)
    return tokens


@router.post("/auth/deletion-request", status_code=204, dependencies=ADDRESS_LIMIT)
def request_deletion_while_deactivated(body: SignedOutDeletionRequest) -> None:
    """A deactivated member has no token, so the request holds their credentials."""
    account = check_credentials(body)
    with open_transaction() as session:
        create_request_for_account(session, account, body.reason)


@router.get("/me")
def get_me(claims: Claims) -> Me:
    with open_transaction() as session:
        return service.describe_account(session, claims)


@router.post("/me/password", status_code=204, dependencies=ADDRESS_LIMIT)
def change_password(claims: Claims, body: PasswordChange) -> None:
    PASSWORD_CHANGE_LIMIT.count_attempt(str(claims.account_id))
    password_change.change_password(claims, body)
