from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base


class NotificationType(StrEnum):
    """The server creates `job_completed` items. The app creates `sync_error` items itself."""

    JOB_COMPLETED = auto()
    SYNC_ERROR = auto()


class OutboxTopic(StrEnum):
    JOB_COMPLETED = auto()
    JOB_ASSIGNED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("form_id", "user_id"),
        Index("ix_notifications_user_id", "user_id", "at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType] = mapped_column(default=NotificationType.JOB_COMPLETED)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    form_id: Mapped[UUID] = mapped_column(ForeignKey("tailoring_forms.id"))
    read: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime] = mapped_column(default=get_current_time)


class OutboxMessage(Base):
    """Work for Celery, recorded in the transaction that caused it."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        CheckConstraint("(topic = 'job_completed') = (form_id IS NOT NULL)", name="form"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    topic: Mapped[OutboxTopic]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    form_id: Mapped[UUID | None] = mapped_column(ForeignKey("tailoring_forms.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    # Also set when delivery is abandoned.
    sent_at: Mapped[datetime | None]


Index(
    "ix_outbox_messages_pending",
    OutboxMessage.topic,
    OutboxMessage.next_attempt_at,
    postgresql_where=OutboxMessage.sent_at.is_(None),
)
