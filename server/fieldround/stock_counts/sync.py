from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.core.context import Context
from fieldround.stock_counts.models import StockCountRow
from fieldround.stock_counts.schemas import StockCount
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(StockCountRow.member_id == context.member.id, StockCountRow.date >= recent_date)


STOCK_COUNTS = SyncedEntity(StockCountRow, create_serializer(StockCount), build_sync_condition)
