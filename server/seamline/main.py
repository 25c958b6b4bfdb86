from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from seamline import health
from seamline.body_limit import BodyLimitMiddleware
from seamline.config import Settings
from seamline.database import create_database_engine, create_session_factory
from seamline.error_handlers import register_error_handlers
from seamline.errors import describe_errors
from seamline.forms.router import router as forms_router
from seamline.jobs.router import router as jobs_router
from seamline.orders.router import router as orders_router
from seamline.products.router import router as products_router

ROUTERS = (
    health.router,
    products_router,
    orders_router,
    jobs_router,
    forms_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(engine)
    try:
        yield
    finally:
        await engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the application. Without `settings`, they are read from the environment."""
    app = _build_api()
    app.state.settings = settings or Settings()
    return app


def build_openapi_schema() -> dict[str, Any]:
    return _build_api().openapi()


def _build_api() -> FastAPI:
    app = FastAPI(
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
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=4)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
