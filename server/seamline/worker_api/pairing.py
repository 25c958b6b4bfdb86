"""Pairing codes, which the worker app exchanges for a session."""

import secrets
import textwrap
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.tokens import hash_code
from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.errors import ApiError, ErrorCode
from seamline.locks import lock_staff_shared
from seamline.realtime.publisher import publish_access_change, publish_staff_change
from seamline.staff import schemas
from seamline.staff.models import Employee
from seamline.worker_api.models import PairingCode, WorkerSession

PAIRING_CODE_LIFETIME = timedelta(hours=24)

# Crockford's Base32. Twelve characters hold 60 bits, too many to guess without an attempt limit.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4
_LOOK_ALIKE_LETTERS = str.maketrans("OIL", "011")


async def issue_pairing_code(
    session: AsyncSession, settings: Settings, employee: Employee
) -> schemas.PairingCode:
    if not employee.active:
        raise ApiError(ErrorCode.EMPLOYEE_INACTIVE, "An inactive employee cannot be paired.")
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_current_time() + PAIRING_CODE_LIFETIME
    code_hash = _hash_pairing_code(settings, code)
    await session.merge(
        PairingCode(employee_id=employee.id, code_hash=code_hash, expires_at=expires_at)
    )
    grouped_code = "-".join(textwrap.wrap(code, CODE_GROUP_LENGTH))
    return schemas.PairingCode(code=grouped_code, expires_at=expires_at)


async def redeem_pairing_code(session: AsyncSession, settings: Settings, code: str) -> Employee:
    # Without the lock, a concurrent revocation could miss the session that follows.
    await lock_staff_shared(session)
    employee_id = await session.scalar(
        delete(PairingCode)
        .where(
            PairingCode.code_hash == _hash_pairing_code(settings, code),
            PairingCode.expires_at > get_current_time(),
        )
        .returning(PairingCode.employee_id)
    )
    if employee_id is None:
        raise ApiError(
            ErrorCode.INVALID_CODE, "The pairing code is wrong, used or expired.", field="code"
        )
    await publish_staff_change(session)
    return await session.get_one(Employee, employee_id)


async def revoke_pairing(session: AsyncSession, employee: Employee) -> None:
    await session.execute(delete(PairingCode).where(PairingCode.employee_id == employee.id))
    await session.execute(delete(WorkerSession).where(WorkerSession.employee_id == employee.id))
    employee.push_tokens = []
    await publish_access_change(session, employee.id)
    await publish_staff_change(session)


def _hash_pairing_code(settings: Settings, code: str) -> str:
    """Hash `code` regardless of case, separators and look-alike letters."""
    normalized_code = "".join(filter(str.isalnum, code.upper())).translate(_LOOK_ALIKE_LETTERS)
    return hash_code(normalized_code, "pairing", settings.jwt_secret)
