"""The production entry point: `uvicorn pergola.main:create_app --factory`."""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from pergola.config import Settings
from pergola.database import create_engine
from pergola.error_handlers import register_error_handlers
from pergola.jobs import JOBS
from pergola.mail import Mailer, SmtpMailer
from pergola.routes import create_api
from pergola.scheduler import Job, JobContext, run_scheduler


def create_app(
    settings: Settings | None = None, *, mailer: Mailer | None = None, jobs: Iterable[Job] = JOBS
) -> FastAPI:
    settings = settings or Settings()
    mailer = mailer or SmtpMailer(settings)
    engine = create_engine(settings)
    session_factory = async_sessionmaker(engine, expire_on_commit=False)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(jobs, JobContext(session_factory, mailer)):
            yield
        await engine.dispose()

    app = create_api(lifespan=manage_lifespan)
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.mailer = mailer
    register_error_handlers(app)
    return app
