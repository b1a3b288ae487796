"""Runs background jobs: `python -m fieldround.worker [celery worker options]`."""

import sys

from fieldround.core.domains import import_domain_modules
from fieldround.core.jobs import celery_app


def main(*options: str) -> None:
    import_domain_modules("models")
    import_domain_modules("tasks")
    celery_app.start(["worker", "--loglevel=INFO", *options])


if __name__ == "__main__":
    main(*sys.argv[1:])
