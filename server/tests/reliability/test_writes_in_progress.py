"""A change of access and a write never overlap: whichever comes second waits for the first."""

import asyncio
from uuid import UUID

import pytest

from pergola.access import load_caller
from pergola.dates import get_now
from pergola.imports.schemas import ImportOptions
from pergola.imports.worker import ImportJob, run_import
from pergola.inventory.locks import lock_properties
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.orgs.locks import lock_org
from tests.factories import build_booking, create_booking
from tests.polling import wait_until_blocked
from tests.reliability.api_requests import IMPORT_FILE
from tests.reliability.records import build_stay


@pytest.fixture
def app(accounts):
    """Points `session` at the live server's database."""
    return accounts.app


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"property_ids": []})])
async def test_access_change_waits_for_the_members_write(
    app, session, owner, staff, unit, method, body
):
    await lock_properties(session, [UUID(unit["property_id"])])
    booking_task = asyncio.create_task(create_booking(staff, unit, **build_stay(0)))
    await wait_until_blocked(app)
    change_task = asyncio.create_task(
        owner.request(method, f"/members/{staff.member.id}", json=body)
    )
    await wait_until_blocked(app, 2)

    await session.commit()

    assert (await booking_task)["created_by"] == str(staff.member.id)
    assert (await change_task).is_success


@pytest.mark.parametrize(
    ("attribute", "value"), [("status", MemberStatus.REVOKED), ("property_ids", [])]
)
async def test_write_that_waited_for_an_access_change_is_a_403(
    app, session, staff, unit, attribute, value
):
    await lock_org(session, staff.member.org_id, is_exclusive=True)
    setattr(await session.get(Member, staff.member.id), attribute, value)
    body = build_booking(unit, **build_stay(0))
    booking_task = asyncio.create_task(staff.post("/bookings", json=body))
    await wait_until_blocked(app)

    await session.commit()

    assert (await booking_task).status_code == 403


async def test_org_change_that_waited_for_a_demotion_is_a_403(app, session, owner):
    await lock_org(session, owner.member.org_id, is_exclusive=True)
    (await session.get(Member, owner.member.id)).role = MemberRole.STAFF
    path = f"/orgs/{owner.member.org_id}"
    change_task = asyncio.create_task(owner.patch(path, json={"name": "Sol"}))
    await wait_until_blocked(app)

    await session.commit()

    assert (await change_task).status_code == 403


async def test_import_that_was_queued_before_a_demotion_is_a_403(app, session, owner):
    caller = await load_caller(session, user_subject=owner.user.subject, org_id=owner.member.org_id)
    job = ImportJob(
        content=IMPORT_FILE.encode(),
        options=ImportOptions(),
        caller=caller,
        now=get_now(),
        settings=app.state.settings,
    )
    (await session.get(Member, owner.member.id)).role = MemberRole.STAFF
    await session.commit()

    assert (await run_import(job)).status_code == 403
