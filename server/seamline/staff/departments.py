from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.edits import apply_changes
from seamline.errors import ApiError, ErrorCode
from seamline.locks import lock_staff_exclusively
from seamline.realtime.publisher import publish_staff_change
from seamline.staff.edits import lock_record
from seamline.staff.models import Department
from seamline.staff.schemas import DepartmentCreate, DepartmentUpdate


async def create_department(
    session: AsyncSession, department_id: UUID, body: DepartmentCreate
) -> None:
    await lock_staff_exclusively(session)
    await _check_name_is_unique(session, department_id, body.name)
    session.add(Department(id=department_id, name=body.name))
    await publish_staff_change(session)


async def update_department(
    session: AsyncSession, department_id: UUID, body: DepartmentUpdate
) -> Department:
    department = await lock_record(session, Department, department_id)
    await _check_name_is_unique(session, department_id, body.name)
    apply_changes(department, {"name": body.name})
    await publish_staff_change(session)
    return department


async def _check_name_is_unique(session: AsyncSession, department_id: UUID, name: str) -> None:
    is_taken = exists().where(
        func.lower(Department.name) == func.lower(name), Department.id != department_id
    )
    if await session.scalar(select(is_taken)):
        raise ApiError(
            ErrorCode.DEPARTMENT_NAME_TAKEN, "Another department has this name.", field="name"
        )
