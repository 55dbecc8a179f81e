from datetime import timedelta

import pytest

from tests.factories import (
    create_blocks,
    create_booking,
    create_unit,
    read_json,
    transition_booking,
)
from tests.inventory_helpers import move_booking, patch_unit


async def get_calendar(client, start="2027-03-10", end="2027-03-14"):
    return read_json(await client.get("/calendar", params={"from": start, "to": end}))


def list_counts(calendar, name):
    return [day[name] for day in calendar["days"]]


def list_ranges(items):
    return [(item["start_date"], item["end_date"]) for item in items]


async def test_stay_keeps_its_dates_outside_the_range(owner, unit):
    booking = await create_booking(owner, unit, check_in="2027-03-10", check_out="2027-03-20")

    calendar = await get_calendar(owner, "2027-03-12", "2027-03-14")

    assert calendar["units"][0]["stays"] == [
        {
            "booking_id": booking["id"],
            "guest_name": "Marta Ruiz",
            "status": "confirmed",
            "overdue": False,
            "start_date": "2027-03-10",
            "end_date": "2027-03-20",
            "check_in": "2027-03-10",
            "check_out": "2027-03-20",
        }
    ]


async def test_stay_that_ends_on_the_first_date_is_drawn_but_not_counted(owner, unit):
    await create_booking(owner, unit, check_in="2027-03-08", check_out="2027-03-10")

    calendar = await get_calendar(owner)

    assert len(calendar["units"][0]["stays"]) == 1
    assert list_counts(calendar, "booked_count") == [0, 0, 0, 0]


async def test_cancelled_booking_is_left_out(owner, unit):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")

    assert (await get_calendar(owner))["units"][0]["stays"] == []


async def test_late_arrival_is_overdue(owner, unit):
    await create_booking(owner, unit, check_in="2027-03-09")

    assert (await get_calendar(owner))["units"][0]["stays"][0]["overdue"]


async def test_moved_stay_has_a_segment_for_each_part(owner, unit, other_unit):
    booking = await create_booking(owner, unit)
    await move_booking(owner, booking, other_unit, "2027-03-11")
    await move_booking(owner, booking, unit, "2027-03-12")

    garden, ocean = (await get_calendar(owner))["units"]

    assert list_ranges(garden["stays"]) == [
        ("2027-03-10", "2027-03-11"),
        ("2027-03-12", "2027-03-13"),
    ]
    assert list_ranges(ocean["stays"]) == [("2027-03-11", "2027-03-12")]


async def test_whole_property_block_is_on_each_unit_and_listed_once(owner, hotel, unit, other_unit):
    [block] = await create_blocks(owner, hotel)

    calendar = await get_calendar(owner)

    assert [item["blocks"][0]["id"] for item in calendar["units"]] == [block["id"]] * 2
    assert calendar["blocks"] == [block]


async def test_days_count_booked_and_blocked_units(owner, hotel, unit, other_unit):
    await create_booking(owner, unit, check_out="2027-03-12", status="pending")
    await create_blocks(owner, hotel, [other_unit], start_date="2027-03-11")

    calendar = await get_calendar(owner)

    assert list_counts(calendar, "booked_count") == [1, 1, 0, 0]
    assert list_counts(calendar, "blocked_count") == [0, 1, 1, 0]


async def test_days_count_a_unit_and_its_block_only_while_in_service(owner, hotel):
    await create_unit(owner, hotel, in_service_from="2027-03-12")
    await create_blocks(owner, hotel)

    calendar = await get_calendar(owner)

    assert list_counts(calendar, "unit_count") == [0, 0, 1, 1]
    assert list_counts(calendar, "blocked_count") == [0, 0, 1, 0]


async def test_service_periods_show_a_gap_and_are_clipped(owner, hotel, clock):
    unit = await create_unit(owner, hotel, in_service_from="2027-01-01")
    await patch_unit(owner, unit, active=False)
    clock.shift(timedelta(days=2))
    await patch_unit(owner, unit, active=True)

    [item] = (await get_calendar(owner, "2027-03-01", "2027-04-01"))["units"]

    expected = [("2027-03-01", "2027-03-10"), ("2027-03-12", "2027-04-01")]
    assert list_ranges(item["service_periods"]) == expected


async def test_inactive_unit_is_listed_only_where_it_was_in_service(owner, hotel):
    await create_unit(owner, hotel, in_service_from="2027-01-01", active=False)

    assert len((await get_calendar(owner, "2027-03-01", "2027-03-14"))["units"]) == 1
    assert (await get_calendar(owner, "2027-03-10", "2027-03-14"))["units"] == []


@pytest.mark.parametrize(
    ("end", "expected"), [("2027-03-10", "not_after_start"), ("2027-06-19", "range_too_long")]
)
async def test_invalid_range_is_refused(owner, end, expected):
    response = await owner.get("/calendar", params={"from": "2027-03-10", "to": end})

    assert read_json(response, 422)["fields"] == {"to": expected}


async def test_unassigned_scope_is_forbidden(accounts, owner, hotel):
    staff = await accounts.create_staff(owner)
    parameters = {"scope": hotel["id"], "from": "2027-03-10", "to": "2027-03-14"}

    assert (await staff.get("/calendar", params=parameters)).status_code == 403
