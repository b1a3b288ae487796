from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.filters import ClientWorkFilter
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.stock_counts import service
from fieldround.stock_counts.models import StockCountRow
from fieldround.stock_counts.schemas import StockCount, StockCountCreate
from fieldround.stock_counts.sync import STOCK_COUNTS

router = APIRouter(prefix="/stock-counts", tags=["stock counts"])

SORT_KEY = (StockCountRow.entered_at, StockCountRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_stock_count(context: WriteContext, body: StockCountCreate) -> StockCount:
    return STOCK_COUNTS.serialize_row(context, service.create_stock_count(context, body))


@router.get("")
@run_in_transaction
def list_stock_counts(
    context: ReadContext, page: PageQuery, filters: Annotated[ClientWorkFilter, Depends()]
) -> Page[StockCount]:
    """Newest first."""
    statement = filters.select_rows(context, StockCountRow, StockCountRow.date)
    return STOCK_COUNTS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/{id}")
@run_in_transaction
def get_stock_count(context: ReadContext, id: UUID) -> StockCount:
    return STOCK_COUNTS.serialize_row(context, get_record(context, StockCountRow, id))
