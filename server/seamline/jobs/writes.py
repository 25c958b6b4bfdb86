"""What all writes to an existing job share: the lock, idempotency, conflicts and status moves."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.enums import JobStatus, PauseReason
from seamline.errors import ApiError, ErrorCode, NotFoundError
from seamline.idempotency import claim_key
from seamline.jobs.models import Job, StatusEvent
from seamline.jobs.queries import build_assignee_condition
from seamline.products.models import Product
from seamline.products.rows import load_product_row
from seamline.products.schemas import JobWriteResult
from seamline.products.writes import record_row_change
from seamline.scope import build_scope_condition, cache_by_scope
from seamline.staff.models import Employee, User

Actor = User | Employee

ALLOWED_MOVES = {
    (JobStatus.IN_PROGRESS, JobStatus.PAUSED),
    (JobStatus.PAUSED, JobStatus.IN_PROGRESS),
    (JobStatus.IN_PROGRESS, JobStatus.COMPLETED),
    (JobStatus.COMPLETED, JobStatus.APPROVED),
    (JobStatus.COMPLETED, JobStatus.REJECTED),
    (JobStatus.REJECTED, JobStatus.IN_PROGRESS),
}


@dataclass(frozen=True)
class JobWrite:
    """One write to a locked job. It produces `job_version`, however many events it records."""

    session: AsyncSession
    actor: Actor
    product: Product
    job: Job
    job_version: int
    at: datetime = field(default_factory=get_current_time)


async def write_job(
    session: AsyncSession,
    actor: Actor,
    job_id: UUID,
    key: UUID,
    base_version: int,
    apply_change: Callable[[JobWrite], Awaitable[None]],
    *,
    operation: str,
) -> JobWriteResult:
    """Lock the job and call `apply_change`, unless the write is a repeat or a conflict."""
    product, job = await _lock_job(session, actor, job_id)
    write = JobWrite(session, actor, product, job, job_version=job.version + 1)
    if result := await find_earlier_result(write, key, operation):
        return result
    await check_not_cancelled(write)
    if job.status_version > base_version:
        raise await build_conflict(write, f"The job's status moved after version {base_version}.")
    # After a restore from a backup, a client can hold a version that this job has not reached.
    if base_version > job.version:
        raise await build_conflict(write, f"The job has no version {base_version}.")
    await apply_change(write)
    return await finish_write(write)


async def find_earlier_result(write: JobWrite, key: UUID, operation: str) -> JobWriteResult | None:
    """Claim `key` for `write`. If the key has already succeeded, return the repeat's result."""
    record = await claim_key(
        write.session,
        write.actor.id,
        key,
        f"{operation}:{write.job.id}",
        resource_id=write.job.id,
        job_version=write.job_version,
    )
    if record is None or record.job_version is None:
        return None
    row = await load_product_row(write.session, write.product.id)
    return JobWriteResult(row=row, job_version=record.job_version)


async def finish_write(write: JobWrite) -> JobWriteResult:
    write.product.approved_at = write.job.approved_at
    row = await record_row_change(write.session, write.product)
    return JobWriteResult(row=row, job_version=write.job_version)


async def build_conflict(
    write: JobWrite, message: str, code: ErrorCode = ErrorCode.JOB_CONFLICT
) -> ApiError:
    # A product row holds customer data, which the worker API does not expose.
    if isinstance(write.actor, Employee):
        return ApiError(code, message)
    return ApiError(code, message, current=await load_product_row(write.session, write.product.id))


async def check_not_cancelled(write: JobWrite) -> None:
    if write.product.cancelled_at:
        raise await build_conflict(write, "The product is cancelled.", ErrorCode.PRODUCT_CANCELLED)


async def check_move(write: JobWrite, to_status: JobStatus) -> None:
    if (write.job.status, to_status) not in ALLOWED_MOVES:
        message = f"A job cannot move from {write.job.status} to {to_status}."
        raise await build_conflict(write, message)


async def move_job(
    write: JobWrite,
    to_status: JobStatus,
    *,
    pause_reason: PauseReason | None = None,
    form_id: UUID | None = None,
    comment: str | None = None,
) -> None:
    """Make a status move and record its event. Nothing else changes a job's status."""
    await check_move(write, to_status)
    job = write.job
    event = StatusEvent(
        from_status=job.status, pause_reason=pause_reason, form_id=form_id, comment=comment
    )
    job.status = to_status
    job.status_version = write.job_version
    job.pause_reason = pause_reason
    job.pending_form_id = None
    match to_status:
        case JobStatus.COMPLETED:
            job.completed_at = write.at
            job.pending_form_id = form_id
        case JobStatus.APPROVED:
            job.approved_at = write.at
        case JobStatus.REJECTED:
            job.completed_at = None
            job.rework_count += 1
    record_event(write, event)


def record_event(write: JobWrite, event: StatusEvent) -> None:
    """Complete `event` with the actor and the job's new state, and raise the job's version."""
    job = write.job
    job.version = write.job_version
    job.updated_at = write.at
    event.job_id = job.id
    event.to_status = job.status
    event.employee_id = job.employee_id
    event.team_id = job.team_id
    event.at = write.at
    if isinstance(write.actor, Employee):
        event.actor_employee_id = write.actor.id
    else:
        event.actor_user_id = write.actor.id
    write.session.add(event)


# Both rows are locked, so after a wait PostgreSQL returns the newest version of both.
_LOCK_JOB = (
    select(Product, Job)
    .join(Job, Job.product_id == Product.id)
    .where(Job.id == bindparam("job_id"))
    .with_for_update(of=(Product, Job), key_share=True)
    .execution_options(populate_existing=True)
)


@cache_by_scope
def _select_job_in_scope(user: User) -> Select[Product, Job]:
    return _LOCK_JOB.where(
        build_scope_condition(user, Job.department_id),
        build_scope_condition(user, Product.department_id),
    )


async def _lock_job(session: AsyncSession, actor: Actor, job_id: UUID) -> tuple[Product, Job]:
    statement = (
        _LOCK_JOB.where(build_assignee_condition(actor.id))
        if isinstance(actor, Employee)
        else _select_job_in_scope(actor)
    )
    result = await session.execute(statement, {"job_id": job_id})
    record = result.one_or_none()
    if record is None:
        raise NotFoundError("Job")
    product, job = record
    return product, job
