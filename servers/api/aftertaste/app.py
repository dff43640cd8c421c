"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, closing
from http import HTTPStatus

from fastapi import FastAPI
from starlette.formparsers import MultiPartParser

from aftertaste import health
from aftertaste.advisor import routes as advisor_routes
from aftertaste.database import Database
from aftertaste.error_handlers import describe_error_responses, register_error_handlers
from aftertaste.middleware.admission import AdmissionMiddleware
from aftertaste.middleware.body_limits import BODY_LIMITS_BY_PATH
from aftertaste.middleware.errors import ErrorMiddleware
from aftertaste.middleware.usage import UsageMiddleware
from aftertaste.settings import Settings
from aftertaste.structuring import routes as structuring_routes
from aftertaste.summary import routes as summary_routes
from aftertaste.text_engines import open_text_engines
from aftertaste.transcription import routes as transcription_routes
from aftertaste.transcription.factory import open_transcription_engine
from aftertaste.usage.maintenance import run_maintenance
from aftertaste.usage.rate_limiter import RateLimiter
from aftertaste.usage.recorder import UsageRecorder


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    """The lifespan. Requests read the yielded resources from `request.state`."""
    settings: Settings = app.state.settings
    async with AsyncExitStack() as stack:
        database = stack.enter_context(closing(Database(settings)))
        rate_limiter = RateLimiter(database, settings)
        usage_recorder = UsageRecorder(database)
        transcription_engine = await stack.enter_async_context(open_transcription_engine(settings))
        text_engines = await stack.enter_async_context(open_text_engines(settings))
        await stack.enter_async_context(run_maintenance(rate_limiter, usage_recorder))
        yield {
            "database": database,
            "rate_limiter": rate_limiter,
            "usage_recorder": usage_recorder,
            "transcription_engine": transcription_engine,
            "structuring_engine": text_engines.structuring,
            "summary_engine": text_engines.summary,
            "advisor_engine": text_engines.advisor,
        }


def configure_multipart_parser() -> None:
    # Starlette writes an uploaded file to disk once it exceeds this size.
    MultiPartParser.spool_max_size = BODY_LIMITS_BY_PATH["/transcribe"].max_bytes
    # The parser's warnings about a malformed body quote bytes of that body.
    logging.getLogger("python_multipart").setLevel(logging.CRITICAL)


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_multipart_parser()

    app = FastAPI(
        title="Aftertaste API",
        version="1.0.0",
        lifespan=open_resources,
        # The documentation pages load scripts from a CDN; openapi.json is in the repository.
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        # OpenTelemetry would export exception messages and rejected input.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.settings = settings
    register_error_handlers(app)

    # The middleware added last runs first.
    app.add_middleware(AdmissionMiddleware, settings)
    app.add_middleware(ErrorMiddleware)
    app.add_middleware(UsageMiddleware)

    error_responses = describe_error_responses(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        HTTPStatus.UNPROCESSABLE_ENTITY,
        HTTPStatus.INTERNAL_SERVER_ERROR,
        HTTPStatus.SERVICE_UNAVAILABLE,
    )
    for routes in (transcription_routes, structuring_routes, summary_routes, advisor_routes):
        app.include_router(routes.router, responses=error_responses)
    app.include_router(health.router)
    return app
