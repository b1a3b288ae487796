"""Celery beat with development settings: `python -m dev.scheduler`."""

from dev.environment import apply_dev_environment
from fieldround import scheduler

if __name__ == "__main__":
    apply_dev_environment()
    scheduler.main()
