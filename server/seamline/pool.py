import asyncio
from functools import cached_property

from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.pool import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_


class FifoPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order in which they were requested.

    In the base class, a new request can take a returned connection before the task that was woken
    for it runs. That task goes to the back of the queue, so under load some time out.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError:
            message = f"No pooled connection was free within {self.timeout()} s"
            raise sqlalchemy_errors.TimeoutError(message) from None
