"""Amounts are stored without a currency, so the first recorded one fixes the company's."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from fieldround.audits.models import AuditRow
from fieldround.core.models import Record
from fieldround.expenses.models import ExpenseRow
from fieldround.orders.models import OrderRow
from fieldround.payments.models import PaymentRow

# Every table whose rows record money. Catalog prices and mileage rates are only settings.
MONEY_MODELS: list[type[Record]] = [
    AuditRow,
    OrderRow,
    ExpenseRow,
    PaymentRow,
]


def has_recorded_money(session: Session, company_id: UUID) -> bool:
    return any(
        session.scalar(select(exists().where(model.company_id == company_id)))
        for model in MONEY_MODELS
    )
