from datetime import date

from sqlalchemy import and_, exists, select
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.revisions import lock_company
from fieldround.visits.models import VisitRow, VisitStatus


def mark_missed_visits(session: Session, company: CompanyRow, last_ended_date: date) -> None:
    """The day-end step. A start that arrives later replaces the status."""
    is_overdue = and_(
        VisitRow.company_id == company.id,
        VisitRow.status == VisitStatus.PLANNED,
        VisitRow.planned_date <= last_ended_date,
    )
    if session.scalar(select(exists().where(is_overdue))):
        lock_company(session, company.id)
        for row in session.scalars(select(VisitRow).where(is_overdue)):
            row.status = VisitStatus.MISSED
