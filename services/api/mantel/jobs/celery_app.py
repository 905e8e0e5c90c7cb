"""The Celery application."""

import logging

from celery import Celery, Task
from flask import Flask

from mantel.config import Settings
from mantel.jobs.periodic import BEAT_SCHEDULE

logger = logging.getLogger(__name__)


def register_celery(app: Flask, settings: Settings) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

        def on_failure(self, exc: Exception, *_: object, **__: object) -> None:
            logger.error("task=%s failed", self.name, exc_info=exc)

    celery = Celery("mantel", task_cls=FlaskTask, broker=settings.celery_broker_url)
    celery.conf.update(
        task_ignore_result=True,
        # A request does not wait for the broker: the requeue task publishes what it could not.
        task_publish_retry=False,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery.set_default()
    app.extensions["celery"] = celery
