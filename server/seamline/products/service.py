from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.edits import apply_changes
from seamline.errors import ApiError, ErrorCode
from seamline.idempotency import claim_key
from seamline.orders.service import insert_order, lock_order_shared
from seamline.products.models import Product
from seamline.products.rows import load_product_row, load_product_rows
from seamline.products.schemas import ProductCreate, ProductRow, ProductUpdate
from seamline.products.writes import cancel_products, lock_product, record_row_change
from seamline.realtime.publisher import publish_product_changes
from seamline.staff.models import User
from seamline.staff.queries import check_department_exists


async def create_products(
    session: AsyncSession, user: User, key: UUID, request: ProductCreate
) -> list[ProductRow]:
    """Create a product for each of `request.ids`, or none if one of the IDs is taken."""
    order_id = request.order_id or uuid4()
    ids_digest = sha256("\n".join(request.ids).encode()).hexdigest()
    operation = f"create_products:{ids_digest}"
    if not await claim_key(session, user.id, key, operation, resource_id=order_id):
        await check_department_exists(session, request.department_id)
        if request.new_order:
            await insert_order(session, order_id, request.new_order, "newOrder.orderNumber")
        else:
            await lock_order_shared(session, order_id)
        await _insert_products(session, order_id, request)
        await publish_product_changes(session, request.ids)

    row_by_id = {row.id: row for row in await load_product_rows(session, request.ids)}
    return [row_by_id[product_id] for product_id in request.ids if product_id in row_by_id]


async def update_product(
    session: AsyncSession, user: User, product_id: str, request: ProductUpdate
) -> ProductRow:
    if request.order_id:
        await lock_order_shared(session, request.order_id)
    product = await lock_product(session, user, product_id)
    if product.cancelled_at:
        raise ApiError(
            ErrorCode.PRODUCT_CANCELLED,
            "A cancelled product cannot be edited.",
            current=await load_product_row(session, product_id),
        )

    removed_from_department_id = None
    if request.department_id and request.department_id != product.department_id:
        await check_department_exists(session, request.department_id)
        if product.has_open_job:
            raise ApiError(
                ErrorCode.HAS_OPEN_JOBS,
                "departmentId: a product with an open job cannot change department",
                field="departmentId",
                current=await load_product_row(session, product_id),
            )
        removed_from_department_id = product.department_id

    apply_changes(product, request.dump_changes())
    return await record_row_change(session, product, removed_from_department_id)


async def delete_product(session: AsyncSession, user: User, product_id: str) -> None:
    product = await lock_product(session, user, product_id)
    if product.current_job_id:
        raise ApiError(
            ErrorCode.PRODUCT_HAS_JOBS,
            "A product that has had a job cannot be deleted.",
            current=await load_product_row(session, product_id),
        )
    await session.delete(product)
    await publish_product_changes(session, [product_id], product.department_id)


async def cancel_product(
    session: AsyncSession, user: User, product_id: str, reason: str
) -> ProductRow:
    """Cancel the product. A repeat succeeds and keeps the first reason."""
    product = await lock_product(session, user, product_id)
    if product.approved_at:
        raise ApiError(
            ErrorCode.PRODUCT_APPROVED,
            "An approved product cannot be cancelled.",
            current=await load_product_row(session, product_id),
        )
    await cancel_products(session, user, Product.id == product_id, reason)
    return await load_product_row(session, product_id)


async def _insert_products(session: AsyncSession, order_id: UUID, request: ProductCreate) -> None:
    values = request.model_dump(by_alias=False, exclude={"ids", "new_order"})
    values["order_id"] = order_id
    columns = Product.__table__.c
    # Sorted, so that two creations with overlapping IDs wait for each other without a deadlock.
    new_rows = select(
        func.unnest(literal(sorted(request.ids), ARRAY(Text))),
        *(literal(value, columns[name].type) for name, value in values.items()),
    )
    created_ids = set(
        await session.scalars(
            insert(Product)
            .from_select(["id", *values], new_rows)
            .on_conflict_do_nothing()
            .returning(Product.id)
        )
    )
    for product_id in request.ids:
        if product_id not in created_ids:
            existing_rows = await load_product_rows(session, [product_id])
            raise ApiError(
                ErrorCode.PRODUCT_ID_TAKEN,
                f'ids: "{product_id}" is already in use',
                field="ids",
                current=next(iter(existing_rows), None),
            )
