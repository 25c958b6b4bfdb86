"""Turns every exception into an `ErrorBody` response."""

import logging

import psycopg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from seamline.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ApiError) -> Response:
    code = error.body.code
    return Response(
        error.body.model_dump_json(),
        status_code=code.status_code,
        media_type="application/json",
        headers={"WWW-Authenticate": "Bearer"} if code is ErrorCode.UNAUTHENTICATED else None,
    )


def convert_validation_error(error: RequestValidationError) -> ApiError:
    """Report the first invalid field. Its value is left out, because it may be a secret."""
    detail = error.errors()[0]
    source, *path = detail["loc"]
    # For malformed JSON the path holds a character offset, not a field.
    field = None if detail["type"] == "json_invalid" else ".".join(map(str, path)) or None
    reason = detail["msg"].removeprefix("Value error, ")
    return ApiError(ErrorCode.INVALID_INPUT, f"{field or source}: {reason}", field=field)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        response = build_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> Response:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(ApiError(ErrorCode.UNAVAILABLE, "The database is unavailable."))

    # Starlette raises the exception again after this response, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error."))
