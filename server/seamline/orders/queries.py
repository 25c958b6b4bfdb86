from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, exists, func, or_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.errors import NotFoundError
from seamline.jobs.models import Job
from seamline.orders import schemas
from seamline.orders.models import Order
from seamline.pagination import DEFAULT_PAGE_SIZE, CursorTime, decode_cursor, encode_cursor
from seamline.products.models import IS_CANCELLED, Product
from seamline.products.schemas import ProductStatusFilter
from seamline.products.status import build_status_condition
from seamline.scope import build_scope_condition, has_global_scope
from seamline.staff.models import User
from seamline.text_search import build_search_condition

ORDER_CURSOR = TypeAdapter(tuple[CursorTime, UUID])

STATUS_BY_COUNT_NAME = {
    "unassigned": ProductStatusFilter.UNASSIGNED,
    "in_progress": ProductStatusFilter.IN_PROGRESS,
    "paused": ProductStatusFilter.PAUSED,
    "needs_review": ProductStatusFilter.COMPLETED,
    "approved": ProductStatusFilter.APPROVED,
    "overdue": ProductStatusFilter.OVERDUE,
    "cancelled": ProductStatusFilter.CANCELLED,
}


def build_order_search_condition(query: str) -> ColumnElement[bool]:
    return or_(
        build_search_condition(Order.order_number, query),
        build_search_condition(Order.unaccented_customer_ref, query, ignores_accents=True),
    )


async def load_order(
    session: AsyncSession, user: User, order_id: UUID, today: date
) -> schemas.Order:
    orders = await _load_orders(session, user, today, [Order.id == order_id], limit=1)
    if not orders:
        raise NotFoundError("Order")
    return orders[0]


async def load_order_page(
    session: AsyncSession, user: User, query: str, cursor: str | None, today: date
) -> schemas.OrderPage:
    conditions = []
    if query:
        conditions.append(build_order_search_condition(query))
    if cursor:
        conditions.append(tuple_(Order.created_at, Order.id) < decode_cursor(cursor, ORDER_CURSOR))
    # The extra order shows whether a next page exists.
    orders = await _load_orders(session, user, today, conditions, limit=DEFAULT_PAGE_SIZE + 1)
    page = orders[:DEFAULT_PAGE_SIZE]
    has_next_page = len(orders) > DEFAULT_PAGE_SIZE
    return schemas.OrderPage(
        orders=page,
        next_cursor=encode_cursor(page[-1].created_at, page[-1].id) if has_next_page else None,
    )


async def _load_orders(
    session: AsyncSession,
    user: User,
    today: date,
    conditions: list[ColumnElement[bool]],
    *,
    limit: int,
) -> list[schemas.Order]:
    """Load orders, newest first. A supervisor sees those with a product in their department."""
    in_scope = build_scope_condition(user, Product.department_id)
    is_visible = (
        true() if has_global_scope(user) else exists().where(Product.order_id == Order.id, in_scope)
    )
    orders = (
        select(Order)
        .where(is_visible, *conditions)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(limit)
        .subquery()
    )
    counts = (
        select(
            func.count().filter(~IS_CANCELLED).label("total"),
            *(
                func.count().filter(build_status_condition(status, today)).label(name)
                for name, status in STATUS_BY_COUNT_NAME.items()
            ),
        )
        .outerjoin_from(Product, Job, and_(Job.product_id == Product.id, Job.approved_at.is_(None)))
        .where(Product.order_id == orders.c.id, in_scope)
        .lateral()
    )
    records = await session.execute(
        select(orders, counts)
        .join_from(orders, counts, true())
        .order_by(orders.c.created_at.desc(), orders.c.id.desc())
    )
    return [
        schemas.Order.model_validate({**record, "counts": dict(record)})
        for record in records.mappings()
    ]
