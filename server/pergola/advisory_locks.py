"""Named PostgreSQL locks, shared by all workers and released when the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def try_advisory_lock(session: AsyncSession, name: str) -> bool:
    """Return whether the lock was acquired, without waiting for it."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(await session.scalar(statement))
