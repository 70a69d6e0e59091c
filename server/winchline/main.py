"""The API server: `uvicorn winchline.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from winchline.accounts.passwords import PasswordHasher
from winchline.accounts.router import router as accounts_router
from winchline.analytics.router import router as analytics_router
from winchline.assets.importing.router import router as asset_import_router
from winchline.assets.router import router as assets_router
from winchline.core.body_limit import BodyLimitMiddleware
from winchline.core.cache_control import NoStoreMiddleware
from winchline.core.clock import Clock, SystemClock
from winchline.core.database import create_database_engine, create_session_factory
from winchline.core.error_handlers import ERROR_RESPONSES, ErrorResponse, add_error_handlers
from winchline.core.health import router as health_router
from winchline.core.push import PushSender
from winchline.core.request_log import RequestLogMiddleware, configure_logging
from winchline.core.rules import MAX_JSON_BODY_BYTES
from winchline.core.settings import Settings
from winchline.core.storage import FileMediaStorage, MediaStorage
from winchline.dispatch.router import router as dispatch_router
from winchline.exports.router import router as exports_router
from winchline.hazards.router import router as hazards_router
from winchline.jobs.router import router as jobs_router
from winchline.media.router import router as media_router
from winchline.notifications.router import router as notifications_router
from winchline.permits.router import router as permits_router
from winchline.realtime.hub import EventHub
from winchline.realtime.listener import listen_for_events
from winchline.realtime.push_sender import WebSocketPushSender
from winchline.realtime.router import router as realtime_router
from winchline.realtime.schemas import ClientMessage, ServerMessage
from winchline.safety.router import router as safety_router
from winchline.tracking.router import router as tracking_router
from winchline.user_management.router import router as user_management_router
from winchline.waybills.router import router as waybills_router

ROUTERS = (
    health_router,
    accounts_router,
    analytics_router,
    asset_import_router,
    assets_router,
    dispatch_router,
    exports_router,
    hazards_router,
    jobs_router,
    media_router,
    notifications_router,
    permits_router,
    realtime_router,
    safety_router,
    tracking_router,
    user_management_router,
    waybills_router,
)


class WinchlineApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the error body and the WebSocket messages, which no handler's signature names."""
        _, extra_schemas = models_json_schema(
            [(model, "serialization") for model in (ErrorResponse, ServerMessage, ClientMessage)],
            ref_template=REF_TEMPLATE,
        )
        document = super().openapi()
        document["components"]["schemas"].update(extra_schemas["$defs"])
        return document


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(
    settings: Settings | None = None,
    *,
    clock: Clock | None = None,
    push_sender: PushSender | None = None,
    media_storage: MediaStorage | None = None,
) -> FastAPI:
    """Build the app. An omitted dependency gets its production implementation."""
    configure_logging()
    settings = settings or Settings()
    engine = create_database_engine(settings)
    session_factory = create_session_factory(engine)
    event_hub = EventHub()
    websocket_push_sender = WebSocketPushSender(session_factory)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # A full garbage collection stalls every request and socket. Spare it the loaded modules.
        gc.freeze()
        async with listen_for_events(settings.database_url, event_hub):
            yield
        await websocket_push_sender.flush()
        await engine.dispose()

    app = WinchlineApi(
        title="Winchline",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=_get_operation_id,
        # Both pages would load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.event_hub = event_hub
    app.state.password_hasher = PasswordHasher(rounds=settings.bcrypt_rounds)
    app.state.clock = clock or SystemClock()
    app.state.push_sender = push_sender or websocket_push_sender
    app.state.media_storage = media_storage or FileMediaStorage(settings.media_directory)

    # The middleware that is added last runs first. An upload route raises its own max_body_size.
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
