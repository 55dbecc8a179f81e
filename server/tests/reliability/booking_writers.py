"""Clients that create bookings without pause and, like the app, retry each under one id."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from itertools import count
from uuid import uuid4

import httpx2

from tests.factories import build_booking
from tests.polling import POLL_INTERVAL_SECONDS, wait_until
from tests.reliability.records import build_stay

NIGHT_COUNT = 3
CONNECTION_FAILURE = "connection_failure"


class BookingWriters:
    def __init__(self, client):
        self.client = client
        self.acknowledged_ids = set()
        self.failure_counts = Counter()
        self.is_stopping = False

    async def write_bookings(self, unit):
        for day_offset in count(step=NIGHT_COUNT):
            if self.is_stopping:
                return
            body = build_booking(unit, id=str(uuid4()), **build_stay(day_offset, NIGHT_COUNT))
            while (outcome := await self.post_booking(body)) != 201:
                assert outcome in {503, CONNECTION_FAILURE}
                self.failure_counts[outcome] += 1
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
            self.acknowledged_ids.add(body["id"])

    async def post_booking(self, body):
        try:
            return (await self.client.post("/bookings", json=body)).status_code
        except httpx2.TransportError:
            return CONNECTION_FAILURE

    async def wait_for_bookings(self, booking_count=20):
        expected_count = len(self.acknowledged_ids) + booking_count

        async def has_enough_bookings():
            return len(self.acknowledged_ids) >= expected_count

        await wait_until(has_enough_bookings)

    async def wait_for_status(self, status):
        previous_count = self.failure_counts[status]

        async def has_received_status():
            return self.failure_counts[status] > previous_count

        await wait_until(has_received_status)


@asynccontextmanager
async def run_booking_writers(client, units):
    """Run one writer per unit. On exit, each one finishes the booking that it has begun."""
    writers = BookingWriters(client)
    async with asyncio.TaskGroup() as tasks:
        for unit in units:
            tasks.create_task(writers.write_bookings(unit))
        await writers.wait_for_bookings()
        yield writers
        writers.is_stopping = True
