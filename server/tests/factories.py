"""Each factory commits, and returns a detached row whose attributes stay readable."""

from datetime import datetime
from uuid import uuid4

from fieldround.accounts.hashing import hash_password
from fieldround.accounts.models import AccountRow
from fieldround.companies.models import CompanyRow
from fieldround.companies.service import insert_company
from fieldround.core.company_time import get_business_date
from fieldround.core.database import open_transaction
from fieldround.members.models import MemberRow, Role
from fieldround.territories.models import TerritoryRow

PASSWORD = "a password for tests"


def save_row(row):
    with open_transaction() as session:
        session.add(row)
    return row


def reload_row(row):
    with open_transaction() as session:
        return session.get(type(row), row.id)


def update_row(row, **values):
    with open_transaction() as session:
        stored_row = session.get_one(type(row), row.id)
        for name, value in values.items():
            setattr(stored_row, name, value)
    return stored_row


def delete_row(row):
    with open_transaction() as session:
        session.delete(session.get_one(type(row), row.id))


def create_account(name="Ravi Rep", email=None):
    email = email or f"{uuid4().hex}@example.com"
    return save_row(AccountRow(name=name, email=email, password_hash=hash_password(PASSWORD)))


def create_company(name="Acme Foods", currency="INR", timezone="Asia/Kolkata"):
    with open_transaction() as session:
        return insert_company(session, name=name, currency=currency, timezone=timezone)


def create_member(company, role=Role.REP, name="Ravi Rep", **values):
    account = create_account(name)
    return save_row(
        MemberRow(
            id=uuid4(),
            company_id=company.id,
            account_id=account.id,
            name=name,
            email=account.email,
            role=role,
            **values,
        )
    )


def build_client_work_values(member, outlet, entered_at):
    """The attributes of a record that `member` made at `outlet`. `entered_at` is ISO 8601."""
    instant = datetime.fromisoformat(entered_at)
    company = reload_row(CompanyRow(id=member.company_id))
    return {
        "company_id": company.id,
        "member_id": member.id,
        "client_id": outlet.id,
        "client_name": outlet.name,
        "entered_at": instant,
        "date": get_business_date(instant, company.timezone),
    }


def create_territory(company, name="North"):
    return save_row(TerritoryRow(company_id=company.id, name=name))
