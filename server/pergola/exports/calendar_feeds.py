"""Each unit's secret iCalendar link, from which booking channels read the held nights."""

import hashlib
import secrets
from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID, uuid5

from icalendar import Calendar, Event
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.dates import ONE_DAY, DateRange, get_now, get_today, merge_ranges
from pergola.errors import ApiError
from pergola.inventory.locks import lock_record
from pergola.inventory.models import UnitNight
from pergola.orgs.models import Organisation
from pergola.properties.models import Property, Unit
from pergola.properties.unit_changes import publish_unit_change

SECRET_BYTE_COUNT = 32
# Longer than any stay or block, so that an event in progress keeps its real start date.
LOOKBACK = timedelta(days=400)


class UnknownFeedError(ApiError):
    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", "no calendar feed has this secret")


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


async def create_feed_secret(session: AsyncSession, *, caller: Caller, unit_id: UUID) -> str:
    """Return a new secret for the unit's feed. The previous one stops working."""
    secret = secrets.token_urlsafe(SECRET_BYTE_COUNT)
    await save_secret_hash(session, caller=caller, unit_id=unit_id, secret_hash=hash_secret(secret))
    return secret


async def save_secret_hash(
    session: AsyncSession, *, caller: Caller, unit_id: UUID, secret_hash: str | None
) -> None:
    unit = await lock_record(session, caller, Unit, unit_id)
    unit.calendar_feed_secret_hash = secret_hash
    await publish_unit_change(session, caller, unit)


async def render_feed(session: AsyncSession, *, secret: str) -> bytes:
    result = await session.execute(
        select(Unit.id, Unit.name, Property.name.label("property_name"), Organisation.timezone)
        .join(Property, Property.id == Unit.property_id)
        .join(Organisation, Organisation.id == Property.org_id)
        .where(Unit.calendar_feed_secret_hash == hash_secret(secret))
    )
    unit = result.one_or_none()
    if unit is None:
        raise UnknownFeedError

    calendar = Calendar()
    calendar.add("prodid", "-//Pergola//Availability//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", f"{unit.property_name} · {unit.name}")
    held_ranges = await load_held_ranges(session, unit.id, today=get_today(unit.timezone))
    for uid, dates in held_ranges.items():
        calendar.add_component(build_event(uid, dates))
    content: bytes = calendar.to_ical()
    return content


async def load_held_ranges(
    session: AsyncSession, unit_id: UUID, *, today: date
) -> dict[UUID, DateRange]:
    """Return the unit's stays and blocks that end today or later, keyed by a stable UID."""
    rows = await session.execute(
        select(func.coalesce(UnitNight.booking_id, UnitNight.block_id), UnitNight.date)
        .where(UnitNight.unit_id == unit_id, UnitNight.date >= today - LOOKBACK)
        .order_by(UnitNight.date)
    )
    nights_by_holder_id = defaultdict(list)
    for holder_id, night in rows:
        nights_by_holder_id[holder_id].append(DateRange(night, night + ONE_DAY))
    # A guest who moves out of the unit and back holds several ranges of it.
    return {
        uuid5(unit_id, f"{holder_id}/{index}"): dates
        for holder_id, nights in nights_by_holder_id.items()
        for index, dates in enumerate(merge_ranges(nights))
        if dates.end >= today
    }


def build_event(uid: UUID, dates: DateRange) -> Event:
    event = Event()
    event.add("uid", str(uid))
    event.add("dtstamp", get_now())
    event.add("dtstart", dates.start)
    event.add("dtend", dates.end)
    event.add("summary", "Not available")
    return event
