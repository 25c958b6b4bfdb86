from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.edits import apply_changes
from seamline.jobs.queries import build_assignee_condition
from seamline.realtime.publisher import publish_staff_change
from seamline.staff.edits import check_no_open_jobs, lock_record
from seamline.staff.models import Employee, Team, TeamMember
from seamline.staff.queries import check_department_exists, count_open_jobs
from seamline.staff.schemas import EmployeeCreate, EmployeeUpdate
from seamline.worker_api.pairing import revoke_pairing


async def create_employee(session: AsyncSession, employee_id: UUID, body: EmployeeCreate) -> None:
    await check_department_exists(session, body.department_id)
    session.add(Employee(id=employee_id, **body.model_dump(by_alias=False)))
    await publish_staff_change(session)


async def update_employee(session: AsyncSession, employee_id: UUID, body: EmployeeUpdate) -> None:
    employee = await lock_record(session, Employee, employee_id)
    if body.department_id and body.department_id != employee.department_id:
        await check_department_exists(session, body.department_id)
        check_no_open_jobs(await count_open_jobs(session, build_assignee_condition(employee_id)))
        # A team's members belong to the team's department.
        await _leave_teams(session, employee_id)
    if body.active is False:
        await revoke_pairing(session, employee)
    apply_changes(employee, body.dump_changes())
    await publish_staff_change(session)


async def _leave_teams(session: AsyncSession, employee_id: UUID) -> None:
    is_member = TeamMember.employee_id == employee_id
    await session.execute(
        update(Team)
        .where(Team.id.in_(select(TeamMember.team_id).where(is_member)))
        .values(version=Team.version + 1)
    )
    await session.execute(delete(TeamMember).where(is_member))
