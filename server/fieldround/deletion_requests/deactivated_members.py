"""Erasure for deactivated members, who cannot sign in to ask for it."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.accounts.models import AccountRow
from fieldround.companies.models import CompanyRow
from fieldround.core.clock import get_now
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.records import get_record
from fieldround.core.revisions import lock_company
from fieldround.deletion_requests import service
from fieldround.deletion_requests.schemas import DeletionRequestCreate
from fieldround.members.models import MemberRow


def create_active_member_error() -> ConflictError:
    return ConflictError("member_active", "This operation requires a deactivated member.")


def create_request_for_account(session: Session, account: AccountRow, reason: str) -> None:
    """The caller has checked the password of `account`."""
    statement = select(MemberRow).filter_by(account_id=account.id, active=False)
    if company_id := session.scalar(statement.with_only_columns(MemberRow.company_id)):
        lock_company(session, company_id)
    # The lock's previous holder may have reactivated or erased the member.
    member = session.scalar(statement)
    if member is None:
        raise create_active_member_error()
    company, now = session.get_one(CompanyRow, member.company_id), get_now()
    context = Context(session, member, company, received_at=now, entered_at=now)
    service.create_request(context, DeletionRequestCreate(id=uuid4(), reason=reason))


def erase_member(context: Context, member_id: UUID) -> None:
    """Complete the member's pending request, or a new one, which remains as proof of erasure."""
    member = get_record(context, MemberRow, member_id)
    context.require_admin()
    if member.active:
        raise create_active_member_error()
    request = service.find_pending_request(context, member)
    if request is None:
        request = service.add_pending_request(context, member, uuid4(), reason="")
    service.complete_request(context, request.id)
