"""Search over every product, including the history that phones do not hold."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.jobs.models import Job
from seamline.jobs.queries import build_assignee_condition
from seamline.orders.models import Order
from seamline.orders.queries import build_order_search_condition
from seamline.pagination import DEFAULT_PAGE_SIZE, CursorTime, decode_cursor, encode_cursor
from seamline.products.models import Product
from seamline.products.rows import PRODUCT_ROWS, fetch_product_rows
from seamline.products.schemas import ProductPage, ProductRow, ProductStatusFilter
from seamline.products.status import build_status_condition
from seamline.schemas import MAX_BATCH_SIZE, ApiModel, ProductId, ShortText
from seamline.scope import build_scope_condition
from seamline.staff.models import User
from seamline.text_normalization import normalize_product_id
from seamline.text_search import build_search_condition

DUE_DATE_CURSOR = TypeAdapter(tuple[date, ProductId])
APPROVAL_CURSOR = TypeAdapter(tuple[CursorTime, ProductId])


class ProductSearch(ApiModel):
    query: ShortText = ""
    status: ProductStatusFilter | None = None
    department_id: UUID | None = None
    employee_id: UUID | None = None
    order_id: UUID | None = None
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_BATCH_SIZE)] = DEFAULT_PAGE_SIZE

    @property
    def sorts_by_approval(self) -> bool:
        return self.status is ProductStatusFilter.APPROVED


def _build_filters(user: User, search: ProductSearch, today: date) -> list[ColumnElement[bool]]:
    filters = [build_scope_condition(user, Product.department_id)]
    if search.status:
        filters.append(build_status_condition(search.status, today))
    if search.department_id:
        filters.append(Product.department_id == search.department_id)
    if search.employee_id:
        filters.append(build_assignee_condition(search.employee_id))
    if search.order_id:
        filters.append(Product.order_id == search.order_id)
    if search.cursor and search.sorts_by_approval:
        position = tuple_(Product.approved_at, Product.id)
        filters.append(position < decode_cursor(search.cursor, APPROVAL_CURSOR))
    elif search.cursor:
        position = tuple_(Product.due_date, Product.id)
        filters.append(position > decode_cursor(search.cursor, DUE_DATE_CURSOR))
    return filters


def _build_next_cursor(search: ProductSearch, last_row: ProductRow) -> str:
    if search.sorts_by_approval and last_row.job and last_row.job.approved_at:
        return encode_cursor(last_row.job.approved_at, last_row.id)
    return encode_cursor(last_row.due_date, last_row.id)


async def load_product_page(
    session: AsyncSession, user: User, search: ProductSearch, today: date
) -> ProductPage:
    sort_order = (
        (Product.approved_at.desc(), Product.id.desc())
        if search.sorts_by_approval
        else (Product.due_date.asc(), Product.id.asc())
    )
    # The extra row shows whether a next page exists.
    row_limit = search.limit + 1
    candidates = (
        select(Product.id)
        .outerjoin(Job, Job.id == Product.current_job_id)
        .where(*_build_filters(user, search, today))
        .order_by(*sort_order)
        .limit(row_limit)
    )
    branches = [candidates]
    if search.query:
        # Separate branches let each match use its own index and stop at the limit. OR would not.
        matching_orders = select(Order.id).where(build_order_search_condition(search.query))
        branches = [
            candidates.where(
                build_search_condition(Product.id, normalize_product_id(search.query))
            ),
            candidates.where(Product.order_id.in_(matching_orders)),
        ]
    rows = await fetch_product_rows(
        session,
        PRODUCT_ROWS.where(Product.id.in_(union_all(*branches)))
        .order_by(*sort_order)
        .limit(row_limit),
    )
    page_rows = rows[: search.limit]
    has_next_page = len(rows) > search.limit
    return ProductPage(
        rows=page_rows,
        next_cursor=_build_next_cursor(search, page_rows[-1]) if has_next_page else None,
    )
