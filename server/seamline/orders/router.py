from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from seamline.auth.dependencies import CurrentUser, ManagerUser
from seamline.config import WorkshopDate
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.idempotency import IdempotencyKey
from seamline.orders import service
from seamline.orders.queries import load_order, load_order_page
from seamline.orders.schemas import Order, OrderCreate, OrderPage, OrderUpdate
from seamline.schemas import CancellationRequest, ShortText

router = APIRouter(prefix="/orders", tags=["orders"], responses=describe_errors(401, 403))

OrderIdPath = Annotated[UUID, Path(alias="orderId")]


@router.get("")
async def list_orders(
    session: DatabaseSession,
    user: CurrentUser,
    today: WorkshopDate,
    query: ShortText = "",
    cursor: str | None = None,
) -> OrderPage:
    """Newest first. `query` matches the order number and the customer reference."""
    return await load_order_page(session, user, query, cursor, today)


@router.get("/{orderId}", responses=describe_errors(404))
async def get_order(
    session: DatabaseSession, user: CurrentUser, today: WorkshopDate, order_id: OrderIdPath
) -> Order:
    return await load_order(session, user, order_id, today)


@router.post("", status_code=201, responses=describe_errors(409))
async def create_order(
    session: DatabaseSession,
    user: ManagerUser,
    today: WorkshopDate,
    key: IdempotencyKey,
    body: OrderCreate,
) -> Order:
    order_id = await service.create_order(session, user, key, body)
    return await load_order(session, user, order_id, today)


@router.patch("/{orderId}", responses=describe_errors(404, 409))
async def update_order(
    session: DatabaseSession,
    user: ManagerUser,
    today: WorkshopDate,
    order_id: OrderIdPath,
    body: OrderUpdate,
) -> Order:
    """Each product has its own due date, which the order's `dueDate` does not change."""
    await service.update_order(session, order_id, body)
    return await load_order(session, user, order_id, today)


@router.post("/{orderId}/cancel", responses=describe_errors(404))
async def cancel_order(
    session: DatabaseSession,
    user: ManagerUser,
    today: WorkshopDate,
    order_id: OrderIdPath,
    body: CancellationRequest,
) -> Order:
    """Cancels the order's products that are not approved."""
    await service.cancel_order(session, user, order_id, body.reason)
    return await load_order(session, user, order_id, today)
