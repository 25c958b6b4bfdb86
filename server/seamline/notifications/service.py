from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.forms.models import TailoringForm
from seamline.jobs.models import Job
from seamline.notifications import schemas
from seamline.notifications.models import Notification
from seamline.products.models import IS_CANCELLED, Product
from seamline.scope import build_scope_condition
from seamline.staff.models import Employee, User

INBOX_SIZE = 200

# A form stops being its job's pending form when it is reviewed.
_IS_HANDLED = or_(Job.pending_form_id.is_distinct_from(Notification.form_id), IS_CANCELLED)

_NOTIFICATION_ROWS = (
    select(
        Notification.id,
        Notification.user_id,
        Notification.type,
        Notification.job_id,
        Notification.form_id,
        Notification.read,
        Notification.at,
        Job.product_id,
        Product.garment_type,
        Employee.name.label("employee_name"),
        _IS_HANDLED.label("handled"),
    )
    .select_from(Notification)
    .join(Job, Job.id == Notification.job_id)
    .join(Product, Product.id == Job.product_id)
    .join(TailoringForm, TailoringForm.id == Notification.form_id)
    .join(Employee, Employee.id == TailoringForm.submitted_by_id)
)


async def list_notifications(session: AsyncSession, user: User) -> list[schemas.Notification]:
    rows = await session.execute(
        _NOTIFICATION_ROWS.where(
            Notification.user_id == user.id, build_scope_condition(user, Job.department_id)
        )
        .order_by(Notification.at.desc(), Notification.id)
        .limit(INBOX_SIZE)
    )
    return [schemas.Notification.model_validate(row._asdict()) for row in rows]


async def load_notifications(
    session: AsyncSession, notification_ids: Collection[UUID]
) -> list[tuple[UUID, schemas.Notification]]:
    """Return (recipient's user ID, notification) pairs, oldest first."""
    rows = await session.execute(
        _NOTIFICATION_ROWS.where(Notification.id.in_(notification_ids)).order_by(Notification.at)
    )
    return [(row.user_id, schemas.Notification.model_validate(row)) for row in rows]


async def mark_read(session: AsyncSession, user: User, notification_ids: list[UUID]) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.id.in_(notification_ids))
        .values(read=True)
    )
