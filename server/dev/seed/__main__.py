"""Adds the demo company to the database at DATABASE_URL, once: `python -m dev.seed`."""

from collections.abc import Callable

from dev.environment import apply_dev_environment
from dev.roster import COMPANY_NAME, read_accounts
from dev.seed.attendance import seed_attendance
from dev.seed.audits import seed_audits
from dev.seed.clients import seed_clients
from dev.seed.company import DemoCompany, seed_company
from dev.seed.deletion_requests import seed_deletion_requests
from dev.seed.distributors import seed_stock, seed_suppliers
from dev.seed.expenses import seed_expenses
from dev.seed.field_reports import seed_field_reports
from dev.seed.invitations import seed_invitations
from dev.seed.notifications import seed_notifications
from dev.seed.orders import seed_orders
from dev.seed.payments import seed_payments
from dev.seed.products import seed_products
from dev.seed.schedules import seed_schedules
from dev.seed.targets import seed_targets
from dev.seed.tasks import seed_tasks
from dev.seed.visits import seed_visits
from fieldround.accounts.service import find_account
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.domains import load_models

# In order: a step can read the rows of the steps before it.
SEED_STEPS: list[Callable[[DemoCompany], None]] = [
    seed_invitations,
    seed_deletion_requests,
    seed_attendance,
    seed_clients,
    seed_suppliers,
    seed_products,
    seed_visits,
    seed_schedules,
    seed_orders,
    seed_stock,
    seed_payments,
    seed_audits,
    seed_tasks,
    seed_notifications,
    seed_expenses,
    seed_field_reports,
    seed_targets,
]


def seed_database() -> bool:
    """Return False if the demo company exists already. One transaction writes all of it."""
    load_models()
    with open_transaction() as session:
        if any(find_account(session, account.email) for account in read_accounts()):
            return False
        demo = seed_company(session, get_now())
        for seed_step in SEED_STEPS:
            seed_step(demo)
            session.flush()
    return True


if __name__ == "__main__":
    apply_dev_environment()
    print(f"Seeded {COMPANY_NAME}." if seed_database() else f"{COMPANY_NAME} is already seeded.")
