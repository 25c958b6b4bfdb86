from typing import Literal
from uuid import UUID

from pydantic import Field

from seamline.notifications.models import NotificationType
from seamline.schemas import MAX_BATCH_SIZE, ApiModel, RequestModel, Timestamp


class Notification(ApiModel):
    """`handled` is true once anyone has reviewed the form, or its product has been cancelled."""

    id: UUID
    type: NotificationType
    job_id: UUID | None
    product_id: str
    form_id: UUID
    garment_type: str
    employee_name: str
    read: bool
    handled: bool
    at: Timestamp


class MarkReadRequest(RequestModel):
    ids: list[UUID] = Field(max_length=MAX_BATCH_SIZE)


class AssignmentPush(ApiModel):
    """The body that is posted to PUSH_RELAY_URL."""

    type: Literal["job_assigned"] = "job_assigned"
    job_id: UUID
    product_id: str
    garment_type: str
    push_tokens: list[str]
