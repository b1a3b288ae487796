"""The Celery application. Each domain's `tasks.py` registers its tasks and schedules on it."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab

from fieldround.core.redis import get_redis_prefix
from fieldround.core.settings import get_settings


def build_celery_settings() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": get_redis_prefix(),
            "socket_connect_timeout": get_settings().redis_timeout_seconds,
            # A request that enqueues a job must not wait for Redis. Workers still reconnect.
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        # Tasks are idempotent, so one that a crash interrupted can run again.
        "task_acks_late": True,
        "task_publish_retry": False,
    }


celery_app = Celery("fieldround")
celery_app.add_defaults(build_celery_settings)


def schedule_task(task: "Task[[], Any]", schedule: crontab) -> None:
    """Run `task` on `schedule`, which is in UTC."""

    @celery_app.on_after_finalize.connect(weak=False)
    def add_entry(**_: Any) -> None:
        celery_app.add_periodic_task(schedule, task.s(), name=task.name)
