from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from dev import roster
from dev.roster import DemoAccount, DemoRep, DemoTerritory
from fieldround.accounts.hashing import hash_password
from fieldround.accounts.service import create_account
from fieldround.companies.models import CompanyRow
from fieldround.companies.service import add_member, insert_company
from fieldround.core.company_time import get_business_date
from fieldround.members.models import MemberRow, Role
from fieldround.territories.models import TerritoryRow

HISTORY_DAYS = 60


@dataclass(frozen=True)
class DemoCompany:
    """What every seed step receives."""

    session: Session
    now: datetime
    company: CompanyRow
    members_by_email: dict[str, MemberRow]
    territories: dict[DemoTerritory, TerritoryRow]

    @property
    def today(self) -> date:
        return get_business_date(self.now, self.company.timezone)

    @property
    def past_dates(self) -> list[date]:
        """The dates that have history, from the oldest to yesterday."""
        return [self.today - timedelta(days=age) for age in range(HISTORY_DAYS, 0, -1)]

    def get_member(self, rep: DemoRep) -> MemberRow:
        return self.members_by_email[rep.email]

    def get_manager(self, rep: DemoRep) -> MemberRow:
        return self.members_by_email[rep.territory.manager_email]


def seed_company(session: Session, now: datetime) -> DemoCompany:
    company = insert_company(
        session,
        name=roster.COMPANY_NAME,
        currency=roster.COMPANY_CURRENCY,
        timezone=roster.COMPANY_TIMEZONE,
    )
    territories = {
        territory: TerritoryRow(company_id=company.id, name=territory.name)
        for territory in roster.TERRITORIES
    }
    session.add_all(territories.values())
    members = {
        account.email: seed_member(session, company, account) for account in roster.read_accounts()
    }
    demo = DemoCompany(session, now, company, members, territories)

    admin = next(member for member in members.values() if member.role is Role.ADMIN)
    for index, member in enumerate(members.values()):
        # 555-0100 to 555-0199 are reserved for fiction.
        member.phone = f"+1 718 555 {110 + index:04}"
        member.entered_at = member.received_at = now - timedelta(days=HISTORY_DAYS + 9 * index + 30)
        if member.role is Role.MANAGER:
            member.manager_id = admin.id
    for rep in roster.REPS:
        demo.get_member(rep).territory_id = territories[rep.territory].id
        demo.get_member(rep).manager_id = demo.get_manager(rep).id
    session.flush()
    return demo


def seed_member(session: Session, company: CompanyRow, demo_account: DemoAccount) -> MemberRow:
    account = create_account(
        session,
        name=demo_account.name,
        email=demo_account.email,
        password_hash=hash_password(demo_account.password),
    )
    return add_member(session, company, account, Role(demo_account.role))
