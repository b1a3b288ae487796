"""The Celery worker with development settings: `python -m dev.worker`."""

from dev.environment import apply_dev_environment
from fieldround import worker

if __name__ == "__main__":
    apply_dev_environment()
    worker.main("--pool=solo", "--loglevel=WARNING")
