import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from porchlight.adapters.interfaces import Adapters
from porchlight.calls.relay import AudioRelay
from porchlight.core.body_limit import BodyLimitMiddleware
from porchlight.core.cache_control import NoStoreMiddleware
from porchlight.core.context import Runtime
from porchlight.core.error_handlers import ErrorResponse, register_error_handlers
from porchlight.core.garbage_collection import tune_garbage_collector
from porchlight.core.jobs import create_scheduler
from porchlight.core.settings import Settings
from porchlight.features import JOBS, ROUTERS, SOCKET_REGISTRATIONS, UPLOAD_LIMITS
from porchlight.localities.catalogue import load_localities
from porchlight.moderation.console.pages import register_console_error_handler
from porchlight.users.upload_authentication import UploadAuthenticationMiddleware
from porchlight.web.templating import STATIC_DIRECTORY

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    load_localities()
    tune_garbage_collector()
    scheduler = create_scheduler(runtime, JOBS)
    scheduler.start()
    logger.info("scheduler started, job_count=%d", len(JOBS))
    yield
    scheduler.shutdown()
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """Build the HTTP routes alone, which is all that the OpenAPI file needs."""
    api = FastAPI(
        title="Porchlight",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    # The middleware that is added last runs first.
    api.add_middleware(UploadAuthenticationMiddleware, path_suffixes=UPLOAD_LIMITS.keys())
    api.add_middleware(BodyLimitMiddleware, upload_limits=UPLOAD_LIMITS)
    api.add_middleware(NoStoreMiddleware, cacheable_prefix="/static/")
    register_error_handlers(api)
    register_console_error_handler(api)
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime = Runtime(settings, adapters)
    for register_handlers in SOCKET_REGISTRATIONS:
        register_handlers(runtime)
    app.mount("/socket.io", AudioRelay(adapters.socket_server))
    return app
