from operator import attrgetter
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dev.stand_in.blocks import build_block_response
from dev.stand_in.booking_records import add_booking, build_detail, revise_booking
from dev.stand_in.store import Org, OrgDependency, find_record, get_record
from pergola.access import ScopeParameter
from pergola.blocks.models import BlockReason
from pergola.bookings.models import Booking, BookingEventType
from pergola.bookings.reads.front_desk import build_front_desk
from pergola.bookings.responses import (
    BookingDetail,
    FeedItem,
    FeedPage,
    FrontDesk,
    OwnerStay,
    StayNight,
)
from pergola.bookings.rules.edits import validate_edit
from pergola.bookings.rules.history import select_changed_values
from pergola.bookings.rules.nights import derive_nights
from pergola.bookings.rules.search_text import normalize_text
from pergola.bookings.rules.transitions import plan_transition
from pergola.bookings.schemas import BookingCreate, BookingUpdate, FeedQuery, TransitionRequest
from pergola.dates import MAX_DATE, MIN_DATE, get_now
from pergola.money import format_amount

router = APIRouter(prefix="/bookings")


def matches_query(booking: Booking, query: FeedQuery) -> bool:
    text = f"{booking.guest_name} {booking.guest_phone} {booking.reference}"
    return (
        (query.check_in_from or MIN_DATE) <= booking.check_in < (query.check_in_to or MAX_DATE)
        and booking.check_out >= (query.check_out_from or MIN_DATE)
        and (not query.status or booking.status in query.status)
        and normalize_text(query.search_query) in normalize_text(text)
    )


def build_feed_item(org: Org, booking: Booking, query: FeedQuery) -> FeedItem:
    item = FeedItem.model_validate(build_detail(org, booking))
    precision = org.details.currency_precision
    for night in derive_nights(booking, precision=precision):
        if night.date == query.stay_date and night.sold_channel:
            share = format_amount(night.room_revenue, precision)
            item.stay_night = StayNight(
                unit_id=item.unit_id, unit_name=item.unit_name, room_revenue=share
            )
    return item


@router.get("")
async def list_bookings(org: OrgDependency, query: Annotated[FeedQuery, Query()]) -> FeedPage:
    """Return every match on one page."""
    bookings = [item for item in org.list_bookings(query.scope) if matches_query(item, query)]
    bookings.sort(key=attrgetter("check_in"), reverse=query.order == "desc")
    items = [build_feed_item(org, booking, query) for booking in bookings]
    return FeedPage(
        items=[item for item in items if item.stay_night or not query.stay_date], next_cursor=None
    )


@router.get("/frontdesk")
async def get_front_desk(org: OrgDependency, scope: ScopeParameter = "all") -> FrontDesk:
    owner_stays = [
        OwnerStay.model_validate(build_block_response(org, block))
        for block in org.list_blocks(scope)
        if block.reason == BlockReason.OWNER_STAY
    ]
    bookings = [build_detail(org, booking) for booking in org.list_bookings(scope)]
    return build_front_desk(bookings, owner_stays, today=org.details.today)


@router.post("", status_code=201)
async def create_booking(org: OrgDependency, body: BookingCreate) -> BookingDetail:
    return build_detail(org, find_record(org.bookings, body.id) or add_booking(org, body))


@router.get("/{booking_id}")
async def get_booking(org: OrgDependency, booking_id: UUID) -> BookingDetail:
    return build_detail(org, get_record(org.bookings, booking_id))


@router.patch("/{booking_id}")
async def update_booking(
    org: OrgDependency, booking_id: UUID, body: BookingUpdate
) -> BookingDetail:
    booking = get_record(org.bookings, booking_id)
    values = body.model_dump(exclude_unset=True, exclude={"version"})
    if changed_values := select_changed_values(booking, values):
        validate_edit(booking, changed_values, caller=org.caller)
        revise_booking(org, booking, BookingEventType.EDIT, changed_values)
    return build_detail(org, booking)


@router.delete("/{booking_id}", status_code=204)
async def delete_booking(org: OrgDependency, booking_id: UUID) -> None:
    org.bookings.remove(get_record(org.bookings, booking_id))


@router.post("/{booking_id}/transition")
async def transition_booking(
    org: OrgDependency, booking_id: UUID, body: TransitionRequest
) -> BookingDetail:
    booking = get_record(org.bookings, booking_id)
    today, precision = org.details.today, org.details.currency_precision
    values = plan_transition(booking, body, today=today, now=get_now(), precision=precision)
    revise_booking(org, booking, BookingEventType.TRANSITION, values)
    return build_detail(org, booking)
