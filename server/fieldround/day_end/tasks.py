import logging

from celery.schedules import crontab
from sqlalchemy import select

from fieldround.companies.models import CompanyRow
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.day_end.service import run_day_end

logger = logging.getLogger(__name__)


@celery_app.task
def end_company_days() -> None:
    """Each company has its own transaction, so a failure in one does not affect the others."""
    with open_transaction() as session:
        companies = session.scalars(select(CompanyRow)).all()
    for company in companies:
        try:
            with open_transaction() as session:
                run_day_end(session, company, get_now())
        except Exception:
            logger.exception("Day end failed for company %s; the next run retries it", company.id)


# Every minute, because a phone that was offline can deliver an open session of a past day.
schedule_task(end_company_days, crontab())
