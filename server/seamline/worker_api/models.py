from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from seamline.database import Base


class PairingCode(Base):
    """An employee has at most one code. Using it deletes it."""

    __tablename__ = "pairing_codes"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class WorkerSession(Base):
    """Deleting the row revokes the token that names it."""

    __tablename__ = "worker_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    expires_at: Mapped[datetime]
