from sqlalchemy import delete

from fieldround.accounts.hashing import hash_password, verify_password
from fieldround.accounts.models import PasswordResetRow
from fieldround.accounts.refresh_tokens import lock_account, revoke_account_tokens
from fieldround.accounts.schemas import PasswordChange
from fieldround.core.database import open_transaction
from fieldround.core.errors import InvalidInputError
from fieldround.core.identity import load_identity
from fieldround.core.tokens import TokenClaims


def create_password_error(field: str) -> InvalidInputError:
    return InvalidInputError.for_field(field, "The password is incorrect", "password_incorrect")


def change_password(claims: TokenClaims, body: PasswordChange) -> None:
    """End every other sign-in. The slow hashing runs between two transactions."""
    with open_transaction() as session:
        account = load_identity(session, claims.account_id, claims.sign_in_id).account
    old_hash = account.password_hash
    if not verify_password(body.current_password, old_hash):
        raise create_password_error("currentPassword")
    new_hash = hash_password(body.new_password)
    with open_transaction() as session:
        lock_account(session, claims.account_id)
        account = load_identity(session, claims.account_id, claims.sign_in_id).account
        if account.password_hash != old_hash:
            raise create_password_error("currentPassword")
        account.password_hash = new_hash
        session.execute(delete(PasswordResetRow).where(PasswordResetRow.account_id == account.id))
        revoke_account_tokens(session, account.id, kept_sign_in_id=claims.sign_in_id)
