"""Asks Celery to deliver the outbox. No request waits for this, so none depends on the broker."""

import asyncio
import logging
from collections.abc import Callable
from functools import partial

from seamline.config import Settings

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 2


class OutboxDispatcher:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._has_work = asyncio.Event()

    def request_delivery(self) -> None:
        """Requests that arrive while a task is being sent share the next task."""
        self._has_work.set()

    async def run(self) -> None:
        await self._has_work.wait()
        # Imported on first use and in a thread: Celery is slow to import and large in memory.
        send_task = await asyncio.to_thread(self._create_sender)
        while True:
            await self._has_work.wait()
            self._has_work.clear()
            try:
                await asyncio.to_thread(send_task)
            # Each broker transport raises exception types of its own.
            except Exception as error:
                logger.warning("The task broker is unavailable: %s", error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self._has_work.set()

    def _create_sender(self) -> Callable[[], object]:
        from seamline.broker import DELIVER_OUTBOX_TASK, create_celery_app

        return partial(create_celery_app(self._settings).send_task, DELIVER_OUTBOX_TASK)
