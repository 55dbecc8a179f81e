"""Booking search and returning-guest suggestions."""

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking
from pergola.bookings.reads.queries import match_scope
from pergola.bookings.responses import Guest
from pergola.bookings.rules.search_text import (
    GUEST_TEXT_TERMINATOR,
    normalize_text,
    parse_search_query,
)
from pergola.database import fetch_rows, force_custom_plans

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})
MAX_SUGGESTION_COUNT = 8
# Suggestions come from this many of the latest matches, so a common name costs no more.
MAX_SUGGESTION_SOURCE_COUNT = 50

GUEST_QUERY = (
    select(
        Booking.guest_name,
        Booking.guest_phone,
        Booking.guest_email,
        Booking.check_in.label("last_check_in"),
    )
    .order_by(Booking.check_in.desc(), Booking.id.desc())
    .limit(MAX_SUGGESTION_SOURCE_COUNT)
)


def match_search_query(search_query: str, *, guest_only: bool = False) -> ColumnElement[bool]:
    suffix = f"%{GUEST_TEXT_TERMINATOR}%" if guest_only else "%"
    alternatives = [
        and_(*(Booking.search_text.like(f"%{t.translate(LIKE_ESCAPES)}{suffix}") for t in terms))
        for terms in parse_search_query(search_query)
    ]
    return or_(false(), *alternatives)


async def suggest_guests(
    session: AsyncSession, *, caller: Caller, search_query: str
) -> list[Guest]:
    """Return distinct guests, latest stay first, each with the latest email that they gave."""
    query = GUEST_QUERY.where(
        match_scope(caller, "all"), match_search_query(search_query, guest_only=True)
    )
    await force_custom_plans(session)
    guests: dict[tuple[str, str | None], Guest] = {}
    for row in await fetch_rows(session, query):
        key = (normalize_text(row["guest_name"]), row["guest_phone"])
        if key in guests:
            guests[key].guest_email = guests[key].guest_email or row["guest_email"]
        elif len(guests) < MAX_SUGGESTION_COUNT:
            guests[key] = Guest(**row)
    return list(guests.values())
