from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from seamline.errors import NotFoundError
from seamline.forms import schemas
from seamline.forms.models import Photo, Review, TailoringForm
from seamline.jobs.models import Job
from seamline.scope import build_scope_condition
from seamline.staff.models import Employee, User

_REQUESTED_FORM = aliased(TailoringForm)

_PHOTO_KEYS = select(Photo.key).where(Photo.form_id == TailoringForm.id).order_by(Photo.position)
_SUBMITTER_NAME = select(Employee.name).where(Employee.id == TailoringForm.submitted_by_id)
_REVIEWER_NAME = select(User.display_name).where(User.id == Review.reviewer_id)

# The requested form, then the attempt before it.
_FORM_AND_PREVIOUS = (
    select(
        TailoringForm.id,
        TailoringForm.job_id,
        Job.product_id,
        TailoringForm.attempt,
        TailoringForm.submitted_at,
        _SUBMITTER_NAME.scalar_subquery().label("submitted_by_name"),
        TailoringForm.measurements,
        TailoringForm.alterations,
        func.array(_PHOTO_KEYS.scalar_subquery()).label("photo_keys"),
        TailoringForm.notes,
        Review.id.label("review_id"),
        Review.decision,
        Review.comment,
        Review.reasons,
        Review.reviewer_id,
        _REVIEWER_NAME.scalar_subquery().label("reviewer_name"),
        Review.at,
    )
    .join_from(_REQUESTED_FORM, Job, Job.id == _REQUESTED_FORM.job_id)
    .join(TailoringForm, TailoringForm.job_id == Job.id)
    .outerjoin(Review, Review.form_id == TailoringForm.id)
    .where(TailoringForm.attempt <= _REQUESTED_FORM.attempt)
    .order_by(TailoringForm.attempt.desc())
    .limit(2)
)


def _build_form(record: Row[*tuple[Any, ...]]) -> schemas.TailoringForm:
    values = record._asdict()
    review = {**values, "id": record.review_id} if record.review_id else None
    return schemas.TailoringForm.model_validate({**values, "review": review})


async def load_form_detail(session: AsyncSession, user: User, form_id: UUID) -> schemas.FormDetail:
    records = await session.execute(
        _FORM_AND_PREVIOUS.where(
            build_scope_condition(user, Job.department_id), _REQUESTED_FORM.id == form_id
        )
    )
    forms = [_build_form(record) for record in records]
    if not forms:
        raise NotFoundError("Form")
    return schemas.FormDetail(form=forms[0], previous_form=forms[1] if len(forms) > 1 else None)


async def check_photo_access(session: AsyncSession, user: User, key: str) -> None:
    found_key = await session.scalar(
        select(Photo.key)
        .join(TailoringForm, TailoringForm.id == Photo.form_id)
        .join(Job, Job.id == TailoringForm.job_id)
        .where(build_scope_condition(user, Job.department_id), Photo.key == key)
    )
    if found_key is None:
        raise NotFoundError("Photo")
