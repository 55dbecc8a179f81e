import pytest

from tests.factories import create_booking, create_property, create_unit, read_json
from tests.stats.reports import create_stay, get_daily_revenue, get_monthly_revenue, pick_values


@pytest.mark.parametrize(
    ("currency", "amount", "expected"),
    [
        ("EUR", "100", ["33.34", "33.33", "33.33"]),
        ("JPY", "10000", ["3334", "3333", "3333"]),
        ("KWD", "125.125", ["41.709", "41.708", "41.708"]),
        ("IDR", "1234567.89", ["411522.63", "411522.63", "411522.63"]),
    ],
)
async def test_revenue_is_split_in_minor_units(accounts, currency, amount, expected):
    owner = await accounts.create_owner(currency=currency)
    unit = await create_unit(owner, await create_property(owner))
    await create_booking(owner, unit, room_revenue=amount)

    days = (await get_daily_revenue(owner))["days"]

    assert [day["room_revenue"] for day in days if day["nights_sold"]] == expected


async def test_days_sum_exactly_to_their_month(owner, unit):
    await create_booking(owner, unit, room_revenue="100")

    assert (await get_daily_revenue(owner))["total"]["room_revenue"] == "100.00"
    assert (await get_monthly_revenue(owner))["months"][2]["room_revenue"] == "100.00"


async def test_gbv_belongs_to_the_check_in_month_and_revenue_to_each_night(owner, unit):
    await create_stay(owner, unit, "2027-01-30", "2027-02-03", "400")

    january, february, *_ = (await get_monthly_revenue(owner))["months"]

    assert pick_values(january, "gbv", "room_revenue") == ("400.00", "200.00")
    assert pick_values(february, "gbv", "room_revenue") == ("0.00", "200.00")


async def test_empty_month_lists_every_day(owner):
    days = (await get_daily_revenue(owner, "2028-02"))["days"]

    assert [day["date"] for day in days] == [f"2028-02-{day:02}" for day in range(1, 30)]


async def test_empty_year_lists_every_month(owner):
    months = (await get_monthly_revenue(owner))["months"]

    assert [month["month"] for month in months] == [f"2027-{month:02}" for month in range(1, 13)]


@pytest.mark.parametrize(
    ("month", "expected"),
    [
        ("2027-02", ("200.00", "0.00")),
        ("2027-03", ("1000.00", "2100.00")),
        ("2027-04", ("0.00", "100.00")),
    ],
)
async def test_revenue_after_tonight_is_booked_ahead(owner, unit, month, expected):
    await create_stay(owner, unit, "2027-02-27", "2027-04-02", "3400")

    total = (await get_daily_revenue(owner, month))["total"]

    assert pick_values(total, "earned_revenue", "booked_ahead_revenue") == expected


async def test_daylight_saving_change_does_not_add_a_night(accounts):
    owner = await accounts.create_owner(timezone="Europe/Berlin")
    unit = await create_unit(owner, await create_property(owner))
    await create_stay(owner, unit, "2024-10-27", "2024-10-28")

    assert (await get_daily_revenue(owner, "2024-10"))["total"]["nights_sold"] == 1


async def test_1_january_belongs_to_its_calendar_year(owner, unit):
    await create_stay(owner, unit, "2027-01-01", "2027-01-02")

    assert (await get_monthly_revenue(owner, 2026))["total"]["nights_sold"] == 0
    assert (await get_monthly_revenue(owner, 2027))["months"][0]["nights_sold"] == 1


async def test_last_supported_month_is_reported(owner, unit):
    assert (await get_daily_revenue(owner, "2099-12"))["total"]["units_available"] == 31


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/revenue/daily", "month", "2027-13"),
        ("/revenue/daily", "month", "1999-12"),
        ("/revenue/daily", "month", "2027-03\n"),
        ("/revenue/monthly", "year", "2100"),
        ("/stats", "period", "last_year"),
    ],
)
async def test_invalid_parameter_is_named(owner, path, field, value):
    response = await owner.get(path, params={field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_gbv_follows_an_edited_check_in_and_amount(owner, unit):
    booking = await create_stay(owner, unit, "2027-03-30", "2027-04-03", "400")
    body = {"version": booking["version"], "check_in": "2027-04-01", "room_revenue": "250"}
    read_json(await owner.patch(f"/bookings/{booking['id']}", json=body))

    months = (await get_monthly_revenue(owner))["months"]

    assert [month["gbv"] for month in months[2:4]] == ["0.00", "250.00"]


async def test_gbv_follows_a_booking_to_another_property(owner, hotel, unit):
    villa = await create_property(owner)
    booking = await create_stay(owner, unit, "2027-03-30", "2027-04-03", "400")
    body = {"version": booking["version"], "unit_id": (await create_unit(owner, villa))["id"]}
    read_json(await owner.patch(f"/bookings/{booking['id']}", json=body))

    reports = [await get_monthly_revenue(owner, scope=item["id"]) for item in (hotel, villa)]

    assert [report["total"]["gbv"] for report in reports] == ["0.00", "400.00"]


async def test_changing_the_time_zone_moves_no_revenue(owner, unit):
    await create_stay(owner, unit, "2027-03-30", "2027-04-03", "400")
    expected_months = (await get_monthly_revenue(owner))["months"]

    body = {"timezone": "Pacific/Kiritimati"}
    read_json(await owner.patch(f"/orgs/{owner.member.org_id}", json=body))

    assert (await get_monthly_revenue(owner))["months"] == expected_months
