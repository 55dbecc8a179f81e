import pytest

from tests.factories import create_blocks, create_property, create_unit, read_json
from tests.inventory_helpers import create_rooms, patch_property, patch_unit
from tests.stats.reports import (
    create_stay,
    get_daily_revenue,
    get_day,
    get_performance,
    get_stats,
    pick_values,
)


async def test_portfolio_occupancy_divides_sums(owner, hotel):
    hotel_units = await create_rooms(owner, hotel, 14)
    villa_units = await create_rooms(owner, await create_property(owner), 6)
    for unit in hotel_units[:8] + villa_units[:1]:
        await create_stay(owner, unit, "2027-03-10", "2027-03-11")

    assert (await get_stats(owner))["tonight"]["occupancy"] == 0.45


async def test_deactivating_units_keeps_past_occupancy(owner, hotel):
    units = await create_rooms(owner, hotel, 14, in_service_from="2026-06-01")
    for unit in units:
        await create_stay(owner, unit, "2026-06-01", "2026-06-25")

    for unit in units[:4]:
        read_json(await patch_unit(owner, unit, active=False))

    assert (await get_daily_revenue(owner, "2026-06"))["total"]["occupancy"] == 0.8


async def test_archiving_a_property_keeps_its_past_figures(owner, hotel, unit):
    await create_stay(owner, unit, "2027-02-01", "2027-02-15")
    expected = await get_daily_revenue(owner, "2027-02")

    read_json(await patch_property(owner, hotel, active=False))

    assert await get_daily_revenue(owner, "2027-02") == expected


async def test_adding_a_unit_keeps_past_occupancy(owner, hotel, unit):
    await create_stay(owner, unit, "2027-03-03", "2027-03-04")

    await create_unit(owner, hotel)

    assert (await get_day(owner, "2027-03-03"))["occupancy"] == 1


async def test_past_stay_backdates_the_units_that_opened_together(owner, unit, other_unit):
    await create_stay(owner, unit, "2027-03-03", "2027-03-04")

    assert (await get_day(owner, "2027-03-03"))["occupancy"] == 0.5


async def test_occupancy_is_also_reported_including_blocked_nights(owner, hotel):
    units = await create_rooms(owner, hotel, 14, in_service_from="2027-02-09")
    await create_blocks(owner, hotel, units[:4], start_date="2027-02-09", end_date="2027-03-11")
    for unit in units[4:12]:
        await create_stay(owner, unit, "2027-02-09", "2027-03-11")

    performance = await get_performance(owner, period="last_30_days")

    assert performance["total"]["occupancy"] == 0.8
    assert performance["blocks"]["occupancy_including_blocked"] == pytest.approx(0.571, abs=0.001)


async def test_blocked_nights_are_counted_by_reason_within_the_period(
    owner, hotel, unit, other_unit
):
    await create_blocks(owner, hotel, [unit], reason="owner_stay")
    await create_blocks(owner, hotel, start_date="2027-03-30", end_date="2027-04-05")

    blocks = (await get_performance(owner))["blocks"]

    assert blocks["nights_blocked"] == 7
    assert [pick_values(item, "reason", "nights_blocked") for item in blocks["reasons"]] == [
        ("owner_stay", 3),
        ("maintenance", 4),
        ("enhancement", 0),
    ]


async def test_blocked_night_counts_only_while_its_unit_is_in_service(owner, hotel, unit):
    await create_blocks(owner, hotel, start_date="2027-03-05", end_date="2027-03-12")

    performance = await get_performance(owner)

    assert performance["total"]["units_available"] == 20
    assert sum(item["nights_blocked"] for item in performance["blocks"]["reasons"]) == 2
