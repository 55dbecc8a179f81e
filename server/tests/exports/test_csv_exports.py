import csv
import io
from codecs import BOM_UTF8

from pergola.exports import bookings_csv
from tests.factories import (
    create_booking,
    create_property,
    create_unit,
    read_json,
    transition_booking,
)
from tests.inventory_helpers import move_booking
from tests.stats.reports import create_stay, pick_values, set_date


async def export_rows(client, file_name="bookings.csv", **params):
    response = await client.get(f"/exports/{file_name}", params=params)
    assert response.status_code == 200, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_booking_is_exported_with_its_fields(owner, unit):
    booking = await create_booking(owner, unit, guest_name="Inês 王", notes='Cot,\n"late"')

    assert await export_rows(owner) == [
        {
            "reference": booking["reference"],
            "property": "Casa do Farol",
            "unit": "Garden",
            "guest_name": "Inês 王",
            "guest_phone": "'+34612345678",
            "guest_email": "",
            "adults": "2",
            "children": "0",
            "check_in": "2027-03-10",
            "check_out": "2027-03-13",
            "nights": "3",
            "room_revenue": "900.00",
            "currency": "EUR",
            "channel": "direct",
            "status": "confirmed",
            "booked_on": "2027-03-10",
            "cancelled_on": "",
            "cancellation_reason": "",
            "external_reference": "",
            "notes": 'Cot,\n"late"',
        }
    ]


async def test_file_is_a_named_utf8_attachment(owner):
    response = await owner.get("/exports/bookings.csv")

    assert response.content.startswith(BOM_UTF8)
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"] == (
        'attachment; filename="pergola-bookings-2027-03-10.csv"'
    )


async def test_formula_in_a_guest_name_stays_text(owner, unit):
    await create_booking(owner, unit, guest_name="=1+1")

    assert (await export_rows(owner))[0]["guest_name"] == "'=1+1"


async def test_cancelled_booking_is_exported_with_its_cancellation_date(owner, unit):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")

    [row] = await export_rows(owner)

    assert pick_values(row, "status", "cancelled_on") == ("cancelled", "2027-03-10")


async def test_moved_stay_has_one_row_per_unit(owner, unit, other_unit, clock):
    booking = await create_booking(owner, unit, room_revenue="100")
    await transition_booking(owner, booking, "in_house")
    set_date(clock, "2027-03-11")
    await move_booking(owner, booking, other_unit, "2027-03-11")

    rows = await export_rows(owner)

    names = ("reference", "unit", "check_in", "nights", "room_revenue", "status")
    assert [pick_values(row, *names) for row in rows] == [
        (f"{booking['reference']}/1", "Garden", "2027-03-10", "1", "33.34", "completed"),
        (f"{booking['reference']}/2", "Ocean", "2027-03-11", "2", "66.66", "in_house"),
    ]


async def test_from_and_to_filter_on_check_in(owner, unit):
    for day in (10, 11, 12):
        await create_stay(owner, unit, f"2027-03-{day}", f"2027-03-{day + 1}")

    rows = await export_rows(owner, **{"from": "2027-03-11", "to": "2027-03-12"})

    assert [row["check_in"] for row in rows] == ["2027-03-11"]


async def test_reversed_date_range_is_refused(owner):
    response = await owner.get("/exports/bookings.csv?from=2027-03-11&to=2027-03-01")

    assert read_json(response, 422)["fields"] == {"to": "not_after_start"}


async def test_every_batch_is_exported_in_check_in_order(owner, unit, monkeypatch):
    monkeypatch.setattr(bookings_csv, "BATCH_ROW_COUNT", 2)
    for day in (12, 10, 11):
        await create_stay(owner, unit, f"2027-03-{day}", f"2027-03-{day + 1}")

    assert [row["check_in"][-2:] for row in await export_rows(owner)] == ["10", "11", "12"]


async def test_staff_export_only_assigned_properties(accounts, owner, hotel, unit):
    await create_booking(owner, unit)
    await create_booking(owner, await create_unit(owner, await create_property(owner)))
    staff = await accounts.create_staff(owner, [hotel])

    assert [row["property"] for row in await export_rows(staff)] == ["Casa do Farol"]


async def test_bookings_of_another_organisation_are_not_found(accounts, hotel):
    other_owner = await accounts.create_owner()

    response = await other_owner.get("/exports/bookings.csv", params={"scope": hotel["id"]})

    assert response.status_code == 404


async def test_revenue_file_has_each_months_metrics(owner, unit):
    await create_stay(owner, unit, "2026-02-01", "2026-02-08", "700")

    rows = await export_rows(owner, "revenue.csv", year=2026)

    assert len(rows) == 12
    assert rows[1] == {
        "month": "2026-02",
        "units_available": "28",
        "nights_sold": "7",
        "occupancy": "0.2500",
        "room_revenue": "700.00",
        "adr": "100.00",
        "revpar": "25.00",
        "gbv": "700.00",
        "currency": "EUR",
    }


async def test_undefined_ratios_are_empty_cells(owner):
    january = (await export_rows(owner, "revenue.csv"))[0]

    assert pick_values(january, "occupancy", "adr", "revpar") == ("", "", "")
