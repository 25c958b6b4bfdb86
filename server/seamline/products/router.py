"""A product ID may hold `/`, `#` and `%`, so it travels in the query, never in the path."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from seamline.auth.dependencies import CurrentUser, ManagerUser
from seamline.config import AppSettings, WorkshopDate
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.idempotency import IdempotencyKey
from seamline.products import queries, service
from seamline.products.schemas import (
    ProductCreate,
    ProductDetail,
    ProductPage,
    ProductRow,
    ProductRows,
    ProductUpdate,
    TargetTemplate,
)
from seamline.products.search import ProductSearch, render_product_page
from seamline.products.working_set import WorkingSet, render_working_set
from seamline.schemas import CancellationRequest, Name, ProductId, Version

router = APIRouter(tags=["products"], responses=describe_errors(401, 403))

ProductIdQuery = Annotated[ProductId, Query(alias="id")]


@router.get("/working-set", response_model=WorkingSet)
async def get_working_set(
    session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> Response:
    """Every product in scope that is unassigned, open or approved in the last 7 days."""
    content = await render_working_set(session, user, settings.workshop_time_zone)
    return Response(content, media_type="application/json")


@router.get("/products", response_model=ProductPage)
async def search_products(
    session: DatabaseSession,
    user: CurrentUser,
    today: WorkshopDate,
    search: Annotated[ProductSearch, Query()],
) -> Response:
    """`query` matches the product ID, the order number and the customer reference.

    Rows are sorted by due date. With `status=approved`, the newest approval comes first.
    """
    content = await render_product_page(session, user, search, today)
    return Response(content, media_type="application/json")


@router.get("/product", responses=describe_errors(404))
async def get_product(
    session: DatabaseSession, user: CurrentUser, product_id: ProductIdQuery
) -> ProductDetail:
    return await queries.load_product_detail(session, user, product_id)


@router.post("/products", status_code=201, responses=describe_errors(404, 409))
async def create_products(
    session: DatabaseSession, user: ManagerUser, key: IdempotencyKey, body: ProductCreate
) -> ProductRows:
    """Creates all of the products, or none."""
    return ProductRows(rows=await service.create_products(session, user, key, body))


@router.patch("/product", responses=describe_errors(404, 409))
async def update_product(
    session: DatabaseSession, user: ManagerUser, product_id: ProductIdQuery, body: ProductUpdate
) -> ProductRow:
    return await service.update_product(session, user, product_id, body)


@router.delete("/product", status_code=204, responses=describe_errors(404, 409))
async def delete_product(
    session: DatabaseSession,
    user: ManagerUser,
    product_id: ProductIdQuery,
    _base_version: Annotated[Version, Query(alias="baseVersion")],
) -> None:
    """Deletes a product that has never had a job."""
    await service.delete_product(session, user, product_id)


@router.post("/product/cancel", responses=describe_errors(404, 409))
async def cancel_product(
    session: DatabaseSession,
    user: ManagerUser,
    product_id: ProductIdQuery,
    body: CancellationRequest,
) -> ProductRow:
    return await service.cancel_product(session, user, product_id, body.reason)


@router.get("/garment-types")
async def list_garment_types(session: DatabaseSession, _user: ManagerUser) -> list[str]:
    return await queries.load_garment_types(session)


@router.get("/target-template")
async def get_target_template(
    session: DatabaseSession,
    _user: ManagerUser,
    garment_type: Annotated[Name, Query(alias="garmentType")],
) -> list[TargetTemplate]:
    """Target names and tolerances, without values, from this type's last product with targets."""
    return await queries.load_target_template(session, garment_type)
