"""The database or a worker stops answering without closing its connections."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import text

from pergola import database, main
from pergola.inventory.locks import lock_properties
from tests.accounts import Accounts
from tests.apps import run_app
from tests.factories import build_booking, read_json
from tests.polling import wait_until, wait_until_blocked


@pytest.fixture
def accounts(app, clock):
    """In-process clients, because a test cannot shorten the live server's timeouts."""
    return Accounts(app)


@pytest.fixture
async def proxied_owner(settings, proxy, owner, monkeypatch):
    """`owner`, calling a second application that has a short command timeout."""
    monkeypatch.setattr(main, "COMMAND_TIMEOUT_SECONDS", 1)
    async with run_app(settings.model_copy(update={"database_url": proxy.url})) as app:
        client = Accounts(app).create_client(owner.user, owner.member)
        await wait_until_healthy(client)
        yield client


async def wait_until_healthy(client):
    async def is_healthy():
        return (await client.get("/health")).is_success

    await wait_until(is_healthy)


async def test_silent_database_is_a_503_until_the_connection_is_replaced(proxied_owner, proxy):
    proxy.mute_connections()

    assert read_json(await proxied_owner.get("/health"), 503)["code"] == "database_unavailable"
    await wait_until_healthy(proxied_owner)


async def test_write_that_times_out_is_a_503_and_saves_nothing(proxied_owner, session, owner, unit):
    await lock_properties(session, [UUID(unit["property_id"])])

    response = await proxied_owner.post("/bookings", json=build_booking(unit))
    await session.commit()

    assert read_json(response, 503)["code"] == "database_unavailable"
    assert read_json(await owner.get("/bookings"))["items"] == []


async def test_export_outlasts_the_command_timeout(app, proxied_owner, session):
    await session.execute(text("LOCK TABLE bookings"))
    export_task = asyncio.create_task(proxied_owner.get("/exports/bookings.csv"))
    await wait_until_blocked(app)

    feed_response = await proxied_owner.get("/bookings")
    await session.commit()

    assert feed_response.status_code == 503
    assert (await export_task).status_code == 200


async def test_locks_of_a_silent_worker_are_released(settings, owner, unit, monkeypatch):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_SECONDS", 2)
    async with run_app(settings) as silent_app:
        session = silent_app.state.session_factory()
        await lock_properties(session, [UUID(unit["property_id"])])

        response = await owner.post("/bookings", json=build_booking(unit))
        await session.invalidate()

    assert response.status_code == 201
