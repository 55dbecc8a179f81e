"""Loads the organisation's bookings that a file's rows may repeat."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Text, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking, BookingEvent, BookingStatus
from pergola.database import match_any
from pergola.imports.formats.text import normalize_name
from pergola.imports.parsing.rows import ParsedRow

# Each identifying field, and how to read its old value from an event's JSON.
IDENTITY_FIELDS: dict[str, Callable[[str], object]] = {
    "unit_id": UUID,
    "guest_name": str,
    "check_in": date.fromisoformat,
    "check_out": date.fromisoformat,
}
BATCH_ROW_COUNT = 2000


class Identity(NamedTuple):
    """With the unit, this identifies a row that has no reference."""

    guest_name: str
    check_in: date
    check_out: date


def build_identity(guest_name: str, check_in: date, check_out: date) -> Identity:
    return Identity(normalize_name(guest_name), check_in, check_out)


@dataclass(frozen=True, slots=True)
class KnownBooking:
    id: UUID
    reference: str
    external_reference: str | None
    check_in: date
    check_out: date
    room_revenue: Decimal
    status: BookingStatus
    # Earlier values are included, so that a file still matches a booking edited or moved since.
    unit_ids: tuple[UUID, ...]
    identities: tuple[Identity, ...]


async def load_known_bookings(
    session: AsyncSession, rows: Sequence[ParsedRow], *, org_id: UUID
) -> list[KnownBooking]:
    references = {
        reference.upper()
        for row in rows
        for text in (row.values.reference, row.values.external_reference)
        if text
        for reference in (text, text.partition("/")[0])
    }
    edits_by_booking_id = await load_identity_edits(session, org_id=org_id)
    bookings = await session.stream(
        select(
            Booking.id,
            Booking.reference,
            Booking.external_reference,
            Booking.room_revenue,
            Booking.status,
            *(Booking.__table__.c[name] for name in IDENTITY_FIELDS),
        )
        .where(
            Booking.org_id == org_id,
            or_(
                match_any(Booking.reference, references),
                match_any(func.upper(Booking.external_reference, type_=Text), references),
                match_any(Booking.check_in, {row.values.check_in for row in rows}),
                match_any(Booking.id, edits_by_booking_id),
            ),
        )
        .order_by(Booking.check_in, Booking.id)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    return [
        build_known_booking(booking._asdict(), edits_by_booking_id.get(booking.id, []))
        async for batch in bookings.partitions()
        for booking in batch
    ]


async def load_identity_edits(
    session: AsyncSession, *, org_id: UUID
) -> dict[UUID, list[dict[str, Any]]]:
    """Return, newest first, the old values of each event that changed an identifying field."""
    events = await session.execute(
        select(BookingEvent.booking_id, BookingEvent.changes)
        .join(Booking, Booking.id == BookingEvent.booking_id)
        .where(
            Booking.org_id == org_id,
            Booking.version > 1,
            BookingEvent.changes.has_any(array(list(IDENTITY_FIELDS))),
        )
        .order_by(BookingEvent.version.desc())
    )
    edits_by_booking_id = defaultdict(list)
    for booking_id, changes in events:
        old_values = {
            name: parse_value(changes[name]["old"])
            for name, parse_value in IDENTITY_FIELDS.items()
            if name in changes
        }
        edits_by_booking_id[booking_id].append(old_values)
    return edits_by_booking_id


def build_known_booking(values: dict[str, Any], edits: list[dict[str, Any]]) -> KnownBooking:
    versions = [values]
    for old_values in edits:
        versions.append(versions[-1] | old_values)
    return KnownBooking(
        id=values["id"],
        reference=values["reference"],
        external_reference=values["external_reference"],
        check_in=values["check_in"],
        check_out=values["check_out"],
        room_revenue=values["room_revenue"],
        status=values["status"],
        unit_ids=tuple(version["unit_id"] for version in versions),
        identities=tuple(
            build_identity(version["guest_name"], version["check_in"], version["check_out"])
            for version in versions
        ),
    )
