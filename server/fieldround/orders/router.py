from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page, QueueSummary
from fieldround.orders import delivery, review, service
from fieldround.orders.filters import OrderFilter, select_orders
from fieldround.orders.models import OrderRow
from fieldround.orders.schemas import Order, OrderCreate, OrderDelivery, OrderReview, OrderUpdate
from fieldround.orders.sync import ORDERS
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/orders", tags=["orders"])

SORT_KEY = (OrderRow.date, OrderRow.ordered_at, OrderRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_order(context: WriteContext, body: OrderCreate) -> Order:
    return ORDERS.serialize_row(context, service.create_order(context, body))


@router.get("")
@run_in_transaction
def list_orders(
    context: ReadContext, page: PageQuery, filters: Annotated[OrderFilter, Depends()]
) -> Page[Order]:
    """Newest first. Both dates are inclusive. `q` matches the client's name or the number."""
    statement = select_orders(context, filters)
    return ORDERS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/queue-summary")
@run_in_transaction
def get_order_queue_summary(context: ReadContext) -> QueueSummary:
    """Count and sum the orders that the caller may decide now."""
    return review.summarize_queue(context)


@router.post("/review")
@run_in_transaction
def review_orders(context: WriteContext, body: OrderReview) -> RecordSet:
    """Confirm or cancel orders. One that is already decided is returned unchanged."""
    return RecordSet(orders=ORDERS.serialize_rows(context, review.review_orders(context, body)))


@router.post("/deliver")
@run_in_transaction
def deliver_orders(context: WriteContext, body: OrderDelivery) -> RecordSet:
    """Mark confirmed orders as delivered. One that was cancelled is returned unchanged."""
    orders = delivery.deliver_orders(context, body.order_ids)
    return RecordSet(orders=ORDERS.serialize_rows(context, orders))


@router.get("/{id}")
@run_in_transaction
def get_order(context: ReadContext, id: UUID) -> Order:
    return ORDERS.serialize_row(context, get_record(context, OrderRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_order(context: WriteContext, id: UUID, body: OrderUpdate) -> Order:
    """Edit or submit the caller's draft. `lines` replaces all lines."""
    return ORDERS.serialize_row(context, service.update_order(context, id, body))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_order(context: WriteContext, id: UUID) -> None:
    service.delete_order(context, id)
