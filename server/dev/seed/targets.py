from decimal import Decimal
from random import Random

from sqlalchemy import func, select

from dev.roster import REPS
from dev.seed.company import HISTORY_DAYS, DemoCompany
from fieldround.core.company_time import add_months
from fieldround.orders.models import PLACED_STATUSES, OrderRow
from fieldround.targets.models import TargetRow

MONTH_COUNT = 3
ORDER_VALUE_STEP = 500


def seed_targets(demo: DemoCompany) -> None:
    """Set each target near the team's average, so that some reps are ahead and some behind."""
    total_value = demo.session.scalars(
        select(func.sum(OrderRow.total)).where(
            OrderRow.company_id == demo.company.id, OrderRow.status.in_(PLACED_STATUSES)
        )
    ).one()
    monthly_value = float(total_value) / len(REPS) / HISTORY_DAYS * 30
    for rep in REPS:
        random = Random(f"targets {rep.email}")
        step_count = round(monthly_value * random.uniform(0.8, 1.15) / ORDER_VALUE_STEP)
        visit_count = random.choice((110, 120, 130, 140))
        demo.session.add_all(
            TargetRow(
                company_id=demo.company.id,
                member_id=demo.get_member(rep).id,
                month=add_months(demo.today, -age),
                order_value=Decimal(step_count * ORDER_VALUE_STEP),
                visit_count=visit_count,
            )
            for age in range(MONTH_COUNT)
        )
