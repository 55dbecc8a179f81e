from contextlib import asynccontextmanager

from pergola.auth.policy import SignInPolicy
from pergola.main import build_app
from tests.mailers import RecordingMailer


@asynccontextmanager
async def run_app(settings):
    """Yield a started in-process application that sends no mail and schedules no job."""
    app = build_app(settings, mailer=RecordingMailer(), sign_in_policy=SignInPolicy(), jobs=())
    async with app.router.lifespan_context(app):
        yield app
