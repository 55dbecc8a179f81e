from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.types import Lifespan

from pergola import health
from pergola.auth import router as auth
from pergola.blocks import router as blocks
from pergola.bookings import router as bookings
from pergola.calendars import router as calendars
from pergola.errors import ErrorBody
from pergola.events import router as events
from pergola.exports import router as exports
from pergola.imports import router as imports
from pergola.lookups import router as lookups
from pergola.me import router as me
from pergola.members import router as members
from pergola.orgs import router as orgs
from pergola.properties import router as properties
from pergola.statements import router as statements
from pergola.stats import router as stats

ROUTERS = (
    health.router,
    auth.router,
    me.router,
    lookups.router,
    orgs.router,
    members.router,
    properties.router,
    bookings.router,
    blocks.router,
    calendars.router,
    stats.router,
    events.router,
    imports.router,
    exports.router,
    statements.router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the application's routes, without settings or a database."""
    app = FastAPI(
        title="Pergola",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive documentation pages load scripts from a CDN.
        docs=None,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/auth/assets", StaticFiles(packages=[("pergola.auth", "assets")]))
    return app
