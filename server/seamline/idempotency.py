"""Makes a write safe to repeat after a lost response."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Header
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base
from seamline.errors import ApiError, ErrorCode

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    # A user's or an employee's ID.
    actor_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    operation: Mapped[str]
    resource_id: Mapped[UUID]
    # Set for job writes only.
    job_version: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


_CLAIM_KEY = (
    insert(IdempotencyRecord)
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
    .execution_options(dml_strategy="raw")
)


async def claim_key(
    session: AsyncSession,
    actor_id: UUID,
    key: UUID,
    operation: str,
    *,
    resource_id: UUID,
    job_version: int | None = None,
) -> IdempotencyRecord | None:
    """Record `key` with the result that the write is about to produce.

    Return None for a new key, or the earlier record if the write has already succeeded. The
    record is part of the write's transaction: a failure discards it, and a concurrent repeat
    waits here until the first request ends.
    """
    claimed_key = await session.scalar(
        _CLAIM_KEY,
        {
            "actor_id": actor_id,
            "key": key,
            "operation": operation,
            "resource_id": resource_id,
            "job_version": job_version,
        },
    )
    if claimed_key is not None:
        return None
    record = await session.get_one(IdempotencyRecord, (actor_id, key))
    if record.operation != operation:
        raise ApiError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            "This Idempotency-Key was already used for a different request.",
            field="Idempotency-Key",
        )
    return record


async def claim_record_id(
    session: AsyncSession, actor_id: UUID, key: UUID, operation: str
) -> tuple[UUID, bool]:
    """Return the ID of the record that `key` creates, and whether it has yet to be created."""
    record_id = uuid4()
    earlier_write = await claim_key(session, actor_id, key, operation, resource_id=record_id)
    return (earlier_write.resource_id, False) if earlier_write else (record_id, True)
