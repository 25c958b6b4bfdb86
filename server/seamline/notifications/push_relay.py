"""Posts `job_assigned` outbox messages to PUSH_RELAY_URL, at least once."""

import logging
from datetime import timedelta
from uuid import UUID

import httpx
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.notifications.models import OutboxMessage, OutboxTopic
from seamline.notifications.outbox import lock_due_messages
from seamline.notifications.schemas import AssignmentPush
from seamline.staff.models import Employee
from seamline.worker_api.queries import ASSIGNMENTS

logger = logging.getLogger(__name__)

RELAY_TIMEOUT_SECONDS = 5
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_ATTEMPTS = 10


async def push_next_assignment(session: AsyncSession, settings: Settings) -> bool:
    """Deliver one message, and return whether to go on to the next.

    A failure ends the run, so that a relay outage costs one timeout per run, not one per message.
    """
    messages = await lock_due_messages(session, OutboxTopic.JOB_ASSIGNED, limit=1)
    if not messages:
        return False
    [message] = messages
    push = await _build_push(session, message.job_id)
    if push and settings.push_relay_url:
        try:
            await _post_push(str(settings.push_relay_url), message.id, push)
        except httpx.HTTPError as error:
            _record_failure(message, error)
            return False
    message.sent_at = get_current_time()
    return True


async def _build_push(session: AsyncSession, job_id: UUID) -> AssignmentPush | None:
    """Address the job's current assignees. Return None if none of them has a push token."""
    result = await session.execute(
        select(ASSIGNMENTS.c.product_id, ASSIGNMENTS.c.garment_type, Employee.push_tokens)
        .join(Employee, Employee.id == ASSIGNMENTS.c.employee_id)
        .where(ASSIGNMENTS.c.id == job_id)
    )
    rows = result.all()
    push_tokens = sorted(token for row in rows for token in row.push_tokens)
    if not push_tokens:
        return None
    return AssignmentPush(
        job_id=job_id,
        product_id=rows[0].product_id,
        garment_type=rows[0].garment_type,
        push_tokens=push_tokens,
    )


async def _post_push(url: str, message_id: UUID, push: AssignmentPush) -> None:
    async with httpx.AsyncClient(timeout=RELAY_TIMEOUT_SECONDS) as client:
        response = await client.post(
            url, json=push.model_dump(mode="json"), headers={"Idempotency-Key": str(message_id)}
        )
    response.raise_for_status()


def _record_failure(message: OutboxMessage, error: httpx.HTTPError) -> None:
    now = get_current_time()
    message.next_attempt_at = now + FIRST_RETRY_DELAY * 2**message.failed_attempt_count
    message.failed_attempt_count += 1
    if message.failed_attempt_count >= MAX_ATTEMPTS:
        message.sent_at = now
    # The error's text repeats the URL, which may hold the relay's credentials.
    reason = (
        error.response.status_code
        if isinstance(error, httpx.HTTPStatusError)
        else type(error).__name__
    )
    logger.warning(
        "Push attempt %d of %d for job %s failed: %s",
        message.failed_attempt_count,
        MAX_ATTEMPTS,
        message.job_id,
        reason,
    )
