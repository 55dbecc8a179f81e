from http import HTTPStatus

from fastapi import APIRouter, Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from dev.databases import get_dev_database_url
from dev.server import NetworkSettings, build_settings
from dev.stand_in import (
    accounts,
    blocks,
    bookings,
    calendars,
    events,
    properties,
    sign_in,
    stats,
    switches,
)
from dev.stand_in.sample_data import create_sample_store
from pergola.auth.access_tokens import get_user_subject
from pergola.error_handlers import register_error_handlers
from pergola.errors import ApiError
from pergola.events.broker import Broker
from pergola.health import Health
from pergola.lookups import router as lookups
from pergola.routes import create_api

SIGNED_IN_ROUTERS = (
    accounts.router,
    lookups.router,
    properties.router,
    bookings.router,
    blocks.router,
    calendars.router,
    stats.router,
    events.router,
)


class UnsupportedRouteError(ApiError):
    status_code = HTTPStatus.NOT_IMPLEMENTED


async def get_health() -> Health:
    return Health()


async def refuse_request() -> None:
    raise UnsupportedRouteError("not_implemented", "the stand-in does not serve this route")


def create_fallback_router() -> APIRouter:
    """Answer 501 on each of the server's routes that no earlier router serves."""
    router = APIRouter(include_in_schema=False)
    for path, operations in create_api().openapi()["paths"].items():
        router.add_api_route(path, refuse_request, methods=list(operations))
    return router


def create_stand_in(network: NetworkSettings) -> FastAPI:
    app = FastAPI(title="Pergola stand-in", docs=None)
    # The sign-in page reads its redirect URIs from these. Nothing connects to the database.
    app.state.settings = build_settings(get_dev_database_url(), network)
    app.state.store = create_sample_store()
    app.state.switches = switches.Switches()
    app.state.broker = Broker()
    app.dependency_overrides[get_user_subject] = sign_in.require_token
    register_error_handlers(app)

    app.get("/health")(get_health)
    app.include_router(switches.router)
    app.include_router(sign_in.router)
    dependencies = [
        Depends(sign_in.require_token),
        Depends(switches.apply_switches, scope="function"),
        Depends(events.announce_write, scope="function"),
    ]
    for router in SIGNED_IN_ROUTERS:
        app.include_router(router, dependencies=dependencies)
    app.include_router(create_fallback_router())
    app.mount("/auth/assets", StaticFiles(packages=[("pergola.auth", "assets")]))
    return app
