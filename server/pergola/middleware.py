"""Pure ASGI middleware, which adds no task or buffering to a request."""

from dataclasses import dataclass
from http import HTTPStatus

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pergola.error_handlers import create_error_response
from pergola.errors import ErrorBody

# A route that takes an upload overrides this with its own `max_body_size`.
MAX_BODY_BYTES = 256 * 1024


@dataclass
class DefaultHeadersMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, by an ErrorBody."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            body = ErrorBody(
                code="body_too_large", message="the request body exceeds this route's size limit"
            )
            response = create_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, body)
            await response(scope, receive, send)


def register_middleware(app: FastAPI) -> None:
    # Each one wraps those added before it.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
