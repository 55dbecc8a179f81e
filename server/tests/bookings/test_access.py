from uuid import uuid4

import pytest

from tests.bookings.api_calls import (
    get_front_desk,
    list_ids,
    read_error_code,
    send_create,
    send_edit,
    send_move,
    send_transition,
    send_undo,
)
from tests.factories import create_booking, create_property, create_unit, list_bookings, read_json

REQUESTS_BY_NAME = {
    "read": lambda client, booking: client.get(f"/bookings/{booking['id']}"),
    "edit": lambda client, booking: send_edit(client, booking, notes="Cot"),
    "delete": lambda client, booking: client.delete(f"/bookings/{booking['id']}"),
    "transition": lambda client, booking: send_transition(client, booking, "confirmed"),
    "undo": send_undo,
    "move": lambda client, booking: send_move(client, booking, {"id": booking["unit_id"]}),
}
every_request = pytest.mark.parametrize("send", REQUESTS_BY_NAME.values(), ids=REQUESTS_BY_NAME)


@pytest.fixture
async def villa_booking(owner, villa_unit):
    return await create_booking(owner, villa_unit, status="pending")


@every_request
async def test_unknown_booking_is_not_found(owner, unit, send):
    booking = {"id": str(uuid4()), "version": 1, "unit_id": unit["id"]}

    assert read_error_code(await send(owner, booking), 404) == "not_found"


@every_request
async def test_booking_of_another_organisation_is_not_found(accounts, villa_booking, send):
    other_owner = await accounts.create_owner()

    assert read_error_code(await send(other_owner, villa_booking), 404) == "not_found"


@every_request
async def test_booking_of_an_unassigned_property_is_forbidden(staff, villa_booking, send):
    assert read_error_code(await send(staff, villa_booking), 403) == "property_not_assigned"


async def test_staff_cannot_book_an_unassigned_property(staff, villa_unit):
    assert (await send_create(staff, villa_unit)).status_code == 403


async def test_staff_cannot_transfer_a_booking_to_an_unassigned_property(staff, unit, villa_unit):
    booking = await create_booking(staff, unit)

    assert (await send_edit(staff, booking, unit_id=villa_unit["id"])).status_code == 403


async def test_staff_cannot_swap_with_an_unassigned_booking(staff, unit, other_unit, villa_booking):
    booking = await create_booking(staff, unit)

    response = await send_move(staff, booking, other_unit, swap_booking_id=villa_booking["id"])

    assert response.status_code == 403


async def test_unit_of_another_organisation_is_not_found(accounts, unit):
    other_owner = await accounts.create_owner()
    own_property = await create_property(other_owner)

    response = await send_create(other_owner, unit, property_id=own_property["id"])

    assert response.status_code == 404


async def test_repeating_an_id_of_another_organisation_returns_no_record(accounts, villa_booking):
    other_owner = await accounts.create_owner()
    own_unit = await create_unit(other_owner, await create_property(other_owner))

    response = await send_create(other_owner, own_unit, id=villa_booking["id"], status="pending")

    assert read_error_code(response) == "id_in_use"


@pytest.mark.parametrize("path", ["/bookings", "/bookings/frontdesk"])
async def test_unassigned_scope_is_forbidden(staff, villa, path):
    assert (await staff.get(path, params={"scope": villa["id"]})).status_code == 403


async def test_staff_lists_hold_only_assigned_properties(staff, unit, villa_booking):
    booking = await create_booking(staff, unit)

    assert list_ids(await list_bookings(staff, search_query="marta")) == [booking["id"]]
    assert list_ids((await get_front_desk(staff))["arrivals"]) == [booking["id"]]


async def test_staff_with_two_properties_list_both(accounts, owner, hotel, villa, villa_booking):
    await create_booking(owner, await create_unit(owner, await create_property(owner, name="Mill")))
    staff = await accounts.create_staff(owner, [hotel, villa])

    assert list_ids(await list_bookings(staff)) == [villa_booking["id"]]


async def test_staff_without_properties_list_nothing(accounts, owner, villa_booking):
    assert await list_bookings(await accounts.create_staff(owner)) == []


async def test_guests_of_an_unassigned_property_are_not_suggested(staff, villa_booking):
    assert read_json(await staff.get("/guests", params={"search_query": "marta"}))["items"] == []
