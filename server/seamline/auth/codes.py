"""One-time sign-in codes. Limits apply per e-mail address, because a workshop shares one IP."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.models import SignInCode
from seamline.auth.tokens import hash_code
from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20

# A code's failed attempts count for a day after the last moment at which one could be made.
CODE_RETENTION = timedelta(days=1) + CODE_LIFETIME

_ADDRESS_LOCK_CLASS = 0x5EA1_0002


async def issue_code(session: AsyncSession, settings: Settings, email: str) -> str:
    """Return a new code for `email`. It supersedes the earlier ones."""
    hour_ago = get_current_time() - timedelta(hours=1)
    recent_codes = await _lock_recent_codes(session, email)
    if sum(row.created_at > hour_ago for row in recent_codes) >= MAX_CODES_PER_HOUR:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"An address gets at most {MAX_CODES_PER_HOUR} codes an hour.",
            field="email",
        )
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    session.add(SignInCode(email=email, code_hash=hash_code(code, email, settings.jwt_secret)))
    return code


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> bool:
    """Mark `code` as used and return True, or count a failed attempt and return False."""
    now = get_current_time()
    recent_codes = await _lock_recent_codes(session, email)
    if sum(row.failed_attempt_count for row in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"An address gets at most {MAX_FAILED_ATTEMPTS_PER_DAY} failed attempts a day.",
            field="email",
        )
    if not recent_codes:
        return False
    latest_code = recent_codes[-1]
    if latest_code.used_at or latest_code.created_at + CODE_LIFETIME <= now:
        return False
    if latest_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"A code allows at most {MAX_ATTEMPTS_PER_CODE} attempts. Request a new code.",
            field="code",
        )
    if not hmac.compare_digest(latest_code.code_hash, hash_code(code, email, settings.jwt_secret)):
        latest_code.failed_attempt_count += 1
        return False
    latest_code.used_at = now
    return True


async def _lock_recent_codes(session: AsyncSession, email: str) -> list[SignInCode]:
    """Serialize the requests for one address, then return its codes, oldest first."""
    await session.execute(
        select(func.pg_advisory_xact_lock(_ADDRESS_LOCK_CLASS, func.hashtext(email)))
    )
    retained_since = get_current_time() - CODE_RETENTION
    return list(
        await session.scalars(
            select(SignInCode)
            .where(SignInCode.email == email, SignInCode.created_at > retained_since)
            .order_by(SignInCode.id)
        )
    )
