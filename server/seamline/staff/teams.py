from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.edits import apply_changes
from seamline.errors import InvalidFieldError
from seamline.jobs.models import Job
from seamline.locks import lock_staff_exclusively
from seamline.realtime.publisher import publish_staff_change, publish_team_change
from seamline.staff.edits import check_no_open_jobs, lock_record
from seamline.staff.models import Employee, Team, TeamMember
from seamline.staff.queries import check_department_exists, count_open_jobs, load_team
from seamline.staff.schemas import TeamCreate, TeamUpdate


async def create_team(session: AsyncSession, team_id: UUID, body: TeamCreate) -> None:
    await lock_staff_exclusively(session)
    await check_department_exists(session, body.department_id)
    team = Team(id=team_id, name=body.name, department_id=body.department_id)
    session.add(team)
    await _replace_members(session, team, set(body.member_ids))
    await publish_staff_change(session)


async def update_team(session: AsyncSession, team_id: UUID, body: TeamUpdate) -> None:
    team = await lock_record(session, Team, team_id)
    if body.department_id and body.department_id != team.department_id:
        await check_department_exists(session, body.department_id)
        check_no_open_jobs(await count_open_jobs(session, Job.team_id == team_id))
    previous_member_ids = set((await load_team(session, team_id)).member_ids)
    member_ids = previous_member_ids if body.member_ids is None else set(body.member_ids)
    apply_changes(
        team, body.model_dump(by_alias=False, include={"name", "department_id"}, exclude_none=True)
    )
    await _replace_members(session, team, member_ids)
    await publish_team_change(session, previous_member_ids | member_ids)
    await publish_staff_change(session)


async def _replace_members(session: AsyncSession, team: Team, member_ids: set[UUID]) -> None:
    eligible_count = await session.scalar(
        select(func.count()).where(
            Employee.id.in_(member_ids), Employee.department_id == team.department_id
        )
    )
    if eligible_count != len(member_ids):
        raise InvalidFieldError(
            "memberIds", "every member must be an employee of the team's department"
        )
    await session.execute(delete(TeamMember).where(TeamMember.team_id == team.id))
    session.add_all(TeamMember(team_id=team.id, employee_id=member_id) for member_id in member_ids)
