import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from seamline import health
from seamline.auth.router import router as auth_router
from seamline.body_limit import BodyLimitMiddleware
from seamline.config import Settings
from seamline.database import open_session_factory
from seamline.error_handlers import register_error_handlers
from seamline.errors import describe_errors
from seamline.forms.router import router as forms_router
from seamline.jobs.router import router as jobs_router
from seamline.labels.router import router as labels_router
from seamline.notifications.router import router as notifications_router
from seamline.openapi import SeamlineApi
from seamline.orders.router import router as orders_router
from seamline.products.router import router as products_router
from seamline.realtime.hub import run_realtime
from seamline.realtime.router import router as realtime_router
from seamline.reports.router import router as reports_router
from seamline.staff.router import router as staff_router
from seamline.worker_api.router import router as worker_router

ROUTERS = (
    health.router,
    auth_router,
    products_router,
    orders_router,
    jobs_router,
    forms_router,
    staff_router,
    notifications_router,
    realtime_router,
    worker_router,
    labels_router,
    reports_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_session_factory(settings.database_url) as app.state.session_factory,
        run_realtime(settings, app.state.session_factory.kw["bind"]) as app.state.hub,
    ):
        # Every full collection would otherwise walk all imported modules, for tens of milliseconds.
        gc.collect()
        gc.freeze()
        yield


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the application. Without `settings`, they are read from the environment."""
    app = _build_api()
    app.state.settings = settings or Settings()
    return app


def build_openapi_schema() -> dict[str, Any]:
    return _build_api().openapi()


def _build_api() -> FastAPI:
    app = SeamlineApi(
        title="Seamline",
        version=version("seamline"),
        lifespan=run_lifespan,
        responses=describe_errors(413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load their scripts from a third party.
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=6)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
