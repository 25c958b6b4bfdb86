"""The tasks and their schedule: `celery -A seamline.celery_app worker`, and likewise `beat`."""

import asyncio
import logging

from celery.schedules import crontab

from seamline.broker import DELIVER_OUTBOX_TASK, PURGE_TASK, create_celery_app
from seamline.config import Settings
from seamline.database import open_session_factory
from seamline.notifications.completions import notify_completions
from seamline.notifications.push_relay import push_next_assignment
from seamline.purge import purge_expired_records

OUTBOX_INTERVAL_SECONDS = 10

# At INFO, httpx logs each request's URL, and the relay's URL may hold credentials.
logging.getLogger("httpx").setLevel(logging.WARNING)

settings = Settings()
app = create_celery_app(settings)
app.conf.beat_schedule = {
    # Picks up retries, and messages whose task was lost with the broker or a worker.
    DELIVER_OUTBOX_TASK: {
        "task": DELIVER_OUTBOX_TASK,
        "schedule": OUTBOX_INTERVAL_SECONDS,
        "options": {"expires": OUTBOX_INTERVAL_SECONDS},
    },
    PURGE_TASK: {"task": PURGE_TASK, "schedule": crontab(minute=0)},
}


@app.task(name=DELIVER_OUTBOX_TASK)
def run_outbox_delivery() -> None:
    asyncio.run(_deliver_outbox())


@app.task(name=PURGE_TASK)
def run_purge() -> None:
    asyncio.run(_purge_database())


async def _deliver_outbox() -> None:
    async with open_session_factory(settings.database_url) as session_factory:
        has_more = True
        while has_more:
            # The two topics alternate, so a backlog of pushes does not delay notifications.
            async with session_factory.begin() as session:
                has_more = await notify_completions(session)
            async with session_factory.begin() as session:
                has_more |= await push_next_assignment(session, settings)


async def _purge_database() -> None:
    async with (
        open_session_factory(settings.database_url) as session_factory,
        session_factory.begin() as session,
    ):
        await purge_expired_records(session)
