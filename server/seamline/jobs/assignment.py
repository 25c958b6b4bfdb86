from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.config import Settings
from seamline.edits import apply_changes
from seamline.enums import AssigneeType, JobStatus
from seamline.errors import ApiError, ErrorCode, InvalidFieldError, convert_unique_violation
from seamline.jobs.models import Job, StatusEvent
from seamline.jobs.queries import select_active_members
from seamline.jobs.schemas import Assignment, AssignRequest, ReassignRequest
from seamline.jobs.writes import (
    JobWrite,
    build_conflict,
    check_not_cancelled,
    find_earlier_result,
    finish_write,
    record_event,
    write_job,
)
from seamline.locks import lock_staff_shared
from seamline.notifications.outbox import enqueue_job_assigned
from seamline.products.schemas import JobWriteResult
from seamline.products.writes import lock_product
from seamline.staff.models import Employee, Team, User


async def assign_job(
    session: AsyncSession, settings: Settings, user: User, key: UUID, request: AssignRequest
) -> JobWriteResult:
    product = await lock_product(session, user, request.product_id)
    job = Job(
        id=request.job_id,
        product_id=product.id,
        department_id=product.department_id,
        assigned_by_id=user.id,
        status=JobStatus.IN_PROGRESS,
    )
    write = JobWrite(session, user, product, job, job_version=1)
    if result := await find_earlier_result(write, key, "assign"):
        return result
    await check_not_cancelled(write)
    if product.has_open_job:
        raise await build_conflict(write, "The product already has an open job.")
    if product.current_job_id != request.previous_job_id:
        raise await build_conflict(write, "previousJobId is not the product's current job.")
    await _check_assignee(write, request)

    _set_assignee(job, request)
    job.assigned_at = job.updated_at = write.at
    session.add(job)
    duplicate_id = InvalidFieldError("jobId", "is already in use")
    with convert_unique_violation("pk_jobs", duplicate_id):
        await session.flush()

    record_event(write, StatusEvent())
    await enqueue_job_assigned(session, settings, job.id)
    _set_schedule(write, request)
    product.current_job_id = job.id
    return await finish_write(write)


async def reassign_job(
    session: AsyncSession,
    settings: Settings,
    user: User,
    job_id: UUID,
    key: UUID,
    request: ReassignRequest,
) -> JobWriteResult:
    async def apply_change(write: JobWrite) -> None:
        job = write.job
        if job.status not in (JobStatus.IN_PROGRESS, JobStatus.PAUSED):
            raise await build_conflict(write, f"A job that is {job.status} cannot be reassigned.")
        await _check_assignee(write, request)
        event = StatusEvent(
            from_status=job.status,
            previous_employee_id=job.employee_id,
            previous_team_id=job.team_id,
        )
        _set_assignee(job, request)
        job.assigned_by_id = user.id
        record_event(write, event)
        await enqueue_job_assigned(session, settings, job.id)
        _set_schedule(write, request)

    return await write_job(
        session, user, job_id, key, request.base_version, apply_change, operation="reassign"
    )


async def _check_assignee(write: JobWrite, assignment: Assignment) -> None:
    # Until this transaction commits, the assignee can be neither deactivated nor moved.
    await lock_staff_shared(write.session)
    assignee_id = assignment.assignee_id
    department_id = write.product.department_id
    if assignment.assignee_type is AssigneeType.EMPLOYEE:
        is_available = exists().where(
            Employee.id == assignee_id, Employee.department_id == department_id, Employee.active
        )
    else:
        is_available = exists().where(
            Team.id == assignee_id,
            Team.department_id == department_id,
            select_active_members(assignee_id).exists(),
        )
    if not await write.session.scalar(select(is_available)):
        raise ApiError(
            ErrorCode.ASSIGNEE_UNAVAILABLE,
            "assigneeId: must be an active employee, or a team with an active member, "
            "of the product's department",
            field="assigneeId",
        )


def _set_assignee(job: Job, assignment: Assignment) -> None:
    is_team = assignment.assignee_type is AssigneeType.TEAM
    job.employee_id = None if is_team else assignment.assignee_id
    job.team_id = assignment.assignee_id if is_team else None


def _set_schedule(write: JobWrite, assignment: Assignment) -> None:
    changes = assignment.model_dump(
        by_alias=False, include={"due_date", "priority"}, exclude_none=True
    )
    if changes:
        apply_changes(write.product, changes)
