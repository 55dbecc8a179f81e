from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.blocks.models import Block
from pergola.database import match_any
from pergola.errors import NotFoundError
from pergola.properties.models import Property, Unit

RecordT = TypeVar("RecordT", Unit, Block)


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


async def lock_record(
    session: AsyncSession, caller: Caller, model: type[RecordT], record_id: UUID
) -> RecordT:
    """Check the caller's access, lock the record's property, and only then read the record."""
    record_type = model.__name__.lower()
    property_id = await session.scalar(select(model.property_id).where(model.id == record_id))
    if property_id is None:
        raise NotFoundError(record_type, record_id)
    caller.require_record_access(record_type, record_id, property_id)
    await lock_properties(session, [property_id])
    record = await session.get(model, record_id)
    if record is None:
        raise NotFoundError(record_type, record_id)
    return record
