"""Product rows. PostgreSQL renders their JSON, so a long list needs no Python object per field."""

from collections.abc import Collection, Mapping

from sqlalchemy import ColumnElement, Text, any_, bindparam, literal, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.products.models import Product
from seamline.products.schemas import ProductRow


def _format_timestamp(column: str) -> str:
    return f"""to_char({column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""


# The SQL expression of each field of a `ProductRow`, except `job`.
PRODUCT_FIELDS = {
    "id": "products.id",
    "rowVersion": "products.row_version",
    "version": "products.version",
    "orderId": "products.order_id",
    "orderNumber": "orders.order_number",
    "customerRef": "orders.customer_ref",
    "garmentType": "products.garment_type",
    "instructions": "products.instructions",
    "priority": "products.priority",
    "dueDate": "products.due_date",
    "departmentId": "products.department_id",
    "targets": "products.targets",
    "cancelledAt": _format_timestamp("products.cancelled_at"),
    "cancellationReason": "products.cancellation_reason",
}

# The SQL expression of each field of a `JobSummary`.
JOB_FIELDS = {
    "id": "jobs.id",
    "assigneeType": "CASE WHEN jobs.team_id IS NULL THEN 'employee' ELSE 'team' END",
    "assigneeId": "coalesce(jobs.employee_id, jobs.team_id)",
    "status": "jobs.status",
    "assignedAt": _format_timestamp("jobs.assigned_at"),
    "completedAt": _format_timestamp("jobs.completed_at"),
    "approvedAt": _format_timestamp("jobs.approved_at"),
    "reworkCount": "jobs.rework_count",
    "version": "jobs.version",
    "statusVersion": "jobs.status_version",
    "pendingFormId": "jobs.pending_form_id",
    "pauseReason": "jobs.pause_reason",
}


def _select_json_object(fields: Mapping[str, str], source: str) -> str:
    columns = ", ".join(f'{expression} AS "{name}"' for name, expression in fields.items())
    return f"(SELECT to_json(record) FROM (SELECT {columns} FROM {source}) AS record)"


# Unlike joins, the subqueries never make the planner scan all jobs or orders.
_JOB_SQL = _select_json_object(JOB_FIELDS, "jobs WHERE jobs.id = products.current_job_id")
_ROW_SQL = _select_json_object(
    PRODUCT_FIELDS | {"job": _JOB_SQL}, "orders WHERE orders.id = products.order_id"
)

ROW_JSON = literal_column(f"{_ROW_SQL}::text", Text).label("row_json")

# Unscoped: every caller adds its own conditions.
PRODUCT_ROWS = select(ROW_JSON).select_from(Product)

_ROW_BY_ID = PRODUCT_ROWS.where(Product.id == bindparam("product_id"))


def build_ids_condition(product_ids: Collection[str]) -> ColumnElement[bool]:
    # One array parameter, because a statement takes at most 65,535 parameters.
    return Product.id == any_(literal(list(product_ids), ARRAY(Text)))


async def load_product_rows(
    session: AsyncSession, product_ids: Collection[str]
) -> list[ProductRow]:
    """Load the rows that exist, whatever their department."""
    statement = PRODUCT_ROWS.where(build_ids_condition(product_ids)).order_by(Product.id)
    return [ProductRow.model_validate_json(row) for row in await session.scalars(statement)]


async def load_product_row(session: AsyncSession, product_id: str) -> ProductRow:
    """Load the row of a product that this transaction has locked."""
    result = await session.scalars(_ROW_BY_ID, {"product_id": product_id})
    return ProductRow.model_validate_json(result.one())
