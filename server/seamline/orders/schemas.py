from datetime import date
from uuid import UUID

from seamline.schemas import (
    ApiModel,
    CalendarDate,
    Name,
    PatchRequest,
    RequestModel,
    ShortText,
    Timestamp,
)


class OrderCounts(ApiModel):
    """Products in the caller's scope. Only `cancelled` includes cancelled products."""

    total: int
    unassigned: int
    in_progress: int
    paused: int
    needs_review: int
    approved: int
    overdue: int
    cancelled: int


class Order(ApiModel):
    id: UUID
    order_number: str
    customer_ref: str
    due_date: date
    created_at: Timestamp
    version: int
    counts: OrderCounts


class OrderPage(ApiModel):
    orders: list[Order]
    next_cursor: str | None


class OrderCreate(RequestModel):
    order_number: Name
    customer_ref: ShortText
    due_date: CalendarDate


class OrderUpdate(PatchRequest):
    """A field that is absent or null keeps its value."""

    order_number: Name | None = None
    customer_ref: ShortText | None = None
    due_date: CalendarDate | None = None
