"""Creates with a client-generated id, so that a retried request saves once."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.database import Base
from pergola.errors import ConflictError

RecordT = TypeVar("RecordT", bound=Base)


async def insert_once(
    session: AsyncSession,
    model: type[RecordT],
    *,
    record_id: UUID | None,
    requested_values: Mapping[str, object],
    derived_values: Mapping[str, object] | None = None,
) -> tuple[RecordT, bool]:
    """Return the record, and whether this call created it.

    A repeat must match in all `requested_values`. These include the parent's id, so another
    organisation's record is never returned. `derived_values` are stored but not compared.
    """
    record_id = record_id or uuid4()
    created_record = await session.scalar(
        insert(model)
        .values(id=record_id, **requested_values, **(derived_values or {}))
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(model)
    )
    if created_record is not None:
        return created_record, True

    existing_record = await session.get(model, record_id)
    if existing_record is None or any(
        getattr(existing_record, name) != value for name, value in requested_values.items()
    ):
        raise ConflictError("id_in_use", f"id {record_id} belongs to a record with other values")
    return existing_record, False
