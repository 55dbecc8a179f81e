import asyncio
from uuid import UUID

from pergola.inventory.locks import lock_properties
from pergola.orgs.locks import lock_org
from pergola.orgs.schemas import OrgUpdate
from pergola.orgs.service import update_org
from tests.factories import build_booking, create_booking, read_json
from tests.polling import wait_until_blocked


async def change_currency(owner, currency):
    return await owner.patch(f"/orgs/{owner.member.org_id}", json={"currency": currency})


async def test_currency_can_change_before_the_first_booking(owner):
    assert read_json(await change_currency(owner, "JPY"))["currency_precision"] == 0


async def test_currency_cannot_change_once_a_booking_exists(owner, unit):
    await create_booking(owner, unit)

    assert read_json(await change_currency(owner, "JPY"), 409)["code"] == "currency_locked"


async def test_current_currency_can_be_sent_again_with_bookings(owner, unit):
    await create_booking(owner, unit)

    assert (await change_currency(owner, "EUR")).status_code == 200


async def test_currency_change_waits_for_a_booking_in_progress(app, session, owner, unit):
    await lock_properties(session, [UUID(unit["property_id"])])
    booking_task = asyncio.create_task(create_booking(owner, unit, room_revenue="100.50"))
    await wait_until_blocked(app)
    change_task = asyncio.create_task(change_currency(owner, "JPY"))
    await wait_until_blocked(app, 2)

    await session.commit()

    assert (await booking_task)["room_revenue"] == "100.50"
    assert (await change_task).status_code == 409


async def test_booking_waits_for_a_currency_change_in_progress(app, session, owner, unit):
    await lock_org(session, owner.member.org_id, is_exclusive=True)
    await update_org(session, org_id=owner.member.org_id, body=OrgUpdate(currency="JPY"))
    body = build_booking(unit, room_revenue="100.50")
    booking_task = asyncio.create_task(owner.post("/bookings", json=body))
    await wait_until_blocked(app)

    await session.commit()

    assert read_json(await booking_task, 422)["fields"] == {"room_revenue": "too_many_decimals"}
