"""The production entry point: `uvicorn pergola.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from pergola.auth.policy import SignInPolicy
from pergola.config import Settings
from pergola.database import (
    BULK_COMMAND_TIMEOUT_SECONDS,
    BULK_POOL_SIZE,
    COMMAND_TIMEOUT_SECONDS,
    create_engine,
)
from pergola.error_handlers import register_error_handlers
from pergola.events.broker import Broker
from pergola.events.listener import run_listener
from pergola.jobs import JOBS
from pergola.logs import install_log_filters
from pergola.mail import Mailer, SmtpMailer
from pergola.middleware import register_middleware
from pergola.routes import create_api
from pergola.scheduler import Job, JobContext, run_scheduler

DISPOSE_TIMEOUT_SECONDS = 1


def create_app() -> FastAPI:
    install_log_filters()
    settings = Settings()
    return build_app(settings, mailer=SmtpMailer(settings), sign_in_policy=SignInPolicy())


def build_app(
    settings: Settings, *, mailer: Mailer, sign_in_policy: SignInPolicy, jobs: Iterable[Job] = JOBS
) -> FastAPI:
    engine = create_engine(settings, command_timeout=COMMAND_TIMEOUT_SECONDS)
    bulk_engine = create_engine(
        settings, command_timeout=BULK_COMMAND_TIMEOUT_SECONDS, pool_size=BULK_POOL_SIZE
    )
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    broker = Broker()

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with (
            run_listener(settings.database_listen_url or settings.database_url, broker),
            run_scheduler(jobs, JobContext(session_factory, mailer)),
        ):
            # Full garbage collections then skip the objects created at start-up.
            gc.freeze()
            yield
        # A silent database never confirms that a connection is closed.
        with suppress(TimeoutError):
            async with asyncio.timeout(DISPOSE_TIMEOUT_SECONDS):
                await engine.dispose()
                await bulk_engine.dispose()

    app = create_api(lifespan=manage_lifespan)
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.bulk_engine = bulk_engine
    app.state.mailer = mailer
    app.state.sign_in_policy = sign_in_policy
    app.state.broker = broker
    register_error_handlers(app)
    register_middleware(app)
    return app
