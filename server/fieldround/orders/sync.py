from datetime import date

from sqlalchemy import ColumnElement, and_, or_

from fieldround.core.context import Context
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.schemas import Order
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    """Drafts never age out."""
    return and_(
        OrderRow.member_id == context.member.id,
        or_(OrderRow.date >= recent_date, OrderRow.status == OrderStatus.DRAFT),
    )


ORDERS = SyncedEntity(OrderRow, create_serializer(Order), build_sync_condition)
