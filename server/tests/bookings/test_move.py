from datetime import timedelta

import pytest

from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_in_house,
    get_front_desk,
    get_revenue_by_day,
    get_unit_name_by_day,
    read_conflict_id,
    read_error_code,
    read_field_errors,
    send_edit,
    send_move,
    send_transition,
    send_undo,
)
from tests.factories import create_booking, create_unit, read_json, transition_booking


@pytest.fixture
async def guest(owner, unit):
    """A booking that is in-house in Garden from the 8th to the 12th."""
    return await create_in_house(owner, unit, **build_dates(8, 12))


@pytest.fixture
async def moved_guest(owner, guest, other_unit):
    return read_json(await send_move(owner, guest, other_unit))


@pytest.fixture
async def guest_with_planned_move(owner, guest, other_unit):
    return read_json(await send_move(owner, guest, other_unit, from_date="2027-03-11"))


def list_segments(booking):
    return [
        (segment["unit_name"], int(segment["start_date"][-2:]), int(segment["end_date"][-2:]))
        for segment in booking["segments"]
    ]


async def test_in_house_guest_moves_from_today(owner, moved_guest):
    unit_names = await get_unit_name_by_day(owner, moved_guest)

    assert moved_guest["unit_name"] == "Ocean"
    assert unit_names == {8: "Garden", 9: "Garden", 10: "Ocean", 11: "Ocean"}


async def test_move_leaves_revenue_unchanged(owner, moved_guest):
    assert await get_revenue_by_day(owner) == dict.fromkeys([8, 9, 10, 11], "225.00")


async def test_move_is_recorded_with_its_date_and_previous_unit(moved_guest):
    event = moved_guest["events"][-1]

    assert event["type"] == "move"
    assert event["changes"]["unit_name"] == {"old": "Garden", "new": "Ocean"}
    assert event["changes"]["move_date"]["new"] == "2027-03-10"


async def test_guest_who_has_not_arrived_moves_with_the_whole_stay(owner, unit, other_unit):
    booking = await create_booking(owner, unit, **build_dates(9, 11))

    read_json(await send_move(owner, booking, other_unit))

    assert await get_unit_name_by_day(owner, booking) == {9: "Ocean", 10: "Ocean"}


async def test_extending_after_a_move_keeps_the_past_nights(owner, moved_guest):
    extended = read_json(await send_edit(owner, moved_guest, check_out="2027-03-14"))

    assert list_segments(extended) == [("Garden", 8, 10), ("Ocean", 10, 14)]


async def test_second_move_on_one_date_replaces_the_first(owner, hotel, moved_guest):
    loft = await create_unit(owner, hotel, name="Loft")

    moved = read_json(await send_move(owner, moved_guest, loft))

    assert list_segments(moved) == [("Garden", 8, 10), ("Loft", 10, 12)]


async def test_moving_back_on_the_same_date_leaves_an_unbroken_stay(owner, unit, moved_guest):
    moved = read_json(await send_move(owner, moved_guest, unit))

    assert (moved["unit_name"], moved["segments"]) == ("Garden", [])


async def test_moving_back_a_day_later_keeps_the_night_between(owner, unit, moved_guest, clock):
    clock.shift(timedelta(days=1))

    moved = read_json(await send_move(owner, moved_guest, unit))

    assert list_segments(moved) == [("Garden", 8, 10), ("Ocean", 10, 11), ("Garden", 11, 12)]


async def test_check_out_on_the_move_date_leaves_every_night_in_the_old_unit(owner, moved_guest):
    departed = await transition_booking(owner, moved_guest, "completed")

    assert list_segments(departed) == [("Garden", 8, 10)]


async def test_departing_guest_can_move_and_then_extend(owner, unit, other_unit):
    booking = await create_in_house(owner, unit, **build_dates(8, 10))
    await create_booking(owner, unit, **build_dates(10, 12))
    moved = read_json(await send_move(owner, booking, other_unit))

    extended = read_json(await send_edit(owner, moved, check_out="2027-03-12"))

    assert list_segments(extended) == [("Garden", 8, 10), ("Ocean", 10, 12)]


async def test_front_desk_shows_the_unit_in_use_before_a_planned_move(
    owner, guest_with_planned_move
):
    [booking] = (await get_front_desk(owner))["in_house"]

    assert booking["unit_name"] == "Garden"


async def test_planned_move_leaves_the_new_unit_vacant_today(
    owner, other_unit, guest_with_planned_move
):
    booking = await create_booking(owner, other_unit, **build_dates(10, 11))

    assert (await send_transition(owner, booking, "in_house")).status_code == 200


async def test_shortening_a_stay_to_before_a_planned_move_drops_it(owner, guest_with_planned_move):
    edited = read_json(await send_edit(owner, guest_with_planned_move, check_out="2027-03-11"))

    assert (edited["unit_name"], edited["segments"]) == ("Garden", [])


async def test_check_out_before_a_planned_move_ends_in_the_old_unit(owner, guest_with_planned_move):
    departed = await transition_booking(owner, guest_with_planned_move, "completed")

    assert (departed["unit_name"], departed["segments"]) == ("Garden", [])


async def test_undoing_a_check_out_restores_the_planned_move(owner, guest_with_planned_move):
    departed = await transition_booking(owner, guest_with_planned_move, "completed")

    restored = read_json(await send_undo(owner, departed))

    assert list_segments(restored) == [("Garden", 8, 11), ("Ocean", 11, 12)]


async def test_move_names_the_booking_that_holds_a_night(owner, guest, other_unit):
    holder = await create_booking(owner, other_unit, **build_dates(11, 13))

    assert read_conflict_id(await send_move(owner, guest, other_unit)) == holder["id"]


async def test_move_names_the_guest_who_has_not_left_the_unit(owner, guest, other_unit):
    occupant = await create_in_house(owner, other_unit, **build_dates(8, 10))

    assert read_conflict_id(await send_move(owner, guest, other_unit)) == occupant["id"]


async def test_inactive_unit_takes_no_move(owner, guest, other_unit):
    read_json(await owner.patch(f"/units/{other_unit['id']}", json={"active": False}))

    assert read_error_code(await send_move(owner, guest, other_unit)) == "unit_inactive"


async def test_move_checks_the_capacity(owner, guest, single_unit):
    response = await send_move(owner, guest, single_unit)

    assert read_field_errors(response) == {"unit_id": "over_capacity"}


async def test_move_stays_within_the_property(owner, guest, villa_unit):
    response = await send_move(owner, guest, villa_unit)

    assert read_field_errors(response) == {"unit_id": "property_mismatch"}


async def test_move_needs_another_unit(owner, guest, unit):
    assert read_field_errors(await send_move(owner, guest, unit)) == {"unit_id": "same_unit"}


@pytest.mark.parametrize("from_date", ["2027-03-07", "2027-03-12"])
async def test_move_date_must_be_a_night_of_the_stay(owner, guest, other_unit, from_date):
    response = await send_move(owner, guest, other_unit, from_date=from_date)

    assert read_field_errors(response) == {"from_date": "outside_stay"}


async def test_cancelled_booking_cannot_move(owner, unit, other_unit):
    booking = await create_cancelled(owner, unit)

    assert read_error_code(await send_move(owner, booking, other_unit)) == "not_movable"
