from datetime import timedelta
from hmac import compare_digest
from secrets import randbelow

from sqlalchemy.orm import Session

from fieldround.accounts.hashing import hash_secret
from fieldround.accounts.models import PasswordResetRow
from fieldround.accounts.refresh_tokens import issue_tokens, lock_account, revoke_account_tokens
from fieldround.accounts.schemas import TokenPair
from fieldround.accounts.service import find_account
from fieldround.core.clock import get_now
from fieldround.core.database import run_after_commit
from fieldround.core.mail import Mail, MailSender

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


def build_reset_mail(email: str, code: str) -> Mail:
    return Mail(
        to=email,
        subject="Reset your Fieldround password",
        body=(
            f"Your code is {code}\n\n"
            f"Enter it in the Fieldround app within {CODE_LIFETIME_MINUTES} minutes to choose a "
            "new password.\n\n"
            "If you didn't ask for it, ignore this email. Your password stays the same.\n"
        ),
    )


def request_password_reset(session: Session, email: str, send_mail: MailSender) -> None:
    """Mail a code that replaces any earlier one. An unknown `email` is no error."""
    account = find_account(session, email)
    if account is None:
        return
    lock_account(session, account.id)
    code = str(randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    session.merge(
        PasswordResetRow(
            account_id=account.id,
            code_hash=hash_secret(code),
            attempt_count=0,
            expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    run_after_commit(session, lambda: send_mail(build_reset_mail(email, code)))


def reset_password(
    session: Session, *, email: str, code: str, password_hash: str
) -> TokenPair | None:
    """Return None for a bad `code`. Raising would roll back the count of attempts."""
    account = find_account(session, email)
    if account is None:
        return None
    lock_account(session, account.id)
    reset = session.get(PasswordResetRow, account.id)
    if reset is None or reset.expires_at <= get_now() or reset.attempt_count >= MAX_CODE_ATTEMPTS:
        return None
    if not compare_digest(reset.code_hash, hash_secret(code)):
        reset.attempt_count += 1
        return None
    session.delete(reset)
    account.password_hash = password_hash
    revoke_account_tokens(session, account.id)
    return issue_tokens(session, account.id)
