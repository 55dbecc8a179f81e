"""Sliding-window rate limits, kept in the database so that they hold across workers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.advisory_locks import acquire_advisory_lock
from pergola.database import SessionFactory
from pergola.dates import get_now
from pergola.errors import RateLimitError, UnavailableError
from pergola.rate_limits.models import RateLimitEvent
from pergola.scheduler import JobContext


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_code: str

    def build_key(self, subject: str) -> str:
        return f"{self.name}:{subject}"


async def check_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    """Raise when `subject` has reached `limit`. Other checks of it wait for the commit."""
    key = limit.build_key(subject)
    await acquire_advisory_lock(session, key)
    result = await session.execute(
        select(func.count()).where(RateLimitEvent.key == key, RateLimitEvent.expires_at > get_now())
    )
    if result.scalar_one() >= limit.max_count:
        raise RateLimitError(
            limit.error_code,
            f"{limit.name} is limited to {limit.max_count} in {limit.window.total_seconds():.0f} s",
        )


def record_event(session: AsyncSession, limit: RateLimit, *, subject: str) -> UUID:
    event = RateLimitEvent(
        id=uuid4(), key=limit.build_key(subject), expires_at=get_now() + limit.window
    )
    session.add(event)
    return event.id


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: str) -> UUID:
    """Check `limit`, count one use of it, and return the id of that event."""
    await check_rate_limit(session, limit, subject=subject)
    return record_event(session, limit, subject=subject)


@asynccontextmanager
async def refund_when_unavailable(
    session_factory: SessionFactory, event_id: UUID
) -> AsyncIterator[None]:
    """Delete the event on an `UnavailableError`, so retries in an outage lock nobody out."""
    try:
        yield
    except UnavailableError:
        async with session_factory.begin() as session:
            await session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == event_id))
        raise


async def delete_expired_rate_limit_events(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_now()))
