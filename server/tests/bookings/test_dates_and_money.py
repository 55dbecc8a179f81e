from datetime import UTC, datetime

import pytest

from tests.bookings.api_calls import (
    get_front_desk,
    get_revenue_by_day,
    read_field_errors,
    send_create,
    send_transition,
)
from tests.factories import create_booking, create_property, create_unit


async def create_owner_with_unit(accounts, **org_fields):
    owner = await accounts.create_owner(**org_fields)
    return owner, await create_unit(owner, await create_property(owner))


async def test_today_is_the_date_in_the_organisation_time_zone(accounts, clock):
    clock.move_to(datetime(2027, 3, 9, 17, tzinfo=UTC))
    owner = await accounts.create_owner(timezone="Asia/Makassar")

    assert (await get_front_desk(owner))["today"] == "2027-03-10"


async def test_check_in_opens_at_the_organisation_midnight(accounts, clock):
    clock.move_to(datetime(2027, 3, 9, 17, tzinfo=UTC))
    owner, unit = await create_owner_with_unit(accounts, timezone="Asia/Makassar")
    booking = await create_booking(owner, unit, check_in="2027-03-10")

    assert (await send_transition(owner, booking, "in_house")).status_code == 200


async def test_night_with_a_clock_change_is_one_night(accounts):
    owner, unit = await create_owner_with_unit(accounts, timezone="Europe/Berlin")

    booking = await create_booking(owner, unit, check_in="2024-10-27", check_out="2024-10-28")

    assert booking["night_count"] == 1


@pytest.mark.parametrize(
    ("currency", "amount", "expected"),
    [("KWD", "125.125", "125.125"), ("IDR", "1234567.89", "1234567.89"), ("EUR", "1e3", "1000.00")],
)
async def test_amount_is_kept_at_the_currency_precision(accounts, currency, amount, expected):
    owner, unit = await create_owner_with_unit(accounts, currency=currency)

    assert (await create_booking(owner, unit, room_revenue=amount))["room_revenue"] == expected


async def test_yen_amount_takes_no_decimals(accounts):
    owner, unit = await create_owner_with_unit(accounts, currency="JPY")

    response = await send_create(owner, unit, room_revenue="100.5")

    assert read_field_errors(response) == {"room_revenue": "too_many_decimals"}


@pytest.mark.parametrize(
    ("currency", "amount", "expected"),
    [("EUR", "100", ["33.34", "33.33", "33.33"]), ("JPY", "10000", ["3334", "3333", "3333"])],
)
async def test_remainder_goes_to_the_earliest_nights(accounts, currency, amount, expected):
    owner, unit = await create_owner_with_unit(accounts, currency=currency)

    await create_booking(owner, unit, room_revenue=amount)

    assert list((await get_revenue_by_day(owner)).values()) == expected
