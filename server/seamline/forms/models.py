from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Enum, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base, list_enum_values
from seamline.enums import Decision, RejectionReason


class TailoringForm(Base):
    """One attempt at a job. A form never changes after its submission."""

    __tablename__ = "tailoring_forms"
    __table_args__ = (UniqueConstraint("job_id", "attempt"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    # Starts at 1.
    attempt: Mapped[int]
    submitted_by_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    submitted_at: Mapped[datetime] = mapped_column(default=get_current_time)
    measurements: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    alterations: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    notes: Mapped[str] = mapped_column(default="")


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("form_id", "position"),)

    key: Mapped[str] = mapped_column(primary_key=True)
    form_id: Mapped[UUID] = mapped_column(ForeignKey("tailoring_forms.id"))
    position: Mapped[int]


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint(
            "decision = 'approved' OR char_length(comment) >= 5", name="rejection_has_comment"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    form_id: Mapped[UUID] = mapped_column(ForeignKey("tailoring_forms.id"), unique=True)
    decision: Mapped[Decision]
    comment: Mapped[str] = mapped_column(default="")
    reasons: Mapped[list[RejectionReason]] = mapped_column(
        ARRAY(Enum(RejectionReason, values_callable=list_enum_values)), default=list
    )
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime] = mapped_column(default=get_current_time)


Index(
    "ix_reviews_rejected",
    Review.job_id,
    postgresql_include=["reasons"],
    postgresql_where=Review.decision == Decision.REJECTED,
)
