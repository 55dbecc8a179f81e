from tests.bookings.api_calls import (
    build_dates,
    create_in_house,
    get_booking,
    get_unit_name_by_day,
    read_conflict_id,
    read_field_errors,
    send_move,
)
from tests.factories import create_booking, read_json


async def test_in_house_guests_swap_from_today_in_a_full_house(owner, unit, other_unit):
    first = await create_in_house(owner, unit, **build_dates(9, 11))
    second = await create_in_house(owner, other_unit, **build_dates(9, 11))

    read_json(await send_move(owner, first, other_unit, swap_booking_id=second["id"]))

    assert await get_unit_name_by_day(owner, first) == {9: "Garden", 10: "Ocean"}
    assert await get_unit_name_by_day(owner, second) == {9: "Ocean", 10: "Garden"}


async def test_future_stays_swap_whole(owner, unit, other_unit):
    first = await create_booking(owner, unit, **build_dates(13, 15))
    second = await create_booking(owner, other_unit, **build_dates(12, 14))

    read_json(await send_move(owner, first, other_unit, swap_booking_id=second["id"]))

    assert await get_unit_name_by_day(owner, first) == {13: "Ocean", 14: "Ocean"}
    assert await get_unit_name_by_day(owner, second) == {12: "Garden", 13: "Garden"}


async def test_swap_with_an_in_house_guest_keeps_their_past_nights(owner, unit, other_unit):
    expected = await create_booking(owner, unit, **build_dates(11, 13))
    guest = await create_in_house(owner, other_unit, **build_dates(9, 12))

    read_json(await send_move(owner, expected, other_unit, swap_booking_id=guest["id"]))

    assert await get_unit_name_by_day(owner, guest) == {9: "Ocean", 10: "Garden", 11: "Garden"}


async def test_swap_checks_the_capacity_for_the_other_booking(owner, unit, single_unit):
    single = await create_booking(owner, single_unit, adults=1)
    couple = await create_booking(owner, unit, adults=2)

    response = await send_move(owner, single, unit, swap_booking_id=couple["id"])

    assert read_field_errors(response) == {"swap_booking_id": "over_capacity"}


async def test_swap_that_overlaps_a_third_booking_changes_neither(owner, unit, other_unit):
    first = await create_booking(owner, unit, **build_dates(10, 12))
    second = await create_booking(owner, other_unit, **build_dates(10, 14))
    third = await create_booking(owner, unit, **build_dates(13, 15))

    response = await send_move(owner, first, other_unit, swap_booking_id=second["id"])

    assert read_conflict_id(response) == third["id"]
    assert [await get_booking(owner, item) for item in (first, second)] == [first, second]


async def test_repeated_swap_does_not_swap_back(owner, unit, other_unit):
    first = await create_booking(owner, unit)
    second = await create_booking(owner, other_unit)
    read_json(await send_move(owner, first, other_unit, swap_booking_id=second["id"]))

    response = await send_move(owner, first, other_unit, swap_booking_id=second["id"])

    assert read_field_errors(response) == {"unit_id": "same_unit"}


async def test_booking_cannot_swap_with_itself(owner, unit, other_unit):
    booking = await create_booking(owner, unit)

    response = await send_move(owner, booking, other_unit, swap_booking_id=booking["id"])

    assert read_field_errors(response) == {"swap_booking_id": "unit_mismatch"}
