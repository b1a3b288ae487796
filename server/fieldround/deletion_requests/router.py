from uuid import UUID

from fastapi import APIRouter

from fieldround.core.mail import Mailer
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.deletion_requests import service
from fieldround.deletion_requests.models import DeletionRequestRow, DeletionRequestStatus
from fieldround.deletion_requests.schemas import (
    DeletionRequest,
    DeletionRequestCreate,
    DeletionRequestRefusal,
)
from fieldround.deletion_requests.sync import DELETION_REQUESTS

router = APIRouter(prefix="/deletion-requests", tags=["deletion requests"])

SORT_KEY = (DeletionRequestRow.entered_at, DeletionRequestRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_deletion_request(context: WriteContext, body: DeletionRequestCreate) -> DeletionRequest:
    return DELETION_REQUESTS.serialize_row(context, service.create_request(context, body))


@router.get("")
@run_in_transaction
def list_deletion_requests(
    context: ReadContext, page: PageQuery, status: DeletionRequestStatus | None = None
) -> Page[DeletionRequest]:
    """Newest first."""
    statement = select_in_scope(context, DeletionRequestRow)
    if status:
        statement = statement.filter_by(status=status)
    return DELETION_REQUESTS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/{id}")
@run_in_transaction
def get_deletion_request(context: ReadContext, id: UUID) -> DeletionRequest:
    return DELETION_REQUESTS.serialize_row(context, get_record(context, DeletionRequestRow, id))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def withdraw_deletion_request(context: WriteContext, id: UUID) -> None:
    service.withdraw_request(context, id)


@router.post("/{id}/complete")
@run_in_transaction
def complete_deletion_request(context: WriteContext, id: UUID) -> DeletionRequest:
    """Erase the member's account now, and their records in a background job."""
    return DELETION_REQUESTS.serialize_row(context, service.complete_request(context, id))


@router.post("/{id}/refuse")
@run_in_transaction
def refuse_deletion_request(
    context: WriteContext, id: UUID, body: DeletionRequestRefusal, send_mail: Mailer
) -> DeletionRequest:
    request = service.refuse_request(context, id, body.reason, send_mail)
    return DELETION_REQUESTS.serialize_row(context, request)
