from uuid import UUID

from fieldround.core.context import Context
from fieldround.core.database import run_after_commit
from fieldround.core.errors import ConflictError
from fieldround.core.mail import MailSender
from fieldround.core.records import add_record, get_own_record, get_record, select_in_scope
from fieldround.deletion_requests.mail import build_refusal_mail
from fieldround.deletion_requests.models import DeletionRequestRow, DeletionRequestStatus
from fieldround.deletion_requests.schemas import DeletionRequestCreate
from fieldround.erasure.service import start_member_erasure
from fieldround.members.admins import list_admin_ids
from fieldround.members.models import MemberRow
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.service import notify_members


def find_pending_request(context: Context, member: MemberRow) -> DeletionRequestRow | None:
    statement = select_in_scope(context, DeletionRequestRow).filter_by(member_id=member.id)
    return context.session.scalar(statement.filter_by(status=DeletionRequestStatus.PENDING))


def add_pending_request(
    context: Context, member: MemberRow, request_id: UUID, reason: str
) -> DeletionRequestRow:
    request = DeletionRequestRow(
        id=request_id, member_id=member.id, status=DeletionRequestStatus.PENDING, reason=reason
    )
    return add_record(context, request)


def create_request(context: Context, body: DeletionRequestCreate) -> DeletionRequestRow:
    if find_pending_request(context, context.member):
        raise ConflictError("deletion_request_pending", "The member has a pending request.")
    request = add_pending_request(context, context.member, body.id, body.reason)
    kind = NotificationKind.DELETION_REQUESTED
    notify_members(context, list_admin_ids(context), kind, record_id=request.id)
    return request


def require_pending(request: DeletionRequestRow) -> None:
    if request.status is not DeletionRequestStatus.PENDING:
        message = f"The request {request.id} is already {request.status}."
        raise ConflictError("deletion_request_decided", message)


def withdraw_request(context: Context, request_id: UUID) -> None:
    request = get_own_record(context, DeletionRequestRow, request_id)
    require_pending(request)
    context.session.delete(request)


def decide_request(
    context: Context, request_id: UUID, status: DeletionRequestStatus
) -> DeletionRequestRow:
    request = get_record(context, DeletionRequestRow, request_id)
    context.require_admin()
    require_pending(request)
    request.status, request.decided_at = status, context.received_at
    return request


def refuse_request(
    context: Context, request_id: UUID, reason: str, send_mail: MailSender
) -> DeletionRequestRow:
    request = decide_request(context, request_id, DeletionRequestStatus.REFUSED)
    request.refusal_reason = reason
    kind = NotificationKind.DELETION_REFUSED
    notify_members(context, [request.member_id], kind, record_id=request.id, detail=reason)
    member = get_record(context, MemberRow, request.member_id)
    # A deactivated member cannot open the inbox.
    if not member.active and member.email:
        mail = build_refusal_mail(member.email, context.company.name, reason)
        run_after_commit(context.session, lambda: send_mail(mail))
    return request


def complete_request(context: Context, request_id: UUID) -> DeletionRequestRow:
    request = decide_request(context, request_id, DeletionRequestStatus.DONE)
    request.reason = ""
    start_member_erasure(context, get_record(context, MemberRow, request.member_id))
    return request
