from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.codes import CODE_RETENTION
from seamline.auth.models import SignInCode, UserSession
from seamline.clock import get_current_time
from seamline.notifications.models import OutboxMessage
from seamline.worker_api.models import PairingCode, WorkerSession

SENT_OUTBOX_RETENTION = timedelta(days=1)


async def purge_expired_records(session: AsyncSession) -> None:
    now = get_current_time()
    for statement in (
        # Expired sign-in codes still count towards their address's daily limit.
        delete(SignInCode).where(SignInCode.created_at <= now - CODE_RETENTION),
        delete(UserSession).where(UserSession.expires_at <= now),
        delete(PairingCode).where(PairingCode.expires_at <= now),
        delete(WorkerSession).where(WorkerSession.expires_at <= now),
        delete(OutboxMessage).where(OutboxMessage.sent_at <= now - SENT_OUTBOX_RETENTION),
    ):
        await session.execute(statement)
