"""Live updates: every write makes each open stream resync."""

from collections.abc import AsyncIterator

from fastapi import APIRouter, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from dev.stand_in.store import OrgDependency
from pergola.events.router import PING_INTERVAL_SECONDS
from pergola.events.stream import RESYNC_EVENT

router = APIRouter()


async def announce_write(request: Request) -> AsyncIterator[None]:
    yield
    if request.method != "GET":
        request.app.state.broker.dispatch_resync()


@router.get("/events", response_class=EventSourceResponse, status_code=200)
async def stream_events(request: Request, org: OrgDependency) -> EventSourceResponse:
    async def generate_events() -> AsyncIterator[ServerSentEvent]:
        broker = request.app.state.broker
        with broker.subscribe(org_id=org.id, user_subject=org.caller.user_subject) as queue:
            while True:
                yield RESYNC_EVENT
                await queue.get()

    return EventSourceResponse(generate_events(), ping=PING_INTERVAL_SECONDS)
