"""Turns `job_completed` outbox messages into Notification records."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.jobs.models import Job
from seamline.notifications.models import Notification, OutboxTopic
from seamline.notifications.outbox import lock_due_messages
from seamline.realtime.publisher import publish_notifications
from seamline.scope import covers_department
from seamline.staff.models import User

BATCH_SIZE = 100


async def notify_completions(session: AsyncSession) -> bool:
    """Deliver one batch, and return whether more messages may be due.

    The notifications and `sent_at` commit together, so a crash neither loses nor doubles one.
    """
    messages = await lock_due_messages(session, OutboxTopic.JOB_COMPLETED, BATCH_SIZE)
    if not messages:
        return False
    users = (await session.scalars(select(User).where(User.active, User.role.is_not(None)))).all()
    jobs = await session.scalars(select(Job).where(Job.id.in_({item.job_id for item in messages})))
    department_id_by_job = {job.id: job.department_id for job in jobs}
    notifications = [
        Notification(
            user_id=user.id, job_id=message.job_id, form_id=message.form_id, at=message.created_at
        )
        for message in messages
        for user in users
        if covers_department(user, department_id_by_job[message.job_id])
    ]
    session.add_all(notifications)
    for message in messages:
        message.sent_at = get_current_time()
    await session.flush()
    await publish_notifications(session, [notification.id for notification in notifications])
    return len(messages) == BATCH_SIZE
