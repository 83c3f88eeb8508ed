"""The Celery application and its schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from ringmark.retention import purge_expired_records
from ringmark.subscriptions.reconciliation import schedule_rechecks


def init_celery(app: Flask, redis_url: str | None) -> None:
    """Without `redis_url`, a task runs in the process that enqueues it."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=redis_url or "memory://localhost",
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        task_acks_late=True,
        beat_schedule={
            "schedule-rechecks": {
                "task": schedule_rechecks.name,
                "schedule": timedelta(minutes=15),
            },
            "purge-expired-records": {
                "task": purge_expired_records.name,
                "schedule": timedelta(hours=1),
            },
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
