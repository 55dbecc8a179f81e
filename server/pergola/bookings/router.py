from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pergola.access import CallerDependency, ScopeParameter
from pergola.bookings.reads.detail import load_booking_detail
from pergola.bookings.reads.feed import load_feed_page
from pergola.bookings.reads.front_desk import load_front_desk
from pergola.bookings.reads.search import suggest_guests
from pergola.bookings.responses import BookingDetail, FeedPage, FrontDesk, Guest
from pergola.bookings.schemas import (
    BookingCreate,
    BookingUpdate,
    FeedQuery,
    MoveRequest,
    TransitionRequest,
    UndoRequest,
)
from pergola.bookings.writes import creation, editing, moves, status_changes
from pergola.database import SessionDependency
from pergola.schemas import ItemList, SingleLineText

router = APIRouter(tags=["bookings"])


@router.get("/bookings")
async def list_bookings(
    session: SessionDependency, caller: CallerDependency, query: Annotated[FeedQuery, Query()]
) -> FeedPage:
    return await load_feed_page(session, caller=caller, query=query)


@router.get("/bookings/frontdesk")
async def get_front_desk(
    session: SessionDependency, caller: CallerDependency, scope: ScopeParameter = "all"
) -> FrontDesk:
    return await load_front_desk(session, caller=caller, scope=scope)


@router.post("/bookings", status_code=HTTPStatus.CREATED)
async def create_booking(
    session: SessionDependency, caller: CallerDependency, body: BookingCreate
) -> BookingDetail:
    booking_id = await creation.create_booking(session, caller=caller, request=body)
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.get("/bookings/{booking_id}")
async def get_booking(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID
) -> BookingDetail:
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.patch("/bookings/{booking_id}")
async def update_booking(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID, body: BookingUpdate
) -> BookingDetail:
    """Edit a booking. A new `unit_id` moves an in-house guest from today."""
    await editing.edit_booking(session, caller=caller, booking_id=booking_id, request=body)
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.delete("/bookings/{booking_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_booking(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID
) -> None:
    """Delete a pending booking."""
    await creation.delete_booking(session, caller=caller, booking_id=booking_id)


@router.post("/bookings/{booking_id}/transition")
async def transition_booking(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID, body: TransitionRequest
) -> BookingDetail:
    await status_changes.transition_booking(
        session, caller=caller, booking_id=booking_id, request=body
    )
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.post("/bookings/{booking_id}/undo")
async def undo_transition(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID, body: UndoRequest
) -> BookingDetail:
    """Undo the booking's latest event, if it is a transition of the last 24 hours."""
    await status_changes.undo_transition(
        session, caller=caller, booking_id=booking_id, version=body.version
    )
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.post("/bookings/{booking_id}/move")
async def move_booking(
    session: SessionDependency, caller: CallerDependency, booking_id: UUID, body: MoveRequest
) -> BookingDetail:
    await moves.move_booking(session, caller=caller, booking_id=booking_id, request=body)
    return await load_booking_detail(session, caller=caller, booking_id=booking_id)


@router.get("/guests")
async def list_guests(
    session: SessionDependency, caller: CallerDependency, search_query: SingleLineText
) -> ItemList[Guest]:
    """Suggest returning guests by name or phone, from the bookings that the caller may access."""
    return ItemList(items=await suggest_guests(session, caller=caller, search_query=search_query))
