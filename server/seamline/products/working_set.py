"""The working set. As one array a field, it compresses to two thirds of a list of rows."""

from collections.abc import Mapping
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, literal_column, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.enums import AssigneeType, JobStatus, PauseReason, Priority
from seamline.jobs.models import Job
from seamline.orders.models import Order
from seamline.products.models import IS_OPEN, Product
from seamline.products.rows import JOB_FIELDS, PRODUCT_FIELDS
from seamline.products.schemas import Target
from seamline.schemas import ApiModel, Timestamp
from seamline.scope import build_scope_condition
from seamline.staff.models import User

RECENT_APPROVAL_PERIOD = timedelta(days=7)


class ProductColumns(ApiModel):
    """The fields of `ProductRow`. The items at one index describe one product."""

    id: list[str]
    row_version: list[int]
    version: list[int]
    order_id: list[UUID]
    order_number: list[str]
    customer_ref: list[str]
    garment_type: list[str]
    instructions: list[str]
    priority: list[Priority]
    due_date: list[date]
    department_id: list[UUID]
    targets: list[list[Target]]
    cancelled_at: list[Timestamp | None]
    cancellation_reason: list[str | None]


class JobColumns(ApiModel):
    """The fields of `JobSummary`. The items at one index describe one product's current job."""

    product_id: list[str]
    id: list[UUID]
    assignee_type: list[AssigneeType]
    assignee_id: list[UUID]
    status: list[JobStatus]
    assigned_at: list[Timestamp]
    completed_at: list[Timestamp | None]
    approved_at: list[Timestamp | None]
    rework_count: list[int]
    version: list[int]
    status_version: list[int]
    pending_form_id: list[UUID | None]
    pause_reason: list[PauseReason | None]


class WorkingSet(ApiModel):
    products: ProductColumns
    jobs: JobColumns
    time_zone: str


def _aggregate_fields(fields: Mapping[str, str], condition: str) -> list[str]:
    """Return the SQL of a JSON member, `"name":[values]`, for each field."""
    return [
        f"""'"{name}":' || coalesce(to_json(array_agg({value}) FILTER (WHERE {condition})), '[]')"""
        for name, value in fields.items()
    ]


_PRODUCT_MEMBERS = _aggregate_fields(PRODUCT_FIELDS, "true")
_JOB_MEMBERS = _aggregate_fields({"productId": "products.id"} | JOB_FIELDS, "jobs.id IS NOT NULL")
# A row for each member, because a connection keeps a buffer of its largest row's size.
_MEMBERS = literal_column(f"unnest(ARRAY[{', '.join(_PRODUCT_MEMBERS + _JOB_MEMBERS)}])", Text)


async def render_working_set(session: AsyncSession, user: User, time_zone: ZoneInfo) -> str:
    """Return a `WorkingSet` as JSON."""
    products = (
        select(Product)
        .where(
            build_scope_condition(user, Product.department_id),
            or_(IS_OPEN, Product.approved_at >= get_current_time() - RECENT_APPROVAL_PERIOD),
        )
        # Neighbours in this order share most values, which compresses best.
        .order_by(Product.department_id, Product.created_at, Product.order_id, Product.id)
        .subquery("products")
    )
    # LIMIT keeps these as index look-ups. A join could scan all orders or jobs.
    orders = select(Order).where(Order.id == products.c.order_id).limit(1).lateral("orders")
    jobs = select(Job).where(Job.id == products.c.current_job_id).limit(1).lateral("jobs")
    result = await session.scalars(
        select(_MEMBERS).join_from(products, orders, true()).outerjoin(jobs, true())
    )
    members = result.all()
    product_json = ",".join(members[: len(_PRODUCT_MEMBERS)])
    job_json = ",".join(members[len(_PRODUCT_MEMBERS) :])
    return f'{{"products":{{{product_json}}},"jobs":{{{job_json}}},"timeZone":"{time_zone.key}"}}'
