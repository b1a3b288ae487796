from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow
from fieldround.companies.models import CompanyRow
from fieldround.core.errors import ForbiddenError, UnauthorizedError
from fieldround.members.models import MemberRow

# Every request runs it, so it is built once.
IDENTITY_QUERY = (
    select(AccountRow, MemberRow, CompanyRow)
    .outerjoin(MemberRow, MemberRow.account_id == AccountRow.id)
    .outerjoin(CompanyRow, CompanyRow.id == MemberRow.company_id)
    .where(AccountRow.id == bindparam("account_id"))
    .execution_options(populate_existing=True)
)
MEMBERSHIP_SUMMARY_QUERY = (
    select(MemberRow.id, MemberRow.company_id, CompanyRow.timezone)
    .join(AccountRow, AccountRow.id == MemberRow.account_id)
    .join(CompanyRow, CompanyRow.id == MemberRow.company_id)
    .where(
        AccountRow.id == bindparam("account_id"), AccountRow.erased_at.is_(None), MemberRow.active
    )
)


@dataclass(frozen=True)
class MembershipSummary:
    member_id: UUID
    company_id: UUID
    timezone: str


@dataclass(frozen=True)
class Identity:
    account: AccountRow
    member: MemberRow | None
    company: CompanyRow | None


def load_identity(session: Session, account_id: UUID) -> Identity:
    """Load an account and its membership. Raise if it is erased or deactivated."""
    row = session.execute(IDENTITY_QUERY, {"account_id": account_id}).one_or_none()
    if row is None:
        # Not `member_erased`: after a restore from backup that would wipe unsent records.
        raise UnauthorizedError("token_invalid", "The token's account does not exist.")
    identity = Identity(*row)
    if identity.account.erased_at is not None:
        raise ForbiddenError("member_erased", "The account has been erased.")
    if identity.member is not None and not identity.member.active:
        raise ForbiddenError("member_deactivated", "The member has been deactivated.")
    return identity


def load_membership(session: Session, account_id: UUID) -> tuple[MemberRow, CompanyRow]:
    identity = load_identity(session, account_id)
    if identity.member is None or identity.company is None:
        raise ForbiddenError("company_required", "The account belongs to no company.")
    return identity.member, identity.company


def load_membership_summary(session: Session, account_id: UUID) -> MembershipSummary:
    """Authorize like `load_membership`, whose three full rows cost as much as storing a ping."""
    parameters = {"account_id": account_id}
    if row := session.connection().execute(MEMBERSHIP_SUMMARY_QUERY, parameters).one_or_none():
        return MembershipSummary(*row)
    # Raises the error that names the cause, unless the membership changed meanwhile.
    member, company = load_membership(session, account_id)
    return MembershipSummary(member.id, company.id, company.timezone)
