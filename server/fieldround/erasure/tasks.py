from celery.schedules import crontab

from fieldround.core.jobs import celery_app, schedule_task
from fieldround.erasure.job import run_pending_jobs


@celery_app.task
def run_erasure_jobs() -> None:
    run_pending_jobs()


# Resumes a job that was interrupted, or whose message was lost while Redis was down.
schedule_task(run_erasure_jobs, crontab(minute="*/5"))
