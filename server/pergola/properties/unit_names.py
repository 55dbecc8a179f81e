"""Unit names are unique within a property, in any case. The property's lock keeps them so."""

from collections.abc import Container
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.errors import FieldError
from pergola.properties.models import Unit


async def load_folded_names(session: AsyncSession, property_id: UUID) -> set[str]:
    names = await session.scalars(select(Unit.name).where(Unit.property_id == property_id))
    return {name.casefold() for name in names}


def require_unused_name(name: str, folded_names: Container[str], *, field: str) -> None:
    if name.casefold() in folded_names:
        raise FieldError(
            field, "duplicate_unit_name", f"{field} ({name!r}) is used by another unit"
        )
