"""Search over every product, including the history that phones do not hold."""

import json
from datetime import date
from typing import Annotated, TypeVarTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.jobs.models import Job
from seamline.jobs.queries import build_assignee_condition
from seamline.orders.models import Order
from seamline.orders.queries import build_order_search_condition
from seamline.pagination import DEFAULT_PAGE_SIZE, CursorTime, decode_cursor, encode_cursor
from seamline.products.models import Product
from seamline.products.rows import ROW_JSON
from seamline.products.schemas import ProductStatusFilter
from seamline.products.status import build_status_condition
from seamline.schemas import MAX_BATCH_SIZE, ApiModel, ProductId, ShortText
from seamline.scope import build_scope_condition
from seamline.staff.models import User
from seamline.text_normalization import normalize_product_id
from seamline.text_search import build_search_condition

DUE_DATE_CURSOR = TypeAdapter(tuple[date, ProductId])
APPROVAL_CURSOR = TypeAdapter(tuple[CursorTime, ProductId])

SAMPLE_SIZE = 300

_CANDIDATES = select(Product.id, Product.due_date, Product.approved_at).outerjoin(
    Job, Job.id == Product.current_job_id
)
_ROWS = _CANDIDATES.add_columns(ROW_JSON)

Columns = TypeVarTuple("Columns")


class ProductSearch(ApiModel):
    query: ShortText = ""
    status: ProductStatusFilter | None = None
    department_id: UUID | None = None
    employee_id: UUID | None = None
    order_id: UUID | None = None
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_BATCH_SIZE)] = DEFAULT_PAGE_SIZE

    @property
    def id_query(self) -> str:
        """`query` as a stored ID spells it. `lower` alone does not match "ß" with "SS"."""
        return normalize_product_id(self.query)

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
        if search.status in (ProductStatusFilter.OPEN, ProductStatusFilter.OVERDUE):
            # Redundant, but it keeps the employee's history out of the join.
            filters.append(Job.approved_at.is_(None))
    if search.order_id:
        filters.append(Product.order_id == search.order_id)
    if search.cursor and search.sorts_by_approval:
        position = tuple_(Product.approved_at, Product.id)
        filters.append(position < decode_cursor(search.cursor, APPROVAL_CURSOR))
    elif search.cursor:
        position = tuple_(Product.due_date, Product.id)
        filters.append(position > decode_cursor(search.cursor, DUE_DATE_CURSOR))
    return filters


def _select_first(
    statement: Select[*Columns], search: ProductSearch, row_limit: int
) -> Select[*Columns]:
    """Sort and limit `statement`, which must select the columns of `_CANDIDATES`."""
    columns = statement.selected_columns
    if search.sorts_by_approval:
        return statement.order_by(columns.approved_at.desc(), columns.id.desc()).limit(row_limit)
    return statement.order_by(columns.due_date, columns.id).limit(row_limit)


async def _has_early_match(
    session: AsyncSession, search: ProductSearch, candidates: Select[*Columns]
) -> bool:
    """Return whether `search.query` matches one of the first candidates in sort order."""
    sample = _select_first(candidates.add_columns(Product.order_id), search, SAMPLE_SIZE).subquery()
    order_matches = select(build_order_search_condition(search.query)).where(
        Order.id == sample.c.order_id
    )
    matches = select(sample.c.id).where(
        build_search_condition(sample.c.id, search.id_query) | order_matches.scalar_subquery()
    )
    return await session.scalar(matches.limit(1)) is not None


async def _build_match_condition(
    session: AsyncSession, search: ProductSearch, filters: list[ColumnElement[bool]], row_limit: int
) -> ColumnElement[bool]:
    """Match at least the first `row_limit` products of a search for a text or an employee."""
    candidates = _CANDIDATES.where(*filters)
    branches = [candidates]
    if search.query:
        # Separate branches let each match use its own index and stop at the limit. OR would not.
        matching_orders = select(Order.id).where(build_order_search_condition(search.query))
        branches = [
            candidates.where(build_search_condition(Product.id, search.id_query)),
            candidates.where(Product.order_id.in_(matching_orders)),
        ]
    # The planner assumes evenly spread matches. It would read the whole history in sort order to
    # reach those of a new employee or a recent order number. OFFSET 0 makes it collect them first.
    if search.employee_id or not await _has_early_match(session, search, candidates):
        branches = [select(branch.offset(0).subquery()) for branch in branches]
    matches = union_all(*(_select_first(branch, search, row_limit) for branch in branches))
    return Product.id.in_(select(matches.subquery().c.id))


async def render_product_page(
    session: AsyncSession, user: User, search: ProductSearch, today: date
) -> str:
    """Return a `ProductPage` as JSON, without parsing its rows."""
    # The extra row shows whether a next page exists.
    row_limit = search.limit + 1
    filters = _build_filters(user, search, today)
    if search.query or search.employee_id:
        filters = [await _build_match_condition(session, search, filters, row_limit)]
    statement = _ROWS.where(*filters)
    records = (await session.execute(_select_first(statement, search, row_limit))).all()

    page = records[: search.limit]
    next_cursor = None
    if len(records) > search.limit:
        last = page[-1]
        sort_key = last.approved_at if search.sorts_by_approval else last.due_date
        next_cursor = encode_cursor(sort_key, last.id)
    rows = ",".join(record.row_json for record in page)
    return f'{{"rows":[{rows}],"nextCursor":{json.dumps(next_cursor)}}}'
