"""Converts every exception that reaches the application to an `ErrorBody` response."""

from collections.abc import Mapping
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from pergola.errors import ApiError, ErrorBody
from pergola.logs import describe_exception, logger

MAX_REPORTED_FIELD_COUNT = 20
# Connection exception, insufficient resources, and operator intervention such as a shutdown.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")


def create_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def get_field_name(location: tuple[str | int, ...]) -> str:
    """Return the top-level field of a location such as `("body", "property_ids", 0)`."""
    source, *path = location
    return path[0] if path and isinstance(path[0], str) else str(source)


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    driver_error = error.orig if isinstance(error, exc.DBAPIError) else error
    sqlstate = getattr(driver_error, "sqlstate", None) or ""
    # OSError is a failed connection or a command timeout; exc.TimeoutError is an exhausted pool.
    return isinstance(error, OSError | exc.TimeoutError) or sqlstate.startswith(
        UNAVAILABLE_SQLSTATE_CLASSES
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = {
            get_field_name(detail["loc"]): detail
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        body = ErrorBody(
            code="validation_failed",
            message="; ".join(f"{field}: {detail['msg']}" for field, detail in details.items()),
            fields={field: detail["type"] for field, detail in details.items()},
        )
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(asyncpg.PostgresError)
    @app.exception_handler(exc.SQLAlchemyError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        if not is_database_unavailable(error):
            raise error
        logger.error("database unavailable: %s", describe_exception(error))
        body = ErrorBody(code="database_unavailable", message="the database is unavailable")
        return create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)

    # Starlette raises the exception again after this response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        body = ErrorBody(code="internal_error", message="the server failed to handle the request")
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
