"""Reads of departments, employees and teams, in the shape of their responses."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.errors import NotFoundError
from seamline.jobs.models import Job
from seamline.products.models import IS_OPEN, Product
from seamline.scope import build_scope_condition
from seamline.staff import schemas
from seamline.staff.models import Department, Employee, Team, TeamMember, User
from seamline.worker_api.models import WorkerSession


async def load_staff(session: AsyncSession, user: User) -> schemas.Staff:
    departments = await session.scalars(
        select(Department)
        .where(build_scope_condition(user, Department.id))
        .order_by(func.lower(Department.name))
    )
    employee_scope = build_scope_condition(user, Employee.department_id)
    return schemas.Staff(
        departments=[schemas.Department.model_validate(department) for department in departments],
        employees=await _load_employees(session, employee_scope),
        teams=await _load_teams(session, build_scope_condition(user, Team.department_id)),
    )


async def load_employee(session: AsyncSession, employee_id: UUID) -> schemas.Employee:
    [employee] = await _load_employees(session, Employee.id == employee_id)
    return employee


async def load_team(session: AsyncSession, team_id: UUID) -> schemas.Team:
    [team] = await _load_teams(session, Team.id == team_id)
    return team


async def check_department_exists(session: AsyncSession, department_id: UUID) -> None:
    if await session.get(Department, department_id) is None:
        raise NotFoundError("Department", field="departmentId")


async def count_open_jobs(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    """Count the open jobs that match `condition`, leaving out those of cancelled products."""
    result = await session.execute(
        select(func.count())
        .select_from(Product)
        .join(Job, Job.id == Product.current_job_id)
        .where(IS_OPEN, condition)
    )
    return result.scalar_one()


async def _load_employees(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[schemas.Employee]:
    is_paired = exists().where(
        WorkerSession.employee_id == Employee.id, WorkerSession.expires_at > get_current_time()
    )
    rows = await session.execute(
        select(
            Employee.id,
            Employee.name,
            Employee.department_id,
            Employee.skills,
            Employee.active,
            Employee.version,
            is_paired.label("is_paired"),
        )
        .where(condition)
        .order_by(func.lower(Employee.name), Employee.id)
    )
    return [schemas.Employee.model_validate(row._asdict()) for row in rows]


async def _load_teams(session: AsyncSession, condition: ColumnElement[bool]) -> list[schemas.Team]:
    member_ids = func.array(
        select(TeamMember.employee_id)
        .where(TeamMember.team_id == Team.id)
        .order_by(TeamMember.employee_id)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Team.id, Team.name, Team.department_id, Team.version, member_ids.label("member_ids"))
        .where(condition)
        .order_by(func.lower(Team.name), Team.id)
    )
    return [schemas.Team.model_validate(row) for row in rows]
