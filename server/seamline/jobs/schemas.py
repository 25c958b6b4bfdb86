from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamline.enums import AssigneeType, JobStatus, PauseReason, Priority, RejectionReason
from seamline.schemas import (
    MAX_COMMENT_LENGTH,
    ApiModel,
    CalendarDate,
    Comment,
    ProductId,
    RequestModel,
    Timestamp,
    VersionedRequest,
    WithoutNul,
    constrain_text,
)

MIN_REJECTION_COMMENT_LENGTH = 5


class JobSummary(ApiModel):
    id: UUID
    assignee_type: AssigneeType
    assignee_id: UUID
    status: JobStatus
    assigned_at: Timestamp
    completed_at: Timestamp | None
    approved_at: Timestamp | None
    rework_count: int
    version: int
    status_version: int
    pending_form_id: UUID | None
    pause_reason: PauseReason | None


class StatusEvent(ApiModel):
    id: UUID
    job_id: UUID
    from_status: JobStatus | None = Field(alias="from")
    to_status: JobStatus = Field(alias="to")
    at: Timestamp
    actor_name: str
    comment: str | None
    assignee_name: str | None
    previous_assignee_name: str | None
    pause_reason: PauseReason | None
    rejection_reasons: list[RejectionReason]
    form_id: UUID | None
    attempt: int | None


class Assignment(RequestModel):
    assignee_type: AssigneeType
    assignee_id: UUID
    due_date: CalendarDate | None = None
    priority: Priority | None = None


class AssignRequest(Assignment):
    job_id: UUID
    product_id: ProductId
    previous_job_id: UUID | None = None


class ReassignRequest(Assignment, VersionedRequest):
    pass


class PauseRequest(VersionedRequest):
    reason: PauseReason | None = None


class ApproveRequest(VersionedRequest):
    form_id: UUID
    comment: Comment | None = None


class RejectRequest(VersionedRequest):
    form_id: UUID
    comment: Annotated[
        str, constrain_text(MIN_REJECTION_COMMENT_LENGTH, MAX_COMMENT_LENGTH), WithoutNul
    ]
    reasons: list[RejectionReason] = Field(default_factory=list, max_length=len(RejectionReason))
