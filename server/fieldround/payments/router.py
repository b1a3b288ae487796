from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.filters import ClientWorkFilter, TeamFilter
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.payments import collections, service
from fieldround.payments.models import PaymentRow
from fieldround.payments.schemas import (
    CollectionTotals,
    DailyCollection,
    Payment,
    PaymentCreate,
    PaymentVoid,
)
from fieldround.payments.sync import PAYMENTS
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/payments", tags=["payments"])

SORT_KEY = (PaymentRow.date, PaymentRow.entered_at, PaymentRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_payment(context: WriteContext, body: PaymentCreate) -> Payment:
    """The payment is dated by `X-Changed-At`. It may exceed the client's balance."""
    return PAYMENTS.serialize_row(context, service.create_payment(context, body))


@router.get("")
@run_in_transaction
def list_payments(
    context: ReadContext, page: PageQuery, filters: Annotated[ClientWorkFilter, Depends()]
) -> Page[Payment]:
    """Newest first, including voided payments."""
    statement = filters.select_rows(context, PaymentRow, PaymentRow.date)
    return PAYMENTS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/collections")
@run_in_transaction
def list_daily_collections(
    context: ReadContext, page: PageQuery, filters: Annotated[TeamFilter, Depends()]
) -> Page[DailyCollection]:
    """One item per member and date, newest first."""
    return collections.list_daily_collections(context, filters, page)


@router.get("/collection-totals")
@run_in_transaction
def get_collection_totals(
    context: ReadContext, filters: Annotated[TeamFilter, Depends()]
) -> CollectionTotals:
    return collections.sum_collections(context, filters)


@router.get("/{id}")
@run_in_transaction
def get_payment(context: ReadContext, id: UUID) -> Payment:
    return PAYMENTS.serialize_row(context, get_record(context, PaymentRow, id))


@router.post("/{id}/void")
@run_in_transaction
def void_payment(context: WriteContext, id: UUID, body: PaymentVoid) -> RecordSet:
    """A payment that is already voided is returned unchanged."""
    payment = service.void_payment(context, id, body)
    return RecordSet(payments=PAYMENTS.serialize_rows(context, [payment]))
