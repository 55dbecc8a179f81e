"""Turns an organisation's changes into the events that one member may see."""

import asyncio
from collections.abc import AsyncIterator
from datetime import datetime

from asyncpg import PostgresError
from sqlalchemy.exc import SQLAlchemyError
from sse_starlette import ServerSentEvent

from pergola.access import Caller, Scope, load_caller
from pergola.database import SessionFactory
from pergola.dates import get_now
from pergola.errors import ApiError
from pergola.events.broker import MessageQueue
from pergola.events.publisher import Change

# An event without data is not dispatched by event-stream parsers.
RESYNC_EVENT = ServerSentEvent("{}", event="resync")


def build_change_event(change: Change) -> ServerSentEvent:
    return ServerSentEvent(change.model_dump_json(exclude={"org_id"}), event="change")


def is_visible(change: Change, caller: Caller, scope: Scope) -> bool:
    if change.type == "member":
        return caller.is_owner or change.id == caller.member_id
    if change.property_id is None:
        return True
    # An owner also sees the properties that were added after `caller` was loaded.
    is_accessible = caller.is_owner or change.property_id in caller.accessible_property_ids
    return is_accessible and scope in ("all", change.property_id)


async def generate_events(
    queue: MessageQueue,
    session_factory: SessionFactory,
    *,
    caller: Caller,
    user_subject: str,
    scope: Scope,
    expires_at: datetime,
) -> AsyncIterator[ServerSentEvent]:
    """Yield events until `expires_at`, or until the caller loses access to `scope`."""
    yield RESYNC_EVENT
    while (remaining_seconds := (expires_at - get_now()).total_seconds()) > 0:
        try:
            async with asyncio.timeout(remaining_seconds):
                message = await queue.get()
        except TimeoutError:
            return

        if message == "resync":
            yield RESYNC_EVENT
        elif is_visible(message, caller, scope):
            yield build_change_event(message)

        # Messages arrive in commit order, so every later one is filtered by the new access.
        if message == "resync" or (message.type == "member" and message.id == caller.member_id):
            try:
                async with session_factory() as session:
                    caller = await load_caller(
                        session, user_subject=user_subject, org_id=caller.org_id
                    )
                caller.resolve_scope(scope)
            except (ApiError, OSError, PostgresError, SQLAlchemyError):
                # The client reconnects, and that request reports the cause.
                return
