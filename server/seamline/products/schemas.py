from collections import Counter
from collections.abc import Iterable
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from seamline.enums import Priority, Unit
from seamline.jobs.schemas import JobSummary, StatusEvent
from seamline.orders.schemas import OrderCreate
from seamline.schemas import (
    MAX_BATCH_SIZE,
    MAX_MEASUREMENT_COUNT,
    ApiModel,
    CalendarDate,
    LongText,
    MeasurementValue,
    Name,
    PatchRequest,
    ProductId,
    RequestModel,
    Timestamp,
)


class ProductStatusFilter(StrEnum):
    """`open` is everything that is neither approved nor cancelled, assigned or not."""

    OPEN = auto()
    UNASSIGNED = auto()
    IN_PROGRESS = auto()
    PAUSED = auto()
    COMPLETED = auto()
    APPROVED = auto()
    OVERDUE = auto()
    CANCELLED = auto()


class TargetTemplate(ApiModel):
    name: str
    tolerance: float
    unit: Unit


class Target(TargetTemplate):
    value: float


class ProductRow(ApiModel):
    id: str
    row_version: int
    version: int
    order_id: UUID
    order_number: str
    customer_ref: str
    garment_type: str
    instructions: str
    priority: Priority
    due_date: date
    department_id: UUID
    targets: list[Target]
    cancelled_at: Timestamp | None
    cancellation_reason: str | None
    job: JobSummary | None


class ProductRows(ApiModel):
    rows: list[ProductRow]


class ProductPage(ProductRows):
    next_cursor: str | None


class ProductDetail(ApiModel):
    row: ProductRow
    created_at: Timestamp
    events: list[StatusEvent]


class JobWriteResult(ApiModel):
    """`row` is the current state. `jobVersion` is the version that this write produced."""

    row: ProductRow
    job_version: int


class TargetInput(RequestModel):
    name: Name
    value: MeasurementValue
    tolerance: MeasurementValue
    unit: Unit


def _reject_duplicates(values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f'"{value}" appears more than once')


def _check_unique_ids(ids: list[str]) -> list[str]:
    _reject_duplicates(ids)
    return ids


def _check_unique_names(targets: list[TargetInput]) -> list[TargetInput]:
    _reject_duplicates(target.name.lower() for target in targets)
    return targets


TargetInputs = Annotated[
    list[TargetInput], Field(max_length=MAX_MEASUREMENT_COUNT), AfterValidator(_check_unique_names)
]


class ProductCreate(RequestModel):
    ids: Annotated[
        list[ProductId],
        Field(min_length=1, max_length=MAX_BATCH_SIZE),
        AfterValidator(_check_unique_ids),
    ]
    order_id: UUID | None = None
    new_order: OrderCreate | None = None
    garment_type: Name
    instructions: LongText
    priority: Priority
    due_date: CalendarDate
    department_id: UUID
    targets: TargetInputs = Field(default_factory=list)

    @model_validator(mode="after")
    def check_one_order(self) -> Self:
        if (self.order_id is None) == (self.new_order is None):
            raise ValueError("exactly one of orderId and newOrder is required")
        return self


class ProductUpdate(PatchRequest):
    """A field that is absent or null keeps its value."""

    order_id: UUID | None = None
    garment_type: Name | None = None
    instructions: LongText | None = None
    priority: Priority | None = None
    due_date: CalendarDate | None = None
    department_id: UUID | None = None
    targets: TargetInputs | None = None
