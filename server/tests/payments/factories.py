from datetime import datetime
from decimal import Decimal

from fieldround.balances.ledger import refresh_ledger
from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date
from fieldround.core.database import open_transaction
from fieldround.payments.models import PaymentMethod, PaymentRow

DEFAULT_ENTERED_AT = "2026-03-02T11:00:00+05:30"


def create_payment(member, outlet, amount="100.00", entered_at=DEFAULT_ENTERED_AT, **values):
    """`outlet` is a `ClientRow`, and `entered_at` is ISO 8601."""
    instant = datetime.fromisoformat(entered_at)
    with open_transaction() as session:
        company = session.get_one(CompanyRow, member.company_id)
        payment = PaymentRow(
            company_id=company.id,
            member_id=member.id,
            client_id=outlet.id,
            client_name=outlet.name,
            entered_at=instant,
            date=get_business_date(instant, company.timezone),
            amount=Decimal(amount),
            **({"method": PaymentMethod.CASH} | values),
        )
        session.add(payment)
        refresh_ledger(session, outlet.id)
    return payment
