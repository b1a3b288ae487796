from uuid import UUID

from fastapi import APIRouter

from fieldround.core.mail import Mailer
from fieldround.core.records import get_record
from fieldround.core.routing import WriteContext, run_in_transaction
from fieldround.invitations import service
from fieldround.invitations.models import InvitationRow
from fieldround.invitations.schemas import Invitation, InvitationCreate
from fieldround.invitations.sync import INVITATIONS

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.post("", status_code=201)
@run_in_transaction
def create_invitation(
    context: WriteContext, body: InvitationCreate, send_mail: Mailer
) -> Invitation:
    return INVITATIONS.serialize_row(context, service.create_invitation(context, body, send_mail))


@router.post("/{id}/resend")
@run_in_transaction
def resend_invitation(context: WriteContext, id: UUID, send_mail: Mailer) -> Invitation:
    return INVITATIONS.serialize_row(context, service.resend_invitation(context, id, send_mail))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def revoke_invitation(context: WriteContext, id: UUID) -> None:
    context.session.delete(get_record(context, InvitationRow, id))
