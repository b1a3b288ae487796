from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from fieldround.accounts.hashing import verify_password
from fieldround.accounts.models import AccountRow
from fieldround.accounts.refresh_tokens import issue_tokens, lock_account
from fieldround.accounts.schemas import Account, Me, TokenPair
from fieldround.companies.serializers import serialize_company
from fieldround.core.errors import ConflictError, UnauthorizedError
from fieldround.core.identity import load_identity
from fieldround.core.tokens import TokenClaims
from fieldround.members.schemas import Member


def find_account(session: Session, email: str) -> AccountRow | None:
    return session.scalar(select(AccountRow).where(AccountRow.email == email))


def create_account(session: Session, *, name: str, email: str, password_hash: str) -> AccountRow:
    account = AccountRow(name=name, email=email, password_hash=password_hash)
    session.add(account)
    try:
        session.flush()
    except IntegrityError as error:
        message = "An account with this email address exists."
        raise ConflictError("email_taken", message, {"email": message}) from error
    return account


def create_credentials_error() -> UnauthorizedError:
    return UnauthorizedError("invalid_credentials", "email or password is incorrect.")


def check_password(account: AccountRow | None, password: str) -> AccountRow:
    """Slow by design. Call it outside a transaction."""
    is_correct = verify_password(password, account.password_hash if account else None)
    if account is None or not is_correct:
        raise create_credentials_error()
    return account


def start_sign_in(session: Session, checked_account: AccountRow) -> TokenPair:
    """Issue tokens unless the password changed after `check_password` read it."""
    lock_account(session, checked_account.id)
    current_account = session.get_one(AccountRow, checked_account.id)
    if current_account.password_hash != checked_account.password_hash:
        raise create_credentials_error()
    return issue_tokens(session, checked_account.id)


def describe_account(session: Session, claims: TokenClaims) -> Me:
    identity = load_identity(session, claims.account_id, claims.sign_in_id)
    account = Account.model_validate(identity.account)
    if identity.member is None or identity.company is None:
        return Me(account=account, member=None, company=None)
    return Me(
        account=account,
        member=Member.model_validate(identity.member),
        company=serialize_company(identity.company, viewer=identity.member),
    )
