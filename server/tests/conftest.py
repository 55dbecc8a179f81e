"""Tests share one database; each works in an organisation of its own."""

import secrets
from datetime import UTC, datetime
from uuid import uuid4

import httpx2
import pytest
import time_machine

from dev.databases import create_temporary_database
from pergola.config import Settings
from pergola.scheduler import JobContext
from tests.accounts import Accounts
from tests.apps import run_app
from tests.database_proxy import run_database_proxy
from tests.factories import create_property, create_unit
from tests.live_server import run_live_server
from tests.mailers import RecordingMailer
from tests.sign_in import SignInFlow

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("pergola_test") as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(),
        public_url="http://localhost:8000",
        mail_from="Pergola <no-reply@example.com>",
    )


@pytest.fixture(scope="session")
async def app(settings):
    async with run_app(settings) as app:
        yield app


@pytest.fixture(scope="session")
async def live_server(tmp_path_factory):
    """Two uvicorn workers on a database of their own. Do not combine it with `clock`."""
    async with (
        create_temporary_database("pergola_live") as url,
        run_live_server(url, tmp_path_factory.mktemp("live_server")) as server,
    ):
        yield server


@pytest.fixture
async def proxy(database_url):
    async with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def mailer(app):
    default_mailer = app.state.mailer
    app.state.mailer = RecordingMailer()
    yield app.state.mailer
    app.state.mailer = default_mailer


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


@pytest.fixture
async def villa(owner):
    return await create_property(owner, name="Villa Azul")


@pytest.fixture
async def staff(accounts, owner, hotel):
    """An API client for a staff member who is assigned to `hotel` only."""
    return await accounts.create_staff(owner, [hotel])


@pytest.fixture
def sign_in(app, mailer, clock):
    """The sign-in flow for a new email address, from a client address of its own."""
    transport = httpx2.ASGITransport(app, client=(uuid4().hex, 0))
    client = httpx2.AsyncClient(transport=transport, base_url="http://testserver")
    return SignInFlow(client, lambda recipient: mailer.list_emails(recipient)[-1].text)


@pytest.fixture
def connection_counts_at_send(app, mailer):
    """The number of pooled connections in use at each `send_email`."""
    pool = app.state.session_factory.kw["bind"].pool
    connection_counts = []

    async def record_connection_count(_email):
        connection_counts.append(pool.checkedout())

    mailer.send_email = record_connection_count
    return connection_counts
