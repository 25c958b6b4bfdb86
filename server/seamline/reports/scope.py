from sqlalchemy import ColumnElement, and_
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.errors import NotFoundError
from seamline.jobs.models import Job
from seamline.reports.schemas import ReportQuery
from seamline.scope import build_scope_condition
from seamline.staff.models import Department, User


async def build_job_condition(
    session: AsyncSession, user: User, query: ReportQuery
) -> ColumnElement[bool]:
    """Match the jobs that were done in the requested department, or in any that `user` sees."""
    condition = build_scope_condition(user, Job.department_id)
    if query.department_id is None:
        return condition
    if await session.get(Department, query.department_id) is None:
        raise NotFoundError("Department", field="departmentId")
    return and_(condition, Job.department_id == query.department_id)
