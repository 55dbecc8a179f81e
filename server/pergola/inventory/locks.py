from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.database import match_any
from pergola.errors import NotFoundError
from pergola.properties.models import Property


async def lock_properties(session: AsyncSession, property_ids: Iterable[UUID]) -> None:
    """Serialise writes to these properties' units, bookings and blocks until the commit.

    Call it once per transaction, before reading what the write depends on. Rows are locked in
    id order, and FOR NO KEY UPDATE does not conflict with foreign key checks, so writers cannot
    deadlock.
    """
    requested_ids = set(property_ids)
    locked_ids = await session.scalars(
        select(Property.id)
        .where(match_any(Property.id, requested_ids))
        .order_by(Property.id)
        .with_for_update(key_share=True)
    )
    if deleted_ids := requested_ids - set(locked_ids):
        raise NotFoundError("property", min(deleted_ids))
