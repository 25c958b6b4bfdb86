from collections.abc import Callable

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.tokens import Audience
from seamline.realtime.batch import ChangeBatch
from seamline.realtime.client import Client
from seamline.realtime.feed import Feed
from seamline.realtime.schemas import JobsMessage
from seamline.worker_api.queries import find_assignee_ids, load_worker_jobs
from seamline.worker_api.sessions import authenticate_employee


class WorkerFeed(Feed):
    """Sends an employee's whole job list on connection, and again when it may have changed."""

    audience = Audience.WORKER

    def __init__(self, request_batch: Callable[[], None]) -> None:
        super().__init__()
        self._request_batch = request_batch
        # The products of the last list sent. None until the first list.
        self._product_ids_by_client: dict[Client, set[str] | None] = {}

    async def subscribe_client(self, session: AsyncSession, client: Client) -> None:
        await authenticate_employee(session, client.claims)
        client.mark_ready()
        # The first list is part of a batch too, so that an older list never follows a newer one.
        self._product_ids_by_client[client] = None
        self._request_batch()

    async def reauthorize_client(self, session: AsyncSession, client: Client) -> None:
        await authenticate_employee(session, client.claims)

    def remove_client(self, client: Client) -> None:
        super().remove_client(client)
        self._product_ids_by_client.pop(client, None)

    async def deliver_batch(self, session: AsyncSession, batch: ChangeBatch) -> None:
        stale_clients = await self._find_stale_clients(session, batch)
        if not stale_clients:
            return
        employee_ids = {client.claims.subject_id for client in stale_clients}
        jobs_by_employee = await load_worker_jobs(session, employee_ids)
        for client in stale_clients & self.clients:
            jobs = jobs_by_employee[client.claims.subject_id]
            self._product_ids_by_client[client] = {job.product_id for job in jobs}
            client.send(JobsMessage(type="jobs", jobs=jobs).model_dump_json())

    async def _find_stale_clients(self, session: AsyncSession, batch: ChangeBatch) -> set[Client]:
        assignee_ids = set()
        if batch.product_ids and self._product_ids_by_client:
            assignee_ids = await find_assignee_ids(session, batch.product_ids)
        return {
            client
            for client, product_ids in self._product_ids_by_client.items()
            if product_ids is None
            or not product_ids.isdisjoint(batch.product_ids)
            or client.claims.subject_id in assignee_ids
            or client.claims.subject_id in batch.team_member_ids
        }
