"""Enqueues the periodic jobs: `python -m fieldround.scheduler`. Run one per deployment."""

from fieldround.core.domains import import_domain_modules
from fieldround.core.jobs import celery_app


def main() -> None:
    import_domain_modules("tasks")
    # The in-memory scheduler needs no state file, since each job catches up after downtime.
    celery_app.start(["beat", "--loglevel=INFO", "--scheduler=celery.beat:Scheduler"])


if __name__ == "__main__":
    main()
