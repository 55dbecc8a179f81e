"""The worker's one LISTEN connection, outside the pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg

from pergola.database import CONNECT_TIMEOUT_SECONDS
from pergola.events.broker import Broker
from pergola.events.publisher import NOTIFY_CHANNEL, Change
from pergola.logs import describe_exception, logger

APPLICATION_NAME = "pergola-listener"
HEARTBEAT_INTERVAL_SECONDS = 5.0
HEARTBEAT_TIMEOUT_SECONDS = 5.0
RECONNECT_DELAY_SECONDS = 1.0


async def listen_until_disconnected(
    database_url: str, broker: Broker, first_attempt_done: asyncio.Event
) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        broker.dispatch_change(Change.model_validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=HEARTBEAT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        closed = asyncio.Event()
        connection.add_termination_listener(lambda _: closed.set())
        await connection.add_listener(NOTIFY_CHANNEL, handle_notification)
        broker.dispatch_resync()
        first_attempt_done.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(closed.wait(), HEARTBEAT_INTERVAL_SECONDS)
            # Raises on a closed connection, and times out on one that died silently.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


async def listen_forever(
    database_url: str, broker: Broker, first_attempt_done: asyncio.Event
) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, broker, first_attempt_done)
        except Exception as error:
            logger.warning("LISTEN connection failed: %s", describe_exception(error))
        first_attempt_done.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(database_url: str, broker: Broker) -> AsyncIterator[None]:
    """Listen in the background. The server also starts while the database is unreachable."""
    first_attempt_done = asyncio.Event()
    task = asyncio.create_task(listen_forever(database_url, broker, first_attempt_done))
    try:
        await first_attempt_done.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
