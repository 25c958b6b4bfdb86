"""The staff lock, and the lock order that prevents deadlocks.

A transaction takes its locks in this order: one order, products by ascending ID, the product's
job, the staff lock. Staff edits take only the staff lock.
"""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

STAFF_LOCK_ID = 0x5EA1_0001


async def lock_staff_exclusively(session: AsyncSession) -> None:
    """Wait for writes that rely on staff records, and block new ones until the commit."""
    await session.execute(select(func.pg_advisory_xact_lock(STAFF_LOCK_ID)))


async def lock_staff_shared(session: AsyncSession) -> None:
    """Block edits of employees and teams until the commit."""
    await session.execute(select(func.pg_advisory_xact_lock_shared(STAFF_LOCK_ID)))
