from tests.bookings.api_calls import read_error_code, send_create
from tests.factories import create_booking


async def test_deleted_booking_is_gone(owner, unit):
    booking = await create_booking(owner, unit, status="pending")

    assert (await owner.delete(f"/bookings/{booking['id']}")).status_code == 204
    assert (await owner.get(f"/bookings/{booking['id']}")).status_code == 404


async def test_deleting_frees_the_nights(owner, unit):
    booking = await create_booking(owner, unit, status="pending")

    await owner.delete(f"/bookings/{booking['id']}")

    assert (await send_create(owner, unit)).status_code == 201


async def test_confirmed_booking_cannot_be_deleted(owner, unit):
    booking = await create_booking(owner, unit)

    assert read_error_code(await owner.delete(f"/bookings/{booking['id']}")) == "not_pending"
