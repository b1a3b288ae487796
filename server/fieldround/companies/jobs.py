import logging
from collections.abc import Callable

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.database import open_transaction

logger = logging.getLogger(__name__)


def run_for_each_company(job_name: str, run_job: Callable[[Session, CompanyRow], None]) -> None:
    """Each company has its own transaction, so a failure in one does not affect the others."""
    with open_transaction() as session:
        companies = session.scalars(select(CompanyRow)).all()
    for company in companies:
        try:
            with open_transaction() as session:
                run_job(session, company)
        except Exception:
            logger.exception(
                "%s failed for company %s; the next run retries it", job_name, company.id
            )
