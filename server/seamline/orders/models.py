from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Computed, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from seamline.clock import get_current_time
from seamline.database import Base
from seamline.text_search import create_search_index


class Order(Base):
    __tablename__ = "orders"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_number: Mapped[str]
    customer_ref: Mapped[str]
    # Stored, because a search would otherwise convert every row that it checks.
    unaccented_customer_ref: Mapped[str] = mapped_column(
        Computed("remove_accents(customer_ref)", persisted=True)
    )
    due_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    version: Mapped[int] = mapped_column(default=1)


Index("uq_orders_order_number", func.lower(Order.order_number), unique=True)
Index("ix_orders_created_at", Order.created_at, Order.id)
create_search_index("ix_orders_order_number_search", Order.order_number)
create_search_index("ix_orders_customer_ref_search", Order.unaccented_customer_ref)
