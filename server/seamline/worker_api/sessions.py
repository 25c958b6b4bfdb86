"""Sessions of the worker app."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.tokens import Audience, TokenClaims, UnauthenticatedError, encode_token
from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.staff.models import Employee
from seamline.worker_api.models import WorkerSession

WORKER_SESSION_LIFETIME = timedelta(days=365)


async def create_worker_session(
    session: AsyncSession, settings: Settings, employee_id: UUID
) -> str:
    """Return the token of a new session."""
    claims = TokenClaims(employee_id, uuid4(), get_current_time() + WORKER_SESSION_LIFETIME)
    session.add(
        WorkerSession(id=claims.session_id, employee_id=employee_id, expires_at=claims.expires_at)
    )
    return encode_token(claims, Audience.WORKER, settings.jwt_secret)


async def authenticate_employee(session: AsyncSession, claims: TokenClaims) -> Employee:
    employee = await session.scalar(
        select(Employee).where(
            Employee.id == claims.subject_id,
            Employee.active,
            exists().where(WorkerSession.id == claims.session_id),
        )
    )
    if employee is None:
        raise UnauthenticatedError
    return employee
