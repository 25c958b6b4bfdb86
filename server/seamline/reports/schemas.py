from datetime import date
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from seamline.enums import JobStatus, RejectionReason
from seamline.schemas import ApiModel, CalendarDate, RequestModel, Timestamp

MAX_RANGE_DAYS = 366


class ReportQuery(RequestModel):
    """An inclusive range of workshop dates, for one department or for all."""

    start_date: CalendarDate
    end_date: CalendarDate
    department_id: UUID | None = None

    @field_validator("end_date")
    @classmethod
    def check_range_length(cls, end_date: date, info: ValidationInfo) -> date:
        # `start_date` is absent if it failed its own validation.
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if day_count < 1:
            raise ValueError("must not be before startDate")
        if day_count > MAX_RANGE_DAYS:
            raise ValueError(f"must give a range of at most {MAX_RANGE_DAYS} days")
        return end_date


class ApprovalFigures(ApiModel):
    """Figures for a set of approved jobs. The average and the rate are null for an empty set."""

    approved_count: int
    team_job_count: int
    reworked_count: int
    average_hours: float | None
    quality_rate: float | None


class EmployeeFigures(ApprovalFigures):
    employee_id: UUID
    employee_name: str


class PeriodFigures(ApprovalFigures):
    start_date: date
    end_date: date


class ReasonCount(ApiModel):
    """`reason` is null for rejections that named none."""

    reason: RejectionReason | None
    rejection_count: int


class ApprovalReport(ApiModel):
    """A team job is in the row of each credited member, and once in `total` and `periods`."""

    total: ApprovalFigures
    rows: list[EmployeeFigures]
    periods: list[PeriodFigures]
    reasons: list[ReasonCount]


class PendingJob(ApiModel):
    job_id: UUID
    product_id: str
    garment_type: str
    order_number: str
    department_name: str
    assignee_name: str
    status: JobStatus
    assigned_at: Timestamp
    due_date: date
    is_overdue: bool


class PendingReport(ApiModel):
    """The jobs that were open at the end of `as_of_date`, or are open now if that is today."""

    as_of_date: date
    rows: list[PendingJob]
