"""Steps that the edits of departments, employees, teams and users have in common.

Every edit holds the exclusive staff lock, so what it checks stays true until it commits.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.errors import ApiError, ErrorCode, NotFoundError
from seamline.locks import lock_staff_exclusively
from seamline.staff.models import Department, Employee, Team, User

StaffRecord = TypeVar("StaffRecord", Department, Employee, Team, User)


async def lock_record(
    session: AsyncSession, model: type[StaffRecord], record_id: UUID
) -> StaffRecord:
    await lock_staff_exclusively(session)
    # The caller's own user was loaded before the lock and may be stale.
    record = await session.get(model, record_id, populate_existing=True)
    if record is None:
        raise NotFoundError(model.__name__)
    return record


def check_no_open_jobs(open_job_count: int) -> None:
    if open_job_count:
        raise ApiError(
            ErrorCode.HAS_OPEN_JOBS,
            f"The department cannot change while there are open jobs ({open_job_count}).",
            field="departmentId",
        )
