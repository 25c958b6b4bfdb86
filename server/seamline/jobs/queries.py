from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, or_, select

from seamline.jobs.models import Job
from seamline.staff.models import Employee, TeamMember


def build_assignee_condition(employee_id: UUID) -> ColumnElement[bool]:
    """Match the jobs of the employee and of the employee's teams."""
    team_ids = select(TeamMember.team_id).where(TeamMember.employee_id == employee_id)
    # Inside an OR, `= ANY(array)` can use an index and `IN (subquery)` cannot.
    return or_(
        Job.employee_id == employee_id,
        Job.team_id == any_(func.array(team_ids.scalar_subquery())),
    )


def select_active_members(team_id: UUID) -> Select[UUID]:
    return (
        select(Employee.id)
        .join(TeamMember, TeamMember.employee_id == Employee.id)
        .where(TeamMember.team_id == team_id, Employee.active)
    )
