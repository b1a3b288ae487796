from celery.schedules import crontab

from fieldround.companies.jobs import run_for_each_company
from fieldround.core.clock import get_now
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.day_end.service import run_day_end


@celery_app.task
def end_company_days() -> None:
    run_for_each_company(
        "Day end", lambda session, company: run_day_end(session, company, get_now())
    )


# Every minute, because a phone that was offline can deliver an open session of a past day.
schedule_task(end_company_days, crontab())
