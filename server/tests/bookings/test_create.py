import asyncio
import re
from collections import Counter
from uuid import uuid4

import pytest

from pergola.bookings.writes import references
from tests.bookings.api_calls import (
    build_dates,
    get_revenue_by_day,
    read_conflict_id,
    read_error_code,
    read_field_errors,
    send_create,
)
from tests.factories import build_booking, create_blocks, create_booking, list_bookings, read_json


async def test_booking_has_what_a_list_row_shows(owner, unit):
    booking = await create_booking(owner, unit)

    assert (booking["property_name"], booking["unit_name"]) == ("Casa do Farol", "Garden")
    assert (booking["night_count"], booking["nightly_rate"]) == (3, "300.00")
    assert re.fullmatch("[2-9B-Z]{6}", booking["reference"])


async def test_optional_fields_have_defaults(owner, unit):
    defaults = {"adults": 1, "children": 0, "channel": "direct", "status": "confirmed", "notes": ""}
    body = {field: value for field, value in build_booking(unit).items() if field not in defaults}

    booking = read_json(await owner.post("/bookings", json=body), 201)

    assert {field: booking[field] for field in defaults} == defaults


async def test_creation_is_the_first_event(staff, unit):
    booking = await create_booking(staff, unit, status="pending")

    [event] = booking["events"]
    assert (event["type"], event["from_status"], event["to_status"]) == ("create", None, "pending")
    assert (event["member_name"], event["member_role"]) == (staff.user.email, "staff")


@pytest.mark.parametrize(("check_in_day", "expected"), [(20, "2027-03-10"), (3, "2027-03-03")])
async def test_booked_on_is_today_but_never_after_check_in(owner, unit, check_in_day, expected):
    booking = await create_booking(owner, unit, **build_dates(check_in_day, 22))

    assert booking["booked_on"] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"guest_name": " "}, {"guest_name": "string_too_short"}),
        ({"guest_name": "x" * 101}, {"guest_name": "string_too_long"}),
        ({"guest_name": "Marta\x00"}, {"guest_name": "invalid_characters"}),
        ({"guest_phone": "07400 123456"}, {"guest_phone": "invalid_phone"}),
        ({"guest_phone": None}, {"guest_phone": "string_type"}),
        ({"guest_email": "marta"}, {"guest_email": "value_error"}),
        ({"adults": 0}, {"adults": "greater_than_equal"}),
        ({"adults": 5}, {"adults": "over_capacity"}),
        ({"adults": 2, "children": 3}, {"children": "over_capacity"}),
        ({"check_out": "2027-03-10"}, {"check_out": "not_after_check_in"}),
        ({"check_out": "2028-03-10"}, {"check_out": "stay_too_long"}),
        ({"check_in": "1999-12-31"}, {"check_in": "date_out_of_range"}),
        ({"room_revenue": "-1"}, {"room_revenue": "greater_than_equal"}),
        ({"room_revenue": "10.001"}, {"room_revenue": "too_many_decimals"}),
        ({"status": "in_house"}, {"status": "literal_error"}),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_saved(owner, unit, fields, expected):
    assert read_field_errors(await send_create(owner, unit, **fields)) == expected
    assert await list_bookings(owner) == []


async def test_stay_can_last_365_nights(owner, unit):
    booking = await create_booking(owner, unit, check_out="2028-03-09")

    assert booking["night_count"] == 365


async def test_unit_must_belong_to_the_property(owner, unit, villa):
    response = await send_create(owner, unit, property_id=villa["id"])

    assert read_field_errors(response) == {"unit_id": "property_mismatch"}


async def test_check_out_day_can_be_another_check_in_day(owner, unit):
    await create_booking(owner, unit, **build_dates(15, 18))

    assert (await send_create(owner, unit, **build_dates(12, 15))).status_code == 201


@pytest.mark.parametrize("status", ["pending", "confirmed"])
async def test_overlap_names_the_existing_booking(owner, unit, status):
    existing = await create_booking(owner, unit, status=status, **build_dates(15, 18))

    response = await send_create(owner, unit, **build_dates(12, 16))

    assert read_conflict_id(response) == existing["id"]
    assert response.json()["conflict"]["guest_name"] == "Marta Ruiz"


async def test_overlap_names_the_existing_block(owner, hotel, unit):
    [block] = await create_blocks(owner, hotel)

    conflict = read_json(await send_create(owner, unit), 409)["conflict"]

    assert (conflict["id"], conflict["reason"]) == (block["id"], "maintenance")


async def test_inactive_unit_takes_no_booking_for_tonight(owner, unit):
    read_json(await owner.patch(f"/units/{unit['id']}", json={"active": False}))

    assert read_error_code(await send_create(owner, unit)) == "unit_inactive"


async def test_pending_booking_earns_nothing(owner, unit):
    await create_booking(owner, unit, status="pending")

    assert await get_revenue_by_day(owner) == {}


async def test_concurrent_repeats_of_one_id_save_once(owner, unit):
    booking_id = str(uuid4())

    responses = await asyncio.gather(*(send_create(owner, unit, id=booking_id) for _ in range(5)))

    assert {read_json(response, 201)["id"] for response in responses} == {booking_id}
    assert len(await list_bookings(owner)) == 1


async def test_repeat_of_an_id_with_other_values_is_refused(owner, unit):
    booking = await create_booking(owner, unit)

    response = await send_create(owner, unit, id=booking["id"], guest_name="Tom Baker")

    assert read_error_code(response) == "id_in_use"


async def test_one_of_concurrent_bookings_gets_the_nights(owner, unit):
    responses = await asyncio.gather(*(send_create(owner, unit) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}


async def test_reference_in_use_is_generated_again(owner, unit, other_unit, monkeypatch):
    existing = await create_booking(owner, unit)
    generated = iter([existing["reference"], "K7Q4M2"])
    monkeypatch.setattr(references, "generate_reference", lambda: next(generated))

    assert (await create_booking(owner, other_unit))["reference"] == "K7Q4M2"
