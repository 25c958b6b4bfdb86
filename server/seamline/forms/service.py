from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.enums import JobStatus
from seamline.forms.models import Photo, TailoringForm
from seamline.forms.schemas import FormSubmission
from seamline.jobs.queries import select_active_members
from seamline.jobs.writes import JobWrite, check_move, move_job, write_job
from seamline.notifications.outbox import enqueue_job_completed
from seamline.products.schemas import JobWriteResult
from seamline.staff.models import Employee


async def submit_form(
    session: AsyncSession,
    employee: Employee,
    job_id: UUID,
    key: UUID,
    submission: FormSubmission,
    photo_keys: Sequence[str],
) -> JobWriteResult:
    """Store the form and complete the job. A repeat stores nothing and ignores `photo_keys`."""

    async def apply_change(write: JobWrite) -> None:
        await check_move(write, JobStatus.COMPLETED)
        form = TailoringForm(
            id=uuid4(),
            job_id=job_id,
            attempt=write.job.rework_count + 1,
            submitted_by_id=employee.id,
            submitted_at=write.at,
            measurements=[measurement.model_dump() for measurement in submission.measurements],
            alterations=submission.alterations,
            notes=submission.notes,
        )
        session.add(form)
        await session.flush()

        credited_ids = {employee.id}
        if write.job.team_id:
            credited_ids.update(await session.scalars(select_active_members(write.job.team_id)))
        write.job.credited_employee_ids = sorted(credited_ids)
        session.add_all(
            Photo(key=photo_key, form_id=form.id, position=position)
            for position, photo_key in enumerate(photo_keys)
        )
        await move_job(write, JobStatus.COMPLETED, form_id=form.id)
        await enqueue_job_completed(session, job_id, form.id)

    return await write_job(
        session, employee, job_id, key, submission.base_version, apply_change, operation="submit"
    )
