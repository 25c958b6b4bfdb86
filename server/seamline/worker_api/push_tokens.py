from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.tokens import TokenClaims
from seamline.locks import lock_staff_exclusively
from seamline.staff.models import Employee
from seamline.worker_api.sessions import authenticate_employee

MAX_PUSH_TOKEN_COUNT = 10


async def save_push_token(session: AsyncSession, claims: TokenClaims, token: str) -> None:
    """Keep the employee's newest tokens. A token names a device, so it leaves any other owner."""
    # Authenticating under the lock keeps a revoked device from adding its token back.
    await lock_staff_exclusively(session)
    employee = await authenticate_employee(session, claims)
    await session.execute(
        update(Employee)
        .where(Employee.push_tokens.contains([token]), Employee.id != employee.id)
        .values(push_tokens=func.array_remove(Employee.push_tokens, token))
    )
    other_tokens = [other_token for other_token in employee.push_tokens if other_token != token]
    employee.push_tokens = [*other_tokens, token][-MAX_PUSH_TOKEN_COUNT:]
