from base64 import urlsafe_b64encode

import pytest

from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_completed,
    list_ids,
    read_field_errors,
)
from tests.factories import create_booking, list_bookings, read_json

NOT_CANCELLED = ["pending", "confirmed", "in_house", "completed"]


@pytest.fixture
async def mixed_bookings(owner, unit, other_unit):
    await create_completed(owner, unit, guest_name="Completed", **build_dates(1, 3))
    await create_booking(owner, unit, guest_name="Ended", **build_dates(4, 6))
    await create_booking(owner, unit, guest_name="Overdue", **build_dates(8, 10))
    await create_booking(
        owner, other_unit, guest_name="Pending", status="pending", **build_dates(9, 11)
    )
    await create_booking(owner, unit, guest_name="Today", **build_dates(10, 12))
    await create_cancelled(owner, unit, guest_name="Cancelled", **build_dates(15, 17))


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Completed", "Ended", "Overdue", "Pending", "Today", "Cancelled"]),
        ({"from": "2027-03-10", "status": NOT_CANCELLED}, ["Today"]),
        ({"status": "confirmed", "check_out_from": "2027-03-10"}, ["Overdue", "Today"]),
        ({"status": "pending"}, ["Pending"]),
        ({"to": "2027-03-10", "order": "desc"}, ["Pending", "Overdue", "Ended", "Completed"]),
        ({"status": "cancelled"}, ["Cancelled"]),
        ({"stay_date": "2027-03-09"}, ["Overdue"]),
    ],
    ids=["unfiltered", "upcoming", "confirmed", "pending", "past", "cancelled", "stay_date"],
)
async def test_filter_selects_its_bookings_in_order(owner, mixed_bookings, parameters, expected):
    items = await list_bookings(owner, **parameters)

    assert [item["guest_name"] for item in items] == expected


async def test_scope_limits_the_feed_to_one_property(owner, unit, villa, villa_unit):
    await create_booking(owner, unit)
    booking = await create_booking(owner, villa_unit)

    assert list_ids(await list_bookings(owner, scope=villa["id"])) == [booking["id"]]


async def test_stay_date_adds_the_revenue_share_of_that_night(owner, unit):
    await create_booking(owner, unit, room_revenue="100")

    [item] = await list_bookings(owner, stay_date="2027-03-10")

    assert (item["room_revenue"], item["stay_night"]["room_revenue"]) == ("100.00", "33.34")


@pytest.mark.parametrize("order", ["asc", "desc"])
async def test_pages_list_each_booking_of_one_date_once(owner, unit, order):
    for _ in range(4):
        await create_cancelled(owner, unit)
    parameters = {"order": order, "limit": 2}

    first_page = read_json(await owner.get("/bookings", params=parameters))
    parameters["cursor"] = first_page["next_cursor"]
    last_page = read_json(await owner.get("/bookings", params=parameters))

    assert first_page["items"] + last_page["items"] == await list_bookings(owner, order=order)
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize(
    "cursor", ["x", "é", "\x00", "____", urlsafe_b64encode(b"2027-13-01/1").decode()]
)
async def test_forged_cursor_is_refused(owner, cursor):
    response = await owner.get("/bookings", params={"cursor": cursor})

    assert read_field_errors(response) == {"cursor": "invalid_cursor"}


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 201), ("from", "9999-01-01"), ("status", "gone"), ("search_query", "a\x00")],
)
async def test_invalid_parameter_is_named(owner, name, value):
    assert list(read_field_errors(await owner.get("/bookings", params={name: value}))) == [name]
