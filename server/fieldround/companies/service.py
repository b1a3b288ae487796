from secrets import choice
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow
from fieldround.accounts.refresh_tokens import lock_account
from fieldround.companies.models import INVITE_CODE_LENGTH, CompanyRow
from fieldround.companies.schemas import CompanyCreate
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.identity import load_identity
from fieldround.core.models import RevisionCounterRow
from fieldround.members.models import MemberRow, Role

# Without 0, O, 1, I and L, which people confuse when they read a code aloud.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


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
            invite_code=generate_invite_code(),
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


def join_company(session: Session, account_id: UUID, invite_code: str) -> MemberRow:
    account = get_account_without_company(session, account_id)
    company = session.scalar(select(CompanyRow).where(CompanyRow.invite_code == invite_code))
    if company is None:
        raise InvalidInputError.for_field(
            "inviteCode", "No company has this invite code", code="invite_code_invalid"
        )
    return add_member(session, company, account, Role.REP)
