from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.errors import NotFoundError
from seamline.jobs.history import load_status_events
from seamline.products.models import Product
from seamline.products.rows import PRODUCT_ROWS
from seamline.products.schemas import ProductDetail, ProductRow, TargetTemplate
from seamline.scope import build_scope_condition, cache_by_scope
from seamline.staff.models import User


@cache_by_scope
def _select_product(user: User) -> Executable:
    return PRODUCT_ROWS.add_columns(Product.created_at).where(
        build_scope_condition(user, Product.department_id), Product.id == bindparam("product_id")
    )


async def load_product_detail(session: AsyncSession, user: User, product_id: str) -> ProductDetail:
    result = await session.execute(_select_product(user), {"product_id": product_id})
    record = result.one_or_none()
    if record is None:
        raise NotFoundError("Product")
    return ProductDetail(
        row=ProductRow.model_validate_json(record.row_json),
        created_at=record.created_at,
        events=await load_status_events(session, user, product_id),
    )


async def load_garment_types(session: AsyncSession) -> list[str]:
    """List the types in use, each in its first spelling, with one index probe for each type."""
    folded_type = func.lower(Product.garment_type)
    first_type = select(Product.garment_type).order_by(folded_type, Product.created_at).limit(1)
    types = select(first_type.scalar_subquery().label("name")).cte(recursive=True)
    next_type = first_type.where(folded_type > func.lower(types.c.name)).correlate(types)
    types = types.union_all(select(next_type.scalar_subquery()).where(types.c.name.is_not(None)))
    return list(await session.scalars(select(types.c.name).where(types.c.name.is_not(None))))


async def load_target_template(session: AsyncSession, garment_type: str) -> list[TargetTemplate]:
    targets = await session.scalar(
        select(Product.targets)
        .where(func.lower(Product.garment_type) == func.lower(garment_type), Product.targets != [])
        .order_by(Product.created_at.desc())
        .limit(1)
    )
    return [TargetTemplate.model_validate(target) for target in targets or []]
