"""The paged list of bookings, in `check_in` order."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterator
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking
from pergola.bookings.reads.queries import (
    get_earliest_check_in,
    list_summary_columns,
    match_scope,
    select_name,
)
from pergola.bookings.reads.search import match_search_query
from pergola.bookings.reads.summaries import summarize_booking
from pergola.bookings.responses import FeedPage, StayNight
from pergola.bookings.schemas import FeedQuery
from pergola.database import fetch_rows, force_custom_plans, match_any
from pergola.dates import get_now
from pergola.errors import FieldError
from pergola.inventory.models import UnitNight
from pergola.money import format_amount
from pergola.properties.models import Unit

FEED_QUERY = select(*list_summary_columns(Booking.unit_id))
STAY_NIGHT_QUERY = (
    FEED_QUERY.add_columns(
        UnitNight.unit_id.label("night_unit_id"),
        select_name(Unit, UnitNight.unit_id).label("night_unit_name"),
        UnitNight.room_revenue.label("night_revenue"),
    )
    .join_from(Booking, UnitNight, UnitNight.booking_id == Booking.id)
    .where(UnitNight.sold_channel.is_not(None))
)
SORT_COLUMNS = {
    "asc": (Booking.check_in, Booking.id),
    "desc": (Booking.check_in.desc(), Booking.id.desc()),
}


async def load_feed_page(session: AsyncSession, *, caller: Caller, query: FeedQuery) -> FeedPage:
    statement = (
        (STAY_NIGHT_QUERY if query.stay_date else FEED_QUERY)
        .where(*generate_conditions(caller, query))
        .order_by(*SORT_COLUMNS[query.order])
        # The extra row shows whether another page follows.
        .limit(query.limit + 1)
    )
    if query.search_query:
        await force_custom_plans(session)
    rows = await fetch_rows(session, statement)
    now = get_now()
    items = [summarize_booking(row, caller=caller, now=now) for row in rows[: query.limit]]
    if query.stay_date:
        for item in items:
            item["stay_night"] = build_stay_night(item, caller.currency_precision)

    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor(items[-1]["check_in"], items[-1]["id"]) if has_next_page else None
    return FeedPage.model_validate({"items": items, "next_cursor": next_cursor})


def generate_conditions(caller: Caller, query: FeedQuery) -> Iterator[ColumnElement[bool]]:
    yield match_scope(caller, query.scope)
    if query.check_in_from:
        yield Booking.check_in >= query.check_in_from
    if query.check_in_to:
        yield Booking.check_in < query.check_in_to
    if query.check_out_from:
        yield Booking.check_out >= query.check_out_from
        yield Booking.check_in >= get_earliest_check_in(query.check_out_from)
    if query.status:
        yield Booking.status.in_(query.status)
    if query.search_query:
        yield match_search_query(query.search_query)
    if query.stay_date:
        yield UnitNight.date == query.stay_date
        yield match_any(UnitNight.property_id, caller.resolve_scope(query.scope))
    if query.cursor:
        sort_key, last_key = tuple_(Booking.check_in, Booking.id), decode_cursor(query.cursor)
        yield sort_key > last_key if query.order == "asc" else sort_key < last_key


def build_stay_night(row: dict[str, Any], precision: int) -> StayNight:
    return StayNight(
        unit_id=row["night_unit_id"],
        unit_name=row["night_unit_name"],
        room_revenue=format_amount(row["night_revenue"], precision),
    )


def encode_cursor(check_in: date, booking_id: UUID) -> str:
    """Encode the sort key of a page's last booking."""
    return urlsafe_b64encode(f"{check_in}/{booking_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[date, UUID]:
    try:
        check_in, booking_id = urlsafe_b64decode(cursor).decode().split("/")
        return date.fromisoformat(check_in), UUID(booking_id)
    except ValueError as error:
        raise FieldError(
            "cursor", "invalid_cursor", "cursor must be the next_cursor of an earlier page"
        ) from error
