from tests.factories import create_booking, read_json
from tests.reliability.records import build_stay


async def read_author(client, booking):
    return read_json(await client.get(f"/bookings/{booking['id']}"))["events"][0]["member_name"]


async def test_staff_do_not_see_a_colleagues_email(owner, staff, unit):
    booking = await create_booking(owner, unit, **build_stay(0))

    assert await read_author(staff, booking) is None


async def test_staff_see_a_colleagues_name(owner, staff, unit):
    read_json(await owner.patch("/me", json={"name": "Ana Costa"}))
    booking = await create_booking(owner, unit, **build_stay(0))

    assert await read_author(staff, booking) == "Ana Costa"


async def test_owner_sees_the_email_of_a_member_without_a_name(owner, staff, unit):
    booking = await create_booking(staff, unit, **build_stay(0))

    assert await read_author(owner, booking) == staff.user.email
