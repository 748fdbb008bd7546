"""The API application: `uvicorn tournelle.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from tournelle import health
from tournelle.accounts.credentials_router import router as credentials_router
from tournelle.accounts.devices_router import router as devices_router
from tournelle.accounts.router import router as accounts_router
from tournelle.async_database import open_async_engine
from tournelle.body_limit import BodyLimitMiddleware
from tournelle.config import get_settings
from tournelle.connector.imports.service import MAX_IMPORT_BYTES
from tournelle.connector.router import router as connector_router
from tournelle.connector.software_router import router as software_router
from tournelle.errors import ErrorBody, register_error_handlers
from tournelle.geocoding.router import router as geocoding_router
from tournelle.log_redaction import install_log_redaction
from tournelle.media.jpeg import MAX_UPLOAD_BYTES
from tournelle.media.router import router as media_router
from tournelle.practices.members_router import router as members_router
from tournelle.practices.router import router as practices_router
from tournelle.sync.events import run_stream_tasks
from tournelle.sync.router import router as sync_router
from tournelle.sync.schemas import MAX_PUSH_BYTES
from tournelle.visits.audit_trail import router as audit_trail_router
from tournelle.visits.router import router as visits_router

# Routes are matched in order, so the busiest come first.
ROUTERS = [
    sync_router,
    health.router,
    accounts_router,
    credentials_router,
    devices_router,
    practices_router,
    members_router,
    media_router,
    audit_trail_router,
    visits_router,
    geocoding_router,
    connector_router,
    software_router,
]

BODY_LIMITS_BY_PATH = {
    "/sync/changes": MAX_PUSH_BYTES,
    "/media": MAX_UPLOAD_BYTES,
    "/connector/imports": MAX_IMPORT_BYTES,
    "/software/imports": MAX_IMPORT_BYTES,
}


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.session_semaphore = anyio.Semaphore(get_settings().database_pool_size)
    async with open_async_engine() as app.state.async_engine, run_stream_tasks(app):
        yield


def create_app() -> FastAPI:
    """Build the application. Settings are read at startup, so OpenAPI export needs none."""
    install_log_redaction()
    app = FastAPI(
        title="Tournelle API",
        version=version("tournelle"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # The interactive documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware, limits_by_path=BODY_LIMITS_BY_PATH)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    # A full garbage collection would otherwise scan every imported object during a request.
    gc.freeze()
    # At the default of 700, collections take a quarter of a large import's time.
    gc.set_threshold(20_000)
    return app
