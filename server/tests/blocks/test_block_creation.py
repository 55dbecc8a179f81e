from uuid import uuid4

import pytest

from tests.factories import (
    build_block,
    build_booking,
    create_blocks,
    create_booking,
    create_property,
    create_unit,
    list_items,
    read_json,
)
from tests.inventory_helpers import count_available, create_rooms


async def test_whole_property_block_covers_every_unit(session, owner, hotel, unit, other_unit):
    [block] = await create_blocks(owner, hotel)

    assert (block["unit_id"], block["property_name"]) == (None, "Casa do Farol")
    assert await count_available(session, hotel, "2027-03-12") == 0


async def test_end_date_stays_available(session, owner, hotel, unit):
    await create_blocks(owner, hotel, end_date="2027-03-13")

    assert await count_available(session, hotel, "2027-03-13") == 1


async def test_whole_property_block_covers_a_unit_added_later(owner, hotel, unit):
    [block] = await create_blocks(owner, hotel)
    new_unit = await create_unit(owner, hotel)

    response = await owner.post("/bookings", json=build_booking(new_unit))

    assert read_json(response, 409)["conflict"]["id"] == block["id"]


async def test_chosen_units_get_one_block_each(owner, hotel, unit, other_unit):
    blocks = await create_blocks(owner, hotel, [other_unit, unit])

    assert [block["unit_name"] for block in blocks] == ["Garden", "Ocean"]


async def test_conflict_on_one_unit_saves_no_block(owner, hotel, unit, other_unit):
    booking = await create_booking(owner, other_unit)

    response = await owner.post("/blocks", json=build_block(hotel, [unit, other_unit]))

    assert read_json(response, 409)["conflict"]["id"] == booking["id"]
    assert await list_items(owner, "/blocks") == []


async def test_two_blocks_cannot_share_a_night(owner, hotel, unit):
    [block] = await create_blocks(owner, hotel, [unit])

    response = await owner.post("/blocks", json=build_block(hotel, start_date="2027-03-12"))

    assert read_json(response, 409)["conflict"]["id"] == block["id"]


async def test_blocks_cannot_overlap_in_a_property_without_units(owner, hotel):
    [block] = await create_blocks(owner, hotel)

    response = await owner.post("/blocks", json=build_block(hotel))

    assert read_json(response, 409)["conflict"]["id"] == block["id"]


async def test_repeated_create_saves_once(owner, hotel, unit, other_unit):
    block_id = str(uuid4())
    first = await create_blocks(owner, hotel, [unit, other_unit], id=block_id)

    second = await create_blocks(owner, hotel, [other_unit, unit], id=block_id)

    assert await list_items(owner, "/blocks") == first == second


@pytest.mark.parametrize(("unit_count", "note"), [(1, "Other"), (2, "")])
async def test_repeated_id_with_other_values_is_refused(owner, hotel, unit_count, note):
    rooms = sorted(await create_rooms(owner, hotel, 2), key=lambda room: room["id"])
    [block] = await create_blocks(owner, hotel, rooms[:1])
    body = build_block(hotel, rooms[:unit_count], id=block["id"], note=note)

    assert read_json(await owner.post("/blocks", json=body), 409)["code"] == "id_in_use"


async def test_block_can_last_366_nights(owner, hotel, unit):
    response = await owner.post("/blocks", json=build_block(hotel, end_date="2028-03-10"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"end_date": "2027-03-10"}, {"end_date": "not_after_start"}),
        ({"end_date": "2028-03-11"}, {"end_date": "range_too_long"}),
        ({"unit_ids": []}, {"unit_ids": "too_short"}),
        ({"reason": "holiday"}, {"reason": "enum"}),
    ],
)
async def test_invalid_value_names_its_field(owner, hotel, fields, expected):
    response = await owner.post("/blocks", json=build_block(hotel, **fields))

    assert read_json(response, 422)["fields"] == expected


async def test_unit_must_belong_to_the_property(owner, unit):
    villa = await create_property(owner)

    response = await owner.post("/blocks", json=build_block(villa, [unit]))

    assert read_json(response, 422)["fields"] == {"unit_ids": "property_mismatch"}


@pytest.mark.parametrize(("is_assigned", "expected"), [(True, 201), (False, 403)])
async def test_staff_block_only_assigned_properties(accounts, owner, hotel, is_assigned, expected):
    staff = await accounts.create_staff(owner, [hotel] if is_assigned else [])

    assert (await staff.post("/blocks", json=build_block(hotel))).status_code == expected
