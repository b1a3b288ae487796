import logging
from datetime import date
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.clock import get_now
from fieldround.core.company_time import get_business_date
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.core.revisions import lock_company
from fieldround.schedules.generation import HORIZON, generate_visits
from fieldround.schedules.models import ScheduleRow

logger = logging.getLogger(__name__)


def list_due_schedule_ids(session: Session, company_id: UUID, today: date) -> list[UUID]:
    statement = select(ScheduleRow.id).where(
        ScheduleRow.company_id == company_id,
        ScheduleRow.active,
        or_(ScheduleRow.end_date.is_(None), ScheduleRow.end_date >= today),
        or_(
            ScheduleRow.generated_through.is_(None),
            ScheduleRow.generated_through < today + HORIZON,
        ),
    )
    return list(session.scalars(statement.order_by(ScheduleRow.entered_at)))


def extend_schedule(company_id: UUID, schedule_id: UUID, today: date) -> None:
    with open_transaction() as session:
        lock_company(session, company_id)
        if schedule := session.get(ScheduleRow, schedule_id):
            generate_visits(session, schedule, today)


@celery_app.task
def extend_schedules() -> None:
    """Each schedule has its own transaction, so the company's lock is released between them."""
    with open_transaction() as session:
        companies = session.scalars(select(CompanyRow)).all()
    for company in companies:
        today = get_business_date(get_now(), company.timezone)
        with open_transaction() as session:
            schedule_ids = list_due_schedule_ids(session, company.id, today)
        for schedule_id in schedule_ids:
            try:
                extend_schedule(company.id, schedule_id, today)
            except Exception:
                logger.exception("Schedule %s failed; the next run retries it", schedule_id)


# A schedule is due once a day, after midnight in its company's timezone.
schedule_task(extend_schedules, crontab(minute="*/15"))
