from decimal import Decimal

from fieldround.balances.ledger import refresh_ledger
from fieldround.core.database import open_transaction
from fieldround.payments.models import PaymentMethod, PaymentRow
from tests.factories import build_client_work_values

DEFAULT_ENTERED_AT = "2026-03-02T11:00:00+05:30"


def create_payment(member, outlet, amount="100.00", entered_at=DEFAULT_ENTERED_AT, **values):
    """`outlet` is a `ClientRow`, and `entered_at` is ISO 8601."""
    work_values = build_client_work_values(member, outlet, entered_at)
    with open_transaction() as session:
        payment = PaymentRow(
            **work_values,
            amount=Decimal(amount),
            **({"method": PaymentMethod.CASH} | values),
        )
        session.add(payment)
        refresh_ledger(session, outlet.id)
    return payment
