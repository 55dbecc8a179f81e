"""The settings for a connection pooler in transaction mode."""

import pytest
from sqlalchemy import text

from tests.accounts import Accounts
from tests.apps import run_app
from tests.factories import create_booking


@pytest.fixture
async def app(settings, proxy):
    changes = {
        "database_url": proxy.url,
        "database_listen_url": settings.database_url,
        "database_statement_cache": False,
        "database_pool_size": 1,
    }
    async with run_app(settings.model_copy(update=changes)) as app:
        yield app


@pytest.fixture
def accounts(app, clock):
    return Accounts(app)


async def test_requests_leave_no_named_prepared_statement(session, owner, unit):
    await create_booking(owner, unit)

    assert await session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) == 0


async def test_listener_connects_to_the_listen_url(app, proxy, owner):
    # The one pooled connection, as the proxy's two sockets.
    assert len(proxy.writers) == 2
