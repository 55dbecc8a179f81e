import pytest

from tests.factories import create_blocks, create_booking, create_property, create_unit, list_items
from tests.inventory_helpers import list_names, patch_property, patch_unit


async def list_free_names(client, start="2027-03-10", end="2027-03-13", **parameters):
    units = await list_items(client, "/availability", **{"from": start, "to": end}, **parameters)
    return list_names(units)


async def test_units_are_ordered_by_property_and_then_by_name(owner, other_unit, unit):
    await create_unit(owner, await create_property(owner, name="Villa Azul"), name="Annex")

    assert await list_free_names(owner) == ["Garden", "Ocean", "Annex"]


@pytest.mark.parametrize("status", ["pending", "confirmed"])
async def test_one_booked_night_excludes_a_unit(owner, unit, other_unit, status):
    await create_booking(owner, unit, check_in="2027-03-12", check_out="2027-03-15", status=status)

    assert await list_free_names(owner) == ["Ocean"]


async def test_unit_is_free_between_two_stays(owner, unit):
    await create_booking(owner, unit, check_in="2027-03-08", check_out="2027-03-10")
    await create_booking(owner, unit, check_in="2027-03-13", check_out="2027-03-15")

    assert await list_free_names(owner) == ["Garden"]


async def test_block_excludes_a_unit(owner, hotel, unit, other_unit):
    await create_blocks(owner, hotel, [unit])

    assert await list_free_names(owner) == ["Ocean"]


async def test_guest_count_excludes_smaller_units(owner, hotel, unit):
    await create_unit(owner, hotel, max_guests=3)

    assert await list_free_names(owner, guest_count=4) == ["Garden"]


async def test_only_the_excluded_bookings_nights_count_as_free(owner, unit, other_unit):
    booking = await create_booking(owner, unit)
    await create_booking(owner, other_unit)

    assert await list_free_names(owner, exclude_booking_id=booking["id"]) == ["Garden"]


async def test_excluded_booking_of_another_organisation_is_not_found(accounts, owner, unit):
    booking = await create_booking(owner, unit)
    other_owner = await accounts.create_owner()
    parameters = {"from": "2027-03-10", "to": "2027-03-13", "exclude_booking_id": booking["id"]}

    assert (await other_owner.get("/availability", params=parameters)).status_code == 404


async def test_inactive_unit_is_offered_only_for_past_nights(owner, unit):
    await patch_unit(owner, unit, active=False)

    assert await list_free_names(owner, "2027-03-08", "2027-03-10") == ["Garden"]
    assert await list_free_names(owner, "2027-03-08", "2027-03-11") == []


async def test_archived_property_offers_no_units(owner, hotel, unit):
    await patch_property(owner, hotel, active=False)

    assert await list_free_names(owner) == []


async def test_staff_see_only_assigned_properties(accounts, owner, hotel, unit):
    await create_unit(owner, await create_property(owner))
    staff = await accounts.create_staff(owner, [hotel])

    assert await list_free_names(staff) == ["Garden"]
