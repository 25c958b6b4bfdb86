"""Receives the changes of all processes through LISTEN, and delivers them to this one's clients."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

import psycopg
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from seamline.config import Settings
from seamline.database import SessionFactory, open_session_factory, parse_database_url
from seamline.notifications.dispatcher import OutboxDispatcher
from seamline.realtime.batch import ChangeBatch
from seamline.realtime.client import Client, CloseCode
from seamline.realtime.manager_feed import ManagerFeed
from seamline.realtime.publisher import CHANNEL, Change
from seamline.realtime.schemas import HeartbeatMessage
from seamline.realtime.worker_feed import WorkerFeed

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_MESSAGE = HeartbeatMessage(type="heartbeat").model_dump_json()
LISTENER_APPLICATION_NAME = "seamline-listener"


class Hub:
    def __init__(
        self, database_url: str, request_engine: AsyncEngine, on_outbox_change: Callable[[], None]
    ) -> None:
        self._database_url = database_url
        self._request_engine = request_engine
        self._on_outbox_change = on_outbox_change
        self._batch = ChangeBatch()
        self._has_batch = asyncio.Event()
        self.is_listening = asyncio.Event()
        self.manager_feed = ManagerFeed()
        self.worker_feed = WorkerFeed(request_batch=self._has_batch.set)
        self._feeds = (self.manager_feed, self.worker_feed)

    async def run(self) -> None:
        """Listen and deliver for ever. After any failure, clients reconnect and catch up."""
        while True:
            try:
                await self._serve_connection()
            except* (psycopg.OperationalError, OperationalError) as errors:
                logger.warning("Live updates lost the database: %s", errors.exceptions[0])
                # The pooled connections have broken too, and would fail the next request.
                await self._request_engine.dispose()
            except* Exception:
                logger.exception("Live updates failed")
            self.is_listening.clear()
            for client in self._list_clients():
                client.close(CloseCode.RESYNCHRONIZE)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _serve_connection(self) -> None:
        async with (
            await _connect_listener(self._database_url) as connection,
            # A pool of its own, so that deliveries do not queue behind requests.
            open_session_factory(self._database_url) as session_factory,
            asyncio.TaskGroup() as task_group,
        ):
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            task_group.create_task(self._deliver_batches(session_factory))
            task_group.create_task(self._send_heartbeats())
            async for notification in connection.notifies():
                self._receive_change(Change.model_validate_json(notification.payload))

    def _receive_change(self, change: Change) -> None:
        if change.kind == "outbox":
            self._on_outbox_change()
        else:
            self._batch.add_change(change)
            self._has_batch.set()

    async def _deliver_batches(self, session_factory: SessionFactory) -> None:
        while True:
            await self._has_batch.wait()
            self._has_batch.clear()
            batch, self._batch = self._batch, ChangeBatch()
            async with session_factory() as session:
                for feed in self._feeds:
                    await feed.close_revoked_clients(session, batch.access_subject_ids)
                    await feed.deliver_batch(session, batch)

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            for client in self._list_clients():
                client.send(HEARTBEAT_MESSAGE)

    def _list_clients(self) -> list[Client]:
        return [client for feed in self._feeds for client in feed.clients]


async def _connect_listener(database_url: str) -> psycopg.AsyncConnection:
    libpq_url = parse_database_url(database_url).set(drivername="postgresql")
    # The connection sends nothing, so only TCP keepalives detect that the network dropped it.
    return await psycopg.AsyncConnection.connect(
        libpq_url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        connect_timeout=5,
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    )


@asynccontextmanager
async def run_realtime(settings: Settings, request_engine: AsyncEngine) -> AsyncIterator[Hub]:
    """Run the hub, and the outbox dispatcher that it wakes, for the application's lifespan."""
    dispatcher = OutboxDispatcher(settings)
    hub = Hub(settings.database_url, request_engine, on_outbox_change=dispatcher.request_delivery)
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(hub.run()), task_group.create_task(dispatcher.run())]
        yield hub
        for task in tasks:
            task.cancel()
