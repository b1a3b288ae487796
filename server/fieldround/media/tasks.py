from celery.schedules import crontab

from fieldround.companies.jobs import run_for_each_company
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.media.cleanup import delete_unused_photos


@celery_app.task
def clean_up_photos() -> None:
    run_for_each_company("Photo clean-up", delete_unused_photos)


schedule_task(clean_up_photos, crontab(hour=2, minute=53))
