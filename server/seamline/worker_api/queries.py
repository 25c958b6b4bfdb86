from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.enums import Decision
from seamline.forms.models import Review
from seamline.jobs.models import Job
from seamline.orders.models import Order
from seamline.products.models import IS_OPEN, Product
from seamline.staff.models import Team, TeamMember
from seamline.worker_api.schemas import Rejection, WorkerJob

# One row for each open job and each employee who may work on it, directly or through a team.
ASSIGNMENTS = (
    select(
        func.coalesce(Job.employee_id, TeamMember.employee_id).label("employee_id"),
        Job.id,
        Job.version,
        Job.status,
        Job.pause_reason,
        Job.assigned_at,
        Job.rework_count,
        Job.product_id,
        Order.order_number,
        Product.garment_type,
        Product.instructions,
        Product.priority,
        Product.due_date,
        Product.targets,
        Team.name.label("team_name"),
    )
    .select_from(Job)
    .join(Product, Product.id == Job.product_id)
    .join(Order, Order.id == Product.order_id)
    .outerjoin(Team, Team.id == Job.team_id)
    .outerjoin(TeamMember, TeamMember.team_id == Job.team_id)
    .where(Job.approved_at.is_(None), IS_OPEN)
    .subquery("assignments")
)


async def find_assignee_ids(session: AsyncSession, product_ids: Collection[str]) -> set[UUID]:
    return set(
        await session.scalars(
            select(ASSIGNMENTS.c.employee_id).where(ASSIGNMENTS.c.product_id.in_(product_ids))
        )
    )


async def load_worker_jobs(
    session: AsyncSession, employee_ids: Collection[UUID]
) -> dict[UUID, list[WorkerJob]]:
    """Return each employee's open jobs by due date, in two queries."""
    result = await session.execute(
        select(ASSIGNMENTS)
        .where(ASSIGNMENTS.c.employee_id.in_(employee_ids))
        .order_by(ASSIGNMENTS.c.due_date, ASSIGNMENTS.c.product_id)
    )
    assignments = result.mappings().all()
    rejections_by_job = await _load_rejections(session, {item["id"] for item in assignments})
    jobs_by_employee: dict[UUID, list[WorkerJob]] = {key: [] for key in employee_ids}
    for assignment in assignments:
        job = WorkerJob.model_validate(
            {**assignment, "rejections": rejections_by_job[assignment["id"]]}
        )
        jobs_by_employee[assignment["employee_id"]].append(job)
    return jobs_by_employee


async def _load_rejections(
    session: AsyncSession, job_ids: set[UUID]
) -> defaultdict[UUID, list[Rejection]]:
    reviews = await session.scalars(
        select(Review)
        .where(Review.job_id.in_(job_ids), Review.decision == Decision.REJECTED)
        .order_by(Review.at)
    )
    rejections_by_job = defaultdict(list)
    for review in reviews:
        rejections_by_job[review.job_id].append(Rejection.model_validate(review))
    return rejections_by_job
