import asyncio

import asyncpg
import pytest

from pergola.events.publisher import NOTIFY_CHANNEL, Change
from tests.bookings.api_calls import send_edit, send_move
from tests.factories import create_booking, read_json

NOTIFICATION_TIMEOUT_SECONDS = 10


@pytest.fixture
async def read_changes(database_url):
    """Yield a function that returns the next booking changes as (id, property id) pairs."""
    queue = asyncio.Queue()

    def enqueue_booking_change(_connection, _process_id, _channel, payload):
        change = Change.model_validate_json(payload)
        if change.type == "booking":
            queue.put_nowait((str(change.id), str(change.property_id)))

    async def read_changes(count):
        async with asyncio.timeout(NOTIFICATION_TIMEOUT_SECONDS):
            return {await queue.get() for _ in range(count)}

    connection = await asyncpg.connect(database_url)
    await connection.add_listener(NOTIFY_CHANNEL, enqueue_booking_change)
    yield read_changes
    await connection.close()


async def test_creating_publishes_a_change(owner, hotel, unit, read_changes):
    booking = await create_booking(owner, unit)

    assert await read_changes(1) == {(booking["id"], hotel["id"])}


async def test_deleting_publishes_a_change(owner, hotel, unit, read_changes):
    booking = await create_booking(owner, unit, status="pending")
    await read_changes(1)

    await owner.delete(f"/bookings/{booking['id']}")

    assert await read_changes(1) == {(booking["id"], hotel["id"])}


async def test_changing_property_publishes_to_both(
    owner, hotel, villa, unit, villa_unit, read_changes
):
    booking = await create_booking(owner, unit)
    await read_changes(1)

    read_json(await send_edit(owner, booking, unit_id=villa_unit["id"]))

    assert await read_changes(2) == {(booking["id"], hotel["id"]), (booking["id"], villa["id"])}


async def test_swap_publishes_both_bookings(owner, hotel, unit, other_unit, read_changes):
    first = await create_booking(owner, unit)
    second = await create_booking(owner, other_unit)
    await read_changes(2)

    read_json(await send_move(owner, first, other_unit, swap_booking_id=second["id"]))

    assert await read_changes(2) == {(first["id"], hotel["id"]), (second["id"], hotel["id"])}
