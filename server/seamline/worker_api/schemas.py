from datetime import date
from typing import Annotated
from uuid import UUID

from seamline.enums import JobStatus, PauseReason, Priority, RejectionReason
from seamline.products.schemas import Target
from seamline.schemas import ApiModel, RequestModel, Timestamp, WithoutNul, constrain_text

MAX_PUSH_TOKEN_LENGTH = 4096


class PairRequest(RequestModel):
    code: Annotated[str, constrain_text(1, 64)]


class PushTokenRequest(RequestModel):
    token: Annotated[str, constrain_text(1, MAX_PUSH_TOKEN_LENGTH), WithoutNul]


class Worker(ApiModel):
    id: UUID
    name: str
    department_id: UUID


class PairResult(ApiModel):
    token: str
    employee: Worker


class Rejection(ApiModel):
    comment: str
    reasons: list[RejectionReason]
    at: Timestamp


class WorkerJob(ApiModel):
    """`teamName` is null for the employee's own job. `rejections` are oldest first."""

    id: UUID
    version: int
    status: JobStatus
    pause_reason: PauseReason | None
    assigned_at: Timestamp
    rework_count: int
    team_name: str | None
    product_id: str
    order_number: str
    garment_type: str
    instructions: str
    priority: Priority
    due_date: date
    targets: list[Target]
    rejections: list[Rejection]


class WorkerWriteResult(ApiModel):
    """The job's current state. After a repeated request it may be later than the write."""

    id: UUID
    version: int
    status: JobStatus
