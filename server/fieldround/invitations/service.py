from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.accounts.hashing import hash_secret
from fieldround.companies.codes import generate_code
from fieldround.core.clock import get_now
from fieldround.core.context import Context
from fieldround.core.database import run_after_commit
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.mail import MailSender
from fieldround.core.rate_limit import RateLimit
from fieldround.core.records import add_record, check_unique_value, get_record, select_in_scope
from fieldround.core.revisions import lock_company
from fieldround.invitations.mail import LIFETIME_DAYS, build_invitation_mail
from fieldround.invitations.models import InvitationRow
from fieldround.invitations.schemas import InvitationCreate
from fieldround.members.assignment import check_assignment
from fieldround.members.models import MemberRow

# Longer than a company's invite code, so that the two cannot collide.
CODE_LENGTH = 12
MAIL_LIMIT = RateLimit("invitation-mail", max_attempts=200, window_seconds=60 * 60)


def send_new_code(context: Context, invitation: InvitationRow, send_mail: MailSender) -> None:
    """Replace the invitation's code and expiry, and mail the code after the commit."""
    MAIL_LIMIT.count_attempt(str(context.company.id))
    code = generate_code(CODE_LENGTH)
    invitation.code_hash = hash_secret(code)
    invitation.expires_at = context.received_at + timedelta(days=LIFETIME_DAYS)
    mail = build_invitation_mail(context, invitation, code)
    run_after_commit(context.session, lambda: send_mail(mail))


def create_invitation(
    context: Context, body: InvitationCreate, send_mail: MailSender
) -> InvitationRow:
    context.require_admin()
    check_assignment(context, territory_id=body.territory_id, manager_id=body.manager_id)
    invitation = InvitationRow(**body.model_dump(by_alias=False))
    members = select_in_scope(context, MemberRow).where(MemberRow.email == body.email)
    if context.session.scalar(members) is not None:
        message = "A member has this email address."
        raise ConflictError("member_exists", message, {"email": message})
    check_unique_value(context, invitation, InvitationRow.email, body.email, "invitation_exists")
    send_new_code(context, invitation, send_mail)
    return add_record(context, invitation)


def resend_invitation(
    context: Context, invitation_id: UUID, send_mail: MailSender
) -> InvitationRow:
    invitation = get_record(context, InvitationRow, invitation_id)
    send_new_code(context, invitation, send_mail)
    return invitation


def redeem_invitation(session: Session, code: str) -> InvitationRow | None:
    """Delete and return the invitation that has `code`. Raise if it has expired."""
    has_code = InvitationRow.code_hash == hash_secret(code)
    company_id = session.scalar(select(InvitationRow.company_id).where(has_code))
    if company_id is None:
        return None
    lock_company(session, company_id)
    # The lock's previous holder may have used, replaced or revoked the code.
    invitation = session.scalar(select(InvitationRow).where(has_code))
    if invitation is None:
        return None
    if invitation.expires_at <= get_now():
        raise InvalidInputError.for_field(
            "inviteCode", "The invitation has expired", code="invitation_expired"
        )
    session.delete(invitation)
    return invitation
