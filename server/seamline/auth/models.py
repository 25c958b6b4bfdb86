from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base


class SignInCode(Base):
    """Unknown addresses get rows too, so that the limits do not reveal who has an account."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class UserSession(Base):
    """Deleting the row revokes the token that names it."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
