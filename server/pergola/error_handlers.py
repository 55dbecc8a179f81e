"""Converts every exception that reaches the application to an `ErrorBody` response."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pergola.errors import ApiError, ErrorBody

MAX_REPORTED_FIELD_COUNT = 20


def create_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def get_field_name(location: tuple[str | int, ...]) -> str:
    """Return the top-level field of a location such as `("body", "property_ids", 0)`."""
    source, *path = location
    return path[0] if path and isinstance(path[0], str) else str(source)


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
