"""Converts every exception into an `ErrorResponse` with the HTTP status of its code."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from rollmark_api.errors import ApiError, ErrorCode, describe_validation_errors
from rollmark_api.schemas import ErrorResponse

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.COACH_ROLE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.COACH_LINK_INACTIVE: HTTPStatus.FORBIDDEN,
    ErrorCode.OWNERSHIP_MISMATCH: HTTPStatus.FORBIDDEN,
    ErrorCode.ID_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.INVITE_CODE_EXPIRED: HTTPStatus.GONE,
    ErrorCode.INVITE_CODE_USED: HTTPStatus.CONFLICT,
    ErrorCode.INVITE_CODE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.INVITE_CODE_OWN: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_LINKED: HTTPStatus.CONFLICT,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}

# The statuses that the framework raises while it routes a request and reads its body.
ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.BAD_REQUEST: ErrorCode.VALIDATION_FAILED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    status = STATUS_BY_ERROR_CODE[code]
    headers = {"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)


def describe_invalid_request(error: RequestValidationError) -> str:
    # FastAPI leaves a body of any other content type unparsed.
    if isinstance(error.body, bytes):
        return "the Content-Type header must be application/json"
    return describe_validation_errors(error.errors())


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(ErrorCode.VALIDATION_FAILED, describe_invalid_request(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS[error.status_code]
        response = build_error_response(code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database operation failed", exc_info=error)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")

    # Starlette raises the exception again after this handler, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")
