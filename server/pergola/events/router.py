from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request
from sse_starlette import EventSourceResponse

from pergola.access import CallerDependency, ScopeParameter
from pergola.auth.access_tokens import TokenExpiry, UserSubject
from pergola.database import SessionFactoryDependency
from pergola.events.broker import Broker, MessageQueue
from pergola.events.stream import generate_events

PING_INTERVAL_SECONDS = 10
SEND_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["events"])


async def subscribe_to_org(
    request: Request, user_subject: UserSubject, x_org_id: Annotated[UUID, Header()]
) -> AsyncIterator[MessageQueue]:
    broker: Broker = request.app.state.broker
    with broker.subscribe(org_id=x_org_id, user_subject=user_subject) as queue:
        yield queue


@router.get("/events", response_class=EventSourceResponse, status_code=200)
async def stream_events(
    # Resolved before `caller`, so that no membership change falls between the two.
    queue: Annotated[MessageQueue, Depends(subscribe_to_org)],
    caller: CallerDependency,
    user_subject: UserSubject,
    expires_at: TokenExpiry,
    session_factory: SessionFactoryDependency,
    scope: ScopeParameter = "all",
) -> EventSourceResponse:
    """Server-sent events, until the access token expires or access to `scope` ends.

    `resync` is sent on connecting and whenever events may have been missed. `change` carries
    `{type, id, property_id}`.
    """
    caller.resolve_scope(scope)
    events = generate_events(
        queue,
        session_factory,
        caller=caller,
        user_subject=user_subject,
        scope=scope,
        expires_at=expires_at,
    )
    return EventSourceResponse(
        events, ping=PING_INTERVAL_SECONDS, send_timeout=SEND_TIMEOUT_SECONDS
    )
