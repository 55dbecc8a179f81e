"""Faults of a server that this module starts, which reaches its database through a proxy."""

import asyncio
import os
import re
import signal
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from dev.databases import create_temporary_database
from pergola.bookings.models import Booking, BookingEvent
from pergola.events.listener import APPLICATION_NAME
from pergola.inventory.locks import lock_properties
from pergola.inventory.models import PropertyDailyTotal, UnitNight
from tests.database_proxy import run_database_proxy
from tests.event_streams import RESYNC, open_event_stream
from tests.factories import create_booking, create_unit, list_items, read_json
from tests.live_server import run_live_server
from tests.polling import wait_until, wait_until_blocked
from tests.reliability.api_requests import build_request, send_request
from tests.reliability.booking_writers import CONNECTION_FAILURE, NIGHT_COUNT, run_booking_writers
from tests.reliability.records import build_stay
from tests.reliability.run_size import SCALE
from tests.sign_in import SignInFlow

WORKER_PID_PATTERN = re.compile(r"Started server process \[(\d+)\]")
TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()"
    " AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)
COUNT_LISTENERS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
    " AND application_name = :name AND state = 'idle' AND query <> ''"
).bindparams(name=APPLICATION_NAME)


@pytest.fixture(scope="module")
async def proxy():
    async with create_temporary_database("pergola_faults") as url, run_database_proxy(url) as proxy:
        yield proxy


@pytest.fixture(scope="module")
async def live_server(proxy, tmp_path_factory):
    async with run_live_server(proxy.url, tmp_path_factory.mktemp("faults")) as server:
        yield server


@pytest.fixture
def app(accounts):
    """Points `session` at the live server's database."""
    return accounts.app


@pytest.fixture
async def units(owner, hotel):
    return [await create_unit(owner, hotel, name=f"Room {index}") for index in range(6)]


async def assert_bookings_are_complete(session, hotel, expected_ids):
    night_count = select(func.count()).where(UnitNight.booking_id == Booking.id).scalar_subquery()
    event_count = (
        select(func.count()).where(BookingEvent.booking_id == Booking.id).scalar_subquery()
    )
    rows = await session.execute(
        select(Booking.id, night_count, event_count).filter_by(property_id=hotel["id"])
    )
    total_night_count = await session.scalar(
        select(func.sum(PropertyDailyTotal.direct_nights)).filter_by(property_id=hotel["id"])
    )

    counts_by_id = {str(booking_id): counts for booking_id, *counts in rows}
    assert counts_by_id == {booking_id: [NIGHT_COUNT, 1] for booking_id in expected_ids}
    assert total_night_count == NIGHT_COUNT * len(expected_ids)


async def kill_oldest_worker(live_server):
    """Send SIGKILL to one of the server's workers, and wait until uvicorn has replaced it."""
    worker_pids = WORKER_PID_PATTERN.findall(live_server.read_log())
    os.kill(int(worker_pids[-live_server.worker_count]), signal.SIGKILL)

    async def is_replaced():
        return live_server.read_log().count("Application startup complete") > len(worker_pids)

    await wait_until(is_replaced)


async def wait_for_listeners(live_server):
    async def is_every_worker_listening():
        async with live_server.accounts.app.state.session_factory() as session:
            # The application behind `accounts` has a listener too.
            return await session.scalar(COUNT_LISTENERS) == live_server.worker_count + 1

    await wait_until(is_every_worker_listening)


async def test_killed_workers_lose_no_write(live_server, session, owner, hotel, units):
    async with run_booking_writers(owner, units) as writers:
        for _ in range(live_server.worker_count * SCALE):
            await kill_oldest_worker(live_server)
            await writers.wait_for_bookings()

    assert writers.failure_counts.keys() <= {CONNECTION_FAILURE}
    await assert_bookings_are_complete(session, hotel, writers.acknowledged_ids)


async def test_database_outage_loses_no_write(proxy, session, owner, hotel, units):
    async with run_booking_writers(owner, units) as writers:
        for _ in range(3 * SCALE):
            proxy.stop_server()
            await writers.wait_for_status(503)
            await proxy.start_server()
            await writers.wait_for_bookings()

    assert writers.failure_counts.keys() == {503}
    await assert_bookings_are_complete(session, hotel, writers.acknowledged_ids)


async def test_terminated_backends_lose_no_write(session, owner, hotel, units):
    async with run_booking_writers(owner, units) as writers:
        for _ in range(3 * SCALE):
            await session.execute(TERMINATE_OTHER_BACKENDS)
            await session.commit()
            await writers.wait_for_bookings()

    assert writers.failure_counts.keys() <= {503}
    await assert_bookings_are_complete(session, hotel, writers.acknowledged_ids)


async def test_interrupted_import_is_a_503_and_saves_nothing(app, session, owner, unit):
    await lock_properties(session, [UUID(unit["property_id"])])
    request = build_request("POST /imports", {"unit_id": unit["id"]})
    import_task = asyncio.create_task(send_request(owner, "POST /imports", request))
    await wait_until_blocked(app)

    await session.execute(TERMINATE_OTHER_BACKENDS)
    status, _ = await import_task

    assert status == 503
    assert await list_items(owner, "/bookings") == []


async def test_open_stream_outlasts_a_database_outage(live_server, proxy, owner, unit):
    await wait_for_listeners(live_server)
    async with open_event_stream(owner) as stream:
        proxy.stop_server()
        await proxy.start_server()
        while await stream.read_event() not in (RESYNC, None):
            pass

        booking = await create_booking(owner, unit, **build_stay(0))

        assert (await stream.skip_to_change(booking["id"]))["type"] == "booking"


async def test_sign_in_recovers_after_an_smtp_outage(live_server, accounts):
    sign_in = SignInFlow(
        accounts.create_anonymous(),
        lambda recipient: live_server.inbox.list_messages(recipient)[-1]["Subject"],
    )
    live_server.inbox.stop_server()
    refusal = await sign_in.request_code()
    live_server.inbox.start_server()

    assert read_json(refusal, 503)["code"] == "mail_unavailable"
    assert "access_token" in await sign_in.obtain_tokens()
