"""Reads of product rows. They select columns, not ORM objects, because the lists are long."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Executable, Row, Text, any_, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.enums import AssigneeType
from seamline.errors import NotFoundError
from seamline.jobs.history import load_status_events
from seamline.jobs.models import Job
from seamline.orders.models import Order
from seamline.products.models import IS_OPEN, Product
from seamline.products.schemas import ProductDetail, ProductRow, TargetTemplate
from seamline.scope import build_scope_condition
from seamline.staff.models import User

RECENT_APPROVAL_PERIOD = timedelta(days=7)

_PRODUCT_COLUMNS = (
    Product.id,
    Product.row_version,
    Product.version,
    Product.order_id,
    Order.order_number,
    Order.customer_ref,
    Product.garment_type,
    Product.instructions,
    Product.priority,
    Product.due_date,
    Product.department_id,
    Product.targets,
    Product.cancelled_at,
    Product.cancellation_reason,
)
_JOB_COLUMNS = (
    Job.id,
    Job.employee_id,
    Job.team_id,
    Job.status,
    Job.assigned_at,
    Job.completed_at,
    Job.approved_at,
    Job.rework_count,
    Job.version,
    Job.status_version,
    Job.pending_form_id,
    Job.pause_reason,
)
_PRODUCT_FIELDS = [column.key for column in _PRODUCT_COLUMNS]
_JOB_FIELDS = [column.key for column in _JOB_COLUMNS]

# Unscoped: every caller adds its own conditions.
PRODUCT_ROWS = (
    select(*_PRODUCT_COLUMNS, *_JOB_COLUMNS)
    .join_from(Product, Order, Order.id == Product.order_id)
    .outerjoin(Job, Job.id == Product.current_job_id)
)


def _build_product_row(record: Row[*tuple[Any, ...]]) -> ProductRow:
    product = dict(zip(_PRODUCT_FIELDS, record, strict=False))
    job = dict(zip(_JOB_FIELDS, record[len(_PRODUCT_FIELDS) :], strict=False))
    job["assignee_type"] = AssigneeType.TEAM if job["team_id"] else AssigneeType.EMPLOYEE
    job["assignee_id"] = job["team_id"] or job["employee_id"]
    product["job"] = job if job["id"] else None
    return ProductRow.model_validate(product)


def build_ids_condition(product_ids: Collection[str]) -> ColumnElement[bool]:
    # One array parameter, because a statement takes at most 65,535 parameters.
    return Product.id == any_(literal(list(product_ids), ARRAY(Text)))


async def fetch_product_rows(session: AsyncSession, statement: Executable) -> list[ProductRow]:
    """Run `statement`, which extends `PRODUCT_ROWS`."""
    return [_build_product_row(record) for record in (await session.execute(statement)).all()]


async def load_product_rows(
    session: AsyncSession, product_ids: Collection[str]
) -> list[ProductRow]:
    """Load the rows that exist, whatever their department."""
    statement = PRODUCT_ROWS.where(build_ids_condition(product_ids)).order_by(Product.id)
    return await fetch_product_rows(session, statement)


async def load_product_row(session: AsyncSession, product_id: str) -> ProductRow:
    """Load the row of a product that this transaction has locked."""
    [row] = await fetch_product_rows(session, PRODUCT_ROWS.where(Product.id == product_id))
    return row


async def load_working_set(session: AsyncSession, user: User) -> list[ProductRow]:
    statement = PRODUCT_ROWS.where(
        build_scope_condition(user, Product.department_id),
        or_(IS_OPEN, Product.approved_at >= get_current_time() - RECENT_APPROVAL_PERIOD),
    ).order_by(Product.due_date, Product.id)
    return await fetch_product_rows(session, statement)


async def load_product_detail(session: AsyncSession, user: User, product_id: str) -> ProductDetail:
    statement = PRODUCT_ROWS.add_columns(Product.created_at).where(
        build_scope_condition(user, Product.department_id), Product.id == product_id
    )
    record = (await session.execute(statement)).one_or_none()
    if record is None:
        raise NotFoundError("Product")
    return ProductDetail(
        row=_build_product_row(record),
        created_at=record.created_at,
        events=await load_status_events(session, user, product_id),
    )


async def load_garment_types(session: AsyncSession) -> list[str]:
    """List the types in use, each in its first spelling, with one index probe for each type."""
    folded_type = func.lower(Product.garment_type)
    first_type = select(Product.garment_type).order_by(folded_type, Product.created_at).limit(1)
    types = select(first_type.scalar_subquery().label("name")).cte(recursive=True)
    next_type = first_type.where(folded_type > func.lower(types.c.name)).correlate(types)
    types = types.union_all(select(next_type.scalar_subquery()).where(types.c.name.is_not(None)))
    return list(await session.scalars(select(types.c.name).where(types.c.name.is_not(None))))


async def load_target_template(session: AsyncSession, garment_type: str) -> list[TargetTemplate]:
    targets = await session.scalar(
        select(Product.targets)
        .where(func.lower(Product.garment_type) == func.lower(garment_type))
        .order_by(Product.created_at.desc())
        .limit(1)
    )
    return [TargetTemplate.model_validate(target) for target in targets or []]
