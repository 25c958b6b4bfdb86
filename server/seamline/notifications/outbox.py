"""Records work for Celery in the caller's transaction, without contacting the broker."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.notifications.models import OutboxMessage, OutboxTopic
from seamline.realtime.publisher import publish_outbox_change


async def enqueue_job_completed(session: AsyncSession, job_id: UUID, form_id: UUID) -> None:
    # The form must be inserted before the row that refers to it.
    await session.flush()
    session.add(OutboxMessage(topic=OutboxTopic.JOB_COMPLETED, job_id=job_id, form_id=form_id))
    await publish_outbox_change(session)


async def enqueue_job_assigned(session: AsyncSession, settings: Settings, job_id: UUID) -> None:
    if settings.push_relay_url is None:
        return
    await session.flush()
    session.add(OutboxMessage(topic=OutboxTopic.JOB_ASSIGNED, job_id=job_id))
    await publish_outbox_change(session)


async def lock_due_messages(
    session: AsyncSession, topic: OutboxTopic, limit: int
) -> list[OutboxMessage]:
    """Lock the oldest due messages, skipping those that a concurrent task is delivering."""
    messages = await session.scalars(
        select(OutboxMessage)
        .where(
            OutboxMessage.topic == topic,
            OutboxMessage.sent_at.is_(None),
            OutboxMessage.next_attempt_at <= get_current_time(),
        )
        .order_by(OutboxMessage.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    return list(messages)
