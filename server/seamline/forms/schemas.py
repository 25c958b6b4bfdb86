from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamline.enums import Decision, RejectionReason, Unit
from seamline.schemas import (
    MAX_COMMENT_LENGTH,
    MAX_MEASUREMENT_COUNT,
    ApiModel,
    LongText,
    MeasurementValue,
    Name,
    RequestModel,
    Timestamp,
    VersionedRequest,
    WithoutNul,
    constrain_text,
)

MAX_ALTERATION_COUNT = 50

Alteration = Annotated[str, constrain_text(1, MAX_COMMENT_LENGTH), WithoutNul]


class Measurement(RequestModel):
    name: Name
    value: MeasurementValue
    unit: Unit


class FormSubmission(VersionedRequest):
    measurements: list[Measurement] = Field(default_factory=list, max_length=MAX_MEASUREMENT_COUNT)
    alterations: list[Alteration] = Field(default_factory=list, max_length=MAX_ALTERATION_COUNT)
    notes: LongText = ""


class Review(ApiModel):
    id: UUID
    decision: Decision
    comment: str
    reasons: list[RejectionReason]
    reviewer_id: UUID
    reviewer_name: str
    at: Timestamp


class TailoringForm(ApiModel):
    id: UUID
    job_id: UUID
    product_id: str
    attempt: int
    submitted_at: Timestamp
    submitted_by_name: str
    measurements: list[Measurement]
    alterations: list[str]
    photo_keys: list[str]
    notes: str
    review: Review | None


class FormDetail(ApiModel):
    form: TailoringForm
    previous_form: TailoringForm | None
