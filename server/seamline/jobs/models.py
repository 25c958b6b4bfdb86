from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Uuid,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSTZRANGE
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base
from seamline.enums import JobStatus, PauseReason


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("num_nonnulls(employee_id, team_id) = 1", name="one_assignee"),
        CheckConstraint("status <> 'rejected'", name="never_rests_in_rejected"),
        CheckConstraint("(status = 'approved') = (approved_at IS NOT NULL)", name="approved_at"),
        CheckConstraint(
            "(status IN ('completed', 'approved')) = (completed_at IS NOT NULL)",
            name="completed_at",
        ),
        CheckConstraint(
            "(status = 'completed') = (pending_form_id IS NOT NULL)", name="pending_form"
        ),
        CheckConstraint("status = 'paused' OR pause_reason IS NULL", name="pause_reason"),
        CheckConstraint("status_version BETWEEN 1 AND version", name="status_version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    product_id: Mapped[str] = mapped_column(ForeignKey("products.id"), index=True)
    # The department that the work was done in. The product may move after approval.
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    assigned_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.IN_PROGRESS)
    pause_reason: Mapped[PauseReason | None]
    # Deferred, because a job and its form refer to each other.
    pending_form_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tailoring_forms.id", use_alter=True, deferrable=True, initially="DEFERRED")
    )
    assigned_at: Mapped[datetime] = mapped_column(default=get_current_time)
    completed_at: Mapped[datetime | None]
    approved_at: Mapped[datetime | None]
    rework_count: Mapped[int] = mapped_column(default=0)
    # The assignee, or the team's active members, when the latest form was submitted. It is on
    # the job so that reports read one table; joining it from the forms takes four times as long.
    credited_employee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    version: Mapped[int] = mapped_column(default=1)
    # The `version` that the last status move produced.
    status_version: Mapped[int] = mapped_column(default=1)


Index(
    "uq_jobs_open_product", Job.product_id, unique=True, postgresql_where=Job.approved_at.is_(None)
)
Index("ix_jobs_approved_at", Job.approved_at)

# Unbounded until approval. LEAST keeps the range valid even if a clock was set back.
OPEN_PERIOD = func.tstzrange(
    func.least(Job.assigned_at, Job.approved_at),
    Job.approved_at,
    literal_column("'[]'"),
    type_=TSTZRANGE,
)
Index("ix_jobs_open_period", OPEN_PERIOD, postgresql_using="gist")

# With `ix_reviews_rejected`, this counts a year's rejection reasons from the indexes alone.
Index(
    "ix_jobs_reworked",
    Job.approved_at,
    postgresql_include=["id", "department_id"],
    postgresql_where=Job.rework_count > 0,
)


class StatusEvent(Base):
    """An assignment (no `from_status`), a reassignment (equal statuses) or a status move."""

    __tablename__ = "status_events"
    __table_args__ = (
        CheckConstraint("num_nonnulls(actor_user_id, actor_employee_id) = 1", name="one_actor"),
        CheckConstraint("num_nonnulls(employee_id, team_id) = 1", name="one_assignee"),
        Index("ix_status_events_job_id", "job_id", "sequence_number"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders the events. `at` cannot, because a rejection writes two events at one instant.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    from_status: Mapped[JobStatus | None]
    to_status: Mapped[JobStatus]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    actor_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    actor_employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    # The assignee after the event.
    employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    # The assignee before a reassignment.
    previous_employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    previous_team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    comment: Mapped[str | None]
    pause_reason: Mapped[PauseReason | None]
    # The form that was submitted or reviewed.
    form_id: Mapped[UUID | None] = mapped_column(ForeignKey("tailoring_forms.id"))
