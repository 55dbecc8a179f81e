import asyncio

import pytest

from tests.factories import (
    build_block,
    build_booking,
    create_blocks,
    create_booking,
    create_unit,
    read_json,
    transition_booking,
)
from tests.inventory_helpers import (
    Figures,
    count_available,
    load_figures,
    patch_property,
)


@pytest.fixture
async def booking(owner, unit):
    return await create_booking(owner, unit, check_in="2027-03-15", check_out="2027-03-18")


async def test_shared_night_is_refused_naming_the_booking(owner, unit, booking):
    body = build_booking(unit, check_in="2027-03-12", check_out="2027-03-16")

    error = read_json(await owner.post("/bookings", json=body), 409)

    assert error["conflict"] == {
        "type": "booking",
        "id": booking["id"],
        "property_id": unit["property_id"],
        "unit_name": "Garden",
        "start_date": "2027-03-15",
        "end_date": "2027-03-18",
        "guest_name": "Marta Ruiz",
    }


async def test_archived_property_takes_no_booking_for_tonight(owner, hotel, unit):
    await patch_property(owner, hotel, active=False)

    response = await owner.post("/bookings", json=build_booking(unit))

    assert read_json(response, 409)["code"] == "unit_inactive"


async def test_cancelling_removes_the_nights_from_the_totals(session, owner, hotel, booking):
    await transition_booking(owner, booking, "cancelled")

    assert await load_figures(session, hotel, "2027-03-15") == Figures(0, 1)


async def test_concurrent_booking_and_block_give_one_success(owner, hotel, unit):
    responses = await asyncio.gather(
        owner.post("/bookings", json=build_booking(unit)),
        owner.post("/blocks", json=build_block(hotel)),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_units_added_concurrently_with_a_block_are_covered(session, owner, hotel):
    await asyncio.gather(
        create_unit(owner, hotel, name="Loft"),
        create_blocks(owner, hotel),
        create_unit(owner, hotel, name="Ocean"),
    )

    assert await count_available(session, hotel, "2027-03-10") == 0
