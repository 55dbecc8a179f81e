"""Named PostgreSQL locks, shared by all workers and released when the transaction ends."""

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

LOCK_KEY = func.hashtextextended(bindparam("name", type_=Text()), 0)
EXCLUSIVE_LOCK_QUERY = select(func.pg_advisory_xact_lock(LOCK_KEY))
SHARED_LOCK_QUERY = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))
TRY_LOCK_QUERY = select(func.pg_try_advisory_xact_lock(LOCK_KEY))


async def acquire_advisory_lock(
    session: AsyncSession, name: str, *, is_exclusive: bool = True
) -> None:
    query = EXCLUSIVE_LOCK_QUERY if is_exclusive else SHARED_LOCK_QUERY
    await session.execute(query, {"name": name})


async def try_advisory_lock(session: AsyncSession, name: str) -> bool:
    """Return whether the lock was acquired, without waiting for it."""
    return bool(await session.scalar(TRY_LOCK_QUERY, {"name": name}))
