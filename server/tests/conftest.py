"""Tests share one database; each works in an organisation of its own."""

from datetime import UTC, datetime

import pytest
import time_machine

from dev.databases import create_temporary_database
from pergola.auth.policy import SignInPolicy
from pergola.config import Settings
from pergola.main import build_app
from pergola.scheduler import JobContext
from tests.accounts import Accounts
from tests.factories import create_property, create_unit
from tests.mailers import RecordingMailer

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("pergola_test") as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, secret_key="k3Vq8zN1xWb7Tg5Rj0LpYc2Hs9Dm4Fa6")


@pytest.fixture(scope="session")
async def app(settings):
    app = build_app(settings, mailer=RecordingMailer(), sign_in_policy=SignInPolicy(), jobs=())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def mailer(app):
    app.state.mailer = RecordingMailer()
    return app.state.mailer


@pytest.fixture
def job_context(app, mailer):
    return JobContext(app.state.session_factory, mailer)


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def clock():
    """Set the time to noon UTC on 2027-03-10; `clock.move_to` and `clock.shift` change it."""
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def accounts(app, clock):
    return Accounts(app)


@pytest.fixture
async def owner(accounts):
    """An API client for the owner of a new organisation that uses EUR and UTC."""
    return await accounts.create_owner()


@pytest.fixture
async def hotel(owner):
    return await create_property(owner, name="Casa do Farol")


@pytest.fixture
async def unit(owner, hotel):
    return await create_unit(owner, hotel, name="Garden")


@pytest.fixture
async def other_unit(owner, hotel):
    return await create_unit(owner, hotel, name="Ocean")
