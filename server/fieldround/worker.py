"""Runs background jobs: `python -m fieldround.worker [celery worker options]`."""

import sys
from typing import Any

from celery.signals import setup_logging

from fieldround.core.domains import import_domain_modules, load_models
from fieldround.core.jobs import celery_app
from fieldround.core.logs import configure_logging


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_: Any) -> None:
    configure_logging(loglevel)


def main(*options: str) -> None:
    load_models()
    import_domain_modules("tasks")
    celery_app.start(["worker", "--loglevel=INFO", *options])


if __name__ == "__main__":
    main(*sys.argv[1:])
