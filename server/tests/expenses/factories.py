from datetime import date
from decimal import Decimal

from fieldround.expenses.models import ExpenseCategory, ExpenseRow, ExpenseStatus
from tests.factories import save_row

DEFAULT_DATE = date(2026, 3, 2)


def create_expense(member, amount="12.50", status=ExpenseStatus.SUBMITTED, **values):
    defaults = {"category": ExpenseCategory.FOOD, "date": DEFAULT_DATE}
    return save_row(
        ExpenseRow(
            company_id=member.company_id,
            member_id=member.id,
            amount=Decimal(amount),
            status=status,
            **(defaults | values),
        )
    )
