"""Runs background jobs: `python -m fieldround.worker [celery worker options]`."""

import sys

from fieldround.core.domains import import_domain_modules, load_models
from fieldround.core.jobs import celery_app


def main(*options: str) -> None:
    load_models()
    import_domain_modules("tasks")
    celery_app.start(["worker", "--loglevel=INFO", *options])


if __name__ == "__main__":
    main(*sys.argv[1:])
