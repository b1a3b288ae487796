from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.company_time import get_business_date
from fieldround.core.errors import ForbiddenError
from fieldround.core.scope import AccessScope, load_access_scope
from fieldround.members.models import MemberRow, Role


@dataclass(frozen=True)
class Context:
    """Who is acting, when, and in which transaction. The first argument of a service function."""

    session: Session
    member: MemberRow
    company: CompanyRow
    received_at: datetime
    # When the user made the change. Rules about "now" use it. Never after `received_at`.
    entered_at: datetime
    # The revision of the record that the user saw. None: the current one.
    base_revision: int | None = None

    @cached_property
    def scope(self) -> AccessScope:
        return load_access_scope(self.session, self.member)

    @property
    def is_manager(self) -> bool:
        """An admin is a manager too."""
        return self.member.role is not Role.REP

    @property
    def today(self) -> date:
        return get_business_date(self.received_at, self.company.timezone)

    @property
    def entry_date(self) -> date:
        return get_business_date(self.entered_at, self.company.timezone)

    def clamp_to_arrival(self, instant: datetime) -> datetime:
        """Apply to each instant from a phone that cannot lie in the future."""
        return min(instant, self.received_at)

    def require_manager(self) -> None:
        if not self.is_manager:
            raise ForbiddenError("forbidden", "This operation requires the role manager or admin.")

    def require_admin(self) -> None:
        if self.member.role is not Role.ADMIN:
            raise ForbiddenError("forbidden", "This operation requires the role admin.")
