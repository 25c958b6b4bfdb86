from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.enums import JobStatus
from seamline.forms.models import Review, TailoringForm
from seamline.jobs import schemas
from seamline.jobs.models import Job, StatusEvent
from seamline.scope import build_scope_condition, cache_by_scope
from seamline.staff.models import Employee, Team, User


def _select_assignee_name(
    employee_id: SQLColumnExpression[UUID | None], team_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[str]:
    return func.coalesce(
        select(Employee.name).where(Employee.id == employee_id).scalar_subquery(),
        select(Team.name).where(Team.id == team_id).scalar_subquery(),
    )


_ACTOR_NAME = func.coalesce(
    select(User.display_name).where(User.id == StatusEvent.actor_user_id).scalar_subquery(),
    select(Employee.name).where(Employee.id == StatusEvent.actor_employee_id).scalar_subquery(),
)
_SETS_ASSIGNEE = or_(
    StatusEvent.from_status.is_(None), StatusEvent.from_status == StatusEvent.to_status
)
_ASSIGNEE_NAME = case(
    (_SETS_ASSIGNEE, _select_assignee_name(StatusEvent.employee_id, StatusEvent.team_id))
)
_PREVIOUS_ASSIGNEE_NAME = _select_assignee_name(
    StatusEvent.previous_employee_id, StatusEvent.previous_team_id
)
_REJECTION_REASONS = select(Review.reasons).where(
    Review.form_id == StatusEvent.form_id, StatusEvent.to_status == JobStatus.REJECTED
)
_ATTEMPT = select(TailoringForm.attempt).where(TailoringForm.id == StatusEvent.form_id)

# Subqueries, because planning a join of this many tables takes longer than running the query.
_EVENTS = (
    select(
        StatusEvent.id,
        StatusEvent.job_id,
        StatusEvent.from_status,
        StatusEvent.to_status,
        StatusEvent.at,
        StatusEvent.comment,
        StatusEvent.pause_reason,
        StatusEvent.form_id,
        _ACTOR_NAME.label("actor_name"),
        _ASSIGNEE_NAME.label("assignee_name"),
        _PREVIOUS_ASSIGNEE_NAME.label("previous_assignee_name"),
        _REJECTION_REASONS.scalar_subquery().label("rejection_reasons"),
        _ATTEMPT.scalar_subquery().label("attempt"),
    )
    .join(Job, Job.id == StatusEvent.job_id)
    .order_by(StatusEvent.sequence_number)
)


@cache_by_scope
def _select_product_events(user: User) -> Executable:
    return _EVENTS.where(
        build_scope_condition(user, Job.department_id), Job.product_id == bindparam("product_id")
    )


async def load_status_events(
    session: AsyncSession, user: User, product_id: str
) -> list[schemas.StatusEvent]:
    """Load the events of the product's jobs that are in the user's scope, oldest first."""
    records = await session.execute(_select_product_events(user), {"product_id": product_id})
    return [
        schemas.StatusEvent.model_validate(
            {**record, "rejection_reasons": record["rejection_reasons"] or []}
        )
        for record in records.mappings()
    ]
