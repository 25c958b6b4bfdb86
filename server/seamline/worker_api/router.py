from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.forms import service as form_service
from seamline.forms.models import Photo
from seamline.idempotency import IdempotencyKey
from seamline.jobs import service as job_service
from seamline.jobs.models import Job
from seamline.jobs.router import JobIdPath
from seamline.jobs.schemas import PauseRequest
from seamline.photos.storage import create_photo_key, store_photos
from seamline.schemas import VersionedRequest
from seamline.worker_api import pairing
from seamline.worker_api.dependencies import CurrentEmployee, WorkerClaims
from seamline.worker_api.push_tokens import save_push_token
from seamline.worker_api.queries import load_worker_jobs
from seamline.worker_api.schemas import (
    PairRequest,
    PairResult,
    PushTokenRequest,
    Worker,
    WorkerJob,
    WorkerWriteResult,
)
from seamline.worker_api.sessions import authenticate_employee, create_worker_session
from seamline.worker_api.upload import OPENAPI_REQUEST_BODY, read_submission

JOB_WRITE_ERRORS = describe_errors(401, 404, 409)

router = APIRouter(prefix="/worker", tags=["worker"])


@router.post("/pair", responses=describe_errors(400))
async def pair_worker(
    body: PairRequest, session: DatabaseSession, settings: AppSettings
) -> PairResult:
    """Exchange a single-use pairing code for a worker token."""
    employee = await pairing.redeem_pairing_code(session, settings, body.code)
    token = await create_worker_session(session, settings, employee.id)
    return PairResult(token=token, employee=Worker.model_validate(employee))


@router.get("/me", responses=describe_errors(401))
async def get_current_worker(employee: CurrentEmployee) -> Worker:
    return Worker.model_validate(employee)


@router.post("/push-token", status_code=204, responses=describe_errors(401))
async def register_push_token(
    body: PushTokenRequest, claims: WorkerClaims, session: DatabaseSession
) -> None:
    await save_push_token(session, claims, body.token)


@router.get("/jobs", responses=describe_errors(401))
async def list_worker_jobs(employee: CurrentEmployee, session: DatabaseSession) -> list[WorkerJob]:
    """The open jobs of the employee and of their teams, by due date."""
    return (await load_worker_jobs(session, [employee.id]))[employee.id]


@router.post("/jobs/{jobId}/pause", responses=JOB_WRITE_ERRORS)
async def pause_worker_job(
    job_id: JobIdPath,
    body: PauseRequest,
    key: IdempotencyKey,
    employee: CurrentEmployee,
    session: DatabaseSession,
) -> WorkerWriteResult:
    await job_service.pause_job(session, employee, job_id, key, body)
    return await _load_write_result(session, job_id)


@router.post("/jobs/{jobId}/resume", responses=JOB_WRITE_ERRORS)
async def resume_worker_job(
    job_id: JobIdPath,
    body: VersionedRequest,
    key: IdempotencyKey,
    employee: CurrentEmployee,
    session: DatabaseSession,
) -> WorkerWriteResult:
    await job_service.resume_job(session, employee, job_id, key, body)
    return await _load_write_result(session, job_id)


@router.post(
    "/jobs/{jobId}/form",
    responses=JOB_WRITE_ERRORS,
    openapi_extra={"requestBody": OPENAPI_REQUEST_BODY},
)
async def submit_form(
    job_id: JobIdPath,
    key: IdempotencyKey,
    claims: WorkerClaims,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
) -> WorkerWriteResult:
    """Complete the job with a tailoring form and its photos."""
    # An upload can take minutes. It must not hold a pooled connection, and the token may be
    # revoked meanwhile, so the employee is authenticated both before and after it.
    await authenticate_employee(session, claims)
    await session.close()
    submission, photos = await read_submission(request)
    employee = await authenticate_employee(session, claims)

    photos_by_key = {create_photo_key(): photo for photo in photos}
    photo_keys = list(photos_by_key)
    await form_service.submit_form(session, employee, job_id, key, submission, photo_keys)
    # Files come last, so a refusal writes none. A repeated request has stored no Photo rows.
    if await session.scalar(select(exists().where(Photo.key.in_(photo_keys)))):
        await store_photos(settings.photo_directory, photos_by_key)
    return await _load_write_result(session, job_id)


async def _load_write_result(session: AsyncSession, job_id: UUID) -> WorkerWriteResult:
    # The services return the product row, whose customer data the worker API does not expose.
    return WorkerWriteResult.model_validate(await session.get_one(Job, job_id))
