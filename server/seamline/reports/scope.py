from sqlalchemy import ColumnElement, and_
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.jobs.models import Job
from seamline.reports.schemas import ReportQuery
from seamline.scope import build_scope_condition
from seamline.staff.models import User
from seamline.staff.queries import check_department_exists


async def build_job_condition(
    session: AsyncSession, user: User, query: ReportQuery
) -> ColumnElement[bool]:
    """Match the jobs that were done in the requested department, or in any that `user` sees."""
    condition = build_scope_condition(user, Job.department_id)
    if query.department_id is None:
        return condition
    await check_department_exists(session, query.department_id)
    return and_(condition, Job.department_id == query.department_id)
