from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from rollmark_api.accounts.router import public_router as public_accounts_router
from rollmark_api.accounts.router import router as accounts_router
from rollmark_api.balls.router import router as balls_router
from rollmark_api.clock import get_system_time
from rollmark_api.coaching.router import router as coaching_router
from rollmark_api.config import Settings
from rollmark_api.context import AppContext
from rollmark_api.dependencies import authenticate_caller
from rollmark_api.error_handlers import register_error_handlers
from rollmark_api.health import router as health_router
from rollmark_api.plans.router import router as plans_router
from rollmark_api.schemas import ErrorResponse
from rollmark_api.sessions.router import router as sessions_router
from rollmark_api.sync.router import router as sync_router

MAX_REQUEST_BYTES = 4 * 1024 * 1024
GZIP_LEVEL = 5


def create_router() -> APIRouter:
    api_router = APIRouter(
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}}
    )
    api_router.include_router(health_router)
    api_router.include_router(public_accounts_router)
    # Authentication is attached here, so a route added to any of these routers is private.
    for private_router in (
        accounts_router,
        sync_router,
        sessions_router,
        balls_router,
        coaching_router,
        plans_router,
    ):
        api_router.include_router(private_router, dependencies=[Depends(authenticate_caller)])
    return api_router


def register_middleware(app: FastAPI, settings: Settings) -> None:
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.context.database.close()


def create_app() -> FastAPI:
    settings = Settings()
    app = FastAPI(
        title="Rollmark API",
        version="1.0.0",
        lifespan=close_database_on_shutdown,
        openapi_url=None,
        redirect_slashes=False,
        # These two keep the names in the app's generated types short and stable.
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = AppContext(settings.database_url, get_system_time)
    app.include_router(create_router())
    register_error_handlers(app)
    register_middleware(app, settings)
    return app
