from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow
from fieldround.accounts.refresh_tokens import lock_account
from fieldround.companies.codes import generate_code
from fieldround.companies.models import INVITE_CODE_LENGTH, CompanyRow
from fieldround.companies.schemas import CompanyCreate
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.identity import load_identity
from fieldround.core.models import RevisionCounterRow
from fieldround.core.revisions import lock_company
from fieldround.invitations.service import redeem_invitation
from fieldround.members.models import MemberRow, Role


def insert_company(session: Session, *, name: str, currency: str, timezone: str) -> CompanyRow:
    """Insert with Core statements, because the ORM stamps from a counter that must exist first."""
    company_id = uuid4()
    session.execute(
        insert(CompanyRow).values(
            id=company_id,
            revision=1,
            name=name,
            currency=currency,
            timezone=timezone,
            invite_code=generate_code(INVITE_CODE_LENGTH),
        )
    )
    session.execute(insert(RevisionCounterRow).values(company_id=company_id, revision=1))
    return session.get_one(CompanyRow, company_id)


def add_member(session: Session, company: CompanyRow, account: AccountRow, role: Role) -> MemberRow:
    member = MemberRow(
        id=uuid4(),
        company_id=company.id,
        account_id=account.id,
        name=account.name,
        email=account.email,
        role=role,
    )
    session.add(member)
    session.flush()
    return member


def get_account_without_company(session: Session, account_id: UUID) -> AccountRow:
    lock_account(session, account_id)
    identity = load_identity(session, account_id)
    if identity.member is not None:
        raise ConflictError("already_in_company", "The account already belongs to a company.")
    return identity.account


def create_company(session: Session, account_id: UUID, body: CompanyCreate) -> MemberRow:
    account = get_account_without_company(session, account_id)
    company = insert_company(
        session, name=body.name, currency=body.currency, timezone=body.timezone
    )
    return add_member(session, company, account, Role.ADMIN)


def find_locked_company(session: Session, invite_code: str) -> CompanyRow | None:
    statement = select(CompanyRow).where(CompanyRow.invite_code == invite_code)
    company = session.scalar(statement)
    if company is None:
        return None
    lock_company(session, company.id)
    # The lock's previous holder may have replaced the code, or started to delete the company.
    return session.scalar(statement)


def join_company(session: Session, account_id: UUID, invite_code: str) -> MemberRow:
    """`invite_code` is an invitation's mailed code, or the company's own, which admits a rep."""
    account = get_account_without_company(session, account_id)
    if invitation := redeem_invitation(session, invite_code):
        inviting_company = session.get_one(CompanyRow, invitation.company_id)
        member = add_member(session, inviting_company, account, invitation.role)
        member.territory_id = invitation.territory_id
        member.manager_id = invitation.manager_id
        return member
    company = find_locked_company(session, invite_code)
    if company is None:
        raise InvalidInputError.for_field(
            "inviteCode", "No company has this invite code", code="invite_code_invalid"
        )
    return add_member(session, company, account, Role.REP)
