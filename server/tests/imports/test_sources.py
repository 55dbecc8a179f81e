from pathlib import Path

import pytest

from tests.factories import create_booking, create_property, create_unit, list_bookings, read_json
from tests.imports.uploads import get_only_booking, import_file, list_notices

AIRBNB_FILE = (
    "Confirmation code,Status,Guest name,Contact,# of adults,# of children,# of infants,"
    "Start date,End date,# of nights,Booked,Listing,Earnings\n"
    "HMQ7,Confirmed,Ana Lima,+351 912 345 678,2,2,1,"
    '4/5/2027,4/7/2027,2,2027-01-09,Garden,"€1,020.40"'
).encode()
VRBO_FILE = (
    b"Reservation ID,Listing Number,Property Name,Inquirer,Phone,Check-in,Check-out,Status\n"
    b"HA-K2,77001,Garden,Ana Lima,351 912 345 678,2027-04-05,2027-04-07,Booked\n"
    b"HA-K3,77001,Garden,Ben Roth,,2027-05-05,2027-05-07,Cancelled"
)


async def export_bookings(client):
    return (await client.get("/exports/bookings.csv")).content


async def get_daily_figures(client):
    days = read_json(await client.get("/revenue/daily?month=2027-03"))["days"]
    return [(day["room_revenue"], day["nights_sold"]) for day in days]


async def create_twin_organisation(accounts, currency="EUR"):
    twin_owner = await accounts.create_owner(currency=currency)
    hotel = await create_property(twin_owner, name="Casa do Farol")
    for name in ("Garden", "Ocean"):
        await create_unit(twin_owner, hotel, name=name)
    return twin_owner


@pytest.fixture
async def moved_booking(owner, unit, other_unit):
    booking = await create_booking(owner, unit, room_revenue="100")
    move = {"unit_id": other_unit["id"], "from_date": "2027-03-12"}
    return read_json(await owner.post(f"/bookings/{booking['id']}/move", json=move))


async def test_an_airbnb_file_imports_with_a_notice_about_payouts(owner, unit):
    report = await import_file(owner, AIRBNB_FILE)

    assert (report["source"], report["summary"]["room_revenue"]) == ("airbnb", "1020.40")
    assert list_notices(report) == {"amount_is_payout": [2]}


async def test_a_booking_com_workbook_imports(owner, unit):
    report = await import_file(owner, (Path(__file__).parent / "reservations.xls").read_bytes())

    booking = await get_only_booking(owner)
    assert report["source"] == "booking_com"
    assert (booking["guest_name"], booking["guest_phone"]) == ("Ruiz, Marta", "+34612345678")
    assert (booking["check_in"], booking["room_revenue"]) == ("2027-04-02", "968.00")


async def test_a_vrbo_file_imports_nothing_until_the_owner_accepts_zero_amounts(owner, unit):
    report = await import_file(owner, VRBO_FILE)

    assert (report["source"], report["imported_count"]) == ("vrbo", 0)
    assert [question["code"] for question in report["questions"]] == ["allow_missing_amount"]


async def test_our_export_gives_another_organisation_the_same_figures(
    accounts, owner, unit, moved_booking
):
    await create_booking(
        owner, unit, check_in="2027-03-20", check_out="2027-03-27", status="pending"
    )
    twin_owner = await create_twin_organisation(accounts)

    report = await import_file(twin_owner, await export_bookings(owner))

    assert (report["source"], report["imported_count"]) == ("pergola", 3)
    assert await get_daily_figures(twin_owner) == await get_daily_figures(owner)


async def test_our_export_imports_into_another_organisation_only_once(
    accounts, owner, moved_booking
):
    twin_owner = await create_twin_organisation(accounts)
    await import_file(twin_owner, await export_bookings(owner))

    assert (await import_file(twin_owner, await export_bookings(owner)))["duplicate_count"] == 2


async def test_a_booking_is_recognised_in_its_own_export(owner, unit):
    await create_booking(owner, unit)

    assert (await import_file(owner, await export_bookings(owner)))["duplicate_count"] == 1


async def test_a_moved_stay_is_recognised_in_its_own_export(owner, moved_booking):
    assert (await import_file(owner, await export_bookings(owner)))["duplicate_count"] == 2


async def test_our_exports_formula_escaping_is_undone(accounts, owner, unit):
    await create_booking(owner, unit, guest_name="=1+1", notes="'quoted'")
    twin_owner = await create_twin_organisation(accounts)

    await import_file(twin_owner, await export_bookings(owner))

    [booking] = await list_bookings(twin_owner)
    assert (booking["guest_name"], booking["notes"]) == ("=1+1", "'quoted'")


async def test_our_export_keeps_a_channels_reference(accounts, owner, unit):
    await import_file(owner, AIRBNB_FILE)
    twin_owner = await create_twin_organisation(accounts)
    await import_file(twin_owner, await export_bookings(owner))

    assert (await import_file(twin_owner, AIRBNB_FILE))["duplicate_count"] == 1


async def test_three_decimals_in_our_export_are_no_thousands(accounts):
    owner = await accounts.create_owner(currency="KWD")
    unit = await create_unit(
        owner, await create_property(owner, name="Casa do Farol"), name="Garden"
    )
    await create_booking(owner, unit, room_revenue="125.125")
    twin_owner = await create_twin_organisation(accounts, "KWD")

    report = await import_file(twin_owner, await export_bookings(owner))

    assert report["summary"]["room_revenue"] == "125.125"
