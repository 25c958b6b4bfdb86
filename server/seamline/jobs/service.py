from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.enums import Decision, JobStatus, RejectionReason
from seamline.forms.models import Review
from seamline.jobs.schemas import ApproveRequest, PauseRequest, RejectRequest
from seamline.jobs.writes import Actor, JobWrite, build_conflict, move_job, write_job
from seamline.products.schemas import JobWriteResult
from seamline.schemas import VersionedRequest
from seamline.staff.models import User


async def pause_job(
    session: AsyncSession, actor: Actor, job_id: UUID, key: UUID, request: PauseRequest
) -> JobWriteResult:
    async def apply_change(write: JobWrite) -> None:
        await move_job(write, JobStatus.PAUSED, pause_reason=request.reason)

    return await write_job(
        session, actor, job_id, key, request.base_version, apply_change, operation="pause"
    )


async def resume_job(
    session: AsyncSession, actor: Actor, job_id: UUID, key: UUID, request: VersionedRequest
) -> JobWriteResult:
    async def apply_change(write: JobWrite) -> None:
        await move_job(write, JobStatus.IN_PROGRESS)

    return await write_job(
        session, actor, job_id, key, request.base_version, apply_change, operation="resume"
    )


async def approve_job(
    session: AsyncSession, user: User, job_id: UUID, key: UUID, request: ApproveRequest
) -> JobWriteResult:
    async def apply_change(write: JobWrite) -> None:
        await _review_form(write, request.form_id, Decision.APPROVED, request.comment or "")

    return await write_job(
        session, user, job_id, key, request.base_version, apply_change, operation="approve"
    )


async def reject_job(
    session: AsyncSession, user: User, job_id: UUID, key: UUID, request: RejectRequest
) -> JobWriteResult:
    async def apply_change(write: JobWrite) -> None:
        await _review_form(
            write, request.form_id, Decision.REJECTED, request.comment, request.reasons
        )
        await move_job(write, JobStatus.IN_PROGRESS)

    return await write_job(
        session, user, job_id, key, request.base_version, apply_change, operation="reject"
    )


async def _review_form(
    write: JobWrite,
    form_id: UUID,
    decision: Decision,
    comment: str,
    reasons: Sequence[RejectionReason] = (),
) -> None:
    if write.job.pending_form_id != form_id:
        raise await build_conflict(write, "formId is not the form that awaits review.")
    await move_job(write, JobStatus(decision), form_id=form_id, comment=comment or None)
    write.session.add(
        Review(
            job_id=write.job.id,
            form_id=form_id,
            decision=decision,
            comment=comment,
            reasons=list(dict.fromkeys(reasons)),
            reviewer_id=write.actor.id,
            at=write.at,
        )
    )
