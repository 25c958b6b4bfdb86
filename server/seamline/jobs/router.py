from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from seamline.auth.dependencies import CurrentUser
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.idempotency import IdempotencyKey
from seamline.jobs import assignment, service
from seamline.jobs.schemas import (
    ApproveRequest,
    AssignRequest,
    PauseRequest,
    ReassignRequest,
    RejectRequest,
)
from seamline.products.schemas import JobWriteResult
from seamline.schemas import VersionedRequest

router = APIRouter(prefix="/jobs", tags=["jobs"], responses=describe_errors(401, 403, 404, 409))

JobIdPath = Annotated[UUID, Path(alias="jobId")]


@router.post("")
async def assign_job(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    key: IdempotencyKey,
    body: AssignRequest,
) -> JobWriteResult:
    """Creates the job `jobId`. `previousJobId` is the current job that the client saw, if any."""
    return await assignment.assign_job(session, settings, user, key, body)


@router.post("/{jobId}/reassign")
async def reassign_job(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    job_id: JobIdPath,
    key: IdempotencyKey,
    body: ReassignRequest,
) -> JobWriteResult:
    return await assignment.reassign_job(session, settings, user, job_id, key, body)


@router.post("/{jobId}/pause")
async def pause_job(
    session: DatabaseSession,
    user: CurrentUser,
    job_id: JobIdPath,
    key: IdempotencyKey,
    body: PauseRequest,
) -> JobWriteResult:
    return await service.pause_job(session, user, job_id, key, body)


@router.post("/{jobId}/resume")
async def resume_job(
    session: DatabaseSession,
    user: CurrentUser,
    job_id: JobIdPath,
    key: IdempotencyKey,
    body: VersionedRequest,
) -> JobWriteResult:
    return await service.resume_job(session, user, job_id, key, body)


@router.post("/{jobId}/approve")
async def approve_job(
    session: DatabaseSession,
    user: CurrentUser,
    job_id: JobIdPath,
    key: IdempotencyKey,
    body: ApproveRequest,
) -> JobWriteResult:
    return await service.approve_job(session, user, job_id, key, body)


@router.post("/{jobId}/reject")
async def reject_job(
    session: DatabaseSession,
    user: CurrentUser,
    job_id: JobIdPath,
    key: IdempotencyKey,
    body: RejectRequest,
) -> JobWriteResult:
    return await service.reject_job(session, user, job_id, key, body)
