from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow, RevokedSignInRow
from fieldround.companies.models import CompanyRow
from fieldround.core.errors import ForbiddenError, UnauthorizedError
from fieldround.members.models import MemberRow

IS_SIGN_IN_REVOKED = exists().where(RevokedSignInRow.sign_in_id == bindparam("sign_in_id"))
# Every request runs it, so it is built once.
IDENTITY_QUERY = (
    select(AccountRow, MemberRow, CompanyRow, IS_SIGN_IN_REVOKED)
    .outerjoin(MemberRow, MemberRow.account_id == AccountRow.id)
    .outerjoin(CompanyRow, CompanyRow.id == MemberRow.company_id)
    .where(AccountRow.id == bindparam("account_id"))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Identity:
    account: AccountRow
    member: MemberRow | None
    company: CompanyRow | None


def load_identity(session: Session, account_id: UUID, sign_in_id: UUID | None = None) -> Identity:
    """Raise if the account is erased, its member deactivated or `sign_in_id` revoked."""
    parameters = {"account_id": account_id, "sign_in_id": sign_in_id}
    row = session.execute(IDENTITY_QUERY, parameters).one_or_none()
    if row is None:
        # Not `member_erased`: after a restore from backup that would wipe unsent records.
        raise UnauthorizedError("token_invalid", "The token's account does not exist.")
    account, member, company, is_sign_in_revoked = row
    identity = Identity(account, member, company)
    if identity.account.erased_at is not None:
        raise ForbiddenError("member_erased", "The account has been erased.")
    if identity.member is not None and not identity.member.active:
        raise ForbiddenError("member_deactivated", "The member has been deactivated.")
    if is_sign_in_revoked:
        raise UnauthorizedError("token_invalid", "The token's sign-in has been revoked.")
    return identity


def load_membership(
    session: Session, account_id: UUID, sign_in_id: UUID | None = None
) -> tuple[MemberRow, CompanyRow]:
    identity = load_identity(session, account_id, sign_in_id)
    if identity.member is None or identity.company is None:
        raise ForbiddenError("company_required", "The account belongs to no company.")
    return identity.member, identity.company
