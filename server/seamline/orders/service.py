from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.edits import apply_changes
from seamline.errors import ApiError, ErrorCode, NotFoundError, convert_unique_violation
from seamline.idempotency import claim_record_id
from seamline.orders.models import Order
from seamline.orders.schemas import OrderCreate, OrderUpdate
from seamline.products.models import Product
from seamline.products.writes import cancel_products, update_product_rows
from seamline.staff.models import User

# The order's fields that product rows repeat.
PRODUCT_ROW_FIELDS = {"order_number", "customer_ref"}


async def create_order(session: AsyncSession, user: User, key: UUID, request: OrderCreate) -> UUID:
    order_id, is_new = await claim_record_id(session, user.id, key, "create_order")
    if is_new:
        await insert_order(session, order_id, request, "orderNumber")
    return order_id


async def insert_order(
    session: AsyncSession, order_id: UUID, request: OrderCreate, number_field: str
) -> None:
    """`number_field` is the request field to name if the order number is taken."""
    session.add(Order(id=order_id, **request.model_dump(by_alias=False)))
    await _flush_order(session, number_field)


async def update_order(session: AsyncSession, order_id: UUID, request: OrderUpdate) -> None:
    order = await _lock_order_exclusively(session, order_id)
    changes = request.dump_changes()
    apply_changes(order, changes)
    await _flush_order(session, "orderNumber")
    if changes.keys() & PRODUCT_ROW_FIELDS:
        await update_product_rows(session, Product.order_id == order_id)


async def cancel_order(session: AsyncSession, user: User, order_id: UUID, reason: str) -> None:
    order = await _lock_order_exclusively(session, order_id)
    order.version += 1
    await cancel_products(session, user, Product.order_id == order_id, reason)


async def lock_order_shared(session: AsyncSession, order_id: UUID) -> None:
    """Block edits and cancellation of the order while this transaction adds products to it."""
    if await session.get(Order, order_id, with_for_update={"read": True}) is None:
        raise NotFoundError("Order", field="orderId")


async def _lock_order_exclusively(session: AsyncSession, order_id: UUID) -> Order:
    order = await session.get(Order, order_id, with_for_update={"key_share": True})
    if order is None:
        raise NotFoundError("Order")
    return order


async def _flush_order(session: AsyncSession, number_field: str) -> None:
    error = ApiError(
        ErrorCode.ORDER_NUMBER_TAKEN, f"{number_field}: is already in use", field=number_field
    )
    with convert_unique_violation("uq_orders_order_number", error):
        await session.flush()
