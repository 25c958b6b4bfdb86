from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Sequence, and_, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base
from seamline.enums import Priority
from seamline.text_search import create_search_index

# One sequence for all products, so a row version also rises across deletion and re-creation.
ROW_VERSION_SEQUENCE = Sequence("product_row_versions", metadata=Base.metadata)


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("char_length(id) BETWEEN 1 AND 64", name="id_length"),
        CheckConstraint(
            "(cancelled_at IS NULL) = (cancellation_reason IS NULL)", name="cancellation_has_reason"
        ),
        CheckConstraint(
            "approved_at IS NULL OR (current_job_id IS NOT NULL AND cancelled_at IS NULL)",
            name="approval_has_job",
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    garment_type: Mapped[str]
    instructions: Mapped[str] = mapped_column(default="")
    priority: Mapped[Priority] = mapped_column(default=Priority.NORMAL)
    due_date: Mapped[date]
    targets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Deferred, because a product and its first job refer to each other.
    current_job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", use_alter=True, deferrable=True, initially="DEFERRED"), index=True
    )
    # A copy of the current job's `approved_at`. It lets one partial index cover all open work,
    # assigned or not, so those queries do not slow down as the history grows.
    approved_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancellation_reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    version: Mapped[int] = mapped_column(default=1)
    row_version: Mapped[int] = mapped_column(
        BigInteger, server_default=ROW_VERSION_SEQUENCE.next_value()
    )

    @property
    def has_open_job(self) -> bool:
        return self.current_job_id is not None and self.approved_at is None


IS_OPEN = and_(Product.approved_at.is_(None), Product.cancelled_at.is_(None))
IS_APPROVED = Product.approved_at.is_not(None)
IS_CANCELLED = Product.cancelled_at.is_not(None)

Index("ix_products_due_date", Product.due_date, Product.id)
Index("ix_products_open", Product.due_date, Product.id, postgresql_where=IS_OPEN)
Index("ix_products_cancelled", Product.due_date, Product.id, postgresql_where=IS_CANCELLED)
Index("ix_products_approved", Product.approved_at, Product.id, postgresql_where=IS_APPROVED)
Index("ix_products_order_id", Product.order_id, Product.department_id)
Index("ix_products_garment_type", func.lower(Product.garment_type), Product.created_at)
create_search_index("ix_products_id_search", Product.id)
