from datetime import timedelta

import pytest

from tests.factories import create_blocks, create_booking, create_unit, read_json
from tests.inventory_helpers import (
    Figures,
    count_available,
    create_rooms,
    load_figures,
    patch_property,
    patch_unit,
)


@pytest.fixture
async def old_unit(owner, hotel):
    return await create_unit(owner, hotel, name="Loft", in_service_from="2027-01-01")


async def test_deactivating_units_keeps_last_years_occupancy(session, owner, hotel):
    rooms = await create_rooms(owner, hotel, 14, in_service_from="2026-01-01")
    for room in rooms:
        await create_booking(owner, room, check_in="2026-01-01", check_out="2026-10-20")

    for room in rooms[:4]:
        read_json(await patch_unit(owner, room, active=False))

    figures = await load_figures(session, hotel, "2026-01-01", "2026-12-31")
    assert figures.nights_sold / figures.units_available == 0.8


async def test_adding_a_unit_counts_from_tonight(session, hotel, old_unit, unit):
    assert await count_available(session, hotel, "2027-03-09") == 1
    assert await count_available(session, hotel, "2027-03-10") == 2


async def test_deactivating_counts_from_tonight(session, owner, hotel, old_unit):
    await patch_unit(owner, old_unit, active=False)

    assert await count_available(session, hotel, "2027-03-09") == 1
    assert await count_available(session, hotel, "2027-03-10") == 0


async def test_archiving_counts_from_tonight(session, owner, hotel, old_unit):
    await patch_property(owner, hotel, active=False)

    assert await count_available(session, hotel, "2027-03-09") == 1
    assert await count_available(session, hotel, "2027-03-10") == 0


async def test_reactivating_leaves_the_gap_out_of_service(session, owner, hotel, old_unit, clock):
    await patch_unit(owner, old_unit, active=False)
    clock.shift(timedelta(days=5))

    await patch_unit(owner, old_unit, active=True)

    assert await count_available(session, hotel, "2027-03-14") == 0
    assert await count_available(session, hotel, "2027-03-15") == 1


async def test_restoring_a_property_leaves_inactive_units_out(
    session, owner, hotel, unit, old_unit
):
    await patch_unit(owner, unit, active=False)
    await patch_property(owner, hotel, active=False)

    await patch_property(owner, hotel, active=True)

    assert await count_available(session, hotel, "2027-03-10") == 1


async def test_unit_added_to_an_archived_property_is_out_of_service(session, owner, hotel):
    await patch_property(owner, hotel, active=False)

    await create_unit(owner, hotel)

    assert await count_available(session, hotel, "2027-03-10") == 0


@pytest.mark.parametrize(("start", "expected"), [("2027-03-01", 31), ("2027-03-22", 10)])
async def test_correction_moves_the_start_of_service(session, owner, hotel, unit, start, expected):
    await patch_unit(owner, unit, in_service_from=start)

    figures = await load_figures(session, hotel, "2027-02-01", "2027-03-31")
    assert figures.units_available == expected


async def test_correction_keeps_an_inactive_unit_out_of_service(session, owner, hotel, old_unit):
    await patch_unit(owner, old_unit, active=False)

    await patch_unit(owner, old_unit, in_service_from="2026-12-01")

    assert await count_available(session, hotel, "2026-12-01") == 1
    assert await count_available(session, hotel, "2027-03-10") == 0


async def test_correction_can_reach_the_first_counted_stay(owner, old_unit):
    await create_booking(owner, old_unit, check_in="2027-02-01", check_out="2027-02-03")

    response = await patch_unit(owner, old_unit, in_service_from="2027-02-01")

    assert read_json(response)["in_service_from"] == "2027-02-01"


async def test_correction_past_the_first_counted_stay_is_refused(owner, old_unit):
    await create_booking(owner, old_unit, check_in="2027-02-01", check_out="2027-02-03")

    response = await patch_unit(owner, old_unit, in_service_from="2027-02-02")

    assert read_json(response, 422)["fields"] == {"in_service_from": "after_first_stay"}


async def test_earlier_stay_moves_back_units_that_share_the_start(
    session, owner, hotel, unit, other_unit
):
    await create_booking(owner, unit, check_in="2027-03-03", check_out="2027-03-04")

    assert await load_figures(session, hotel, "2027-03-03") == Figures(1, 2)


async def test_earlier_stay_leaves_units_that_opened_later(session, owner, hotel, old_unit, unit):
    await create_booking(owner, old_unit, check_in="2026-12-20", check_out="2026-12-21")

    assert await load_figures(session, hotel, "2026-12-20") == Figures(1, 1)


async def test_stay_after_the_opening_extends_only_its_unit(
    session, owner, hotel, old_unit, unit, other_unit
):
    await create_booking(owner, unit, check_in="2027-03-03", check_out="2027-03-04")

    assert await load_figures(session, hotel, "2027-03-03") == Figures(1, 2)


async def test_stay_in_a_gap_adds_only_its_nights(session, owner, hotel, old_unit, clock):
    await patch_unit(owner, old_unit, active=False)
    clock.shift(timedelta(days=10))

    await create_booking(owner, old_unit, check_in="2027-03-12", check_out="2027-03-14")

    assert await load_figures(session, hotel, "2027-03-10", "2027-03-31") == Figures(2, 2)


async def test_pending_booking_does_not_move_the_start(session, owner, hotel, unit):
    await create_booking(
        owner, unit, check_in="2027-03-03", check_out="2027-03-04", status="pending"
    )

    assert await count_available(session, hotel, "2027-03-03") == 0


async def test_block_neither_moves_the_start_nor_counts_before_it(session, owner, hotel, unit):
    await create_blocks(owner, hotel, start_date="2027-03-03", end_date="2027-03-05")

    assert await load_figures(session, hotel, "2027-03-01", "2027-03-09") == Figures(0, 0)


async def test_block_is_not_subtracted_once_its_unit_is_inactive(
    session, owner, hotel, unit, other_unit
):
    await create_blocks(owner, hotel, [unit])

    await patch_unit(owner, unit, active=False)

    assert await count_available(session, hotel, "2027-03-10") == 1


async def test_block_is_subtracted_once_service_extends_over_it(
    session, owner, hotel, unit, other_unit
):
    await create_blocks(owner, hotel, [unit], start_date="2027-03-05", end_date="2027-03-06")

    await create_booking(owner, other_unit, check_in="2027-03-03", check_out="2027-03-04")

    assert await count_available(session, hotel, "2027-03-05") == 1


async def test_blocked_nights_are_not_available(session, owner, hotel):
    rooms = await create_rooms(owner, hotel, 14)
    await create_blocks(owner, hotel, rooms[:4], start_date="2027-04-01", end_date="2027-05-01")
    for room in rooms[4:]:
        await create_booking(owner, room, check_in="2027-04-01", check_out="2027-04-25")

    assert await load_figures(session, hotel, "2027-04-01", "2027-04-30") == Figures(240, 300)
