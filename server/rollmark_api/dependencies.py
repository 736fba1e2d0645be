"""FastAPI dependencies. Those that do no I/O are async, which keeps them off the thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rollmark_api.accounts.tokens import authenticate_token
from rollmark_api.context import AppContext
from rollmark_api.database import Database
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import Caller
from rollmark_api.rate_limits import FailureLimiters

BEARER_SCHEME = HTTPBearer(auto_error=False)


def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_database(request: Request) -> Database:
    return get_context(request).database


async def get_current_time(request: Request) -> datetime:
    return get_context(request).clock()


async def get_limiters(request: Request) -> FailureLimiters:
    return get_context(request).limiters


async def acquire_hashing_slot(request: Request) -> AsyncIterator[None]:
    """Queue on the event loop, so that a burst of sign-ins cannot occupy every request thread."""
    async with get_context(request).hashing_semaphore:
        yield


DatabaseDep = Annotated[Database, Depends(get_database)]
NowDep = Annotated[datetime, Depends(get_current_time)]
LimitersDep = Annotated[FailureLimiters, Depends(get_limiters)]


def authenticate_caller(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)],
    database: DatabaseDep,
    now: NowDep,
) -> Caller:
    if authorization is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the Authorization header has no bearer token")
    # A connection held while the endpoint waits for a thread can deadlock both pools.
    with database.begin_read() as db_session:
        return authenticate_token(db_session, authorization.credentials, now)


CallerDep = Annotated[Caller, Depends(authenticate_caller)]
