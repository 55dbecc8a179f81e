import asyncio
import json
from contextlib import asynccontextmanager

from tests.polling import WAIT_TIMEOUT_SECONDS

RESYNC = ("resync", {})


class EventStream:
    def __init__(self, response):
        self.lines = response.aiter_lines()

    async def read_event(self):
        """Return the next event as `(name, data)`, or None when the server ends the stream."""
        event_name = None
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            async for line in self.lines:
                field, _, value = line.partition(": ")
                if field == "event":
                    event_name = value
                elif field == "data":
                    return event_name, json.loads(value)
        return None

    async def read_change(self):
        event_name, change = await self.read_event()
        assert event_name == "change"
        return change

    async def skip_to_change(self, record_id):
        change = await self.read_change()
        while change["id"] != record_id:
            change = await self.read_change()
        return change


@asynccontextmanager
async def open_event_stream(client, scope="all"):
    """Yield the live server's stream, positioned after its initial `resync`."""
    async with client.stream("GET", "/events", params={"scope": scope}) as response:
        assert response.status_code == 200, await response.aread()
        stream = EventStream(response)
        assert await stream.read_event() == RESYNC
        yield stream
