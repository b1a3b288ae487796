from datetime import date
from decimal import Decimal

from fieldround.targets.models import TargetRow
from tests.factories import save_row


def create_target(member, month=date(2026, 3, 1), order_value="1000.00", visit_count=100):
    return save_row(
        TargetRow(
            company_id=member.company_id,
            member_id=member.id,
            month=month,
            order_value=Decimal(order_value),
            visit_count=visit_count,
        )
    )
