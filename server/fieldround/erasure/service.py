"""The part of an erasure that runs in the request: it ends access and leaves a job for the rest."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow, PasswordResetRow
from fieldround.accounts.refresh_tokens import lock_account
from fieldround.companies.codes import generate_code
from fieldround.companies.models import INVITE_CODE_LENGTH
from fieldround.core.clock import get_now
from fieldround.core.context import Context
from fieldround.core.database import run_after_commit
from fieldround.core.errors import ConflictError
from fieldround.core.records import select_in_scope
from fieldround.core.revisions import add_tombstone
from fieldround.erasure.models import ErasureJobRow
from fieldround.erasure.tasks import run_erasure_jobs
from fieldround.invitations.models import InvitationRow
from fieldround.members.admins import is_only_admin
from fieldround.members.assignment import reassign_direct_reports
from fieldround.members.models import FORMER_MEMBER_NAME, MemberRow, Role


def scrub_account(session: Session, account: AccountRow) -> None:
    """The refresh tokens stay, so that the account's phones get `member_erased`."""
    lock_account(session, account.id)
    account.name, account.email, account.password_hash = "", None, None
    account.erased_at = get_now()
    session.execute(delete(PasswordResetRow).where(PasswordResetRow.account_id == account.id))


def scrub_member(session: Session, member: MemberRow) -> None:
    scrub_account(session, session.get_one(AccountRow, member.account_id))
    member.name, member.role = FORMER_MEMBER_NAME, Role.REP
    member.account_id = member.manager_id = member.territory_id = None
    member.email = member.phone = member.push_token = None
    member.active, member.is_former = False, True
    add_tombstone(session, member)


def start_job(session: Session, member: MemberRow, *, deletes_company: bool) -> None:
    session.add(
        ErasureJobRow(
            member_id=member.id,
            company_id=member.company_id,
            email=member.email,
            deletes_company=deletes_company,
        )
    )
    scrub_member(session, member)
    run_after_commit(session, run_erasure_jobs.delay)


def start_member_erasure(context: Context, member: MemberRow) -> None:
    """The caller is an admin."""
    session = context.session
    if is_only_admin(context, member):
        raise ConflictError("other_admin_required", "The last active admin cannot be erased.")
    reassign_direct_reports(session, member)
    invitations = select_in_scope(context, InvitationRow).filter_by(email=member.email)
    for invitation in session.scalars(invitations).all():
        session.delete(invitation)
    start_job(session, member, deletes_company=False)


def start_company_erasure(context: Context) -> None:
    session = context.session
    context.require_admin()
    colleagues = select_in_scope(context, MemberRow).where(MemberRow.id != context.member.id)
    if session.scalar(colleagues.limit(1)) is not None:
        raise ConflictError("company_has_members", "Only its only member can delete a company.")
    # Nobody may join while the job runs.
    context.company.invite_code = generate_code(INVITE_CODE_LENGTH)
    session.execute(delete(InvitationRow).filter_by(company_id=context.company.id))
    start_job(session, context.member, deletes_company=True)
