"""The Celery configuration that the API, the worker and the scheduler share."""

from celery import Celery

from seamline.config import Settings

DELIVER_OUTBOX_TASK = "seamline.deliver_outbox"
PURGE_TASK = "seamline.purge_expired_records"


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("seamline", broker=settings.celery_broker_url, set_as_current=False)
    app.conf.update(
        task_default_queue=settings.celery_queue,
        task_ignore_result=True,
        # The outbox holds the work, so a task that cannot be sent is dropped, not retried.
        task_publish_retry=False,
        broker_transport_options={"max_retries": 0},
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
    )
    return app
