from datetime import date

from sqlalchemy import ColumnElement, and_

from fieldround.core.context import Context
from fieldround.payments.models import PaymentRow
from fieldround.payments.schemas import Payment
from fieldround.sync.entity import SyncedEntity, create_serializer


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(PaymentRow.member_id == context.member.id, PaymentRow.date >= recent_date)


PAYMENTS = SyncedEntity(PaymentRow, create_serializer(Payment), build_sync_condition)
