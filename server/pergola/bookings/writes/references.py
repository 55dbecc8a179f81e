"""Short booking references, unique within an organisation."""

import secrets
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking

# No 0, 1, I, L or O, which are misread, and no other vowels, which could spell words.
REFERENCE_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 6

USED_REFERENCES_QUERY = select(Booking.reference).where(
    Booking.org_id == bindparam("org_id"),
    Booking.reference == any_(bindparam("references", type_=ARRAY(Text()))),
)


def generate_reference() -> str:
    return "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))


async def allocate_references(session: AsyncSession, *, org_id: UUID, count: int) -> list[str]:
    """Return `count` distinct references that the organisation does not use yet."""
    references: set[str] = set()
    while len(references) < count:
        candidates = {generate_reference() for _ in range(count - len(references))}
        used_references = await session.scalars(
            USED_REFERENCES_QUERY, {"org_id": org_id, "references": list(candidates)}
        )
        references |= candidates.difference(used_references)
    return list(references)
