from uuid import uuid4

import pytest

from tests.factories import (
    create_blocks,
    create_booking,
    create_property,
    create_unit,
    list_items,
    read_json,
)
from tests.inventory_helpers import (
    count_available,
    create_rooms,
    list_names,
    move_booking,
    patch_unit,
)


async def test_unit_is_in_service_from_today_by_default(unit):
    assert unit["in_service_from"] == "2027-03-10"


async def test_batch_adds_units_in_natural_order(owner, hotel):
    await create_rooms(owner, hotel, 14)

    expected = [f"Room {number}" for number in range(1, 15)]
    assert list_names(await list_items(owner, "/units")) == expected


async def test_batch_with_a_used_name_saves_nothing(owner, hotel, unit):
    units = [{"name": "Loft", "max_guests": 2}, {"name": "GARDEN", "max_guests": 2}]

    response = await owner.post("/units/batch", json={"property_id": hotel["id"], "units": units})

    assert read_json(response, 422)["fields"] == {"units.1.name": "duplicate_unit_name"}
    assert await list_items(owner, "/units") == [unit]


async def test_repeated_batch_saves_once(owner, hotel):
    units = [{"id": str(uuid4()), "name": name, "max_guests": 2} for name in ("Loft", "Ocean")]
    body = {"property_id": hotel["id"], "units": units}
    first = read_json(await owner.post("/units/batch", json=body), 201)

    second = read_json(await owner.post("/units/batch", json=body), 201)

    assert await list_items(owner, "/units") == first["items"] == second["items"]


async def test_create_repeated_after_midnight_returns_the_same_unit(owner, hotel, clock):
    first = await create_unit(owner, hotel, id=str(uuid4()))
    clock.shift(24 * 3600)

    assert await create_unit(owner, hotel, id=first["id"]) == first


async def test_unit_count_is_limited(owner, hotel):
    await create_rooms(owner, hotel, 500)
    body = {"property_id": hotel["id"], "name": "Loft", "max_guests": 2}

    assert read_json(await owner.post("/units", json=body), 409)["code"] == "too_many_units"


async def test_batch_that_inherits_too_many_blocked_nights_is_refused(owner, hotel):
    for year in (2028, 2029):
        await create_blocks(owner, hotel, start_date=f"{year}-01-01", end_date=f"{year}-12-31")
    units = [{"name": f"Room {number}", "max_guests": 2} for number in range(300)]

    response = await owner.post("/units/batch", json={"property_id": hotel["id"], "units": units})

    assert read_json(response, 409)["code"] == "too_many_units"


async def test_another_property_can_use_the_same_name(owner, unit):
    villa = await create_property(owner)

    assert (await create_unit(owner, villa, name=unit["name"]))["name"] == unit["name"]


async def test_renaming_to_a_used_name_is_refused(owner, unit, other_unit):
    response = await patch_unit(owner, unit, name=other_unit["name"])

    assert read_json(response, 422)["fields"] == {"name": "duplicate_unit_name"}


async def test_renaming_can_change_only_the_case(owner, unit):
    assert read_json(await patch_unit(owner, unit, name="GARDEN"))["name"] == "GARDEN"


@pytest.mark.parametrize(
    "fields",
    [{"max_guests": 0}, {"max_guests": 101}, {"active": None}, {"in_service_from": "1999-12-31"}],
)
async def test_invalid_value_names_its_field(owner, unit, fields):
    assert read_json(await patch_unit(owner, unit, **fields), 422)["fields"].keys() == fields.keys()


@pytest.mark.parametrize("status", ["pending", "confirmed"])
async def test_deactivating_with_an_upcoming_stay_names_the_booking(owner, unit, status):
    booking = await create_booking(owner, unit, status=status)

    error = read_json(await patch_unit(owner, unit, active=False), 409)

    assert (error["code"], error["conflict"]["id"]) == ("has_upcoming_stay", booking["id"])


async def test_unit_can_be_deactivated_on_its_last_check_out_date(owner, unit):
    await create_booking(owner, unit, check_in="2027-03-08", check_out="2027-03-10")

    assert read_json(await patch_unit(owner, unit, active=False))["active"] is False


async def test_max_guests_below_an_upcoming_booking_names_it(owner, unit):
    booking = await create_booking(owner, unit, adults=2, children=1)

    error = read_json(await patch_unit(owner, unit, max_guests=2), 409)

    assert (error["code"], error["conflict"]["id"]) == ("max_guests_below_booking", booking["id"])


async def test_max_guests_can_equal_an_upcoming_guest_count(owner, unit):
    await create_booking(owner, unit, adults=2, children=1)

    assert read_json(await patch_unit(owner, unit, max_guests=3))["max_guests"] == 3


async def test_past_bookings_do_not_limit_max_guests(owner, unit):
    await create_booking(owner, unit, adults=4, check_in="2027-03-01", check_out="2027-03-03")

    assert read_json(await patch_unit(owner, unit, max_guests=2))["max_guests"] == 2


async def test_delete_is_refused_with_a_booking(owner, unit):
    await create_booking(owner, unit)

    assert read_json(await owner.delete(f"/units/{unit['id']}"), 409)["code"] == "has_bookings"


async def test_delete_is_refused_after_the_guest_moved_out(owner, unit, other_unit):
    await move_booking(owner, await create_booking(owner, unit), other_unit, "2027-03-11")

    assert read_json(await owner.delete(f"/units/{unit['id']}"), 409)["code"] == "has_bookings"


async def test_deleting_a_blocked_unit_stops_subtracting_it(
    session, owner, hotel, unit, other_unit
):
    await create_blocks(owner, hotel, [unit])

    await owner.delete(f"/units/{unit['id']}")

    assert await count_available(session, hotel, "2027-03-10") == 1
