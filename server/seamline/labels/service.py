import asyncio
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.errors import NotFoundError
from seamline.labels.schemas import Label, LabelLayout, LabelQuery
from seamline.orders.models import Order
from seamline.products.models import Product
from seamline.scope import build_scope_condition
from seamline.staff.models import User

# One thread, because ReportLab's font objects are global and not thread-safe.
_render_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="labels")


async def load_labels(session: AsyncSession, user: User, query: LabelQuery) -> list[Label]:
    is_order = query.order_id is not None
    rows = await session.execute(
        select(Product.id, Product.garment_type, Order.order_number, Product.due_date)
        .join(Order, Order.id == Product.order_id)
        .where(
            build_scope_condition(user, Product.department_id),
            Product.order_id == query.order_id if is_order else Product.id == query.product_id,
            Product.cancelled_at.is_(None),
        )
        .order_by(Product.id)
    )
    labels = [Label(*row) for row in rows]
    if not labels:
        raise NotFoundError("Product", field="orderId" if is_order else "productId")
    return labels


async def render_labels(labels: list[Label], layout: LabelLayout) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(
        _render_executor, _import_and_render, labels, layout
    )


def _import_and_render(labels: list[Label], layout: LabelLayout) -> bytes:
    # Imported here, so a process that prints no labels never loads ReportLab or the fonts.
    from seamline.labels.pdf import render_pdf

    return render_pdf(labels, layout)
