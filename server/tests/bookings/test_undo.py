from datetime import timedelta

import pytest

from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_completed,
    create_in_house,
    get_booking,
    get_revenue_by_day,
    read_conflict_id,
    read_error_code,
    send_edit,
    send_move,
    send_undo,
)
from tests.factories import create_booking, read_json, transition_booking

HISTORY_FIELDS = {"version", "updated_at", "events", "allowed_actions"}


def omit_history(booking):
    return {field: value for field, value in booking.items() if field not in HISTORY_FIELDS}


@pytest.mark.parametrize(
    ("create", "transition"),
    [
        (create_booking, {"to_status": "in_house"}),
        (create_booking, {"to_status": "cancelled"}),
        (create_booking, {"to_status": "cancelled", "cancellation_reason": "no_show"}),
        (create_in_house, {"to_status": "completed", "room_revenue": "360"}),
    ],
    ids=["check_in", "cancel", "no_show", "early_check_out"],
)
async def test_undo_restores_what_the_transition_changed(staff, unit, create, transition):
    booking = await create(staff, unit, **build_dates(8, 13))
    revenue_by_day = await get_revenue_by_day(staff)
    changed = await transition_booking(staff, booking, **transition)

    restored = read_json(await send_undo(staff, changed))

    assert omit_history(restored) == omit_history(booking)
    assert await get_revenue_by_day(staff) == revenue_by_day


async def test_undo_is_recorded(owner, unit):
    booking = await create_in_house(owner, unit)

    event = read_json(await send_undo(owner, booking))["events"][-1]

    assert event["type"] == "undo"
    assert (event["from_status"], event["to_status"]) == ("in_house", "confirmed")


async def test_undo_cannot_be_undone(owner, unit):
    booking = await create_in_house(owner, unit)
    restored = read_json(await send_undo(owner, booking))

    assert read_error_code(await send_undo(owner, restored)) == "undo_unavailable"


async def test_undo_is_offered_within_24_hours(owner, unit, clock):
    booking = await create_in_house(owner, unit)

    clock.shift(timedelta(hours=23, minutes=59))

    assert "undo" in (await get_booking(owner, booking))["allowed_actions"]


async def test_undo_expires_after_24_hours(owner, unit, clock):
    booking = await create_in_house(owner, unit)

    clock.shift(timedelta(hours=24, minutes=1))

    assert "undo" not in (await get_booking(owner, booking))["allowed_actions"]
    assert read_error_code(await send_undo(owner, booking)) == "undo_unavailable"


async def test_later_edit_ends_the_undo(owner, unit):
    booking = await create_in_house(owner, unit)
    edited = read_json(await send_edit(owner, booking, notes="Late breakfast"))

    assert read_error_code(await send_undo(owner, edited)) == "undo_unavailable"


async def test_stale_undo_leaves_a_later_transition_alone(owner, unit):
    booking = await create_in_house(owner, unit)
    await transition_booking(owner, booking, "completed")

    assert read_error_code(await send_undo(owner, booking)) == "stale_version"


async def test_undoing_an_early_check_out_names_the_booking_that_took_the_nights(owner, unit):
    departed = await create_completed(owner, unit, **build_dates(8, 13))
    replacement = await create_booking(owner, unit, **build_dates(10, 13))

    assert read_conflict_id(await send_undo(owner, departed)) == replacement["id"]


async def test_undoing_a_check_out_names_the_guest_who_is_now_in_house(owner, unit):
    departed = await create_completed(owner, unit, **build_dates(8, 10))
    arrived = await create_in_house(owner, unit, **build_dates(10, 13))

    assert read_conflict_id(await send_undo(owner, departed)) == arrived["id"]


@pytest.mark.parametrize(
    ("unit_fields", "expected"),
    [({"active": False}, "unit_inactive"), ({"max_guests": 1}, "over_capacity")],
)
async def test_undoing_a_cancellation_checks_the_unit_again(owner, unit, unit_fields, expected):
    booking = await create_cancelled(owner, unit)
    read_json(await owner.patch(f"/units/{unit['id']}", json=unit_fields))

    assert read_error_code(await send_undo(owner, booking)) == expected


async def test_undoing_a_check_out_is_refused_once_the_planned_unit_is_deleted(
    owner, unit, other_unit
):
    booking = await create_in_house(owner, unit, **build_dates(8, 15))
    read_json(await send_move(owner, booking, other_unit, from_date="2027-03-13"))
    booking = await transition_booking(owner, booking, "completed")
    (await owner.delete(f"/units/{other_unit['id']}")).raise_for_status()

    assert read_error_code(await send_undo(owner, booking)) == "undo_unavailable"
