"""The organisation's lock, which every write takes before it reads the caller's membership.

Ordinary writes share it. A change to the team or to the organisation holds it exclusively, so it
waits for the writes in progress, and later writes see its result. It is an advisory lock because
those are granted in order; shared row locks would starve an exclusive one.

Lock order: the user's row, organisations by id, properties by id, member rows. A transaction
never upgrades the lock from shared to exclusive, because two such upgrades deadlock.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.advisory_locks import acquire_advisory_lock


async def lock_org(session: AsyncSession, org_id: UUID, *, is_exclusive: bool) -> None:
    await acquire_advisory_lock(session, f"org:{org_id}", is_exclusive=is_exclusive)
