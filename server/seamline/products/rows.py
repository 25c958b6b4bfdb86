"""Product rows. PostgreSQL renders their JSON, so a long list needs no Python object per field."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, Select, Text, any_, bindparam, literal, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.products.models import Product
from seamline.products.schemas import ProductRow

_TIMESTAMP_FORMAT = """'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'"""

# A `ProductRow`. Unlike joins, the subqueries never make the planner scan all jobs or orders.
_ROW_JSON_SQL = f"""(
    SELECT to_json(product_row)::text FROM (
        SELECT
            products.id,
            products.row_version AS "rowVersion",
            products.version,
            products.order_id AS "orderId",
            orders.order_number AS "orderNumber",
            orders.customer_ref AS "customerRef",
            products.garment_type AS "garmentType",
            products.instructions,
            products.priority,
            products.due_date AS "dueDate",
            products.department_id AS "departmentId",
            products.targets,
            to_char(products.cancelled_at, {_TIMESTAMP_FORMAT}) AS "cancelledAt",
            products.cancellation_reason AS "cancellationReason",
            (
                SELECT to_json(job_summary) FROM (
                    SELECT
                        id,
                        CASE WHEN team_id IS NULL THEN 'employee' ELSE 'team' END AS "assigneeType",
                        coalesce(employee_id, team_id) AS "assigneeId",
                        status,
                        to_char(assigned_at, {_TIMESTAMP_FORMAT}) AS "assignedAt",
                        to_char(completed_at, {_TIMESTAMP_FORMAT}) AS "completedAt",
                        to_char(approved_at, {_TIMESTAMP_FORMAT}) AS "approvedAt",
                        rework_count AS "reworkCount",
                        version,
                        status_version AS "statusVersion",
                        pending_form_id AS "pendingFormId",
                        pause_reason AS "pauseReason"
                    FROM jobs WHERE jobs.id = products.current_job_id
                ) AS job_summary
            ) AS job
        FROM orders WHERE orders.id = products.order_id
    ) AS product_row
)"""

ROW_JSON = literal_column(_ROW_JSON_SQL, Text).label("row_json")

# Unscoped: every caller adds its own conditions.
PRODUCT_ROWS = select(ROW_JSON).select_from(Product)

_ROW_BY_ID = PRODUCT_ROWS.where(Product.id == bindparam("product_id"))


def build_ids_condition(product_ids: Collection[str]) -> ColumnElement[bool]:
    # One array parameter, because a statement takes at most 65,535 parameters.
    return Product.id == any_(literal(list(product_ids), ARRAY(Text)))


async def fetch_product_rows(session: AsyncSession, statement: Select[str]) -> list[ProductRow]:
    """Run `statement`, which extends `PRODUCT_ROWS`."""
    return [ProductRow.model_validate_json(row) for row in await session.scalars(statement)]


async def load_product_rows(
    session: AsyncSession, product_ids: Collection[str]
) -> list[ProductRow]:
    """Load the rows that exist, whatever their department."""
    statement = PRODUCT_ROWS.where(build_ids_condition(product_ids)).order_by(Product.id)
    return await fetch_product_rows(session, statement)


async def load_product_row(session: AsyncSession, product_id: str) -> ProductRow:
    """Load the row of a product that this transaction has locked."""
    result = await session.scalars(_ROW_BY_ID, {"product_id": product_id})
    return ProductRow.model_validate_json(result.one())
