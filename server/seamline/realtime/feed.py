from abc import ABC, abstractmethod
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.tokens import Audience
from seamline.errors import ApiError, ErrorCode
from seamline.realtime.batch import ChangeBatch
from seamline.realtime.client import Client, CloseCode


def get_close_code(error: ApiError) -> CloseCode:
    is_no_access = error.body.code is ErrorCode.NO_ACCESS
    return CloseCode.NO_ACCESS if is_no_access else CloseCode.UNAUTHENTICATED


class Feed(ABC):
    """The WebSocket clients of one token audience, and what they are sent.

    A client joins `clients` before it is authenticated, so that no revocation can pass unnoticed
    between the two steps. It receives records only after `subscribe_client`.
    """

    audience: Audience

    def __init__(self) -> None:
        self.clients: set[Client] = set()

    @abstractmethod
    async def subscribe_client(self, session: AsyncSession, client: Client) -> None:
        """Authenticate `client` and mark it ready, or raise ApiError."""

    @abstractmethod
    async def reauthorize_client(self, session: AsyncSession, client: Client) -> None:
        """Raise ApiError if `client` has lost its access."""

    @abstractmethod
    async def deliver_batch(self, session: AsyncSession, batch: ChangeBatch) -> None: ...

    def remove_client(self, client: Client) -> None:
        self.clients.discard(client)

    async def close_revoked_clients(self, session: AsyncSession, subject_ids: set[UUID]) -> None:
        for client in [item for item in self.clients if item.claims.subject_id in subject_ids]:
            try:
                await self.reauthorize_client(session, client)
            except ApiError as error:
                client.close(get_close_code(error))
