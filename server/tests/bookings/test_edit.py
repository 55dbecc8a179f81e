import asyncio

import pytest
from sqlalchemy import update

from pergola.bookings.models import Booking
from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_completed,
    create_in_house,
    get_booking,
    get_revenue_by_day,
    get_unit_name_by_day,
    read_conflict_id,
    read_error_code,
    read_field_errors,
    send_create,
    send_edit,
)
from tests.factories import create_booking, read_json


async def test_booking_does_not_conflict_with_itself(owner, unit):
    booking = await create_booking(owner, unit)

    edited = read_json(await send_edit(owner, booking, notes="Arrives at 18:00"))

    assert (edited["notes"], edited["version"]) == ("Arrives at 18:00", 2)


async def test_history_records_old_and_new_values_with_the_member(owner, staff, unit):
    booking = await create_booking(owner, unit)

    edited = read_json(await send_edit(staff, booking, adults=3, room_revenue="950", children=0))

    assert edited["events"][-1]["member_id"] == str(staff.member.id)
    assert edited["events"][-1]["changes"] == {
        "adults": {"old": 2, "new": 3},
        "room_revenue": {"old": "900.00", "new": "950.00"},
    }


async def test_edit_that_changes_nothing_is_not_recorded(owner, unit):
    booking = await create_booking(owner, unit)

    assert read_json(await send_edit(owner, booking, room_revenue="900.00")) == booking


async def test_second_of_two_concurrent_edits_is_told(owner, staff, unit):
    booking = await create_booking(owner, unit)

    responses = await asyncio.gather(
        send_edit(owner, booking, notes="Vegan"), send_edit(staff, booking, notes="Cot")
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_error_code(refused) == "stale_version"
    assert await get_booking(owner, booking) == read_json(accepted)


async def test_extending_spreads_the_new_total_over_the_new_nights(owner, unit):
    booking = await create_booking(owner, unit)

    read_json(await send_edit(owner, booking, check_out="2027-03-14", room_revenue="1000"))

    assert await get_revenue_by_day(owner) == dict.fromkeys([10, 11, 12, 13], "250.00")


async def test_extending_into_another_booking_changes_nothing(owner, unit):
    booking = await create_booking(owner, unit)
    next_booking = await create_booking(owner, unit, **build_dates(13, 15))

    response = await send_edit(owner, booking, check_out="2027-03-14")

    assert read_conflict_id(response) == next_booking["id"]
    assert await get_booking(owner, booking) == booking


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"check_in": "2027-03-13"}, {"check_out": "not_after_check_in"}),
        ({"children": 3}, {"children": "over_capacity"}),
        ({"room_revenue": "1.001"}, {"room_revenue": "too_many_decimals"}),
        ({"guest_phone": None}, {"guest_phone": "missing"}),
        ({"guest_name": None}, {"guest_name": "string_type"}),
        ({"status": "completed"}, {"status": "read_only"}),
    ],
)
async def test_invalid_edit_is_named_and_changes_nothing(owner, unit, fields, expected):
    booking = await create_booking(owner, unit)

    assert read_field_errors(await send_edit(owner, booking, **fields)) == expected
    assert await get_booking(owner, booking) == booking


async def test_booking_without_a_phone_is_editable_without_one(owner, unit, session):
    booking = await create_booking(owner, unit)
    await session.execute(update(Booking).filter_by(id=booking["id"]).values(guest_phone=None))
    await session.commit()

    assert (await send_edit(owner, booking, guest_phone=None, adults=1)).status_code == 200


async def test_past_stay_is_editable_after_max_guests_is_lowered(owner, unit):
    booking = await create_booking(owner, unit, adults=4, **build_dates(3, 5))
    read_json(await owner.patch(f"/units/{unit['id']}", json={"max_guests": 2}))

    assert (await send_edit(owner, booking, check_out="2027-03-06")).status_code == 200


async def test_changing_property_records_both_names(owner, unit, villa_unit):
    booking = await create_booking(owner, unit)

    edited = read_json(await send_edit(owner, booking, unit_id=villa_unit["id"]))

    changes = edited["events"][-1]["changes"]
    assert changes["property_name"] == {"old": "Casa do Farol", "new": "Villa Azul"}
    assert changes["unit_name"] == {"old": "Garden", "new": "Whole villa"}


async def test_changing_property_frees_the_old_unit(owner, unit, villa, villa_unit):
    booking = await create_booking(owner, unit)

    read_json(await send_edit(owner, booking, property_id=villa["id"], unit_id=villa_unit["id"]))

    assert (await send_create(owner, unit)).status_code == 201


async def test_changing_property_needs_one_of_its_units(owner, unit, villa):
    booking = await create_booking(owner, unit)

    response = await send_edit(owner, booking, property_id=villa["id"])

    assert read_field_errors(response) == {"unit_id": "property_mismatch"}


async def test_only_an_owner_edits_a_completed_booking(owner, staff, unit):
    booking = await create_completed(owner, unit)

    assert read_error_code(await send_edit(staff, booking, adults=1), 403) == "owner_only"
    assert (await send_edit(owner, booking, adults=1)).status_code == 200


async def test_completed_booking_cannot_gain_future_nights(owner, unit):
    booking = await create_completed(owner, unit, **build_dates(8, 10))

    response = await send_edit(owner, booking, check_out="2027-03-11")

    assert read_field_errors(response) == {"check_out": "after_today"}


async def test_only_the_notes_of_a_cancelled_booking_change(owner, unit):
    booking = await create_cancelled(owner, unit)

    assert read_error_code(await send_edit(owner, booking, adults=1)) == "booking_cancelled"
    assert (await send_edit(owner, booking, adults=2, notes="Refunded")).status_code == 200


async def test_in_house_booking_cannot_start_tomorrow(owner, unit):
    booking = await create_in_house(owner, unit)

    response = await send_edit(owner, booking, check_in="2027-03-11")

    assert read_field_errors(response) == {"check_in": "after_today"}


async def test_changing_an_in_house_unit_keeps_the_past_nights(owner, unit, other_unit):
    booking = await create_in_house(owner, unit, **build_dates(9, 11))

    read_json(await send_edit(owner, booking, unit_id=other_unit["id"]))

    assert await get_unit_name_by_day(owner, booking) == {9: "Garden", 10: "Ocean"}


async def test_in_house_booking_keeps_its_property_after_the_first_night(owner, unit, villa_unit):
    booking = await create_in_house(owner, unit, **build_dates(9, 11))

    response = await send_edit(owner, booking, unit_id=villa_unit["id"])

    assert read_field_errors(response) == {"property_id": "stay_started"}
