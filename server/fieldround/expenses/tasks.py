from celery.schedules import crontab

from fieldround.companies.jobs import run_for_each_company
from fieldround.core.jobs import celery_app, schedule_task
from fieldround.expenses.tracked_distance import refresh_tracked_distances


@celery_app.task
def refresh_claim_distances() -> None:
    run_for_each_company("Tracked distance refresh", refresh_tracked_distances)


# Pings are uploaded apart from the outbox, so they can arrive after their day's claim.
schedule_task(refresh_claim_distances, crontab())
