"""Sessions of manager-app users."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.models import UserSession
from seamline.auth.tokens import Audience, TokenClaims, UnauthenticatedError, encode_token
from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.errors import ApiError, ErrorCode
from seamline.realtime.publisher import publish_access_change
from seamline.staff.models import User

SESSION_LIFETIME = timedelta(days=30)

# Built once, because every request runs it.
_USER_WITH_SESSION = select(User, exists().where(UserSession.id == bindparam("session_id"))).where(
    User.id == bindparam("user_id")
)


def check_access(user: User) -> None:
    if not user.active or user.role is None:
        raise ApiError(ErrorCode.NO_ACCESS, "No access to the manager app.")


async def create_session(session: AsyncSession, settings: Settings, user: User) -> str:
    """Return the token of a new session."""
    claims = TokenClaims(user.id, uuid4(), get_current_time() + SESSION_LIFETIME)
    session.add(UserSession(id=claims.session_id, user_id=user.id, expires_at=claims.expires_at))
    return encode_token(claims, Audience.MANAGER, settings.jwt_secret)


async def authenticate_user(session: AsyncSession, claims: TokenClaims) -> User:
    """Load the user's current role, department and active flag in one query."""
    result = await session.execute(
        _USER_WITH_SESSION, {"user_id": claims.subject_id, "session_id": claims.session_id}
    )
    row = result.first()
    if row is None:
        raise UnauthenticatedError
    user, has_session = row
    # Deactivation also revokes sessions. The 403 comes first, because it clears the app's cache.
    check_access(user)
    if not has_session:
        raise UnauthenticatedError
    return user


async def revoke_session(session: AsyncSession, claims: TokenClaims) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == claims.session_id))
    await publish_access_change(session, claims.subject_id)


async def revoke_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    await publish_access_change(session, user_id)
