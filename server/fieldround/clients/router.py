from uuid import UUID

from fastapi import APIRouter

from fieldround.clients import service
from fieldround.clients.models import ClientRow
from fieldround.clients.schemas import Client, ClientCreate, ClientReview, ClientUpdate
from fieldround.clients.sync import CLIENTS
from fieldround.core.fields import SearchText
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/clients", tags=["clients"])

SORT_KEY = (ClientRow.name, ClientRow.id)


@router.get("")
@run_in_transaction
def list_clients(context: ReadContext, page: PageQuery) -> Page[Client]:
    statement = select_in_scope(context, ClientRow)
    return CLIENTS.fetch_page(context, statement, page, SORT_KEY)


@router.get("/search")
@run_in_transaction
def search_clients(context: ReadContext, q: SearchText, page: PageQuery) -> Page[Client]:
    """The active clients that match `q`, for address suggestions."""
    statement = service.select_matching_clients(context, q)
    return CLIENTS.fetch_page(context, statement, page, SORT_KEY)


@router.get("/{id}")
@run_in_transaction
def get_client(context: ReadContext, id: UUID) -> Client:
    return CLIENTS.serialize_row(context, get_record(context, ClientRow, id))


@router.post("", status_code=201)
@run_in_transaction
def create_client(context: WriteContext, body: ClientCreate) -> Client:
    return CLIENTS.serialize_row(context, service.create_client(context, body))


@router.patch("/{id}")
@run_in_transaction
def update_client(context: WriteContext, id: UUID, body: ClientUpdate) -> Client:
    """Restoring a rejected client also approves it."""
    return CLIENTS.serialize_row(context, service.update_client(context, id, body))


@router.post("/review")
@run_in_transaction
def review_clients(context: WriteContext, body: ClientReview) -> RecordSet:
    """Approve or reject clients that the caller's team added. Rejecting archives."""
    return RecordSet(clients=CLIENTS.serialize_rows(context, service.review_clients(context, body)))
