"""Every write that changes a product row locks the product, then records the change."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_current_time
from seamline.errors import NotFoundError
from seamline.products.models import IS_OPEN, ROW_VERSION_SEQUENCE, Product
from seamline.products.rows import ROW_JSON, build_ids_condition
from seamline.products.schemas import ProductRow
from seamline.realtime.publisher import publish_product_changes
from seamline.scope import build_scope_condition
from seamline.staff.models import User

_RAISE_ROW_VERSION = (
    update(Product)
    .where(Product.id == bindparam("product_id"))
    .values(row_version=ROW_VERSION_SEQUENCE.next_value())
    .returning(ROW_JSON)
    .execution_options(synchronize_session=False)
)


async def lock_product(session: AsyncSession, user: User, product_id: str) -> Product:
    product = await session.scalar(
        select(Product)
        .where(build_scope_condition(user, Product.department_id), Product.id == product_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if product is None:
        raise NotFoundError("Product")
    return product


async def record_row_change(
    session: AsyncSession, product: Product, removed_from_department_id: UUID | None = None
) -> ProductRow:
    """Raise the row version of the locked `product`, publish the change and return the new row."""
    result = await session.scalars(_RAISE_ROW_VERSION, {"product_id": product.id})
    await publish_product_changes(session, [product.id], removed_from_department_id)
    return ProductRow.model_validate_json(result.one())


async def update_product_rows(
    session: AsyncSession, condition: ColumnElement[bool], **values: object
) -> None:
    """Lock the products that match `condition`, set `values` and record the changes."""
    product_ids = list(
        await session.scalars(
            select(Product.id).where(condition).order_by(Product.id).with_for_update(key_share=True)
        )
    )
    await session.execute(
        update(Product)
        .where(build_ids_condition(product_ids))
        .values(row_version=ROW_VERSION_SEQUENCE.next_value(), **values)
        .execution_options(synchronize_session=False)
    )
    await publish_product_changes(session, product_ids)


async def cancel_products(
    session: AsyncSession, user: User, condition: ColumnElement[bool], reason: str
) -> None:
    """Cancel the open products that match `condition`. Their jobs and history stay as they are."""
    await update_product_rows(
        session,
        and_(condition, IS_OPEN),
        cancelled_at=get_current_time(),
        cancelled_by_id=user.id,
        cancellation_reason=reason,
        version=Product.version + 1,
    )
